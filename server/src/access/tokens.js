import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@pos/domain/days';

const LIFE_MS = { login: HOUR_MS, code: DAY_MS, staff: 12 * HOUR_MS };

// Only the hash is stored, so a copy of the database signs nobody in.
export const hashToken = (token) => createHash('sha256').update(token).digest('base64url');

/** `kind` is `login`, `code` (one-time enrolment), `register` (which never expires) or `staff`. */
export async function issueToken(db, nowMs, { kind, token = randomBytes(32).toString('base64url'), ...holder }) {
  const expiresAt = kind in LIFE_MS ? nowMs + LIFE_MS[kind] : null;
  await db.deleteFrom('tokens').where('expiresAt', '<=', nowMs).execute();
  await db
    .insertInto('tokens')
    .values({ hash: hashToken(token), kind, expiresAt, ...holder })
    .execute();
  return { token, expiresAt };
}

/** The token's row, with the masters' latest number so that one query serves a request. */
export async function findToken(db, nowMs, token) {
  const row = await db
    .selectFrom('tokens')
    .selectAll()
    .select(db.selectFrom('counters').select('seq').where('name', '=', 'masters').as('mastersSeq'))
    .where('hash', '=', hashToken(token))
    .executeTakeFirst();
  return row && (row.expiresAt === null || row.expiresAt > nowMs) ? row : null;
}

export const revokeTokens = (db, column, value) => db.deleteFrom('tokens').where(column, '=', value).execute();
