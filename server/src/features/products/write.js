import { conflict } from '@pos/domain/refusal';
import { pendingChanges, settlePrices } from '@pos/domain/schedules';
import { difference, omit } from 'es-toolkit';
import { insertRows } from '../../database/bulk.js';
import { lockCounter } from '../../database/counters.js';
import { newId } from '../../ids.js';
import { changesBetween, writeAudit } from '../audit/trail.js';
import { recordFinalTerms } from '../emergency/finalTerms.js';
import { requireChoosable } from '../masters/references.js';
import { requireProduct } from './find.js';
import { blankProduct, fromRow, toRow, todayFor } from './rows.js';

/** The one way to change products. `work(trx, seq)` runs with the catalogue locked, and stamps its rows with `seq`. */
export async function changeCatalogue(services, work) {
  const result = await services.db.transaction().execute(async (trx) => {
    const seq = await lockCounter(trx, 'catalogue');
    const outcome = await work(trx, seq);
    await recordFinalTerms(trx, services, seq);
    return outcome;
  });
  services.live.publish(['catalogue']);
  return result;
}

/** Stores a product and makes its codes name it. */
export async function putProduct(trx, seq, product) {
  const row = toRow(product, seq);
  await trx
    .insertInto('products')
    .values(row)
    .onConflict((clash) => clash.column('id').doUpdateSet(omit(row, ['id'])))
    .execute();
  await trx.deleteFrom('productCodes').where('productId', '=', product.id).execute();
  await insertRows(
    trx,
    'productCodes',
    product.codes.map((code) => ({ code, productId: product.id })),
  );
  return product;
}

export const codeExists = (field = 'code') =>
  conflict('code_exists', 'A product with this code already exists.', { field });

export function requireVersion(product, version) {
  if (version !== undefined && version !== product.version) {
    throw conflict('changed_meanwhile', 'Someone else has changed this product. Look at it again.');
  }
}

export const productAuditEntry = (previous, next) => ({
  subject: 'products',
  subjectId: next.id,
  label: next.name,
  changes: changesBetween(previous, omit(next, ['version', 'createdBy', 'createdStoreId', 'createdAt'])),
});

/** The other product that holds one of this product's codes, if any. */
async function codeHolder(trx, { id, codes }) {
  if (codes.length === 0) return null;
  const row = await trx
    .selectFrom('productCodes')
    .innerJoin('products', 'id', 'productId')
    .selectAll('products')
    .where('code', 'in', codes)
    .where('id', '!=', id)
    .executeTakeFirst();
  return row && fromRow(row);
}

const REFERENCES = {
  deptId: 'departments',
  taxRateId: 'tax-rates',
  purchaseCategoryId: 'purchase-categories',
  attrIds: 'attributes',
};

/** A product keeps the retired masters that it has, but cannot be given one. */
function checkReferences(directory, previous, next) {
  for (const [field, kind] of Object.entries(REFERENCES)) {
    const added = difference([next[field] ?? []].flat(), [previous?.[field]].flat());
    for (const id of added) requireChoosable(directory, kind, id, field);
  }
}

/** Lays a form's fields over a product. A price given here replaces any scheduled change that has already begun. */
export function withFields(
  product,
  { code = product.codes[0], extraCodes = product.codes.slice(1), ...fields },
  today,
) {
  const pending = pendingChanges(product.priceChanges, today);
  const codes = [...new Set([code, ...extraCodes])].filter(Boolean);
  return { ...product, ...fields, codes, priceChanges: fields.price === undefined ? product.priceChanges : pending };
}

/** Creates an active product, or edits the one with `id`. */
export function saveProduct(services, actor, id, { version, ...input }) {
  if (input.cost !== undefined) actor.require('cost.view');
  return changeCatalogue(services, async (trx, seq) => {
    const previous = id ? await requireProduct(trx, id) : undefined;
    if (previous) requireVersion(previous.id === id ? previous : { version: null }, version);
    const base = previous
      ? { ...previous, version: previous.version + 1 }
      : blankProduct(newId(), actor, services.now());
    const today = todayFor(services, actor);
    const next = withFields(base, input, today);
    checkReferences(services.directory, previous, next);
    const holder = await codeHolder(trx, next);
    if (holder) throw codeExists(holder.codes.includes(next.codes[0]) ? 'code' : 'extraCodes');
    await writeAudit(trx, services, actor, [
      productAuditEntry(previous && settlePrices(previous, today), settlePrices(next, today)),
    ]);
    return putProduct(trx, seq, next);
  });
}
