import { receipt, returnReceipt } from '@pos/domain/documents/receipts';
import { haptics } from '../../platform';
import { client } from '../../stores';
import { useDocuments } from '../documents';

/** Who issued a sale or a return, as the overrides of a document's context. */
export function issuerOf({ storeId, deviceId, employeeName, issuer }) {
  const { store, device } = client.masters.getState();
  return {
    store: storeId === store.id ? store : issuer,
    device: deviceId === device.id ? device : null,
    employeeName,
  };
}

/** The papers of sales and returns, which are records as `client.sales` gives them. */
export function useReceipts() {
  const documents = useDocuments();

  function paperOf(record) {
    const context = documents.context(issuerOf(record));
    return record.kind === 'sale' ? receipt(record, context) : returnReceipt(record, record, context);
  }

  return {
    paperOf,
    reissue: (record) => documents.reissue(paperOf(record)),

    /** Opens the drawer for cash and prints the receipt. Call it once, after the record is stored. */
    handOut(record) {
      haptics.success();
      if (record.tenders.some(({ type }) => type === 'cash')) documents.openDrawer();
      documents.print(paperOf(record));
    },
  };
}
