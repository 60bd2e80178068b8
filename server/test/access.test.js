import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@pos/domain/days';
import { allows } from '@pos/domain/permissions';
import WebSocket from 'ws';
import { TOPIC_RULES } from '../src/features/live/topics.js';
import { ACCOUNT, ADMIN_PIN, SETUP, startChain } from './support/chain.js';

const OPEN_ROUTES = [
  'GET /health',
  'GET /live',
  'GET /openapi.json',
  'GET /setup',
  'POST /auth/enrol-by-code',
  'POST /auth/login',
  'POST /setup',
];

const routesOf = ({ app }) =>
  app.routeList
    .filter(({ method }) => method !== 'HEAD')
    .map(({ method, url, config }) => ({ method, path: url.replace('/api', ''), ...config.access }));

test('every route has a rule, and refuses each token and role that the rule leaves out', async (t) => {
  const chain = await startChain(t);
  const routes = routesOf(chain);
  const open = routes.filter(({ tokens }) => !tokens).map(({ method, path }) => `${method} ${path}`);
  assert.deepEqual(open.sort(), OPEN_ROUTES);

  const callers = [
    { name: 'login', kind: 'login', api: chain.login },
    { name: 'register', kind: 'register', api: chain.home.register },
    { name: 'no rights', kind: 'staff', api: await chain.addStaff([]), permissions: [] },
  ];
  for (const [key, { permissions }] of Object.entries(chain.roles)) {
    callers.push({ name: key, kind: 'staff', api: await chain.addStaff(key), permissions });
  }
  for (const { method, path, tokens, needed, queued } of routes.filter((route) => route.tokens)) {
    const statusFor = async (api) =>
      (await api.send(method, path.replace(/:\w+/g, 'x'), method === 'GET' ? undefined : {})).status;
    assert.equal(await statusFor(chain.guest), 401, `${method} ${path}`);
    for (const { name, kind, api, permissions } of callers) {
      const hasRight = kind === 'staff' ? !needed || allows(permissions, needed) : !queued;
      if (!tokens.includes(kind) || !hasRight) assert.equal(await statusFor(api), 403, `${name}: ${method} ${path}`);
      else if (method === 'GET') assert.ok([200, 403, 404, 422].includes(await statusFor(api)), `${name}: GET ${path}`);
    }
  }
});

test('the socket gives each role only the topics that it may hear', async (t) => {
  const chain = await startChain(t);
  const other = await chain.addStore('B');
  const everyone = ['masters', 'catalogue', 'customers', `store:${chain.home.id}`];
  const topics = [...everyone, `store:${other.id}`, 'product:x', 'chain'];
  assert.deepEqual(new Set(topics.map((topic) => topic.split(':')[0])), new Set(Object.keys(TOPIC_RULES)));

  const address = (await chain.listen()).replace('http', 'ws');
  async function answerTo(event, token, staffToken) {
    const socket = new WebSocket(`${address}/api/live`);
    await once(socket, 'open');
    socket.send(JSON.stringify({ token, staffToken, topics: [...topics, 'constructor'] }));
    const [answer] = await once(socket, event);
    socket.close();
    return answer;
  }
  const heardBy = async (staff) =>
    JSON.parse(await answerTo('message', chain.home.register.token, staff?.token)).topics;
  assert.deepEqual(await heardBy(null), everyone);
  assert.deepEqual(await heardBy(await chain.addStaff('cashier')), everyone);
  assert.deepEqual(await heardBy(await chain.addStaff('manager')), topics.slice(0, -1));
  assert.deepEqual(await heardBy(await chain.addStaff('headOffice')), topics);
  assert.deepEqual(await heardBy(chain.admin), topics);
  assert.equal(await answerTo('close', 'not-a-token'), 4401);
});

test('a cost is in no answer that a cashier or a register can get', async (t) => {
  const chain = await startChain(t);
  const [cashier, tea] = [await chain.addStaff('cashier'), await chain.addProduct({ cost: 7319 })];
  const sale = await chain.home.register.sell([tea]);
  const cost = /[:,[]7319[,\]}\r]/;
  assert.match(JSON.stringify(await chain.admin.get(`/products/${tea.id}`)), cost);
  assert.doesNotMatch(JSON.stringify(await chain.home.register.post('/sync', {})), cost);
  const query = `productId=${tea.id}&storeId=${chain.home.id}&from=${sale.bizDate}&to=${sale.bizDate}&groupBy=product`;
  for (const { path } of routesOf(chain).filter(({ method, tokens }) => method === 'GET' && tokens)) {
    for (const [api, id] of [
      [cashier, tea.id],
      [cashier, sale.id],
      [chain.home.register, tea.id],
    ]) {
      assert.doesNotMatch((await api.send('GET', `${path.replace(/:\w+/g, id)}?${query}`)).text, cost, path);
    }
  }
});

test('five wrong PINs lock a device for a while, even when they are sent at once', async (t) => {
  const { home, clock } = await startChain(t);
  const tryPin = async (pin) =>
    (await home.register.send('POST', '/auth/pin', { deviceId: home.register.deviceId, pin })).status;
  const burst = await Promise.all(Array.from({ length: 7 }, () => tryPin('0000')));
  assert.deepEqual(burst.sort(), [401, 401, 401, 401, 401, 429, 429]);
  assert.equal(await tryPin(ADMIN_PIN), 429);
  clock.offsetMs = MINUTE_MS;
  assert.equal(await tryPin(ADMIN_PIN), 200);
});

test('set-up works once, login lasts an hour and a shift twelve, and a register stays enrolled', async (t) => {
  const { guest, login, admin, home, clock } = await startChain(t);
  assert.equal((await guest.send('POST', '/setup', SETUP)).status, 409);
  assert.equal((await guest.send('POST', '/auth/login', { ...ACCOUNT, password: 'wrong' })).status, 401);
  const statusesAfter = async (hours) => {
    clock.offsetMs = hours * HOUR_MS;
    const enrol = await login.send('POST', '/auth/enrol', { deviceId: home.register.deviceId });
    return [enrol, await admin.send('GET', '/products'), await home.register.send('POST', '/sync', {})].map(
      ({ status }) => status,
    );
  };
  assert.deepEqual(await statusesAfter(0.9), [200, 200, 200]);
  assert.deepEqual(await statusesAfter(11.9), [401, 200, 200]);
  assert.deepEqual(await statusesAfter(12), [401, 401, 200]);
});
