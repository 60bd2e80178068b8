import { useIsFocused } from 'expo-router';
import { useEffect, useLayoutEffect, useState } from 'react';
import { scanBuffer } from './scanBuffer';
import { useLatest } from './useLatest';

/** Calls `handler(code, {source})` for one scan at a time, awaiting each. While `paused`, scans wait. */
export function useScans(handler, { enabled = true, paused = false } = {}) {
  const onScan = useLatest(handler);
  const [listener] = useState(() => scanBuffer.createListener(onScan));
  const isActive = useIsFocused() && enabled;

  useEffect(() => listener.setPaused(paused), [listener, paused]);
  useEffect(() => (isActive ? listener.listen() : undefined), [listener, isActive]);
}

/** Discards the scans made while this is on screen. */
export function useSwallowScans(options) {
  useScans(() => {}, options);
}

/** Holds back scans and keys from what is underneath. A layout effect, so that the sheet's own listeners land above it. */
export function useScanCover() {
  useLayoutEffect(() => scanBuffer.cover(), []);
}
