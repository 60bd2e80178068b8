import { plainText } from '@pos/domain/documents/rows';

/** Runs before the app loads, and makes it use the recording fakes. */
export function installFakeDevices() {
  globalThis.posFakeDevices = { calls: [], failures: {} };
}

/** The fake printer, drawer and terminal. Their calls are forgotten when the page reloads. */
export function hardware({ page }) {
  async function calls(method) {
    const all = await page.evaluate(() => globalThis.posFakeDevices.calls);
    return all.filter((call) => call.method === method && !call.failure);
  }

  return {
    calls,
    /** The text of each document that came out. */
    printed: async () => (await calls('printReceipt')).map((call) => plainText(call.input)),
    drawerOpenings: async () => (await calls('openDrawer')).length,
    /** `failure` is `fail`, `hang`, `decline`, or null to mend it. */
    fail: (method, failure = 'fail') =>
      page.evaluate((failures) => Object.assign(globalThis.posFakeDevices.failures, failures), { [method]: failure }),
  };
}
