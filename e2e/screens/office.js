/** Head office's lists and forms. */
export function office(device) {
  const row = (title) => device.group(title).getByRole('button').first();
  return {
    async openMasters(kind) {
      await device.open('/masters');
      await device.tap(`masters.${kind}.title`);
    },

    openRow: (title) => row(title).click(),

    async fillAll(fields) {
      for (const [label, text] of Object.entries(fields)) await device.fill(label, text);
    },

    fillDate: (label, date) => device.page.getByLabel(device.t(label), { exact: true }).fill(date),

    /** Saves the sheet with this title, and waits until it has closed. */
    async save(title) {
      await device.tap('common.save');
      await device.dialog(title).waitFor({ state: 'hidden' });
    },
  };
}
