import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { MINUTE_MS } from './days.js';

// Low enough for a phone to check a PIN at once. No count could protect six digits: the lock-out does.
const ITERATIONS = 2000;
const FREE_MISSES = 5;
const FIRST_LOCK_MS = 30_000;
const LONGEST_LOCK_MS = 5 * MINUTE_MS;

export const ROAMING_PIN_LENGTH = 6;

/** The salt is the organisation's, because a PIN alone must find its employee. */
export const hashPin = (pin, salt) => bytesToHex(pbkdf2(sha256, pin, salt, { c: ITERATIONS, dkLen: 32 }));

/** How long PIN entry stays locked after this many misses in a row. */
export const lockMsAfter = (misses) =>
  misses < FREE_MISSES ? 0 : Math.min(FIRST_LOCK_MS * 2 ** (misses - FREE_MISSES), LONGEST_LOCK_MS);
