// What documents share. A `context` is `{organisation, store, device, employeeName, language}`.
import { wallClock } from '../days.js';
import { formatYen } from '../money.js';
import { centred, documentOf, pair, text } from './rows.js';
import { wordingFor } from './wording.js';

export const printedDate = (date) => date.replaceAll('-', '/');

export function printedTime(at, store) {
  const { date, time } = wallClock(Date.parse(at), store.timeZone);
  return `${printedDate(date)} ${time}`;
}

export const yenRow = (label, amount, style) => pair(label, formatYen(amount), style);

export function issuerRows({ organisation, store, language }) {
  const registration = store.registrationNo && wordingFor(language).registrationNo(store.registrationNo);
  const details = [store.address, store.phone && `TEL ${store.phone}`, registration];
  return [
    centred(organisation.name, { bold: true }),
    store.name !== organisation.name && centred(store.name, { bold: true }),
    details.filter(Boolean).map((detail) => centred(detail)),
  ];
}

/** When, where and by whom a record was made. */
export function originRows({ at, receiptNo }, { store, device, employeeName, language }) {
  const maker = [device?.name, employeeName && wordingFor(language).staff(employeeName)].filter(Boolean).join('  ');
  return [pair(printedTime(at, store), receiptNo), maker && text(maker)];
}

/** The amount and the tax at each rate, as a qualified simplified invoice needs. */
export const taxRows = (taxes, words) =>
  taxes.map(({ ratePct, amount, tax }) =>
    ratePct === 0
      ? yenRow(words.nonTaxable, amount)
      : [yenRow(words.atRate(ratePct), amount), yenRow(`  ${words.taxWithin}`, tax)],
  );

/** `kind` is the key of the document's name in the wording. */
export const recordDocument = (kind, record, { language }, rows) =>
  documentOf(
    { key: `${kind}:${record.id}`, name: `${wordingFor(language)[kind]} ${record.receiptNo}`, language },
    rows,
  );

export const asReissue = (document) => ({
  ...document,
  reissue: true,
  rows: [centred(wordingFor(document.language).reissue, { bold: true }), ...document.rows],
});
