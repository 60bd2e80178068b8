export { useStore } from 'zustand';
export { client } from './client';
export { useCan, useCounts, useMasters, useOnline, useSession, useSyncStatus } from './hooks';
export { useApiList, useApiMutation, useApiQuery, useLocalQuery } from './queries';
export { queryClient } from './queryClient';
export { useDebounced } from './useDebounced';
