import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import Encoding from 'encoding-japanese';
import { range, sortBy } from 'es-toolkit';
import { zipSync } from 'fflate';
import { eventually, openRegister } from '../../client/test/support/register.js';
import { acceptImport, createApplier } from '../src/features/importer/queue.js';
import { startChain } from './support/chain.js';
import { importFile, workbook } from './support/files.js';

const LIST = '商品コード,商品名,売価,部門,原価\n4901234567894,緑茶,220,食品,120\n0012345,ﾀｵﾙ①,"1,280",日用品,\n';
const STORED = [
  ['0012345', 'ﾀｵﾙ①', 1280, null],
  ['4901234567894', '緑茶', 220, 120],
];

async function open(t) {
  const chain = await startChain(t);
  const send = (bytes, query = '', staff = chain.admin) => importFile(staff, `/products/import${query}`, bytes);
  const stored = async () =>
    sortBy(await chain.admin.list('/products'), ['code']).map(({ code, name, price, cost }) => [
      code,
      name,
      price,
      cost,
    ]);
  return { ...chain, send, stored };
}
const problems = ({ body }) => body.errors.map(({ row, code }) => `${row} ${code}`);

test('one list reads the same however it was saved, and repeating it changes nothing', async (t) => {
  const { send, stored, admin } = await open(t);
  const first = await send(LIST);
  assert.deepEqual([first.status, first.body.created, first.body.updated, first.body.errors], [200, 2, 0, []]);
  const savedAs = {
    'a byte-order mark': `\uFEFF${LIST}`,
    'Shift_JIS with CRLF': Buffer.from(Encoding.convert(Buffer.from(LIST.replaceAll('\n', '\r\n')), 'SJIS', 'UTF8')),
    'UTF-16': Buffer.from(`\uFEFF${LIST}`, 'utf16le'),
    'tabs, a title and empty rows':
      '商品一覧, 1月\n\n部門\t 売価（税込） \t商品名\tＪＡＮ\n食品\t２２０円\t緑茶\t４９０１２３４５６７８９４\n\t\t\t\n日用品\t¥1,280\tﾀｵﾙ①\t="0012345"',
    'semicolons and English': "PRICE;Code\n220.00;4901234567894\n\\1,280;'0012345",
    xlsx: workbook([['一覧'], [], ['code', 'name', 'price'], [4901234567894, '緑茶', 220], ['0012345', 'ﾀｵﾙ①', 1280]]),
  };
  for (const [way, bytes] of Object.entries(savedAs)) {
    const { body } = await send(bytes);
    assert.deepEqual([body.created, body.updated, body.errors], [0, 2, []], way);
    assert.deepEqual(await stored(), STORED, way);
  }
  assert.ok((await admin.list('/products')).every((product) => product.version === 1));
});

test('any bad row stores nothing, and each is named by its line in the file', async (t) => {
  const { send, stored } = await open(t);
  const answer = await send(`code,name,price,department
A-1,"二行の
名前",100,食品

4.90123E+12,茶,100,食品
A-2,茶,1.280,食品
A-3,茶,-1,食品
A-4,茶,100,衣料
Ａ－１,茶,100,食品
A-5,,100,食品
A-6,茶,1,280,食品
A-7,茶,100000000,食品
A-8,${'茶'.repeat(201)},1,食品
A-9,"茶,1,食品`);
  assert.deepEqual([answer.status, answer.body.created], [422, 0]);
  const expected =
    'rounded_code not_whole negative unknown_department repeated required extra_cells too_large too_long';
  assert.deepEqual(
    problems(answer),
    [...expected.split(' '), 'bad_quotes'].map((code, index) => `${index + 5} ${code}`),
  );
  assert.match(answer.body.errors[0].message, /4\.90123E\+12.*spreadsheet/);
  assert.deepEqual(problems(await send('code,price\nNEW,100')), ['2 needed_for_new']);
  assert.deepEqual(problems(await send('code,売価(税込),売価(税抜)\nA,110,100')), ['1 ambiguous_column']);
  assert.deepEqual(await stored(), []);
});

test('unknown headers are mapped by position, and a preview stores nothing', async (t) => {
  const { send, stored } = await open(t);
  const file = '品目,番号,いくら,分類\n緑茶,A-1,220,食品';
  const unmapped = await send(file, '?preview=true');
  assert.deepEqual([unmapped.body.headers[1], problems(unmapped)], ['番号', ['1 missing_column']]);
  const mapping = 'mapping=name:0,code:1,price:2,department:3';
  assert.equal((await send(file, `?preview=true&${mapping}`)).body.created, 1);
  assert.deepEqual(await stored(), []);
  await send(file, `?${mapping}`);
  assert.deepEqual(await stored(), [['A-1', '緑茶', 220, null]]);
});

