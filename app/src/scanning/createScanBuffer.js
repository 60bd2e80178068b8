/**
 * Routes scans and keys to a stack of listeners. A scan belongs to the topmost listener at the moment it
 * is made, and waits while that one is paused, busy with the scan before, or under a cover such as a sheet.
 */
export function createScanBuffer({ onUnclaimed, onError }) {
  const stack = [];

  const uncovered = () => stack.slice(stack.findLastIndex((entry) => entry.isCover) + 1);
  const isReady = (listener) => !listener.isPaused && uncovered().includes(listener);

  async function drain(listener) {
    if (listener.isBusy) return;
    listener.isBusy = true;
    while (listener.waiting.length > 0 && isReady(listener)) {
      const { code, source } = listener.waiting.shift();
      try {
        await listener.onScan(code, { source });
      } catch (error) {
        onError(error);
      }
    }
    listener.isBusy = false;
  }

  const drainAll = () => stack.filter((entry) => entry.onScan).forEach(drain);

  function add(entry) {
    stack.push(entry);
    drainAll();
    return () => {
      stack.splice(stack.indexOf(entry), 1);
      // One sheet often closes as the next opens, and a scan must not slip in between.
      queueMicrotask(drainAll);
    };
  }

  return {
    /** A listener keeps its waiting scans while it is off the stack. */
    createListener(onScan) {
      const listener = { onScan, waiting: [], isPaused: false, isBusy: false };
      return {
        listen: () => add(listener),
        setPaused(isPaused) {
          listener.isPaused = isPaused;
          queueMicrotask(drainAll);
        },
      };
    },

    cover: () => add({ isCover: true }),

    listenForKeys: (onKey) => add({ onKey }),

    submit(code, source) {
      const listener = stack.findLast((entry) => entry.onScan);
      if (!listener) return onUnclaimed(code);
      listener.waiting.push({ code, source });
      drain(listener);
    },

    /** Offers a person's key to the uncovered listeners, topmost first. True when one took it. */
    pressKey: (key) =>
      uncovered()
        .reverse()
        .some((entry) => entry.onKey?.(key)),
  };
}
