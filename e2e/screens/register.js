import { formatYen } from '@pos/domain/money';

/** Waits until the labelled figure, such as the total, shows this many yen. */
export const seesYen = (device, label, amount, values) =>
  device.group(label, values).getByText(formatYen(amount).replace('-', '−'), { exact: true }).waitFor();

/** Digits, on the keypad of the top sheet or of the screen. */
export async function keyIn(device, number) {
  for (const digit of String(number))
    await device.group('common.keypad').getByRole('button', { name: digit, exact: true }).click();
}

/** The Register and its Pay sheet. */
export function register(device) {
  const { t } = device;
  const inLine = (name, role, label) => device.group(name).getByRole(role, { name: t(label), exact: true });

  async function enterDiscount({ yen, percent }) {
    if (percent) await device.radio('register.discountType.percent').click();
    await keyIn(device, yen ?? percent);
    await device.tap('register.applyDiscount');
  }

  const steps = {
    seesTotal: (amount) => seesYen(device, 'common.total', amount),
    seesEmptyCart: () => device.heading('register.cart').waitFor(),
    quantityOf: (name) => inLine(name, 'textbox', 'common.quantity'),
    removeLine: (name) => inLine(name, 'button', 'register.removeLine').click(),

    async seesLine(name, qty = 1) {
      await steps
        .quantityOf(name)
        .and(device.page.locator(`[value="${qty}"]`))
        .waitFor();
    },

    /** Types a code or a name into the field, and presses Enter. */
    async enter(text) {
      await device.fill('common.codeOrName', text);
      await device.field('common.codeOrName').press('Enter');
    },

    async sellDepartment(name, price) {
      if (await device.button('register.departmentKey').isVisible()) await device.tap('register.departmentKey');
      await keyIn(device, price);
      await device.tap(name);
    },

    /** A discount is `{yen}` or `{percent}`. */
    async discountLine(name, discount) {
      await inLine(name, 'button', 'register.lineDiscount').click();
      await enterDiscount(discount);
    },

    async discountSubtotal(discount) {
      await device.tap('register.discountKey');
      await enterDiscount(discount);
    },

    openCustomerDetails: () => device.tap(new RegExp(t('register.customerDetails'))),

    async openPay() {
      await device.tap('pay.title');
      await device.dialog('pay.title').waitFor();
    },

    /** Pays in cash, exactly unless `tendered` is given, and stays on the change and the receipt. */
    async payCash(tendered) {
      await steps.openPay();
      await (tendered ? keyIn(device, tendered) : device.tap('pay.exact'));
      await device.tap('pay.confirm');
      await steps.seesPaid();
    },

    /** Asks the terminal. With fake devices it approves, and `seesPaid` follows. */
    async chargeCard() {
      await steps.openPay();
      await device.radio('pay.card').click();
      await device.tap(new RegExp(t('pay.charge', { amount: '¥.+' })));
    },

    seesPaid: () => device.dialog('pay.complete').waitFor(),
    seesChange: (amount) =>
      device.page
        .getByRole('status', { name: t('pay.change') })
        .getByText(formatYen(amount), { exact: true })
        .waitFor(),
    receiptNo: () =>
      device
        .dialog('pay.complete')
        .getByText(/^R\w{6}-\d{6}$/)
        .first()
        .innerText(),

    async nextSale() {
      await device.tap('pay.nextSale');
      await steps.seesEmptyCart();
    },

    /** Scans the codes, takes exact cash, and gives the receipt number. */
    async sell(...codes) {
      await device.scan(...codes);
      await steps.payCash();
      const receiptNo = await steps.receiptNo();
      await steps.nextSale();
      return receiptNo;
    },
  };
  return steps;
}
