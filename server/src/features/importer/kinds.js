import { products } from './products.js';
import { stock } from './stock.js';
import { stores } from './stores.js';

/**
 * Each kind gives the `names` of the masters that its files may use, and can `judge` rows against what is on file,
 * giving each a `problem` or `{key, isNew}`. It then has `apply` for one batch of the queue, or `applyAll`.
 */
export const IMPORT_KINDS = { products, stores, stock };
