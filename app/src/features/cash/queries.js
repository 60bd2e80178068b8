import { MINUTE_MS } from '@pos/domain/days';
import { client, useLocalQuery, useMasters } from '../../stores';

/** The day's state, as `client.till.status` gives it. It is read again each minute, since midnight writes nothing. */
export const useTillStatus = () =>
  useLocalQuery(['tillStatus'], client.till.status, { journal: true, refetchInterval: MINUTE_MS });

export const useTillPeriod = () => useLocalQuery(['tillPeriod'], client.till.period, { journal: true });

/** Largest first, as a drawer is counted. */
export const useDenominations = () =>
  [...new Set(useMasters((masters) => masters.settings.denominations))].sort((a, b) => b - a);
