import { isUnreachable } from '@pos/client/http';
import { QueryClient } from '@tanstack/react-query';
import { client } from './client';

const MOST_RETRIES = 2;

/** A refusal will not change, and a link known to be down is not worth waiting on. */
const shouldRetry = (failures, error) =>
  failures < MOST_RETRIES && isUnreachable(error) && client.sync.store.getState().online;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: shouldRetry, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
});

/** Nothing that one employee read, such as a cost, is left for the next. Reads repeat when the link returns. */
export function keepQueriesCurrent({ session, sync }) {
  session.store.subscribe(({ employee, permissions }, before) => {
    if (employee?.id !== before.employee?.id) queryClient.clear();
    else if (permissions !== before.permissions) queryClient.resetQueries();
  });
  sync.store.subscribe(({ online }, before) => online && !before.online && queryClient.invalidateQueries());
}
