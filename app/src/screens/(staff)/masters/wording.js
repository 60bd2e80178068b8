import { t } from '../../../locales';

/** A kind's own text, or else the one that all kinds share. */
export const wordingOf = (kind) => (key) => t([`masters.${kind}.${key}`, `masters.${key}`]);
