import { storesOf } from '@pos/domain/instructions';
import { client, useApiQuery, useLocalQuery, useOnline } from '../../../stores';

export const OWN_INSTRUCTIONS = { feeds: ['instructions', 'products'], journal: true };

export const useOwnInstruction = (id) =>
  useLocalQuery([`instruction ${id}`], () => client.instructions.byId(id), OWN_INSTRUCTIONS);

/** The server's instruction, unless the device knows more of it, as it does with a step still to send. */
export function useInstruction(id) {
  const own = useOwnInstruction(id);
  const isOnline = useOnline();
  const topics = ['chain', ...(own.data ? storesOf(own.data).map((storeId) => `store:${storeId}`) : [])];
  const remote = useApiQuery(`/instructions/${id}`, null, { topics, enabled: isOnline || own.data === null });
  const isOwnNewer = own.data && !(remote.data?.steps.length >= own.data.steps.length);
  return isOwnNewer ? own : remote;
}
