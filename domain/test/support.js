import fc from 'fast-check';

export const SEEDED = { seed: 20_270_106, numRuns: 300 };

export const line = (unitPrice, ratePct, more = {}) => ({
  qty: 1,
  unitPrice,
  lineDiscount: 0,
  ratePct,
  rounding: 'floor',
  ...more,
});

export const sale = (lines, subtotalDiscount = 0, taxMode = 'inclusive') => ({ lines, subtotalDiscount, taxMode });

const share = fc.integer({ min: 0, max: 100 });
const anyLine = fc
  .tuple(fc.nat(50_000), fc.constantFrom(0, 1, 8, 10), fc.integer({ min: 1, max: 7 }), share)
  .map(([price, ratePct, qty, offPct]) =>
    line(price, ratePct, { qty, lineDiscount: Math.floor((price * qty * offPct) / 100) }),
  );

export const anySale = fc
  .tuple(
    fc.array(anyLine, { minLength: 1, maxLength: 8 }),
    share,
    fc.constantFrom('inclusive', 'exclusive'),
    fc.constantFrom('floor', 'round', 'ceil'),
  )
  .map(([lines, offPct, taxMode, rounding]) => {
    const subtotal = lines.reduce((sum, each) => sum + each.qty * each.unitPrice - each.lineDiscount, 0);
    return sale(
      lines.map((each) => ({ ...each, rounding })),
      Math.floor((subtotal * offPct) / 100),
      taxMode,
    );
  });
