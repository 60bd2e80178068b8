import { setStatusBarStyle } from 'expo-status-bar';

// An installed app is always secure and alone, and its storage lasts.
export const isSecureAddress = true;

export async function becomeOnlyWindow() {}

export function prepareHost() {
  setStatusBarStyle('light');
}

export function describePage() {}

/** A phone is told its server at sign-in. */
export const ownServerAddress = null;

export const linkedSetupCode = '';
