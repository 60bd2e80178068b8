import { randomUUID } from 'node:crypto';
import { checkDigit } from '@pos/domain/codes';

/** A valid 13-digit code from its leading digits. */
export function jan(leading) {
  const digits = String(leading).padEnd(12, '0');
  return digits + checkDigit(digits);
}

/** Emergency work as a store's register queues it. A request doubles as the product to give to `register.sell`. */
export function emergencyWork(chain) {
  const queued = (fields) => ({ id: randomUUID(), employeeId: chain.admin.id, offline: true, ...fields });
  const terms = { name: 'ほうじ茶', price: 300, deptId: chain.food.id };
  const request = (fields) => queued({ status: 'provisional', code: '4901234567894', ...terms, ...fields });
  const proposal = (kind, fields) => queued({ kind, ...terms, ...fields });

  return {
    request,
    proposal,

    async register(store, fields) {
      const body = request(fields);
      await store.register.post('/products', body);
      return body;
    },

    propose: (store, { id }, kind, fields) =>
      store.register.send('POST', `/products/${id}/proposals`, proposal(kind, fields)),

    entryOf: ({ id }) => chain.admin.get(`/provisional/${id}`),
    complete: ({ id }, fields) => chain.admin.patch(`/products/${id}`, { status: 'active', ...fields }),
    merge: ({ id }, into, more) => chain.admin.send('POST', `/products/${id}/merge`, { intoId: into.id, ...more }),
  };
}
