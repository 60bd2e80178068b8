export { default as CameraScanner } from './CameraScanner';
export { default as ScanBar } from './ScanBar';
export { scanBuffer } from './scanBuffer';
export { useKeys } from './useKeys';
export { useScans, useSwallowScans } from './useScans';
