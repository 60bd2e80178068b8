import { allows } from '@pos/domain/permissions';
import { useStore } from 'zustand';
import { client } from './client';

export const useMasters = (select) => useStore(client.masters, select);

export const useSyncStatus = (select) => useStore(client.sync.store, select);

export const useOnline = () => useSyncStatus((status) => status.online);

/** Who is signed in, and where. */
export function useSession() {
  const { employee, permissions } = useStore(client.session.store);
  const { store, device, organisation, stores = [] } = useMasters();
  return {
    employee,
    permissions,
    store,
    device,
    organisation,
    canSell: device?.kind === 'register',
    isChain: stores.length > 1,
  };
}

/** Whether the employee holds `needed`, or any one of a list. With no argument, the function that says so. */
export function useCan(needed) {
  const permissions = useStore(client.session.store, (session) => session.permissions);
  const can = (wanted) => allows(permissions, wanted);
  return needed ? can(needed) : can;
}

/** Badge counts, by destination. */
export function useCounts() {
  const queue = useSyncStatus(({ unsent, flagged }) => unsent + flagged);
  return { ...useStore(client.counts), queue };
}
