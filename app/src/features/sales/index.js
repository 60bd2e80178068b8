export { default as AmountDisplay } from './AmountDisplay';
export { default as CardOutcome } from './CardOutcome';
export { default as Outcome } from './Outcome';
export { default as ReceiptButtons } from './ReceiptButtons';
export { useReceipts } from './useReceipts';
export { default as SaleRow } from './SaleRow';
export { useSale, useSalesSearch } from './queries';