test('an import completes a provisional product, and a changed price is audited', async (t) => {
  const { send, admin, home, goods, food } = await open(t);
  const entered = { code: '4901234567894', name: 'おちゃ', price: 200, deptId: goods.id, employeeId: admin.id };
  const { id } = await home.register.post('/products', { id: randomUUID(), status: 'provisional', ...entered });
  await send(LIST);
  const { status, name, deptId } = await admin.get(`/products/${id}`);
  assert.deepEqual([status, name, deptId], ['active', '緑茶', food.id]);
  assert.match(JSON.stringify(await admin.list(`/audit?subjectId=${id}`)), /"price":\[200,220\]/);
});

test('a live register gets imported products without being asked to sync', async (t) => {
  const chain = await open(t);
  const { client } = await openRegister(t, chain, { live: true });
  await new Promise((resolve) => client.live.watch(['chain'], resolve));
  await client.sync.run();
  await chain.send(LIST);
  await eventually(async () => assert.equal((await client.catalogue.identify('0012345')).product?.price, 1280));
});

test('an export imports back unchanged, keeps zeros and formulas as text, and hides cost', async (t) => {
  const { send, admin, addProduct, addStaff } = await open(t);
  await addProduct({ code: '0012345', name: '=SUM(A1), "特価"', cost: 77 });
  await addProduct({ code: '1E+5', name: "'90 ワイン" });
  const before = await admin.list('/products');
  const file = await admin.get('/products.csv?language=ja');
  assert.match(file, /'0012345,"'=SUM/);
  assert.equal((await send(file)).body.updated, 2);
  assert.deepEqual(await admin.list('/products'), before);

  const clerk = await addStaff(['masters.edit']);
  assert.doesNotMatch(await clerk.get('/products.csv'), /cost|77/);
  assert.equal((await send(file, '', clerk)).status, 403);
});

test('files past a limit, bombs and other formats are refused by name', async (t) => {
  const { send } = await open(t);
  const otherZip = Buffer.from(zipSync({ 'xl/workbook.xml': new Uint8Array(10) }));
  const packedSize = 400_000;
  const large = Buffer.from(zipSync({ 'a.xml': [new Uint8Array(packedSize), { level: 0 }] }));
  // The index declares what the part unpacks to.
  large.writeUInt32LE(packedSize * 1000, large.lastIndexOf('PK\x01\x02') + 24);
  for (const [bytes, reason] of [
    [`code\n${'A\n'.repeat(500_001)}`, /500,000 rows/],
    [Buffer.alloc(50 * 2 ** 20 + 1), /50 MB/],
    [large, /300 MB/],
    [otherZip, /cannot be read/],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), /cannot be read/],
    ['\n\n', /empty/],
  ])
    assert.match((await send(bytes)).body.error.message, reason);
});

test('an accepted import survives a failure half-way, and one never accepted changes nothing', async (t) => {
  const { services, admin, home, food, stored } = await open(t);
  const actor = { employeeId: admin.id, storeId: home.id };
  const batch = (index) =>
    JSON.stringify([{ row: index, code: `A-${index}`, name: '茶', price: 1, department: food.id }]);
  await services.db
    .insertInto('importBatches')
    .values({ importId: 'cut', position: 0, at: 0, items: batch(9) })
    .execute();
  await acceptImport(services, actor, { kind: 'products', ticket: 'mine', rowCount: 3, batches: range(3).map(batch) });
  let batchesBegun = 0;
  const catchUp = () => assert.ok((batchesBegun += 1) === 1, 'power cut');
  const failing = { ...services, directory: { ...services.directory, catchUp } };
  await assert.rejects(createApplier(failing).drain(), /power cut/);
  assert.deepEqual(await admin.get('/imports/mine'), { accepted: true, rowCount: 3, doneCount: 1 });

  await Promise.all([createApplier(services).resume(), createApplier(services).resume()]);
  assert.deepEqual(
    (await stored()).map(([code]) => code),
    ['A-0', 'A-1', 'A-2'],
  );
  assert.equal((await admin.get('/imports/mine')).doneCount, 3);
  assert.deepEqual(await services.db.selectFrom('importBatches').selectAll().execute(), []);
});
