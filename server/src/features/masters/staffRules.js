import { permissionsOf, worksEverywhere } from '@pos/domain/permissions';
import { conflict, forbidden, malformed } from '@pos/domain/refusal';
import { requireChoosable, requireMaster } from './references.js';

function requireHeld(actor, role) {
  if (!permissionsOf(role).every(actor.can)) throw forbidden('You cannot grant or change a permission that you lack.');
}

/** A PIN alone names the employee, so no two people who can sign in at one store may share it. */
function requireUsablePin(employee, roleOf, directory, field) {
  if (!employee.active) return;
  const roams = (person) => worksEverywhere(person, roleOf(person));
  if (roams(employee) && employee.hasShortPin) {
    throw malformed('six_digit_pin', 'Someone who can sign in at every store needs a six-digit PIN.', { field });
  }
  const meets = (other) =>
    roams(employee) || roams(other) || other.storeIds.some((id) => employee.storeIds.includes(id));
  const clashes = (other) =>
    other.id !== employee.id && other.active && other.pinHash === employee.pinHash && meets(other);
  if (directory.all('employees').some(clashes)) throw conflict('pin_taken', 'Choose another PIN.', { field });
}

export function checkEmployee({ next, previous, directory, actor }) {
  const roleOf = (employee) => requireMaster(directory, 'roles', employee.roleId, 'roleId');
  for (const employee of [next, previous].filter(Boolean)) {
    requireHeld(actor, roleOf(employee));
    const inReach = employee.allStores ? actor.storeIds() === null : employee.storeIds.every((id) => actor.reaches(id));
    if (!inReach) throw forbidden('That employee works in a store that is not one of yours.');
  }
  for (const storeId of next.storeIds) requireMaster(directory, 'stores', storeId, 'storeIds');
  if (next.active) requireChoosable(directory, 'roles', next.roleId, 'roleId');
  const isAdmin = (employee) => employee.active && roleOf(employee).key === 'admin';
  if (!isAdmin(next) && !directory.all('employees').some((other) => other.id !== next.id && isAdmin(other))) {
    throw conflict('last_admin', 'The last administrator cannot be removed.');
  }
  requireUsablePin(next, roleOf, directory, 'pin');
}

export function checkRole({ next, previous, directory, actor }) {
  for (const role of [next, previous].filter(Boolean)) requireHeld(actor, role);
  if (next.key === 'admin' && !permissionsOf(next).every((permission) => next.permissions.includes(permission))) {
    throw conflict('admin_role_fixed', "The administrator's role keeps every permission.", { field: 'permissions' });
  }
  const members = directory.all('employees').filter((employee) => employee.active && employee.roleId === next.id);
  if (next.retired && (next.key || members.length > 0)) {
    throw conflict('in_use', 'A built-in role, or one that employees hold, cannot be retired.', { field: 'retired' });
  }
  if (!next.permissions.includes('stores.all')) return;
  const roleOf = (employee) => (employee.roleId === next.id ? next : directory.get('roles', employee.roleId));
  for (const member of members) requireUsablePin(member, roleOf, directory, 'permissions');
}
