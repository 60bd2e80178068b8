import { unitsIn } from '../instructions.js';
import { printedTime } from './parts.js';
import { box, centred, code128, documentOf, pair, rule, space, text, title } from './rows.js';

const WORDING = {
  ja: {
    transfer: '移動伝票',
    order: '発注伝票',
    from: '出庫元',
    to: '入庫先',
    supplier: '仕入先',
    units: '合計数量',
    sign: '受領印',
  },
  en: {
    transfer: 'Transfer slip',
    order: 'Order slip',
    from: 'From',
    to: 'To',
    supplier: 'Supplier',
    units: 'Total units',
    sign: 'Received by',
  },
};

/** Travels with the goods, and its barcode opens the instruction at the other end. Once shipped, it lists what left. */
export function slip(
  { id, type, slipNo, supplier, note, lines, steps, at },
  { from, to },
  { organisation, store, language },
) {
  const words = WORDING[language] ?? WORDING.ja;
  const shipment = steps.findLast((step) => step.action === 'ship');
  const column = shipment ? 'shippedQty' : 'qty';
  return documentOf({ key: `slip:${id}`, name: `${words[type]} ${slipNo}`, language }, [
    centred(organisation.name, { bold: true }),
    title(words[type]),
    pair(printedTime(shipment?.at ?? at, store), slipNo),
    from && text(`${words.from}: ${from}`),
    supplier && text(`${words.supplier}: ${supplier}`),
    text(`${words.to}: ${to}`, { bold: true }),
    note && text(note),
    rule(),
    lines
      .filter((line) => line[column] > 0)
      .map((line) => [pair(line.name, line[column]), line.code && text(`  ${line.code}`)]),
    rule(),
    pair(words.units, unitsIn(lines, column), { bold: true }),
    box([words.sign, '', '']),
    space(),
    code128(slipNo),
  ]);
}
