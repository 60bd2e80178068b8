#!/usr/bin/env node
import { mkdirSync } from 'node:fs';
import { buildApp } from '../src/app.js';
import { readConfig } from '../src/config.js';
import { openServices } from '../src/services.js';

const config = readConfig();
mkdirSync(config.dataDir, { recursive: true, mode: 0o700 });
const services = await openServices(config);
const app = await buildApp(services, { logger: { level: 'warn' } });
const address = await app.listen({ port: config.port, host: config.host });
console.log(`Open ${address}/${services.directory.organisation ? '' : `?setup=${config.setupCode}`}`);
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());
