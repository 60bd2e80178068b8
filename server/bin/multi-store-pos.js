#!/usr/bin/env node
import { runCommand } from '../src/commands/program.js';

const openDemo = async (services) => (await import('../../bench/src/demo.js')).openDemo(services);

await runCommand({ openDemo });
