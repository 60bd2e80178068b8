import assert from 'node:assert/strict';
import { fileURLToPath } from 'node:url';
import axe from 'axe-core';
import { installFakeDevices } from '../screens/hardware.js';
import { PATIENCE_MS } from './eventually.js';
import { scan, type } from './keyboard.js';
import { openLink } from './link.js';
import { translator } from './texts.js';

const SIZES = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
  desktop: { width: 1440, height: 900 },
};
const SCREENSHOTS = new URL('../screenshots/', import.meta.url);

/** Finders by role and name. A name is a translation key, exact text or a RegExp. An open sheet hides what is under it. */
function finders(page, t) {
  const top = page.locator('body:not(:has([role=dialog])), [role=dialog]');
  const named = (name, values) => (typeof name === 'string' ? t(name, values) : name);
  const titled = (words) => page.getByTestId('title').and(page.getByText(words, { exact: true }));
  // A row or a tile is named by all that it shows, and is found by its title too.
  const role = (kind) => (name, values) => {
    const words = named(name, values);
    const byName = top.getByRole(kind, { name: words, exact: true });
    return kind === 'group' ? byName : byName.or(top.getByRole(kind).filter({ has: titled(words) }));
  };
  return {
    ...Object.fromEntries(['button', 'radio', 'checkbox', 'tab', 'heading', 'group'].map((kind) => [kind, role(kind)])),
    field: role('textbox'),
    toggle: role('switch'),
    select: role('combobox'),
    dialog: (name, values) => page.getByRole('dialog', { name: named(name, values), exact: true }),
    text: (words, values) => page.getByText(named(words, values)).filter({ visible: true }).first(),
  };
}

/** A browser of its own, on the app's first page. Closing it fails the test if the page threw. */
export async function openBrowserDevice(
  browser,
  serverAddress,
  { language = 'en', size = 'tablet', camera = true, offlineStart = false, fakeDevices = true } = {},
) {
  const link = await openLink(serverAddress);
  const context = await browser.newContext({
    baseURL: link.address,
    locale: language,
    viewport: SIZES[size],
    permissions: camera ? ['camera'] : [],
    serviceWorkers: offlineStart ? 'allow' : 'block',
  });
  context.setDefaultTimeout(PATIENCE_MS);
  if (fakeDevices) await context.addInitScript(installFakeDevices);
  const pageErrors = [];
  context.on('weberror', (thrown) => pageErrors.push(thrown.error().stack));
  context.on('console', (message) => message.text().startsWith('Screen failed') && pageErrors.push(message.text()));
  const page = await context.newPage();
  const devtools = await context.newCDPSession(page);
  const t = translator(language);
  const find = finders(page, t);

  return {
    page,
    context,
    t,
    ...find,
    tap: (name, values) => find.button(name, values).click(),
    fill: (name, text) => find.field(name).fill(String(text)),
    sees: (words, values) => find.text(words, values).waitFor(),
    seesNo: (words, values) => find.text(words, values).waitFor({ state: 'hidden' }),
    scan: (...codes) => scan(devtools, codes),
    type: (text) => type(page, text),
    press: (key) => page.keyboard.press(key),
    resize: (name) => page.setViewportSize(SIZES[name]),

    async choose(name, option) {
      await find.select(name).click();
      await find.dialog(name).getByRole('radio').getByText(t(option), { exact: true }).click();
    },

    async goOffline() {
      link.cut();
      await context.setOffline(true);
    },

    async goOnline() {
      link.mend();
      await context.setOffline(false);
    },

    async screenshot(name) {
      await page.evaluate(() => document.fonts.ready);
      await page.screenshot({ animations: 'disabled', path: fileURLToPath(new URL(`${name}.png`, SCREENSHOTS)) });
    },

    /** What axe finds serious or critical on the page. */
    async accessibilityFaults() {
      await page.evaluate(axe.source);
      const { violations } = await page.evaluate('axe.run()');
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
    },

    async close() {
      await context.close();
      link.close();
      assert.deepEqual(pageErrors, []);
    },
  };
}
