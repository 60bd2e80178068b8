import { readFile } from 'node:fs/promises';

/** Reports and the chain board. */
export function office(device) {
  const { group, radio, tap, page } = device;
  return {
    choosePreset: (name) => radio(`reports.presets.${name}`).click(),
    seesFigure: (tile, figure) => group(tile).getByText(figure, { exact: true }).waitFor(),
    tableRows: () => group('reports.table').getByTestId('table-row').allInnerTexts(),

    async download(button) {
      const [file] = await Promise.all([page.waitForEvent('download'), tap(button)]);
      return readFile(await file.path(), 'utf8');
    },
  };
}
