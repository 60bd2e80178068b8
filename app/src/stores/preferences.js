import { create } from 'zustand';
import { setLanguage } from '../locales';
import { ownServerAddress } from '../platform/host';
import { store } from '../platform/store';
import { setTextScale, TEXT_SCALES } from '../theme';

const KEY = 'preferences';

/** This device's own choices. A null language follows the device. */
export const usePreferences = create(() => ({
  language: null,
  textSize: 'standard',
  serverAddress: null,
  isChecklistDone: false,
}));

usePreferences.subscribe(({ language, textSize }) => {
  setLanguage(language);
  setTextScale(TEXT_SCALES[textSize]);
});

export async function loadPreferences() {
  usePreferences.setState(JSON.parse(await store.getItem(KEY)) ?? {});
}

export async function savePreferences(changes) {
  usePreferences.setState(changes);
  await store.setItem(KEY, JSON.stringify(usePreferences.getState()));
}

export const serverAddress = () => ownServerAddress ?? usePreferences.getState().serverAddress;
