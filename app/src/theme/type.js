import { create } from 'zustand';
import { fonts } from './fonts';

export const TEXT_SCALES = { standard: 1, large: 1.15, largest: 1.3 };

const VARIANTS = {
  caption: { size: 14, color: 'caption' },
  label: { size: 14, color: 'title', bold: true },
  body: { size: 16, color: 'text' },
  strong: { size: 16, color: 'text', bold: true },
  heading: { size: 18, color: 'title', bold: true },
  title: { size: 22, color: 'title', bold: true },
  total: { size: 28, color: 'text', bold: true },
  display: { size: 40, color: 'text', bold: true },
};

export const useTextScale = create(() => TEXT_SCALES.standard);

export const setTextScale = (scale) => useTextScale.setState(scale, true);

/** A variant's font at the chosen text size, and the name of its usual colour. */
export function useTypeStyle(variant, bold = VARIANTS[variant].bold) {
  const { size, color } = VARIANTS[variant];
  const fontSize = Math.round(size * useTextScale());
  const lineHeight = Math.round(fontSize * (size > 20 ? 1.25 : 1.4));
  return { font: { fontFamily: bold ? fonts.bold : fonts.regular, fontSize, lineHeight }, color };
}
