import { buildWebIfStale } from './build-web.js';
import { installIfStale } from './setup.js';

installIfStale();
await buildWebIfStale();
await import('../server/bin/multi-store-pos.js');
