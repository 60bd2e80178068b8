import { allows, rightsAt, worksEverywhere } from '@pos/domain/permissions';
import { forbidden, unauthorized } from '@pos/domain/refusal';
import { findToken } from './tokens.js';

/** Who is asking. `ownStoreIds` is null for someone who works in every store. */
export function createActor({ permissions = [], ownStoreIds = [], ...identity }) {
  const can = (needed) => allows(permissions, needed);
  /** The stores in reach, or null for all of them. The permission `widenedBy` opens every store. */
  const storeIds = (widenedBy) => (widenedBy && can(widenedBy) ? null : ownStoreIds);
  const reaches = (storeId, widenedBy) => storeIds(widenedBy)?.includes(storeId) ?? true;
  return {
    ...identity,
    permissions,
    can,
    storeIds,
    reaches,
    require(needed) {
      if (!can(needed)) throw forbidden(`This needs the permission ${[needed].flat().join(' or ')}.`);
    },
    /** The stores that a query covers: the one asked for, if it is in reach, or else all in reach. */
    scope(storeId, widenedBy) {
      if (!storeId) return storeIds(widenedBy);
      if (!reaches(storeId, widenedBy)) throw forbidden('That store is not one of yours.');
      return [storeId];
    },
  };
}

/** Narrows a query to the result of `actor.scope` or `actor.storeIds`. */
export const withinStores = (query, storeIds, column = 'storeId') =>
  storeIds ? query.where(column, 'in', storeIds) : query;

const signInAgain = () => unauthorized('unauthorized', 'Sign in again.');

/** Rights are read afresh on every request, so a change of role or a revocation takes effect at once. */
export async function authenticate({ db, directory, now }, token) {
  const row = token && (await findToken(db, now(), token));
  if (!row || row.kind === 'code') throw signInAgain();
  await directory.catchUp(db, row.mastersSeq);
  if (row.kind === 'login') return createActor({ tokenKind: 'login', tokenHash: row.hash });

  const enrolment = directory.get('enrolments', row.prefix);
  if (enrolment.revoked || directory.get('devices', enrolment.deviceId).retired) throw signInAgain();
  const { storeId, deviceId } = enrolment;
  const identity = { tokenKind: row.kind, tokenHash: row.hash, enrolment, storeId, deviceId };
  if (row.kind === 'register') return createActor({ ...identity, ownStoreIds: [storeId] });

  const employee = directory.get('employees', row.employeeId);
  const role = directory.get('roles', employee.roleId);
  const permissions = rightsAt(employee, role, storeId);
  if (!permissions) throw signInAgain();
  const ownStoreIds = worksEverywhere(employee, role) ? null : employee.storeIds;
  return createActor({ ...identity, employeeId: employee.id, permissions, ownStoreIds });
}
