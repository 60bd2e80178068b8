// Queued work arrives under the register's token, perhaps days after the employee did it.
import { allows } from '@pos/domain/permissions';
import { createActor } from './actor.js';

/** The enrolment that made the work: the sender's own, an earlier one of the same device, or one that it took over. */
export function enrolmentBehind(directory, sender, prefix) {
  const named = directory.get('enrolments', prefix);
  return named && (named.deviceId === sender.deviceId || sender.adopted.includes(prefix)) ? named : sender;
}

/**
 * Returns `rightsOf(employeeId)` for one enrolment: every right that the employee has held in its store since the
 * register last synced, or today's if it never has. The register could not have known of a later change.
 */
export async function rightsSinceSync({ db, directory }, { id: prefix, storeId }) {
  const state = await db
    .selectFrom('registerStates')
    .select('rightsSeq')
    .where('storeId', '=', storeId)
    .where('prefix', '=', prefix)
    .executeTakeFirst();
  return (employeeId) => directory.rightsSince(employeeId, storeId, state?.rightsSeq ?? directory.seq);
}

/** Whether the employee, or the manager who approved the work, meets each of `needs`. */
export const meetsNeeds = (rightsOf, { employeeId, approvedBy }, needs) =>
  needs.every((needed) => allows(rightsOf(employeeId), needed) || allows(rightsOf(approvedBy), needed));

/** The actor of a queued request. It reaches only the store where the work was done. */
export async function queuedActor(services, sender, body) {
  const enrolment = enrolmentBehind(services.directory, sender.enrolment, body?.receiptPrefix);
  const rightsOf = await rightsSinceSync(services, enrolment);
  const { employeeId, approvedBy } = body ?? {};
  return createActor({
    tokenKind: 'register',
    enrolment,
    storeId: enrolment.storeId,
    deviceId: enrolment.deviceId,
    employeeId,
    permissions: employeeId ? [...rightsOf(employeeId), ...rightsOf(approvedBy)] : [],
    ownStoreIds: [enrolment.storeId],
  });
}
