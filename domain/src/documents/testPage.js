import { issuerRows, printedTime, yenRow } from './parts.js';
import { centred, code128, documentOf, jan, pair, rule, space, text, title } from './rows.js';
import { wordingFor } from './wording.js';

/** Shows whether the printer has the right width, Japanese text and both kinds of barcode. */
export function testPage(at, context) {
  const { store, device, language } = context;
  const words = wordingFor(language);
  return documentOf({ key: 'testPage', name: words.testPage, language }, [
    issuerRows(context),
    store.receiptHeader && centred(store.receiptHeader),
    title(words.testPage),
    pair(device.name, printedTime(at, store)),
    pair(words.paperWidth, `${device.paperWidthMm} mm`),
    rule(),
    text('漢字 ひらがな カタカナ ABC 123'),
    yenRow(words.total, 1_234_567, { bold: true, large: true }),
    rule(),
    jan('4901234567894'),
    space(),
    code128('TEST-0123456789'),
  ]);
}
