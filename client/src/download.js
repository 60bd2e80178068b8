import { MINUTE_MS } from '@pos/domain/days';

/** Pulls the masters and the feeds by cursor, a page a call. */
export async function openDownloader(client, status) {
  const { vault, journal, masters, copy, now } = client;
  const link = await vault.cell('link', { epoch: null, serverMs: 0, syncedMs: 0 });
  status.setState({ lastSyncMs: link.getState().syncedMs });

  /** The oldest masters under which something still queued was made. The server judges that work by them. */
  async function oldestRightsSeq() {
    const [due] = await journal.due(1);
    return Math.min(masters.getState().seq, due?.mastersSeq ?? Infinity);
  }

  // The epoch changes last, so that a crash on the way repeats all of this.
  async function recoverFromRestore(epoch) {
    await journal.rewind();
    await vault.patch(masters, { seq: 0 });
    await copy.clear();
    await vault.patch(link, { epoch });
  }

  async function noteContact({ epoch, serverTime }) {
    const serverMs = Date.parse(serverTime);
    status.setState({ lastSyncMs: now(), clockSkewMs: now() - serverMs });
    const saved = link.getState();
    if (epoch !== saved.epoch || Math.abs(serverMs - saved.serverMs) > MINUTE_MS)
      await vault.patch(link, { epoch, serverMs, syncedMs: now() });
  }

  return {
    lastServerMs: () => link.getState().serverMs,

    forgetMasters: ({ keepEpoch }) =>
      vault.commit(() => [
        [masters, { seq: 0 }],
        ...(keepEpoch ? [] : [[link, { epoch: null, serverMs: 0, syncedMs: 0 }]]),
      ]),

    /** Gives true when there is more to pull. */
    async pullNext() {
      const answer = await client.enrolment.api.post('/sync', {
        epoch: link.getState().epoch,
        mastersSeq: masters.getState().seq,
        rightsSeq: await oldestRightsSeq(),
        cursors: copy.cursors(),
        ...journal.counts(),
      });
      if (answer.restored) {
        await recoverFromRestore(answer.epoch);
        return true;
      }
      await noteContact(answer);
      if (answer.masters) await vault.commit(() => [[masters, answer.masters]]);
      await client.session.refresh({ mastersChanged: Boolean(answer.masters) });
      await copy.apply(answer.feeds);
      // New masters take one more round, which tells the server that we now hold them.
      return Boolean(answer.masters) || Object.values(answer.feeds).some((page) => page.more);
    },
  };
}
