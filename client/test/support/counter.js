import { startChain } from '../../../server/test/support/chain.js';
import { createFakeGateway } from '../../src/devices/fakeGateway.js';
import { openRegister } from './register.js';

/** A cashier's register with fake devices, and two products: tea at ¥220 and 8%, and soap at ¥500 and 10%. */
export async function openCounter(t) {
  const chain = await startChain(t);
  const tea = await chain.addProduct();
  const soap = await chain.addProduct({ name: '石けん', price: 500, deptId: chain.goods.id });
  const register = await openRegister(t, chain, { pin: (await chain.addStaff('cashier')).pin });
  const gateway = createFakeGateway();

  function plugIn(client) {
    client.devices.attach(gateway);
    return client;
  }
  plugIn(register.client);
  const restart = () => register.restart().then(() => plugIn(register.client));

  async function setOffline(offline) {
    register.network.offline = offline;
    await register.sync();
  }

  return { chain, register, gateway, tea, soap, restart, setOffline };
}
