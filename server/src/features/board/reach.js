import { currentEnrolments } from '@pos/domain/board';
import { storeDay } from '@pos/domain/days';
import { storesOf } from '../reports/totals.js';

/** What the board's reads need of the masters, as plain data: the stores in reach, and the registers that they watch. */
export function reachOf({ directory, now }, actor, storeId) {
  const nowMs = now();
  const scope = actor.scope(storeId, 'reports.all');
  const inScope = new Set(scope);
  const stores = directory
    .all('stores')
    .filter(({ id }) => !scope || inScope.has(id))
    .map((store) => {
      const { id, code, name, area, open } = store;
      return { id, code, name, area, open, date: storeDay(nowMs, store) };
    });
  const openIds = new Set(stores.flatMap(({ id, open }) => (open ? id : [])));
  const registers = currentEnrolments(directory.all('enrolments')).flatMap(({ id, deviceId, storeId: own, at }) => {
    const { name, kind, retired } = directory.get('devices', deviceId);
    const isWatched = openIds.has(own) && kind === 'register' && !retired;
    return isWatched ? { prefix: id, deviceId, storeId: own, name, enrolledAt: at } : [];
  });
  return { nowMs, scope: storesOf(directory, scope), stores, registers };
}
