/** Reads what people type in a Japanese shop: full-width digits, commas, ¥ and 円. */
export function parseNumber(text) {
  const plain = text
    .normalize('NFKC')
    .replace(/[\s,¥円]/g, '')
    .replace(/^[−ー]/, '-');
  if (plain === '') return null;
  return /^[-+]?\d+\.?\d*$/.test(plain) ? Number(plain) : NaN;
}
