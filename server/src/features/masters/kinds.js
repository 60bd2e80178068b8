import * as schemas from '@pos/domain/masterSchemas';
import { isAssigned, permissionsOf } from '@pos/domain/permissions';
import { hashPin, ROAMING_PIN_LENGTH } from '@pos/domain/pins';
import { conflict, forbidden, malformed } from '@pos/domain/refusal';
import { omit } from 'es-toolkit';
import { withDeviceStates } from './deviceStates.js';
import { requireChoosable, requireMaster, requireUnique } from './references.js';
import { checkEmployee, checkRole } from './staffRules.js';

export const isRetired = ({ retired, active, open }) => retired || active === false || open === false;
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

function checkName({ next, directory, kind }) {
  if (!next.retired) requireUnique(inUse(directory.all(kind)), next, 'name');
}

function checkDepartment(change) {
  const { next, directory } = change;
  (next.retired ? requireMaster : requireChoosable)(directory, 'tax-rates', next.taxRateId, 'taxRateId');
  checkName(change);
}

function checkAttribute({ next, directory }) {
  const alike = inUse(directory.all('attributes')).filter((attribute) => attribute.kind === next.kind);
  if (!next.retired) requireUnique(alike, next, 'value');
}

function checkSettings({ next, previous, actor }) {
  if (String(previous.denominations) !== String(next.denominations)) actor.require('devices.edit');
}

function checkStore({ next, directory, actor }) {
  if (!actor.reaches(next.id)) throw forbidden('This needs someone who works in that store, or in every store.');
  requireUnique(directory.all('stores'), next, 'code');
}

/**
 * Each kind under `/masters`: its `schema`, who may `read` it (by default any employee) and `edit` it, what to
 * `check` against the other masters, how it is stored and shown, and whether it `isIn` a store.
 */
export const MASTER_KINDS = {
  stores: { schema: schemas.storeSchema, edit: 'masters.edit', check: checkStore },
  devices: {
    schema: schemas.deviceSchema,
    read: ['devices.edit', 'masters.edit'],
    edit: 'devices.edit',
    check: checkDevice,
    isIn: (device, storeId) => device.storeId === storeId,
    describe: withDeviceStates,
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
    isIn: isAssigned,
  },
  'tax-rates': { schema: schemas.taxRateSchema, edit: 'masters.edit', check: checkTaxRate },
  departments: { schema: schemas.departmentSchema, edit: 'masters.edit', check: checkDepartment },
  attributes: { schema: schemas.attributeSchema, edit: 'masters.edit', check: checkAttribute },
  'purchase-categories': { schema: schemas.purchaseCategorySchema, edit: 'masters.edit', check: checkName },
  settings: {
    schema: schemas.settingsSchema,
    edit: ['masters.edit', 'devices.edit'],
    check: checkSettings,
    isSingleton: true,
  },
};

export const presentMaster = (kind, master) => MASTER_KINDS[kind].present?.(master) ?? master;
