import { openCardAttempts } from './cardAttempts.js';
import { openPrintQueue } from './printQueue.js';

/** The print queue and the card attempts. `attach` gives them their `DeviceGateway`, before the first use. */
export async function openDevices(client) {
  let attached = null;
  const gateway = () => attached;
  const [prints, cards] = await Promise.all([openPrintQueue(client, gateway), openCardAttempts(client, gateway)]);
  const count = ({ waiting }) => client.counts.setState({ devices: waiting.length });
  count(prints.store.getState());
  prints.store.subscribe(count);
  return {
    prints,
    cards,
    openDrawer: () => attached.openDrawer(),
    attach(deviceGateway) {
      attached = deviceGateway;
    },
  };
}
