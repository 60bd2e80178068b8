const LOCK = 'multi-store-pos';
/** A reloaded page may briefly wait for its former self. */
const HANDOVER_MS = 700;

/** Away from localhost, a browser offers its database, camera and offline start only over HTTPS. */
export const isSecureAddress = window.isSecureContext;

/** Resolves once this tab is the only one, and keeps it so until it closes. Calls `onWaiting` if another is open. */
export function becomeOnlyWindow(onWaiting) {
  const timer = setTimeout(onWaiting, HANDOVER_MS);
  return new Promise((resolve) => {
    navigator.locks.request(LOCK, () => {
      clearTimeout(timer);
      resolve();
      return new Promise(() => {});
    });
  });
}

/** Asks the browser to keep unsent records when it is short of space, and to start the app with no network. */
export function prepareHost() {
  navigator.storage.persist();
  if (!__DEV__)
    navigator.serviceWorker.register('/sw.js').catch((error) => console.warn('Offline start is unavailable.', error));
}

export function describePage({ language }) {
  document.documentElement.lang = language;
}

export const ownServerAddress = window.location.origin;

/** Read before the router rewrites the address. */
export const linkedSetupCode = new URLSearchParams(window.location.search).get('setup') ?? '';
