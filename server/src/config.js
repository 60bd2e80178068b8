import { randomBytes } from 'node:crypto';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { readableCode } from '@pos/domain/receiptNumbers';
import { parseOrRefuse } from '@pos/domain/refusal';
import { pickBy } from 'es-toolkit';
import { z } from 'zod';

const whole = (most) => z.coerce.number(`expected a whole number up to ${most}`).int().min(0).max(most);
const optional = (description) => z.string().optional().describe(description);

/** Each variable's description is its line in `--help`. */
export const VARIABLES = {
  PORT: whole(65_535).default(3000).describe('port to listen on (3000)'),
  HOST: z.string().default('127.0.0.1').describe('address to listen on (127.0.0.1)'),
  POS_DATA_DIR: z.string().default(join(homedir(), '.multi-store-pos')).describe('data folder (~/.multi-store-pos)'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected postgres://USER:PASSWORD@HOST/DATABASE')
    .optional()
    .describe('use this PostgreSQL database instead of SQLite'),
  POS_SETUP_CODE: optional('code that allows the first set-up (random)'),
  POS_TLS_CERT: optional('PEM certificate chain, to serve HTTPS'),
  POS_TLS_KEY: optional('PEM private key of that certificate'),
  POS_TRUST_PROXY: optional('addresses or ranges of your reverse proxies, with commas between'),
  POS_BACKUP_DIR: optional('folder for backups (backups, in the data folder)'),
  POS_BACKUP_KEEP: whole(3650).default(14).describe('nightly backups to keep; 0 takes none (14)'),
  POS_LOG_LEVEL: z
    .enum(['error', 'warn', 'info', 'debug'])
    .default('info')
    .describe('error, warn, info, or debug for a line per request (info)'),
};

const environment = z.object(VARIABLES).refine((values) => !values.POS_TLS_CERT === !values.POS_TLS_KEY, {
  error: 'HTTPS needs both POS_TLS_CERT and POS_TLS_KEY.',
});

/** The demo lives beside the real data, and can reach neither its database nor its backups. */
const asDemo = ({ DATABASE_URL, POS_BACKUP_DIR, ...values }) => ({
  ...values,
  POS_DATA_DIR: `${resolve(values.POS_DATA_DIR)}-demo`,
  POS_BACKUP_KEEP: 0,
});

export function readConfig(env = process.env, { demo = false } = {}) {
  const given = parseOrRefuse(environment, pickBy({ ...env }, Boolean));
  const values = demo ? asDemo(given) : given;
  const dataDir = resolve(values.POS_DATA_DIR);
  return {
    port: values.PORT,
    host: values.HOST,
    dataDir,
    databaseFile: join(dataDir, 'chain.sqlite'),
    databaseUrl: values.DATABASE_URL,
    setupCode: values.POS_SETUP_CODE ?? readableCode(randomBytes(16)),
    tls: values.POS_TLS_CERT && { certFile: values.POS_TLS_CERT, keyFile: values.POS_TLS_KEY },
    trustProxy: values.POS_TRUST_PROXY ?? false,
    backupDir: resolve(values.POS_BACKUP_DIR ?? join(dataDir, 'backups')),
    backupsKept: values.POS_BACKUP_KEEP,
    logLevel: values.POS_LOG_LEVEL,
  };
}
