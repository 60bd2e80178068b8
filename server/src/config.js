import { randomBytes } from 'node:crypto';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { readableCode } from '@pos/domain/receiptNumbers';
import { parseOrRefuse } from '@pos/domain/refusal';
import { pickBy } from 'es-toolkit';
import { z } from 'zod';

const environment = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  POS_DATA_DIR: z.string().default(join(homedir(), '.multi-store-pos')),
  DATABASE_URL: z.string().optional(),
  POS_SETUP_CODE: z.string().default(() => readableCode(randomBytes(16))),
});

export function readConfig(env = process.env) {
  const values = parseOrRefuse(environment, pickBy({ ...env }, Boolean));
  const dataDir = resolve(values.POS_DATA_DIR);
  return {
    port: values.PORT,
    host: values.HOST,
    dataDir,
    databaseFile: join(dataDir, 'chain.sqlite'),
    databaseUrl: values.DATABASE_URL,
    setupCode: values.POS_SETUP_CODE,
  };
}
