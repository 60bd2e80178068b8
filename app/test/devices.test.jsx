import { EventEmitter } from 'node:events';
import { code128, documentOf, pair } from '@pos/domain/documents/rows';
import { render, screen } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { createConnection } from 'react-native-tcp-socket';
import { attachDevices, terminal } from '../src/devices';
import Barcode from '../src/features/documents/DocumentPreview/Barcode';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('react-native-tcp-socket', () => ({ createConnection: jest.fn() }));
jest.mock('../src/components', () => ({ Column: 'View', Text: 'Text' }));

const PAPER = documentOf({ key: 'a', name: 'a', language: 'ja' }, [pair('緑茶', '¥220'), code128('RAB23CD-000001')]);

function gatewayFor({ printerAddr = null, demo = false }) {
  const masters = { organisation: { demo }, device: { printerAddr, paperWidthMm: 58, drawerViaPrinter: true } };
  return attachDevices({ masters: { getState: () => masters }, devices: { attach: (gateway) => gateway } });
}

test("a phone sends Shift_JIS to its printer's socket, and closes it after the answer", async () => {
  const socket = Object.assign(new EventEmitter(), {
    write: jest.fn(() => socket.emit('data', [0])),
    destroy: jest.fn(),
  });
  createConnection.mockImplementation((_target, onConnect) => {
    setTimeout(onConnect);
    return socket;
  });
  await gatewayFor({ printerAddr: 'printer.invalid' }).printReceipt(PAPER);
  expect(createConnection.mock.calls[0][0]).toEqual({ host: 'printer.invalid', port: 9100 });
  expect(String.fromCharCode(...socket.write.mock.calls[0][0])).toContain('\x97\xce\x92\x83');
  expect(socket.destroy).toHaveBeenCalled();
});

test('with no printer address a phone uses system printing, and a cancelled dialog is a failed print', async () => {
  await gatewayFor({}).printReceipt(PAPER);
  expect(printAsync.mock.calls[0][0].html).toContain('緑');
  printAsync.mockRejectedValueOnce(new Error('Printing did not complete'));
  await expect(gatewayFor({}).printReceipt(PAPER)).rejects.toMatchObject({ code: 'printer_cancelled' });
});

test('only the demo approves a card by itself', async () => {
  const request = { id: 'sale', amount: 220 };
  expect((await gatewayFor({ demo: true }).charge(request)).outcome).toBe('approved');
  const result = gatewayFor({}).charge(request);
  expect(terminal.store.getState().request).toEqual({ ...request, type: 'charge' });
  terminal.answer({ outcome: 'declined' });
  expect(await result).toEqual({ outcome: 'declined' });
});

test('a barcode is drawn without a browser, and a value that it cannot carry is still shown', () => {
  render(<Barcode row={code128('RAB23CD-000001')} />);
  expect(JSON.stringify(screen.toJSON())).toContain('M0 0h2v1h-2z');
  render(<Barcode row={code128('緑茶')} />);
  expect(screen.getByText('緑茶')).toBeTruthy();
});
