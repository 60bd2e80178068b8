import { toInstant } from '@pos/domain/days';
import { forKeys } from '../../database/bulk.js';

/** Adds to each device when it was enrolled (null if it is not), and what it last reported. */
export async function withDeviceStates({ db, directory }, devices) {
  const states = await forKeys(
    devices.map((device) => device.storeId),
    (storeIds) =>
      db
        .selectFrom('registerStates')
        .select(['deviceId', 'lastSeenAt', 'unsent'])
        .where('storeId', 'in', storeIds)
        .orderBy('lastSeenAt'),
  );
  const latestStates = new Map(states.map((state) => [state.deviceId, state]));
  const standing = directory.all('enrolments').filter((enrolment) => !enrolment.revoked);
  const enrolledMs = new Map(standing.map((enrolment) => [enrolment.deviceId, enrolment.at]));
  return devices.map((device) => {
    const state = latestStates.get(device.id);
    return {
      ...device,
      enrolledAt: enrolledMs.has(device.id) ? toInstant(enrolledMs.get(device.id)) : null,
      lastSeenAt: state ? toInstant(state.lastSeenAt) : null,
      unsent: state?.unsent ?? 0,
    };
  });
}
