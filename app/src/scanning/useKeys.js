import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { scanBuffer } from './scanBuffer';
import { useLatest } from './useLatest';

/** Calls `handler(key)` for a person's physical keys outside any field. It returns true for a key that it used. */
export function useKeys(handler, { enabled = true } = {}) {
  const onKey = useLatest(handler);
  const isActive = useIsFocused() && enabled;
  useEffect(() => (isActive ? scanBuffer.listenForKeys(onKey) : undefined), [onKey, isActive]);
}
