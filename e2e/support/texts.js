import { readdir, readFile } from 'node:fs/promises';
import i18next from 'i18next';

const LOCALES = new URL('../../app/src/locales/', import.meta.url);

// The app's package is not marked as ES modules, so Node takes these files only as source text.
async function load(language) {
  const files = (await readdir(new URL(language, LOCALES))).filter((file) => file !== 'index.js');
  const namespaces = files.map(async (file) => {
    const source = await readFile(new URL(`${language}/${file}`, LOCALES), 'base64');
    return [file.replace('.js', ''), (await import(`data:text/javascript;base64,${source}`)).default];
  });
  return { translation: Object.fromEntries(await Promise.all(namespaces)) };
}

const texts = i18next.createInstance();
await texts.init({
  resources: { ja: await load('ja'), en: await load('en') },
  nsSeparator: false,
  showSupportNotice: false,
  interpolation: { escapeValue: false },
});

/** The app's own words, so that one test runs in either language. Text that is no key is returned as it is. */
export const translator = (language) => (key, values) =>
  texts.exists(key, { lng: language, ...values }) ? texts.t(key, { lng: language, ...values }) : key;
