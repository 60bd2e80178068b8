import { formatYen } from '@pos/domain/money';

/** The Returns screen. */
export function returns(device) {
  const { t } = device;
  const quantityOf = (name) => device.group(name).getByRole('textbox', { name: t('returns.quantity') });

  /** Confirms the return of what has been picked. */
  async function confirmRefund(method = 'cash') {
    await device.tap(`returns.refundBy.${method}`);
    await device.dialog('returns.confirmTitle').waitFor();
    await device.tap(`returns.refundBy.${method}`);
  }

  return {
    quantityOf,
    confirmRefund,

    /** Scans the receipt, and asks for `qty` of one of its lines. */
    async pick(receiptNo, name, qty) {
      await device.field('sales.receiptNo').waitFor();
      await device.scan(receiptNo);
      await quantityOf(name).fill(String(qty));
    },

    /** Waits for the refund of this many yen, and finishes it. */
    async handOver(amount, method = 'cash') {
      await device.page
        .getByRole('status', { name: t(`returns.outcome.${method}`) })
        .getByText(formatYen(amount), { exact: true })
        .waitFor();
      await device.tap('common.done');
      await device.dialog('returns.complete').waitFor({ state: 'hidden' });
    },
  };
}
