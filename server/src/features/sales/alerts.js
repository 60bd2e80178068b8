import { createHash } from 'node:crypto';
import * as field from '@pos/domain/fields';

const LARGEST_COPY_BYTES = 512 * 1024;

const validId = (value) => field.id.safeParse(value).data ?? null;

/** The same for a record and for its resend with an approval, which clears it. */
export function refusalAlertId(input) {
  const { approvedBy, offline, ...content } = Object(input);
  return `refused:${createHash('sha256').update(JSON.stringify(content)).digest('hex').slice(0, 32)}`;
}

/** Keeps a copy of a refused record, outside the totals. Where no money moved, it only explains the missing number. */
function refusalAlert({ input, enrolment, refusal }, at) {
  const moneyMoved = input?.kind === 'sale' || input?.offline === true;
  const record = JSON.stringify(input ?? null).length <= LARGEST_COPY_BYTES ? input : null;
  return {
    storeId: enrolment.storeId,
    id: refusalAlertId(input),
    kind: 'refused',
    refId: validId(input?.id),
    receiptNo: validId(input?.receiptNo),
    detail: { deviceId: enrolment.deviceId, status: refusal.status, error: refusal.toJSON(), record },
    at,
    clearedAt: moneyMoved ? null : at,
  };
}

export function alertsOf(outcome, at) {
  if (outcome.refusal) return [refusalAlert(outcome, at)];
  if (outcome.status !== 201) return [];
  const { record, enrolment, flags } = outcome;
  const alert = (kind, detail) => ({
    storeId: enrolment.storeId,
    id: `${kind}:${record.id}`,
    kind,
    refId: record.id,
    receiptNo: record.receiptNo,
    at,
    detail: { deviceId: enrolment.deviceId, bizDate: record.bizDate, ...detail },
  });
  const variance = record.kind === 'settle' ? record.counted - record.expected : 0;
  return [
    ...(flags.length > 0 ? [alert('flagged', { flags, recordKind: record.kind, total: record.total })] : []),
    ...(variance === 0 ? [] : [alert('variance', { variance })]),
  ];
}
