export { default as CardTerminalSheet } from './CardTerminalSheet';
export { default as DocumentPreview } from './DocumentPreview';
export { default as DocumentSheet } from './DocumentSheet';
export { default as FormalReceiptSheet } from './FormalReceiptSheet';
export { useDocuments } from './useDocuments';
