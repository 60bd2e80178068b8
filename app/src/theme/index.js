export { colors, gradients, tones } from './colors';
export { fonts, loadFonts } from './fonts';
export { radius, shadow, sizes, space } from './metrics';
export { setTextScale, TEXT_SCALES, useTextScale, useTypeStyle } from './type';
export { useLayout } from './useLayout';
