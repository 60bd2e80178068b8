// The one table of permissions. The app leaves out what it denies, and the server refuses it.
const ADDED_BY_ROLE = {
  cashier: [
    'register.sell',
    'register.return',
    'register.hold',
    'cash.change',
    'sales.search',
    'customers.edit',
    'products.emergency',
    'stock.view',
  ],
  manager: [
    'discount.high',
    'settle',
    'cash.move',
    'records.approve',
    'customers.erase',
    'stock.receive',
    'stock.ship',
    'stock.count',
    'stock.adjust',
    'stock.others',
    'reports.store',
  ],
  headOffice: [
    'stores.all',
    'reports.all',
    'masters.edit',
    'cost.view',
    'instructions.issue',
    'employees.edit',
    'audit.view',
  ],
  admin: ['roles.edit', 'devices.edit'],
};

const ROLE_NAMES = { cashier: 'レジ担当', manager: '店長', headOffice: '本部', admin: '管理者' };

export const PERMISSIONS = Object.values(ADDED_BY_ROLE).flat();

/** Each built-in role includes the one before it. */
export const BUILT_IN_ROLES = Object.keys(ADDED_BY_ROLE).map((key, rank) => ({
  key,
  name: ROLE_NAMES[key],
  permissions: Object.values(ADDED_BY_ROLE)
    .slice(0, rank + 1)
    .flat(),
}));

export const SEE_STOCK = ['stock.view', 'stock.others'];
export const SEE_REPORTS = ['reports.store', 'reports.all'];

/** `needed` is one permission, or a list of which any one is enough. */
export const allows = (permissions, needed) =>
  Array.isArray(needed) ? needed.some((permission) => permissions.includes(permission)) : permissions.includes(needed);

/** The administrator's role holds every permission, those of later releases too. */
export const permissionsOf = (role) => (role.key === 'admin' ? PERMISSIONS : role.permissions);

/** Assigned staff can sign in at the store offline. */
export const isAssigned = (employee, storeId) => employee.allStores || employee.storeIds.includes(storeId);

export const worksEverywhere = (employee, role) => employee.allStores || permissionsOf(role).includes('stores.all');

/** What the employee may do in one store, or null where they cannot sign in. */
export function rightsAt(employee, role, storeId) {
  const worksHere = worksEverywhere(employee, role) || employee.storeIds.includes(storeId);
  return employee.active && worksHere ? permissionsOf(role) : null;
}
