import { createFakeGateway } from '@pos/client/devices/fakeGateway';
import { createDeviceGateway } from '@pos/client/devices/gateway';
import { createStandaloneTerminal } from '@pos/client/devices/standaloneTerminal';
import { once } from 'es-toolkit';
import { connect } from './transports';

export const CAN_REACH_PRINTERS = connect !== null;

/** The real card terminal, which the cashier works by hand. */
export const terminal = createStandaloneTerminal();

const demoTerminal = createFakeGateway();

function chooseGateway({ masters }) {
  // A browser test sets this before the app loads, and then reads its `calls` and sets its `failures`.
  if (globalThis.posFakeDevices) return createFakeGateway(globalThis.posFakeDevices);

  const cardTerminal = () => (masters.getState().organisation.demo ? demoTerminal : terminal);
  return createDeviceGateway({
    getDevice: () => masters.getState().device,
    getTerminal: cardTerminal,
    // Required on first use, to keep the renderer and its character tables out of start-up.
    getPrinters: once(() => require('./printers')),
  });
}

/** Call once, when the client has opened. */
export const attachDevices = (client) => client.devices.attach(chooseGateway(client));
