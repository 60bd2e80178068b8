import { setImmediate } from 'node:timers/promises';

/**
 * Lets concurrent jobs share one durable commit. `commit(jobs)` stores them all in one transaction. If that fails,
 * each is tried alone, so that one bad job fails only itself.
 */
export function groupCommit(commit, { sizeOf = () => 1, mostPerGroup = 1000, lanes = 1 } = {}) {
  const waiting = [];
  let busyLanes = 0;

  function takeGroup() {
    let size = 0;
    const end = waiting.findIndex(({ job }, index) => (size += sizeOf(job)) > mostPerGroup && index > 0);
    return waiting.splice(0, end === -1 ? waiting.length : end);
  }

  async function run(group) {
    try {
      const results = await commit(group.map(({ job }) => job));
      group.forEach(({ resolve }, index) => resolve(results?.[index]));
    } catch (error) {
      if (group.length === 1) group[0].reject(error);
      else for (const member of group) await run([member]);
    }
  }

  async function drain() {
    busyLanes += 1;
    while (waiting.length > 0) {
      // Requests that have already arrived get to join this group.
      await setImmediate();
      if (waiting.length > 0) await run(takeGroup());
    }
    busyLanes -= 1;
  }

  return (job) =>
    new Promise((resolve, reject) => {
      waiting.push({ job, resolve, reject });
      if (busyLanes < lanes) drain();
    });
}
