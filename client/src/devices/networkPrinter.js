import { Mutex } from 'async-mutex';
import { deviceFault } from './deviceFault.js';
import { parsePrinterAddress } from './printerAddress.js';
import { renderEscPos } from './render.js';

const ANSWER_TIMEOUT_MS = 5000;
// The printer answers once the paper has run through, so a long receipt is given longer.
const BYTES_PRINTED_PER_MS = 4;
const PAPER_END_BITS = 0x0c;

const PULSE_DRAWER = [0x1b, 0x70, 0x00, 0x32, 0xfa];
const ASK_STATUS = [0x1d, 0x72, 0x01];

/** Sends bytes that end by asking for the status, and resolves with that status. An open port alone proves nothing. */
function exchange(connect, target, bytes, timeoutMs) {
  let socket;
  let timer;
  return new Promise((resolve, reject) => {
    const fail = (code) => () => reject(deviceFault(code));
    timer = setTimeout(fail('printer_timeout'), timeoutMs + bytes.length / BYTES_PRINTED_PER_MS);
    socket = connect(target, () => socket.write(bytes));
    socket.on('data', (answer) => resolve(answer[0]));
    socket.on('error', fail('printer_unreachable'));
    socket.on('close', fail('printer_unreachable'));
  }).finally(() => {
    clearTimeout(timer);
    socket?.destroy();
  });
}

/** An ESC/POS printer on the shop's network. `connect` has the shape of Node's `net.createConnection`. */
export function createNetworkPrinter({ connect, timeoutMs = ANSWER_TIMEOUT_MS }) {
  const oneConnection = new Mutex();

  async function send({ printerAddr }, bytes) {
    const target = parsePrinterAddress(printerAddr);
    if (!target) throw deviceFault('printer_address');
    return oneConnection.runExclusive(() => exchange(connect, target, bytes, timeoutMs));
  }

  return {
    async print(document, device) {
      const status = await send(device, renderEscPos(document, device.paperWidthMm));
      if (status & PAPER_END_BITS) throw deviceFault('printer_paper');
    },
    kickDrawer: (device) => send(device, Uint8Array.of(...PULSE_DRAWER, ...ASK_STATUS)),
  };
}
