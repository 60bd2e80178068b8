import { insertRows } from '../../database/bulk.js';

/**
 * Puts things on head office's list. An alert is `{storeId, id, kind, refId?, receiptNo?, detail, at, clearedAt?}`,
 * and raising its id again changes nothing.
 */
export function raiseAlerts(trx, alerts) {
  const rows = alerts.map(({ detail, ...alert }) => ({
    refId: null,
    receiptNo: null,
    clearedAt: null,
    ...alert,
    detail: JSON.stringify(detail),
  }));
  return insertRows(trx, 'alerts', rows, (insert) => insert.onConflict((conflict) => conflict.doNothing()));
}

export const clearAlert = (db, { storeId, id }, clearedAt, clearedBy) =>
  db
    .updateTable('alerts')
    .set({ clearedAt, clearedBy })
    .where('storeId', '=', storeId)
    .where('id', '=', id)
    .where('clearedAt', 'is', null)
    .execute();
