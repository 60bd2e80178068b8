import { hashPin, lockMsAfter } from '@pos/domain/pins';
import { Refusal, unauthorized } from '@pos/domain/refusal';
import { isUnreachable } from './http.js';

// A mistyped PIN should not keep a cashier waiting on a dead link.
const PIN_TIMEOUT_MS = 5000;

/** Finds whose PIN it is: at once among the store's own staff, and otherwise by asking the server. */
export async function openPinCheck(client) {
  const { vault, now } = client;
  const lock = await vault.cell('pinLock', { misses: 0, lastMissMs: 0 });

  function lockedForMs() {
    const { misses, lastMissMs } = lock.getState();
    // Winding the clock back must not lengthen the lock.
    return Math.max(0, lockMsAfter(misses) - Math.abs(now() - lastMissMs));
  }

  const askServer = (pin) =>
    client.enrolment.api.post(
      '/auth/pin',
      { deviceId: client.enrolment.store.getState().deviceId, pin },
      { timeout: PIN_TIMEOUT_MS },
    );

  async function find(pin) {
    const { staff, organisation } = client.masters.getState();
    const hash = organisation && hashPin(pin, organisation.pinSalt);
    const { pinHash, ...known } = staff?.find((member) => member.pinHash === hash) ?? {};
    if (pinHash) return known;
    try {
      return await askServer(pin);
    } catch (error) {
      if (isUnreachable(error))
        throw unauthorized('wrong_pin_offline', 'That PIN is wrong, or its owner can sign in only online.');
      throw error;
    }
  }

  /** Gives `{employee, permissions}`, with a `token` if the server was asked. */
  async function identify(pin) {
    if (lockedForMs() > 0) throw new Refusal(429, 'locked', 'Too many wrong PINs.', { retryAfterMs: lockedForMs() });
    try {
      const found = await find(pin);
      if (lock.getState().misses > 0) await vault.patch(lock, { misses: 0 });
      return found;
    } catch (error) {
      if (error.code?.startsWith('wrong_pin'))
        await vault.patch(lock, { misses: lock.getState().misses + 1, lastMissMs: now() });
      throw error;
    }
  }

  return { identify, askServer, lockedForMs };
}
