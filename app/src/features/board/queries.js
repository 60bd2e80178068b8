import { MINUTE_MS } from '@pos/domain/days';
import { useApiQuery } from '../../stores';
import { useSalesTopics } from '../reports/useSalesTopics';

/** Hints bring sales at once. The interval catches what sends none: a register falling silent, or a new day. */
export function useLiveOptions(storeId) {
  return { topics: [...useSalesTopics(storeId), 'masters', 'catalogue'], refetchInterval: MINUTE_MS / 2 };
}

export const useBoard = (storeId) =>
  useApiQuery('/board', { storeId }, { ...useLiveOptions(storeId), placeholderData: undefined });
