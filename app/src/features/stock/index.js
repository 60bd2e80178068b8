export { default as GoodsLine } from './GoodsLine';
export { default as GoodsScanBar } from './GoodsScanBar';
export { default as PendingBadges, hasBadges } from './PendingBadges';
export { default as Quantity } from './Quantity';
export { default as StartButton } from './StartButton';
export { openSlip } from './openSlip';
export { useStoreName } from './useStoreName';
export { useTally } from './useTally';
export { useSlip } from './useSlip';
