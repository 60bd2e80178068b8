export function assertInteger(value) {
  if (!Number.isSafeInteger(value)) throw new RangeError(`${value} is not a whole number.`);
  return value;
}

/** `amount × numerator ÷ denominator`, exact before its one rounding. All three are zero or more. */
export function scale(amount, numerator, denominator, rounding = 'floor') {
  const product = BigInt(amount) * BigInt(numerator);
  const divisor = BigInt(denominator);
  if (rounding === 'round') return Number((2n * product + divisor) / (2n * divisor));
  return Number((rounding === 'ceil' ? product + divisor - 1n : product) / divisor);
}

/** Shares `amount` in proportion to `weights` by largest remainder. A tie goes to the earlier weight. */
export function allocate(amount, weights) {
  const whole = BigInt(weights.reduce((sum, weight) => sum + weight, 0));
  if (amount === 0 || whole === 0n) return weights.map(() => 0);
  const parts = weights.map((weight, index) => {
    const product = BigInt(amount) * BigInt(weight);
    return { index, share: Number(product / whole), remainder: Number(product % whole) };
  });
  const oddYen = amount - parts.reduce((sum, part) => sum + part.share, 0);
  const byRemainder = [...parts].sort((a, b) => b.remainder - a.remainder || a.index - b.index);
  for (const part of byRemainder.slice(0, oddYen)) part.share += 1;
  return parts.map((part) => part.share);
}

export const basisPoints = (percent) => Math.round(percent * 100);

export const percentOf = (amount, percent) => scale(amount, basisPoints(percent), 10_000);

/** `¥1,280` or `-¥10`. The minus is ASCII because receipt printers lack U+2212. */
export function formatYen(amount) {
  const digits = String(Math.abs(assertInteger(amount))).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${amount < 0 ? '-' : ''}¥${digits}`;
}
