import { randomBytes } from 'node:crypto';
import { PREFIX_RANDOM_BYTES, readableCode, receiptPrefixFrom } from '@pos/domain/receiptNumbers';
import { notFound, unauthorized } from '@pos/domain/refusal';
import { findToken, hashToken, issueToken } from '../../access/tokens.js';
import { writeAudit } from '../audit/trail.js';
import { changeMasters } from '../masters/change.js';

const CODE_LENGTH = 10;

export function requireDevice(directory, deviceId) {
  const device = directory.get('devices', deviceId);
  if (!device || device.retired) throw notFound('device');
  return device;
}

function unusedPrefix(directory) {
  const prefix = receiptPrefixFrom(randomBytes(PREFIX_RANDOM_BYTES));
  return directory.get('enrolments', prefix) ? unusedPrefix(directory) : prefix;
}

/** Holding an old token, even a revoked one, shows that this register made the records under its prefix. */
async function prefixesHeld(trx, { directory, now }, previousToken) {
  const row = previousToken && (await findToken(trx, now(), previousToken));
  return row?.kind === 'register' ? [row.prefix, ...directory.get('enrolments', row.prefix).adopted] : [];
}

function enrolWith(services, previousToken, chooseDeviceId) {
  const { directory, now } = services;
  return changeMasters(services, async ({ trx, put }) => {
    const { id: deviceId, storeId } = requireDevice(directory, await chooseDeviceId(trx));
    const adopted = await prefixesHeld(trx, services, previousToken);
    const prefix = unusedPrefix(directory);
    put('enrolments', { id: prefix, deviceId, storeId, adopted, revoked: false, at: now() });
    const { token } = await issueToken(trx, now(), { kind: 'register', prefix, deviceId });
    return { token, receiptPrefix: prefix, deviceId, storeId, orgId: directory.organisation.orgId };
  });
}

export const enrol = (services, { deviceId, previousToken }) => enrolWith(services, previousToken, () => deviceId);

export const enrolByCode = (services, { code, previousToken }) =>
  enrolWith(services, previousToken, async (trx) => {
    const spelt = code
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, '');
    const used = await trx
      .deleteFrom('tokens')
      .where('hash', '=', hashToken(spelt))
      .where('kind', '=', 'code')
      .where('expiresAt', '>', services.now())
      .returning('deviceId')
      .executeTakeFirst();
    if (!used) throw unauthorized('wrong_code', 'That code is wrong, used or expired.', { field: 'code' });
    return used.deviceId;
  });

export async function issueEnrolmentCode({ db, now }, deviceId) {
  const { token, expiresAt } = await issueToken(db, now(), {
    kind: 'code',
    token: readableCode(randomBytes(CODE_LENGTH)),
    deviceId,
  });
  return { code: `${token.slice(0, 5)}-${token.slice(5)}`, expiresAt: new Date(expiresAt).toISOString() };
}

/** Signs the device out for good. Its unsent records upload once it is enrolled again. */
export function revokeDevice(services, actor, device) {
  return changeMasters(services, async ({ trx, put }) => {
    const live = services.directory
      .all('enrolments')
      .filter(({ deviceId, revoked }) => deviceId === device.id && !revoked);
    for (const enrolment of live) put('enrolments', { ...enrolment, revoked: true });
    await trx.deleteFrom('tokens').where('kind', '=', 'code').where('deviceId', '=', device.id).execute();
    const entry = { subject: 'devices', subjectId: device.id, label: device.name, storeId: device.storeId };
    await writeAudit(trx, services, actor, [{ ...entry, changes: { revoked: [false, true] } }]);
  });
}
