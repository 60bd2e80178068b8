import { buildWebIfStale } from '../../scripts/build-web.js';
import { startChain, startServer } from '../../server/test/support/chain.js';
import { hardware } from '../screens/hardware.js';
import { shell } from '../screens/shell.js';
import { signIn } from '../screens/signIn.js';
import { launchChromium } from './browser.js';
import { openBrowserDevice } from './device.js';

/** A browser for the test's server, and a way to open devices in it. All close when test `t` ends. */
async function withBrowser(t, start, options) {
  if (!process.env.POS_SKIP_BUILD) await buildWebIfStale();
  const [server, browser] = await Promise.all([start(), launchChromium(options)]);
  const devices = [];

  t.after(async () => {
    const closed = await Promise.allSettled(devices.map((device) => device.close()));
    await browser.close();
    await server.close();
    const failure = closed.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
  });

  async function openNewDevice({ path = '/', ...settings } = {}) {
    const device = await openBrowserDevice(browser, await server.listen(), settings);
    devices.push(device);
    await device.page.goto(path);
    return Object.assign(device, signIn(device), shell(device), hardware(device));
  }

  return { ...server, openNewDevice };
}

export const openUnconfiguredServer = (t, options) => withBrowser(t, startServer, options);

/** The server tests' chain, with `openDevice` for a register that is enrolled and signed in. */
export async function openShop(t, options) {
  const chain = await withBrowser(t, startChain, options);
  let serial = 1;

  async function openDevice({ store = chain.home, role = 'cashier', staff, deviceFields, at, ...settings } = {}) {
    const employee = staff ?? (await chain.addStaff(role, store));
    const { id } = await chain.admin.post('/masters/devices', {
      storeId: store.id,
      name: `レジ${++serial}`,
      ...deviceFields,
    });
    const { code } = await chain.admin.post(`/masters/devices/${id}/enrolment-code`);
    const device = await chain.openNewDevice(settings);
    await device.enrolByCode(code);
    await device.signIn(employee.pin);
    if (at) await device.open(at);
    return Object.assign(device, { id, staff: employee });
  }

  return { ...chain, openDevice };
}
