import { formatReceiptNo, splitReceiptNo } from '@pos/domain/receiptNumbers';
import { groupBy } from 'es-toolkit';
import { withinStores } from '../../access/actor.js';
import { forKeys } from '../../database/bulk.js';

const MOST_MISSING_LISTED = 50;

/** The numbers that refused records explain: the server has a copy of each, and no stored record. */
async function refusedNumbers(db, storeIds) {
  const rows = await forKeys(storeIds, (some) =>
    db
      .selectFrom('alerts')
      .select('receiptNo')
      .distinct()
      .where('storeId', 'in', some)
      .where('id', '>', 'refused:')
      .where('id', '<', 'refused;')
      .where('receiptNo', 'is not', null)
      .where(({ not, exists, selectFrom }) =>
        not(
          exists(
            selectFrom('records')
              .select('records.id')
              .whereRef('records.receiptNo', '=', 'alerts.receiptNo')
              .whereRef('records.storeId', '=', 'alerts.storeId'),
          ),
        ),
      ),
  );
  return rows.map(({ receiptNo }) => splitReceiptNo(receiptNo));
}

const shortfall = ({ lastNumber, recordCount }) => (lastNumber ?? 0) - (recordCount ?? 0);

/** The watched registers with their last reported state, and how many of their receipt numbers are `missing`. */
export async function readRegisters(db, { scope, registers }) {
  const states = await withinStores(db.selectFrom('registerStates').selectAll(), scope.storeIds).execute();
  const byDevice = groupBy(states, (state) => state.deviceId);
  const short = states.filter((state) => shortfall(state) > 0).map((state) => state.storeId);
  const refused = await refusedNumbers(db, short);
  const refusedByPrefix = new Map(Object.entries(groupBy(refused, ({ prefix }) => `${prefix}-`)));
  return registers.map(({ prefix, deviceId, storeId, name, enrolledAt }) => {
    const ofDevice = byDevice[deviceId] ?? [];
    const state = ofDevice.find((one) => one.prefix === prefix) ?? {};
    // A day's sales and its settlement can fall on either side of a reinstall.
    const latest = (column) => ofDevice.reduce((date, one) => (one[column] > (date ?? '') ? one[column] : date), null);
    const explained = (refusedByPrefix.get(`${prefix}-`) ?? []).filter(
      ({ number }) => number > 0 && number < state.lastNumber,
    );
    return {
      prefix,
      deviceId,
      storeId,
      name,
      lastSeenAt: state.lastSeenAt ?? enrolledAt,
      unsent: state.unsent ?? 0,
      flagged: state.flagged ?? 0,
      lastSaleDate: latest('lastSaleDate'),
      lastSettledDate: latest('lastSettledDate'),
      missing: Math.max(shortfall(state) - explained.length, 0),
    };
  });
}

/** The first of an enrolment's receipt numbers that have neither a record nor a refused copy. */
export async function missingReceiptNos(db, { storeId, prefix }) {
  const stored = await db
    .selectFrom('records')
    .select('receiptNo')
    .where('receiptNo', '>', `${prefix}-`)
    .where('receiptNo', '<', `${prefix}.`)
    .execute();
  const refused = (await refusedNumbers(db, [storeId])).filter((one) => one.prefix === prefix);
  const storedNumbers = stored.map(({ receiptNo }) => splitReceiptNo(receiptNo).number);
  const last = storedNumbers.reduce((highest, number) => Math.max(highest, number), 0);
  const known = new Set([...storedNumbers, ...refused.map(({ number }) => number)]);
  const missing = [];
  for (let number = 1; number < last && missing.length < MOST_MISSING_LISTED; number += 1) {
    if (!known.has(number)) missing.push(formatReceiptNo(prefix, number));
  }
  return missing;
}
