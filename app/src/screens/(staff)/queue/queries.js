import { client, useLocalQuery } from '../../../stores';

export const MOST_LISTED = 500;

/** Refused entries with their reasons, then the oldest of those still to be sent. */
async function readQueue() {
  const { journal } = client;
  const review = journal.review.getState();
  const refusedSeqs = Object.keys(review).filter((seq) => journal.stateOf(seq) === 'refused');
  const [refused, due] = await Promise.all([journal.read(refusedSeqs), journal.due(MOST_LISTED)]);
  return [...refused.map((entry) => ({ ...entry, refusal: review[entry.seq] })), ...due];
}

export const useQueuedEntries = () => useLocalQuery(['queue'], readQueue, { journal: true });
