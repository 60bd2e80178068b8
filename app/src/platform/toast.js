import Toast from 'react-native-toast-message';
import { errorText } from '../locales';

const BRIEF_MS = 2500;
const LONG_MS = 6000;

let latest = null;

function show(tone, message, visibilityTime) {
  latest = {
    options: { type: 'message', props: { tone, message }, visibilityTime },
    untilMs: Date.now() + visibilityTime,
  };
  Toast.show(latest.options);
}

export const toast = {
  success: (message) => show('success', message, BRIEF_MS),
  info: (message) => show('info', message, BRIEF_MS),
  warning: (message) => show('pending', message, LONG_MS),
  /** Takes a sentence or an error. */
  error: (problem) => show('danger', typeof problem === 'string' ? problem : errorText(problem), LONG_MS),
};

/** Shows the current toast again, after the sheet that was drawing it has closed. */
export function repeatToast() {
  const remainingMs = latest ? latest.untilMs - Date.now() : 0;
  if (remainingMs > 0) Toast.show({ ...latest.options, visibilityTime: remainingMs });
}
