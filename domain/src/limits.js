export const LIMITS = Object.freeze({
  linesPerSale: 500,
  unitsPerLine: 99_999,
  yen: 99_999_999,
  nameLength: 200,
  codeLength: 64,
  codesPerProduct: 100,
  recordsPerRequest: 500,
  requestBytes: 5 * 1024 * 1024,
  importBytes: 50 * 1024 * 1024,
  importRows: 500_000,
  rowsPerPage: 1000,
});
