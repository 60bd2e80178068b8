import * as schemas from '@pos/domain/masterSchemas';
import { permissionsOf } from '@pos/domain/permissions';
import { hashPin, ROAMING_PIN_LENGTH } from '@pos/domain/pins';
import { conflict, malformed } from '@pos/domain/refusal';
import { omit } from 'es-toolkit';
import { requireMaster, requireUnique } from './references.js';
import { checkEmployee, checkRole } from './staffRules.js';

const inUse = (masters) => masters.filter((master) => !master.retired);

export const storedPin = (pin, salt) => ({ pinHash: hashPin(pin, salt), hasShortPin: pin.length < ROAMING_PIN_LENGTH });

function checkDevice({ next, previous, directory, actor }) {
  requireMaster(directory, 'stores', next.storeId, 'storeId');
  actor.scope(next.storeId);
  const field = previous && ['storeId', 'kind'].find((name) => previous[name] !== next[name]);
  if (field) throw malformed('fixed', `${field}: add another device instead of changing this.`, { field });
}

function checkTaxRate({ next, directory }) {
  if (next.retired && inUse(directory.all('departments')).some((department) => department.taxRateId === next.id)) {
    throw conflict('in_use', 'A department still uses this rate.', { field: 'retired' });
  }
}

function checkDepartment({ next, directory }) {
  requireMaster(directory, 'tax-rates', next.taxRateId, 'taxRateId');
  if (!next.retired) requireUnique(inUse(directory.all('departments')), next, 'name');
}

function checkStore({ next, previous, directory, actor }) {
  if (previous) actor.scope(next.id);
  requireUnique(directory.all('stores'), next, 'code');
}

/**
 * Each kind under `/masters`: its `schema`, who may `read` it (by default any employee) and `edit` it, what to
 * `check` against the other masters, and how it is stored, shown and limited to the reader's stores.
 */
export const MASTER_KINDS = {
  stores: { schema: schemas.storeSchema, edit: 'masters.edit', check: checkStore },
  devices: {
    schema: schemas.deviceSchema,
    read: ['devices.edit', 'masters.edit'],
    edit: 'devices.edit',
    check: checkDevice,
    isVisible: (device, actor) => actor.reaches(device.storeId),
  },
  roles: {
    schema: schemas.roleSchema,
    read: ['roles.edit', 'employees.edit'],
    edit: 'roles.edit',
    check: checkRole,
    present: (role) => ({ ...role, permissions: permissionsOf(role) }),
  },
  employees: {
    schema: schemas.employeeSchema,
    editSchema: schemas.employeeSchema.partial({ pin: true }),
    read: 'employees.edit',
    edit: 'employees.edit',
    check: checkEmployee,
    toStored: ({ pin, ...fields }, directory) => ({
      ...fields,
      ...(pin && storedPin(pin, directory.organisation.pinSalt)),
    }),
    present: (employee) => omit(employee, ['pinHash', 'hasShortPin']),
    isVisible: (employee, actor) => actor.storeIds() === null || employee.storeIds.some((id) => actor.reaches(id)),
  },
  'tax-rates': { schema: schemas.taxRateSchema, edit: 'masters.edit', check: checkTaxRate },
  departments: { schema: schemas.departmentSchema, edit: 'masters.edit', check: checkDepartment },
  attributes: { schema: schemas.attributeSchema, edit: 'masters.edit' },
  'purchase-categories': { schema: schemas.purchaseCategorySchema, edit: 'masters.edit' },
  settings: { schema: schemas.settingsSchema, edit: ['masters.edit', 'devices.edit'], isSingleton: true },
};

export const presentMaster = (kind, master) => MASTER_KINDS[kind].present?.(master) ?? master;
