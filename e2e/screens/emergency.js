import { formatYen } from '@pos/domain/money';
import { keyIn } from './register.js';

/** The Emergency Code sheet, and the other sheets that a scan can open. */
export function emergency(device) {
  const sheet = device.dialog('emergency.title');
  const steps = {
    seesSheetFor: (code) => device.group('emergency.code').getByText(code, { exact: true }).waitFor(),
    seesNoSheet: () => sheet.waitFor({ state: 'hidden' }),

    async enterPrice(price) {
      await keyIn(device, price);
      await device.tap('emergency.registerAndAdd');
    },

    /** Scans an unknown code and puts it in the cart. */
    async registerCode(code, price, name) {
      await device.scan(code);
      await sheet.waitFor();
      if (name) await device.fill('emergency.name', name);
      await steps.enterPrice(price);
      await steps.seesNoSheet();
    },

    confirmPrice: (price) => device.tap('emergency.sellAt', { price: formatYen(price) }),
  };
  return steps;
}

/** Head office's queue of provisional products. */
export function provisionalQueue(device) {
  const seesEntry = (code) => device.heading(code).waitFor();
  return {
    seesEntry,
    seesWaiting: (count) => device.group('provisional.waiting').getByText(String(count), { exact: true }).waitFor(),

    async openEntry(name, code) {
      await device.group(name).getByRole('button').click();
      await seesEntry(code);
    },

    /** Presses Export CSV, and gives the file's text. */
    async exportFile() {
      const [download] = await Promise.all([device.page.waitForEvent('download'), device.tap('common.exportCsv')]);
      return Buffer.concat(await (await download.createReadStream()).toArray()).toString();
    },
  };
}
