export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { input: 8, button: 10, card: 12, pill: 20, round: 999 };

export const sizes = { touch: 48, wideFrom: 900, narrow: 480, content: 840, wide: 1400 };

export const shadow = { boxShadow: '0 2px 6px rgba(0, 0, 0, 0.08)' };
