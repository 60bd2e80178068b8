import { cloneDeep, merge } from 'es-toolkit';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';
import * as ja from './ja';

export * from './format';

export const LANGUAGES = { ja: '日本語', en: 'English' };

/** Gathers each namespace's own `errors` and `validation` under the shared ones. */
function translation(namespaces) {
  const shared = (name) =>
    Object.values(namespaces).reduce((all, texts) => merge(all, texts[name] ?? {}), cloneDeep(namespaces[name]));
  return { ...namespaces, errors: shared('errors'), validation: shared('validation') };
}

export const deviceLanguage = () => (getLocales()[0]?.languageCode === 'ja' ? 'ja' : 'en');

i18next.use(initReactI18next).init({
  lng: deviceLanguage(),
  resources: { ja: { translation: translation(ja) }, en: { translation: translation(en) } },
  initAsync: false,
  showSupportNotice: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
});

export const setLanguage = (language) => i18next.changeLanguage(language ?? deviceLanguage());

/** For code outside components. Components use `useTranslation`, which follows a change of language. */
export const t = (key, values) => i18next.t(key, values);

/** A sentence for any error. Its `code` picks the text, and its other fields fill the blanks. */
export function errorText(error) {
  const keys = [`errors.${error?.code}`, `errors.status${error?.status}`, 'errors.unknown'];
  return t(keys, { replace: { ...error?.details, ...error } });
}

const isBlank = (input) => (input ?? '') === '';

function issueKey({ code, origin, input, expected, minimum }) {
  if (isBlank(input)) return 'required';
  if (code === 'too_small' && origin === 'string' && minimum === 1) return 'required';
  if (code === 'too_small' || code === 'too_big') return `${code}.${origin === 'int' ? 'number' : origin}`;
  if (code === 'invalid_type' && (expected === 'int' || expected === 'number')) return expected;
  return 'invalid';
}

/** A sentence for a zod issue. A schema's own message is a key under `validation`. */
export function issueText(issue) {
  const keys = [issue.message, issueKey(issue), 'invalid'].filter(Boolean).map((key) => `validation.${key}`);
  return t(keys, { replace: { ...issue.params, min: issue.minimum, max: issue.maximum } });
}
