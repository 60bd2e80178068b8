/** Stock look-up, shipping, receiving and counting. */
export function stockroom(device) {
  const { scan, sees, tap, group, field } = device;

  return {
    async lookUp({ code }) {
      await device.open('/stock');
      await field('common.codeOrName').waitFor();
      await scan(code);
      await group('stock.onHand').waitFor();
    },

    /** `place` is another store's name, or the label of one of this store's tiles. */
    seesQuantity: (place, qty) => group(place).getByText(String(qty).replace('-', '−'), { exact: true }).waitFor(),

    /** From an instruction's page: `action` is `ship` or `receive`. */
    async check(action, ...codes) {
      await tap(`instructions.start.${action}`);
      await field('stock.scanGoods').waitFor();
      await scan(...codes);
    },

    async finish(action, scanned, expected) {
      await sees(new RegExp(`^${scanned} / ${expected}$`));
      await tap('instructions.review');
      await tap(`instructions.confirm.${action}`);
      await sees(`instructions.done.${action}`);
    },
  };
}
