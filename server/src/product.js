import { readFileSync } from 'node:fs';

/** The installed package's own package.json. */
export const PRODUCT = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));
