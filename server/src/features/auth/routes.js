import * as field from '@pos/domain/fields';
import { forbidden, Refusal } from '@pos/domain/refusal';
import { enrolmentCodeSchema, loginSchema, setupSchema } from '@pos/domain/signInSchemas';
import { z } from 'zod';
import { anyone, loginToken, registerToken, staff } from '../../access/rules.js';
import { hashToken, revokeTokens } from '../../access/tokens.js';
import { enrol, enrolByCode, issueEnrolmentCode, requireDevice, revokeDevice } from './enrolment.js';
import { alreadySetUp, createOrganisation } from './setup.js';
import { describeStaff, logIn, signInByPin } from './signIn.js';

const previousToken = field.text().nullish();
const params = z.object({ id: field.id });
const manageDevices = staff(['devices.edit', 'masters.edit']);

export default async function authRoutes(api, { services }) {
  const { db, directory, guard, config } = services;

  async function isSetUp() {
    await directory.catchUp(db);
    return Boolean(directory.organisation);
  }

  function deviceInReach({ actor, params: { id } }) {
    const device = requireDevice(directory, id);
    actor.scope(device.storeId);
    return device;
  }

  api.get(
    '/setup',
    { config: anyone, schema: { summary: 'Whether the organisation is still to be created' } },
    async () => ({
      needed: !(await isSetUp()),
    }),
  );

  api.post(
    '/setup',
    { config: anyone, schema: { summary: 'Create the organisation, once', body: setupSchema } },
    async ({ ip, body }, reply) => {
      if (await isSetUp()) throw alreadySetUp();
      const created = await guard(`setup:${ip}`, 'wrong_setup_code', () => {
        if (hashToken(body.setupCode) === hashToken(config.setupCode)) return createOrganisation(services, body);
        throw new Refusal(403, 'wrong_setup_code', 'That is not the set-up code that the server printed.', {
          field: 'setupCode',
        });
      });
      return reply.status(201).send(created);
    },
  );

  api.post(
    '/auth/login',
    { config: anyone, schema: { summary: 'Sign the organisation in, to enrol devices', body: loginSchema } },
    ({ ip, body }) => guard(`login:${ip}`, 'wrong_password', () => logIn(services, body)),
  );

  const enrolBody = z.object({ deviceId: field.id, previousToken });
  api.post(
    '/auth/enrol',
    { config: loginToken, schema: { summary: "Get a register's token and receipt prefix", body: enrolBody } },
    ({ body }) => enrol(services, body),
  );

  const codeBody = enrolmentCodeSchema.extend({ previousToken });
  api.post(
    '/auth/enrol-by-code',
    { config: anyone, schema: { summary: 'Enrol with a one-time code', body: codeBody } },
    ({ ip, body }) => guard(`code:${ip}`, 'wrong_code', () => enrolByCode(services, body)),
  );

  const pinBody = z.object({ deviceId: field.id, pin: field.pin });
  api.post(
    '/auth/pin',
    { config: registerToken, schema: { summary: 'Sign an employee in', body: pinBody } },
    ({ actor, body }) => {
      if (body.deviceId !== actor.deviceId) throw forbidden('This token belongs to another device.');
      return guard(`pin:${actor.deviceId}`, 'wrong_pin', () => signInByPin(services, actor, body.pin));
    },
  );

  api.get('/auth/me', { config: staff(), schema: { summary: "The employee's rights as they are now" } }, ({ actor }) =>
    describeStaff(directory, directory.get('employees', actor.employeeId), actor.storeId),
  );

  api.post(
    '/auth/logout',
    { config: staff(), schema: { summary: 'Revoke this staff token' } },
    async ({ actor }, reply) => {
      await revokeTokens(db, 'hash', actor.tokenHash);
      return reply.status(204).send();
    },
  );

  api.post(
    '/masters/devices/:id/enrolment-code',
    { config: manageDevices, schema: { summary: 'Issue a one-time enrolment code, good for a day', params } },
    async (request, reply) => reply.status(201).send(await issueEnrolmentCode(services, deviceInReach(request).id)),
  );

  api.post(
    '/masters/devices/:id/revoke',
    { config: manageDevices, schema: { summary: 'Revoke every token of a device', params } },
    async (request, reply) => {
      await revokeDevice(services, request.actor, deviceInReach(request));
      return reply.status(204).send();
    },
  );
}
