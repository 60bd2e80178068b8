import { buildWebIfStale } from './build-web.js';

await buildWebIfStale();
await import('../server/bin/multi-store-pos.js');
