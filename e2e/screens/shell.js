/** The header and the drawer, which are on every screen. */
export function shell(device) {
  const { page, t } = device;
  const menu = page.getByRole('navigation', { name: t('home.menu') });

  async function fromMenu(label) {
    await device.tap('home.menu');
    await menu.getByRole('button').getByText(t(label), { exact: true }).click();
    await menu.waitFor({ state: 'hidden' });
  }

  return {
    /** Opens a destination, such as `/register`, from the drawer. */
    open: (route) => fromMenu(`home.to.${route.slice(1) || 'home'}`),

    async switchStaff(pin) {
      await fromMenu('home.switchStaff');
      await device.signIn(pin);
    },

    /** Waits until the header shows this connection and this many unsent records. */
    seesSync: ({ online = true, unsent = 0 }) =>
      device.button('home.syncStatus', { state: t(online ? 'common.online' : 'common.offline'), unsent }).waitFor(),
  };
}
