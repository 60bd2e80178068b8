import { formatYen } from '@pos/domain/money';

/** The float, the Cash screen, and Check and settle. `pieces` maps a value in yen to how many there are. */
export function cash(device) {
  const { t } = device;

  async function fillPieces(within, pieces) {
    for (const [value, count] of Object.entries(pieces)) {
      const name = t('cash.pieces', { value: formatYen(Number(value)) });
      await within.getByRole('textbox', { name, exact: true }).fill(String(count));
    }
  }

  async function recordIn(title, label) {
    await device.tap(label);
    await device.dialog(title).waitFor({ state: 'hidden' });
  }

  return {
    /** Answers the Register's question with another amount. */
    async enterFloat(amount) {
      await device.tap('cash.changeFloat');
      await device.fill('common.amount', amount);
      await recordIn('cash.kinds.float', 'cash.record');
    },

    async moveCash(kind, amount, reason) {
      await device.tap(`cash.kinds.${kind}`);
      await device.fill('common.amount', amount);
      await device.fill('cash.reason', reason);
      await recordIn(`cash.kinds.${kind}`, 'cash.recordAndOpen');
    },

    /** `side` is `received` or `given`. */
    changePieces: (side, pieces) => fillPieces(device.group(`cash.${side}`), pieces),
    count: (pieces) => fillPieces(device.group('cash.countTitle'), pieces),

    /** Settles, and stays on the sheet. */
    async settle() {
      await device.tap('cash.settle');
      await device.tap('cash.settleNow');
      await device.dialog('cash.sheets.settle').waitFor();
    },
  };
}
