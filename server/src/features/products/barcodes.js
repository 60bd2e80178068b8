import { inStoreJan, isJan, issuingPrefix } from '@pos/domain/inStoreCodes';
import { conflict } from '@pos/domain/refusal';
import { range } from 'es-toolkit';
import { forKeys, upsertRows } from '../../database/bulk.js';
import { writeAudit } from '../audit/trail.js';
import { requireProduct } from './find.js';
import { changeCatalogue, productAuditEntry, putProduct } from './write.js';

const CANDIDATES_PER_TRY = 200;

// Serials only rise, so a code taken off a product never names another while its labels are about.
const counterName = (prefix) => `barcode:${prefix}`;

const lastSerial = async (trx, prefix) =>
  (await trx.selectFrom('counters').select('seq').where('name', '=', counterName(prefix)).executeTakeFirst())?.seq;

async function firstFreeSerial(trx, prefix, from) {
  const serials = range(from, from + CANDIDATES_PER_TRY);
  const rows = await forKeys(
    serials.map((serial) => inStoreJan(prefix, serial)),
    (codes) => trx.selectFrom('productCodes').select('code').where('code', 'in', codes),
  );
  const taken = new Set(rows.map((row) => row.code));
  const free = serials.find((serial) => !taken.has(inStoreJan(prefix, serial)));
  return free ?? firstFreeSerial(trx, prefix, from + CANDIDATES_PER_TRY);
}

/** Adds an in-store JAN to a product's codes. One that has a JAN is left as it is, so asking twice is harmless. */
export function issueBarcode(services, actor, id) {
  return changeCatalogue(services, async (trx, seq) => {
    const product = await requireProduct(trx, id);
    if (product.codes.some(isJan)) return product;
    const prefix = issuingPrefix(services.directory.settings.barcodeLayouts);
    if (!prefix) throw conflict('no_free_prefix', 'Price labels use every prefix from 20 to 29.');

    const serial = await firstFreeSerial(trx, prefix, ((await lastSerial(trx, prefix)) ?? 0) + 1);
    await upsertRows(trx, 'counters', [{ name: counterName(prefix), seq: serial }], ['name'], { seq: 'replace' });
    const next = { ...product, codes: [...product.codes, inStoreJan(prefix, serial)], version: product.version + 1 };
    await writeAudit(trx, services, actor, [productAuditEntry(product, next)]);
    return putProduct(trx, seq, next);
  });
}

/** A price label could spell an issued code, so the two never share a prefix. */
export async function requireUnissuedPrefixes(trx, layouts) {
  for (const [index, { prefix }] of layouts.entries()) {
    if (await lastSerial(trx, prefix)) {
      const field = `barcodeLayouts.${index}.prefix`;
      throw conflict('prefix_issued', `${field}: barcodes have been issued under ${prefix}.`, { field });
    }
  }
}
