import { createClient } from '@pos/client/createClient';
import { once } from 'es-toolkit';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { setDisplayTimeZone } from '../locales';
import { openDatabase } from '../platform/database';
import { becomeOnlyWindow, isSecureAddress, prepareHost } from '../platform/host';
import { watchNetwork } from '../platform/network';
import { secureStore } from '../platform/secureStore';
import { store } from '../platform/store';
import { uuid } from '../platform/uuid';
import { loadFonts } from '../theme';
import { client } from './client';
import { loadPreferences, serverAddress, usePreferences } from './preferences';
import { keepQueriesCurrent } from './queryClient';

/** `state` is opening, insecure, otherTab, failed (with `error`) or ready. */
export const useOpening = create(() => ({ state: 'opening' }));

/** Calls `react` with what `select` picks from a store, now and whenever that changes. */
function follow(source, select, react) {
  let selected = select(source.getState());
  if (selected) react(selected);
  source.subscribe((state) => {
    const before = selected;
    selected = select(state);
    if (selected && selected !== before) react(selected);
  });
}

async function openClient() {
  const sql = await openDatabase();
  Object.assign(
    client,
    await createClient({ storage: store, secrets: secureStore, sql, serverUrl: serverAddress, uuid, WebSocket }),
  );
  follow(client.masters, (masters) => masters.store?.timeZone, setDisplayTimeZone);
  keepQueriesCurrent(client);
}

function startSyncing() {
  client.start();
  follow(usePreferences, serverAddress, (address) => watchNetwork(address, client.sync.networkChanged));
  AppState.addEventListener('change', (state) => state === 'active' && client.sync.soon());
}

/** Opens the register from the device's own storage. `prepare(client)` runs before the first screen is drawn. */
export const openApp = once(async (prepare) => {
  try {
    await Promise.all([loadPreferences(), loadFonts()]);
    if (!isSecureAddress) return useOpening.setState({ state: 'insecure' });
    await becomeOnlyWindow(() => useOpening.setState({ state: 'otherTab' }));
    await openClient();
    prepare(client);
    useOpening.setState({ state: 'ready' });
    startSyncing();
    prepareHost();
  } catch (error) {
    console.error(error);
    useOpening.setState({ state: 'failed', error });
  }
});
