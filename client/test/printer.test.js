import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { test } from 'node:test';
import { formalReceipt, receipt } from '@pos/domain/documents/receipts';
import { code128, text } from '@pos/domain/documents/rows';
import { CONTEXT, item, paidSale } from '../../domain/test/paperSupport.js';
import { createDeviceGateway } from '../src/devices/gateway.js';
import { createNetworkPrinter } from '../src/devices/networkPrinter.js';
import { parsePrinterAddress } from '../src/devices/printerAddress.js';
import { renderEscPos, renderHtml, renderSvg } from '../src/devices/render.js';
import { createSystemPrinter } from '../src/devices/systemPrinter.js';

const ASK_STATUS = '\x1dr';
const TEA_RECEIPT = receipt(paidSale([item('緑茶', 220, 8, { qty: 2 })]), CONTEXT);
const shiftJis = (bytes) => new TextDecoder('shift_jis').decode(bytes);

/** A printer on a loopback port, which answers a status request with `status`, or never when that is null. */
async function startPrinter(t, { status = 0, timeoutMs, ...settings } = {}) {
  const chunks = [];
  const received = () => Buffer.concat(chunks);
  const server = net.createServer((socket) =>
    socket.on('data', (chunk) => {
      chunks.push(chunk);
      if (status !== null && received().toString('latin1').slice(-3, -1) === ASK_STATUS)
        socket.write(Buffer.of(status));
    }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  const device = {
    printerAddr: `127.0.0.1:${server.address().port}`,
    paperWidthMm: 80,
    drawerViaPrinter: true,
    ...settings,
  };
  const networkPrinter = createNetworkPrinter({ connect: net.createConnection, timeoutMs });
  return {
    server,
    received,
    gateway: createDeviceGateway({ getDevice: () => device, getPrinters: () => ({ networkPrinter }) }),
  };
}

const svgLines = (svg) =>
  Array.from(svg.matchAll(/<g transform[^>]*>(<text.*?)<\/g>/g), ([, line]) =>
    line.replace(/<[^>]*>/g, '').replaceAll('&#xa0;', ' '),
  );

test('the network printer receives Shift_JIS text, a barcode and a cut, and no drawer kick', async (t) => {
  const { gateway, received } = await startPrinter(t);
  await gateway.printReceipt(TEA_RECEIPT);
  const bytes = received().toString('latin1');
  assert.ok(bytes.includes('\x97\xce\x92\x83\x81\xa6'), '緑茶※');
  assert.ok(bytes.includes('\\440'), 'the yen sign is 0x5C');
  assert.ok(bytes.includes('\x1dkI\x0f{BRAB23CD-{C\x00\x00\x0c'), 'Code 128');
  assert.ok(bytes.endsWith('\x1dVB\x00\x1dr1'), 'cut');
  assert.ok(!bytes.includes('\x1bp'));
});

test('the drawer is kicked through the printer, unless it is not wired there', async (t) => {
  const wired = await startPrinter(t);
  assert.equal(await wired.gateway.openDrawer(), true);
  assert.deepEqual([...wired.received()].slice(0, 5), [0x1b, 0x70, 0, 50, 250]);
  const unwired = await startPrinter(t, { drawerViaPrinter: false });
  assert.equal(await unwired.gateway.openDrawer(), false);
  assert.equal(unwired.received().length, 0);
});

test('a printer that refuses, hangs or has no paper fails with its own reason', async (t) => {
  const refusing = await startPrinter(t);
  await once(refusing.server.close(), 'close');
  await assert.rejects(refusing.gateway.printReceipt(TEA_RECEIPT), { code: 'printer_unreachable' });
  const hanging = await startPrinter(t, { status: null, timeoutMs: 20 });
  await assert.rejects(hanging.gateway.printReceipt({ rows: [text('a')] }), { code: 'printer_timeout' });
  await assert.rejects(hanging.gateway.openDrawer(), { code: 'printer_timeout' });
  const empty = await startPrinter(t, { status: 0x0c });
  await assert.rejects(empty.gateway.printReceipt(TEA_RECEIPT), { code: 'printer_paper' });
});

test('without sockets the system prints, and the drawer is reported as not opened', async () => {
  const pages = [];
  const device = { printerAddr: 'printer.invalid', paperWidthMm: 58, drawerViaPrinter: true };
  const gateway = createDeviceGateway({
    getDevice: () => device,
    getPrinters: () => ({ networkPrinter: null, systemPrinter: createSystemPrinter((html) => pages.push(html)) }),
  });
  await gateway.printReceipt(TEA_RECEIPT);
  assert.match(pages[0], /width: 48mm/);
  assert.doesNotMatch(pages[0], /@import|https:/);
  assert.equal(await gateway.openDrawer(), false);
});

test('a printer address is a host with an optional port', () => {
  assert.deepEqual(parsePrinterAddress('192.168.1.50'), { host: '192.168.1.50', port: 9100 });
  assert.deepEqual(parsePrinterAddress('printer.local:9101'), { host: 'printer.local', port: 9101 });
  for (const bad of ['', 'http://printer', 'printer:0', 'printer:65536', 'two words']) {
    assert.equal(parsePrinterAddress(bad), null);
  }
});

test('characters that the printer lacks are respelt or marked, never dropped', () => {
  const paper = formalReceipt(paidSale([item('café ①😀 −5℃ ｶﾞﾑ', 100, 10)]), { addressee: '髙橋𠮷男 鷗' }, CONTEXT);
  const printed = shiftJis(renderEscPos(paper, 80));
  assert.ok(printed.includes('高橋吉男 〓 様'));
  assert.ok(printed.includes('cafe 1〓 -5℃ ｶﾞﾑ'));
  assert.ok(svgLines(renderSvg(paper, 80)).includes('髙橋𠮷男 鷗 様'));
});

test('a long name wraps in full while its amount stays on one line, on both papers', () => {
  const name = '北海道産特選じゃがいも詰め合わせ'.repeat(4);
  for (const paperWidthMm of [58, 80]) {
    const lines = svgLines(renderSvg(receipt(paidSale([item(name, 99_999_999, 10)]), CONTEXT), paperWidthMm));
    assert.ok(lines.find((line) => line.startsWith('北海道')).endsWith('¥99,999,999'));
    assert.ok(
      lines
        .join('')
        .replace(/¥99,999,999| /g, '')
        .includes(name),
    );
  }
});

test("users' text is never read as markup or as a printer command", () => {
  const names = ['{command:x}', 'a|b', '^^"big"_`~', '---', '==='];
  assert.deepEqual(svgLines(renderSvg({ rows: names.map((name) => text(name)) }, 80)), names);
  assert.doesNotMatch(renderHtml({ rows: [text('<script>')] }, 80), /<script/);
  assert.ok(!shiftJis(renderEscPos({ rows: [text('\x1bp0 \\x1bp0')] }, 80)).includes('\x1bp'));
});

test('a barcode too wide for the paper is printed as text', () => {
  const rows = [code128('LONG-PRODUCT-CODE')];
  assert.ok(shiftJis(renderEscPos({ rows }, 80)).includes('\x1dkI'));
  assert.deepEqual(svgLines(renderSvg({ rows }, 58)), ['LONG-PRODUCT-CODE']);
});
