import { isAssigned } from '@pos/domain/permissions';
import { omit, pick } from 'es-toolkit';
import { describeStaff } from '../auth/signIn.js';

/** The masters that one register needs. It gets the PIN verifiers of its own store's staff, and no others. */
export async function mastersFor({ db, directory }, { storeId, deviceId }) {
  const { lastSettledDate } = await db
    .selectFrom('registerStates')
    .select((eb) => eb.fn.max('lastSettledDate').as('lastSettledDate'))
    .where('storeId', '=', storeId)
    .where('deviceId', '=', deviceId)
    .executeTakeFirstOrThrow();
  const assigned = directory.all('employees').filter((employee) => employee.active && isAssigned(employee, storeId));
  return {
    seq: directory.seq,
    organisation: { name: directory.settings.name, ...pick(directory.organisation, ['demo', 'pinSalt']) },
    settings: omit(directory.settings, ['id']),
    store: directory.get('stores', storeId),
    device: { ...directory.get('devices', deviceId), lastSettledDate },
    stores: directory.all('stores').map((store) => pick(store, ['id', 'code', 'name', 'area', 'open'])),
    departments: directory.all('departments'),
    taxRates: directory.all('tax-rates'),
    attributes: directory.all('attributes'),
    purchaseCategories: directory.all('purchase-categories'),
    staff: assigned.map((employee) => ({ ...describeStaff(directory, employee, storeId), pinHash: employee.pinHash })),
  };
}
