import * as field from '@pos/domain/fields';
import { priceSale } from '@pos/domain/pricing';
import { returnedQuantities, saleStatus } from '@pos/domain/refunds';
import { notFound } from '@pos/domain/refusal';
import { groupBy, keyBy } from 'es-toolkit';
import { z } from 'zod';
import { withinStores } from '../../access/actor.js';
import { forKeys } from '../../database/bulk.js';
import { readPage } from '../../database/paging.js';

export const searchQuery = field.page.extend({
  receiptNo: field.text().optional(),
  customerId: field.id.optional(),
  storeId: field.id.optional(),
  from: field.date.optional(),
  to: field.date.optional(),
  kind: z.enum(['trade', 'sale', 'return', 'settle', 'all']).default('trade'),
});

const bodiesWhere = async (db, column, values) =>
  (await forKeys(values, (some) => db.selectFrom('records').select('body').where(column, 'in', some))).map(({ body }) =>
    JSON.parse(body),
  );

function withReducedMarks(directory, sale) {
  const isReduced = (line) => line.reduced ?? directory.get('tax-rates', line.taxRateId)?.reduced ?? false;
  return { ...sale, lines: sale.lines.map((line) => ({ ...line, reduced: isReduced(line) })) };
}

/** Records as the API shows them. A sale gains its taxes and what has come back; a return gains its sale. */
async function present({ db, directory }, rows) {
  const returns = groupBy(
    await bodiesWhere(
      db,
      'originalSaleId',
      rows.map((row) => row.id),
    ),
    (record) => record.originalSaleId,
  );
  const originals = keyBy(
    await bodiesWhere(
      db,
      'id',
      rows.flatMap((row) => row.originalSaleId ?? []),
    ),
    (record) => record.id,
  );
  return rows.map(({ storeId, deviceId, employeeId, flags, body, derived }) => {
    const employeeName = directory.get('employees', employeeId)?.name ?? null;
    const record = { ...JSON.parse(body), storeId, deviceId, employeeName, flags: JSON.parse(flags), synced: true };
    if (record.kind === 'return') {
      const { refund } = JSON.parse(derived);
      return {
        ...record,
        taxes: refund.taxes,
        refund,
        original: withReducedMarks(directory, originals[record.originalSaleId]),
      };
    }
    if (record.kind !== 'sale') return record;
    const sale = withReducedMarks(directory, record);
    const returned = returnedQuantities(sale, returns[sale.id] ?? []);
    return { ...sale, taxes: priceSale(sale).taxes, returned, status: saleStatus(sale, returned) };
  });
}

export async function searchRecords(services, actor, { receiptNo, customerId, storeId, from, to, kind, ...page }) {
  let query = services.db.selectFrom('records').selectAll();
  // A receipt in hand, or a customer at the counter, may come from any store. Browsing is limited to one's own.
  const isChainWide =
    !storeId && ((receiptNo && actor.can('register.return')) || (customerId && actor.can('customers.edit')));
  if (!isChainWide) query = withinStores(query, actor.scope(storeId, 'reports.all'));
  if (['settle', 'all'].includes(kind)) {
    actor.require(['settle', 'reports.store', 'reports.all']);
    query = withinStores(query, actor.scope(storeId, 'reports.all'));
  }
  if (kind !== 'all') query = query.where('kind', 'in', kind === 'trade' ? ['sale', 'return'] : [kind]);
  if (receiptNo) query = query.where('receiptNo', '=', receiptNo);
  if (customerId) query = query.where('customerId', '=', customerId);
  if (from) query = query.where('bizDate', '>=', from);
  if (to) query = query.where('bizDate', '<=', to);
  const { items, next } = await readPage(query, ['bizDate', 'at', 'id'], page, 'desc');
  return { items: await present(services, items), next };
}

export async function findRecord(services, actor, id) {
  const row = await services.db.selectFrom('records').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('record');
  const isTrade = ['sale', 'return'].includes(row.kind);
  if (!isTrade) actor.require(['settle', 'reports.store', 'reports.all']);
  if (!isTrade || !actor.can(['register.return', 'customers.edit'])) actor.scope(row.storeId, 'reports.all');
  return (await present(services, [row]))[0];
}
