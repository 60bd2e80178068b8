import { existsSync, readdirSync } from 'node:fs';

const FOLDER = new URL('./features/', import.meta.url);

/** The default export of `file` from each feature that has one. */
export async function loadFeatures(file) {
  const urls = readdirSync(FOLDER).map((feature) => new URL(`${feature}/${file}`, FOLDER));
  return Promise.all(urls.filter((url) => existsSync(url)).map(async (url) => (await import(url)).default));
}
