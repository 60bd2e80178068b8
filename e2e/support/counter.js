import assert from 'node:assert/strict';
import { hardware } from '../screens/hardware.js';
import { register } from '../screens/register.js';
import { eventually } from './eventually.js';
import { openShop } from './shop.js';

export const TEA = { code: '4901234567894', name: '緑茶', price: 220 };
export const RICE = { code: '4900000000016', name: '新米', price: 1000 };

/** A shop that sells tea and rice at 8%, and a cashier's `till` on the Register, with that screen's steps and the fakes. */
export async function openCounter(t, { cameraVideo, ...settings } = {}) {
  const shop = await openShop(t, { cameraVideo });
  const tea = await shop.addProduct(TEA);
  await shop.addProduct(RICE);
  const manager = await shop.addStaff('manager');
  const device = await shop.openDevice({ at: '/register', ...settings });
  const till = { ...device, ...register(device), ...hardware(device) };
  await till.seesEmptyCart();

  /** The server's sales and returns, newest first, once there are this many. */
  async function stored(count) {
    return eventually(async () => {
      const records = await shop.admin.list('/sales');
      assert.equal(records.length, count);
      return records;
    });
  }

  return { shop, till, tea, manager, stored };
}
