import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { test } from 'node:test';
import { ANSWERS, ERROR_ANSWER } from '../src/plugins/answers.js';
import { startChain, startServer } from './support/chain.js';
import { importFile } from './support/files.js';

test('the description has every route, with its input and who may call it', async (t) => {
  const { guest, app } = await startServer(t);
  const { paths } = await guest.get('/openapi.json');
  for (const { method, url } of app.routeList.filter((route) => route.method !== 'HEAD' && !route.websocket)) {
    const operation = paths[url.replace('/api', '').replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];
    assert.ok(operation?.summary && operation['x-access'], `${method} ${url}`);
  }
  const addStore = paths['/masters/stores'].post;
  assert.deepEqual(addStore.requestBody.content['application/json'].schema.required, ['code', 'name']);
  assert.deepEqual([addStore.security, addStore['x-access'].needed], [[{ staff: [] }], 'masters.edit']);
  assert.ok(addStore.responses[201].content['application/json'].schema.properties.id);
  assert.ok(paths['/products'].get.parameters.some((parameter) => parameter.name === 'code'));
});

/** Every answer of the servers that start during the test. */
function recordAnswers(t) {
  const answers = [];
  const onStart = ({ fastify }) =>
    fastify.addHook('onSend', async ({ method, routeOptions }, { statusCode }, body) => {
      answers.push({ call: `${method} ${routeOptions.url.replace('/api', '')}`, statusCode, body });
      return body;
    });
  subscribe('fastify.initialization', onStart);
  t.after(() => unsubscribe('fastify.initialization', onStart));
  return answers;
}

async function useMastersAndProducts({ admin, home, food, addStaff, addProduct }) {
  await addStaff(['register.sell']);
  await admin.post('/masters/tax-rates', { name: '特例', ratePct: 1, reduced: true, rounding: 'floor' });
  for (const kind of ['stores', 'devices', 'roles', 'employees', 'tax-rates', 'departments']) {
    const [{ id }] = await admin.list(`/masters/${kind}`);
    await admin.patch(`/masters/${kind}/${id}`, { name: '改名' });
  }
  const entered = { code: 'NEW', name: '新', price: 1, deptId: food.id, status: 'provisional', employeeId: admin.id };
  const [id, otherId] = [randomUUID(), randomUUID()];
  for (const each of [id, id, otherId]) await home.register.send('POST', '/products', { ...entered, id: each });
  await admin.patch(`/products/${id}`, { status: 'active' });
  await admin.post(`/products/${id}/merge`, { intoId: (await addProduct()).id });
  for (const price of ['1', 'x']) await importFile(admin, '/products/import', `code,price\nNEW,${price}`);
  await admin.get('/products');
}

async function trade({ admin, home, addStore, addProduct }) {
  const [tea, other] = [await addProduct(), await addStore('B')];
  const sale = await home.register.sell([tea]);
  await home.register.post('/sales', { records: [sale, {}] });
  const adjustment = { id: randomUUID(), storeId: home.id, productId: tea.id, delta: 9, reason: 'adjust' };
  for (const each of [adjustment, adjustment]) await admin.post('/stock/moves', each);
  const lines = [{ productId: tea.id, qty: 5 }];
  for (const steps of [['ship', 'receive'], ['cancel']]) {
    const { id } = await admin.post('/instructions', {
      type: 'transfer',
      fromStoreId: home.id,
      toStoreId: other.id,
      lines,
    });
    for (const step of steps) await admin.post(`/instructions/${id}/${step}`, { id: randomUUID(), lines });
    await admin.get(`/instructions/${id}`);
  }
  const reports = ['hour', 'product'].map((by) => `/reports?from=${sale.bizDate}&to=${sale.bizDate}&groupBy=${by}`);
  for (const path of ['/sales', '/stock', '/instructions', ...reports]) await admin.get(path);
}

test('each described answer is given by the real server, in the described shape', async (t) => {
  const answers = recordAnswers(t);
  const chain = await startChain(t);
  await useMastersAndProducts(chain);
  await trade(chain);
  await chain.guest.send('GET', '/products');

  for (const { call, statusCode, body } of answers) {
    const { error } = (ANSWERS[call]?.[statusCode] ?? ERROR_ANSWER).safeParse(JSON.parse(body));
    assert.equal(error?.message, undefined, `${call} ${statusCode} ${error?.message}`);
  }
  const given = new Set(answers.map(({ call, statusCode }) => `${call} ${statusCode}`));
  const described = Object.entries(ANSWERS).flatMap(([call, each]) =>
    Object.keys(each).map((status) => `${call} ${status}`),
  );
  assert.deepEqual(
    described.filter((answer) => !given.has(answer)),
    [],
  );
});
