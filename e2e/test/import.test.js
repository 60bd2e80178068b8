import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { openShop } from '../support/index.js';

async function chooseFile(device, button, text) {
  const [chooser] = await Promise.all([device.page.waitForEvent('filechooser'), device.tap(button)]);
  await chooser.setFiles({ name: '商品一覧.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

const list = (code) =>
  `商品コード,品目,売価,部門,備考\n${code},緑茶,220,食品,\n0012345,タオル,"¥1,280",日用品,新商品\n`;

for (const [language, size] of [
  ['ja', 'phone'],
  ['en', 'tablet'],
]) {
  test(`head office sees a bad row, maps a header, imports and exports, on a ${size} in ${language}`, async (t) => {
    const shop = await openShop(t);
    const office = await shop.openDevice({ role: 'headOffice', at: '/import', language, size });
    await office.sees('importer.formats');
    await office.screenshot(`import-${size}-start`);

    await chooseFile(office, 'importer.choose', list('4.90123E+12'));
    await office.sees('importer.problems.rounded_code');
    assert.ok(await office.button(office.t('importer.start', { count: 2 })).isDisabled());
    await office.screenshot(`import-${size}-problems`);

    await chooseFile(office, 'importer.chooseAnother', list('4901234567894'));
    await office.seesNo('importer.problems.rounded_code');
    await office.choose('importer.fields.products.name', '品目');
    await office.sees('importer.created');
    await office.screenshot(`import-${size}-preview`);
    assert.deepEqual(await office.accessibilityFaults(), []);
    assert.deepEqual(await shop.admin.list('/products'), []);

    await office.tap(office.t('importer.start', { count: 2 }));
    await office.sees('importer.result.products', { created: 2, updated: 0 });
    await office.screenshot(`import-${size}-done`);
    const [towel] = await shop.admin.list('/products?code=0012345');
    assert.deepEqual([towel.name, towel.price], ['タオル', 1280]);

    const [download] = await Promise.all([office.page.waitForEvent('download'), office.tap('common.exportCsv')]);
    assert.match(await readFile(await download.path(), 'utf8'), /^\uFEFF[^]*'0012345,タオル,1280,日用品/);
  });
}
