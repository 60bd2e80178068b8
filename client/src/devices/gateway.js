/**
 * The `DeviceGateway`: everything the register asks of its hardware. A failure rejects.
 *
 * - `printReceipt(document)`
 * - `openDrawer()` resolves with false when no drawer is wired to this device, which is not a failure.
 * - `charge` and `refund` take `{id, amount}`, and resolve with `{outcome, cardRef}`. The outcome is `approved`,
 *   `declined` or `unknown`.
 *
 * `getPrinters()` gives `{networkPrinter, systemPrinter}`. The first is null where there are no sockets, as in a browser.
 */
export function createDeviceGateway({ getDevice, getPrinters, getTerminal }) {
  const networkPrinterOf = (device) => device.printerAddr && getPrinters().networkPrinter;
  return {
    async printReceipt(document) {
      const device = getDevice();
      await (networkPrinterOf(device) || getPrinters().systemPrinter).print(document, device);
    },
    async openDrawer() {
      const device = getDevice();
      const printer = device.drawerViaPrinter && networkPrinterOf(device);
      if (printer) await printer.kickDrawer(device);
      return Boolean(printer);
    },
    charge: (request) => getTerminal().charge(request),
    refund: (request) => getTerminal().refund(request),
  };
}
