export { default as CorrectProvisionalButton, useProvisionalCorrection } from './CorrectProvisionalButton';
export { default as ProvisionalBadge } from './ProvisionalBadge';
export { clearForSale, explainScan, useScanResolver } from './resolveScan';
