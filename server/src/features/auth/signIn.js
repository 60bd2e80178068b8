import { toInstant } from '@pos/domain/days';
import { rightsAt } from '@pos/domain/permissions';
import { hashPin } from '@pos/domain/pins';
import { unauthorized } from '@pos/domain/refusal';
import { pick } from 'es-toolkit';
import { issueToken } from '../../access/tokens.js';
import { isPassword } from './passwords.js';

export async function logIn({ db, directory, now }, { account, password }) {
  await directory.catchUp(db);
  const { organisation } = directory;
  const isRight =
    organisation && (await isPassword(password, organisation.passwordHash)) && account === organisation.account;
  if (!isRight) throw unauthorized('wrong_password', 'The account or the password is wrong.', { field: 'password' });
  const { token } = await issueToken(db, now(), { kind: 'login' });
  const devices = directory.all('devices').filter((device) => !device.retired);
  return {
    token,
    stores: directory.all('stores').map((store) => pick(store, ['id', 'code', 'name', 'area', 'open'])),
    devices: devices.map((device) => pick(device, ['id', 'storeId', 'name', 'kind'])),
  };
}

export async function signInByPin({ db, directory, now }, { enrolment, storeId, deviceId }, pin) {
  const pinHash = hashPin(pin, directory.organisation.pinSalt);
  const rightsOf = (employee) => rightsAt(employee, directory.get('roles', employee.roleId), storeId);
  const employee = directory.all('employees').find((candidate) => candidate.pinHash === pinHash && rightsOf(candidate));
  if (!employee) throw unauthorized('wrong_pin', 'That PIN is wrong.');
  const { token, expiresAt } = await issueToken(db, now(), {
    kind: 'staff',
    prefix: enrolment.id,
    deviceId,
    employeeId: employee.id,
  });
  return { token, expiresAt: toInstant(expiresAt), ...describeStaff(directory, employee, storeId) };
}

/** What a register needs to know of the employee at its keypad. */
export function describeStaff(directory, employee, storeId) {
  const role = directory.get('roles', employee.roleId);
  return {
    employee: { ...pick(employee, ['id', 'name', 'storeIds', 'allStores']), role: pick(role, ['name', 'key']) },
    permissions: rightsAt(employee, role, storeId),
  };
}
