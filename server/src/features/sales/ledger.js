// What the database already holds that bears on a group of arrivals, kept up to date as each one is accepted.
import { sql } from 'kysely';
import { forKeys } from '../../database/bulk.js';
import { lockStores } from '../../database/counters.js';
import { resolveProducts } from '../products/find.js';

export const settlementKey = (deviceId, bizDate) => `${deviceId} ${bizDate}`;

const storedRecords = (trx, column, values) =>
  forKeys(values, (some) =>
    trx.selectFrom('records').select(['id', 'storeId', 'body', 'derived']).where(column, 'in', some),
  );

const unpack = ({ storeId, body, derived }) => ({ storeId, record: JSON.parse(body), derived: JSON.parse(derived) });

async function settledDays(trx, settlements) {
  const rows = await forKeys(
    settlements.map(({ enrolment }) => enrolment.storeId),
    (storeIds) =>
      trx
        .selectFrom('records')
        .select(['deviceId', 'bizDate'])
        .where('kind', '=', sql.lit('settle'))
        .where('storeId', 'in', storeIds)
        .where(
          'bizDate',
          'in',
          settlements.map(({ record }) => record.bizDate),
        ),
  );
  return new Set(rows.map(({ deviceId, bizDate }) => settlementKey(deviceId, bizDate)));
}

export async function openLedger(trx, arrivals) {
  const sound = arrivals.filter((arrival) => arrival.record);
  const records = sound.map((arrival) => arrival.record);
  const originalIds = records.flatMap((record) => record.originalSaleId ?? []);
  const originals = (await storedRecords(trx, 'id', originalIds)).map(unpack);
  // The original's store is locked too, so that two stores cannot both refund the last unit.
  const locks = await lockStores(trx, [
    ...arrivals.map(({ enrolment }) => enrolment.storeId),
    ...originals.map(({ storeId }) => storeId),
  ]);

  const namesakes =
    records.length === 0
      ? []
      : await trx
          .selectFrom('records')
          .select(['storeId', 'body', 'derived'])
          .where((eb) =>
            eb.or([
              eb(
                'id',
                'in',
                records.map(({ id }) => id),
              ),
              eb(
                'receiptNo',
                'in',
                records.map(({ receiptNo }) => receiptNo),
              ),
            ]),
          )
          .execute();
  const earlierReturns = await storedRecords(trx, 'originalSaleId', originalIds);
  const lines = [...records, ...originals.map(({ record }) => record)].flatMap((record) => record.lines ?? []);

  const ledger = {
    locks,
    byId: new Map(),
    receiptNos: new Set(),
    returnsBySale: new Map(),
    settled: await settledDays(
      trx,
      sound.filter(({ record }) => record.kind === 'settle'),
    ),
    products: await resolveProducts(
      trx,
      lines.flatMap((line) => line.productId ?? []),
    ),
    add(entry) {
      const { id, receiptNo, originalSaleId } = entry.record;
      if (ledger.byId.has(id)) return;
      ledger.byId.set(id, entry);
      ledger.receiptNos.add(receiptNo);
      if (originalSaleId)
        ledger.returnsBySale.set(originalSaleId, [...(ledger.returnsBySale.get(originalSaleId) ?? []), entry.record]);
    },
  };
  [...originals, ...namesakes.map(unpack), ...earlierReturns.map(unpack)].forEach(ledger.add);
  return ledger;
}
