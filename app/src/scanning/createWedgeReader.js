/** A reader sends keys closer together than this, and a person does not. */
export const READER_GAP_MS = 50;
/** Once a burst is surely a reader's, a radio hiccup or a busy screen this long does not split it. */
export const STALL_MS = 250;
const SHORTEST_CODE = 4;
/** Without a closing Enter only the timing tells, so ask for more of it. */
const SHORTEST_UNTERMINATED_CODE = 8;

/**
 * Tells a keyboard-wedge reader from a person by timing. Keys are held briefly: a person's are then
 * released, and a reader's become one scan. Where a key cannot be held, `undo` puts its field back.
 */
export function createWedgeReader(onScan) {
  let burst = [];
  let timer;

  const continuesBurst = (atMs) =>
    atMs - burst.at(-1).atMs <= (burst.length < SHORTEST_CODE ? READER_GAP_MS : STALL_MS);

  function takeBurst() {
    clearTimeout(timer);
    const keys = burst;
    burst = [];
    return keys;
  }

  function release(keys) {
    for (const key of keys.filter(({ isReleased }) => !isReleased)) {
      key.isReleased = true;
      key.release?.();
    }
  }

  function finish(shortest) {
    const keys = takeBurst();
    if (keys.length < shortest) {
      release(keys);
      return false;
    }
    keys[0].undo?.();
    onScan(keys.map((key) => key.char).join(''));
    return true;
  }

  const flush = () => finish(SHORTEST_UNTERMINATED_CODE);

  // Released keys stay in the burst: on a busy screen the timer can beat keys that were sent in time.
  const rest = () => (burst.length < SHORTEST_UNTERMINATED_CODE ? release(burst) : flush());

  return {
    /** Settles the keys so far, because something else happened. */
    flush,

    /** A printable key: `{char, atMs, release?, undo?}`. */
    key(key) {
      if (burst.length > 0 && !continuesBurst(key.atMs)) flush();
      clearTimeout(timer);
      burst.push({ ...key });
      timer = setTimeout(rest, burst.length === 1 ? READER_GAP_MS : STALL_MS);
    },

    /** Enter or Tab. True when it closed a scan, and so must do nothing else. */
    end: (atMs) => burst.length > 0 && finish(continuesBurst(atMs) ? SHORTEST_CODE : SHORTEST_UNTERMINATED_CODE),
  };
}
