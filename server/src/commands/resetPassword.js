import { randomBytes } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { readableCode } from '@pos/domain/receiptNumbers';
import { parseOrRefuse } from '@pos/domain/refusal';
import { setupSchema } from '@pos/domain/signInSchemas';
import { revokeTokens } from '../access/tokens.js';
import { hashPassword } from '../features/auth/passwords.js';
import { changeMasters } from '../features/masters/change.js';
import { withChain } from './data.js';

const MADE_LENGTH = 20;

/** It works while the server runs. Enrolled registers stay enrolled. */
export async function resetPassword(config, { stdin }) {
  const password = stdin ? (await text(process.stdin)).replace(/\r?\n$/, '') : readableCode(randomBytes(MADE_LENGTH));
  parseOrRefuse(setupSchema.pick({ password: true }), { password });
  const passwordHash = await hashPassword(password);
  const { account } = await withChain(config, (services) =>
    changeMasters(services, async ({ trx, put }) => {
      await revokeTokens(trx, 'kind', 'login');
      await trx.deleteFrom('misses').where('key', 'like', 'login:%').execute();
      return put('organisation', { ...services.directory.organisation, passwordHash });
    }),
  );
  return [`Account: ${account}`, stdin ? 'The password is changed.' : `New password: ${password}`];
}
