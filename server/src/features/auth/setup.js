import { randomBytes } from 'node:crypto';
import {
  BUILT_IN_TAX_RATES,
  deviceSchema,
  settingsSchema,
  storeSchema,
  taxRateSchema,
} from '@pos/domain/masterSchemas';
import { BUILT_IN_ROLES } from '@pos/domain/permissions';
import { conflict } from '@pos/domain/refusal';
import { newId } from '../../ids.js';
import { changeMasters } from '../masters/change.js';
import { SINGLETON_ID } from '../masters/directory.js';
import { storedPin } from '../masters/kinds.js';
import { hashPassword } from './passwords.js';

export const alreadySetUp = () => conflict('already_set_up', 'The organisation already exists. Sign in instead.');

// Masters stored together are listed in id order.
const orderedIds = (count) => Array.from({ length: count }, newId).sort();

/** Creates the organisation, its first store and register, the administrator, the roles and the tax rates. */
export async function createOrganisation(services, input, { demo = false } = {}) {
  const passwordHash = await hashPassword(input.password);
  return changeMasters(services, ({ put }) => {
    if (services.directory.organisation) throw alreadySetUp();
    const pinSalt = randomBytes(16).toString('hex');
    // A restore changes the epoch, which tells registers to resend their records and rebuild their copies.
    put('organisation', {
      id: SINGLETON_ID,
      orgId: newId(),
      epoch: newId(),
      account: input.account,
      passwordHash,
      pinSalt,
      demo,
    });
    put('settings', { id: SINGLETON_ID, ...settingsSchema.parse({ name: input.name }) });

    const { storeCode: code, storeName: name, registrationNo } = input;
    const store = put('stores', { id: newId(), ...storeSchema.parse({ code, name, registrationNo }) });
    const device = put('devices', { id: newId(), ...deviceSchema.parse({ storeId: store.id, name: 'レジ1' }) });
    orderedIds(BUILT_IN_TAX_RATES.length).forEach((id, index) =>
      put('tax-rates', { id, ...taxRateSchema.parse(BUILT_IN_TAX_RATES[index]) }),
    );
    const roles = orderedIds(BUILT_IN_ROLES.length).map((id, index) =>
      put('roles', { id, ...BUILT_IN_ROLES[index], retired: false }),
    );
    put('employees', {
      id: newId(),
      name: input.adminName,
      roleId: roles.find((role) => role.key === 'admin').id,
      storeIds: [store.id],
      allStores: false,
      active: true,
      ...storedPin(input.adminPin, pinSalt),
    });
    return { name: input.name, currency: 'JPY', store, device };
  });
}
