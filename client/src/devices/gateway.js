import { renderHtml } from './render.js';

/**
 * The `DeviceGateway`: everything the register asks of its hardware. A failure rejects.
 *
 * - `printReceipt(document)`
 * - `openDrawer()` resolves with false when no drawer is wired to this device, which is not a failure.
 * - `charge` and `refund` take `{id, amount}`, and resolve with `{outcome, cardRef}`. The outcome is `approved`,
 *   `declined` or `unknown`.
 *
 * `networkPrinter` is null where there are no sockets, as in a browser. `printHtml` is the system's printing.
 */
export function createDeviceGateway({ getDevice, networkPrinter, printHtml, terminal }) {
  const isNetworked = (device) => Boolean(networkPrinter && device.printerAddr);
  return {
    async printReceipt(document) {
      const device = getDevice();
      if (isNetworked(device)) await networkPrinter.print(document, device);
      else await printHtml(renderHtml(document, device.paperWidthMm));
    },
    async openDrawer() {
      const device = getDevice();
      if (!isNetworked(device) || !device.drawerViaPrinter) return false;
      await networkPrinter.kickDrawer(device);
      return true;
    },
    charge: (request) => terminal.charge(request),
    refund: (request) => terminal.refund(request),
  };
}
