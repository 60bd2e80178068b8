import { router } from 'expo-router';

/** Opens a new instruction that already holds this product. */
export const draftInstruction = (kind, product, stores) =>
  router.push({ pathname: '/instructions/new', params: { kind, productId: product.id, ...stores } });

export const openLedger = (product, storeId) =>
  router.push({ pathname: '/stock/ledger', params: { productId: product.id, storeId } });
