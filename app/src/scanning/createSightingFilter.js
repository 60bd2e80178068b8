/** A camera misses a few frames of a code that is held still, so it must be gone this long to count again. */
export const OUT_OF_SIGHT_MS = 1200;

/** Returns a function that says whether a code in a camera frame is newly shown. */
export function createSightingFilter() {
  const lastSeenMs = new Map();
  return (code, atMs) => {
    for (const [seen, seenMs] of lastSeenMs) if (atMs - seenMs > OUT_OF_SIGHT_MS) lastSeenMs.delete(seen);
    const isNew = !lastSeenMs.has(code);
    lastSeenMs.set(code, atMs);
    return isNew;
  };
}
