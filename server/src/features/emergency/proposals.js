import { haveSameTerms, TERMS } from '@pos/domain/emergency';
import { forbidden } from '@pos/domain/refusal';
import { pick } from 'es-toolkit';
import { writeAudit } from '../audit/trail.js';
import { requireMaster } from '../masters/references.js';
import { requireProduct } from '../products/find.js';
import { changeCatalogue, productAuditEntry, putProduct } from '../products/write.js';

/** When queued work was done. A register's clock may run fast, but nothing was done in the future. */
export const enteredAtMs = ({ now }, at) => (at ? Math.min(Date.parse(at), now()) : now());

/** Stores who entered what, where and when, and makes registers pull the product again. */
export async function insertProposal(trx, seq, actor, proposal) {
  const { storeId, deviceId, employeeId } = actor;
  await trx
    .insertInto('proposals')
    .values({ ...proposal, approvedBy: proposal.approvedBy ?? null, storeId, deviceId, employeeId, seq })
    .execute();
  await trx.updateTable('products').set({ seq }).where('id', '=', proposal.productId).execute();
}

function requireRightTo(kind, actor, terms, product, earlier) {
  if (kind === 'confirmed' && [product, ...earlier].some((given) => haveSameTerms(given, terms))) return;
  actor.require('products.emergency');
  const isOwn = earlier.some(({ storeId, employeeId }) => storeId === actor.storeId && employeeId === actor.employeeId);
  if (kind === 'corrected' && !isOwn && !actor.can('records.approve')) {
    throw forbidden('Only the employee who entered it, or a manager, may correct a provisional product.');
  }
}

/** Other stores are offered the product's terms. They follow a correction by the store that they first came from. */
function followsCorrection(product, earlier, { storeId }) {
  const source = earlier.find((proposal) => haveSameTerms(proposal, product));
  return product.status === 'provisional' && source?.storeId === storeId;
}

/** Keeps a store's confirmation or correction of a provisional product, even one that arrives after it was settled. */
export function addProposal(services, actor, productId, { id, kind, approvedBy, at, ...input }) {
  const terms = pick(input, TERMS);
  requireMaster(services.directory, 'departments', terms.deptId, 'deptId');
  return changeCatalogue(services, async (trx, seq) => {
    const product = await requireProduct(trx, productId);
    if (await trx.selectFrom('proposals').select('id').where('id', '=', id).executeTakeFirst()) return product;
    const earlier = await trx
      .selectFrom('proposals')
      .selectAll()
      .where('productId', '=', product.id)
      .orderBy('seq')
      .execute();
    requireRightTo(kind, actor, terms, product, earlier);
    const origin = { id, kind, approvedBy, at: enteredAtMs(services, at) };
    await insertProposal(trx, seq, actor, { ...origin, ...terms, productId: product.id, code: product.codes[0] ?? '' });
    if (kind !== 'corrected' || !followsCorrection(product, earlier, actor)) return product;

    const corrected = { ...product, ...terms, version: product.version + 1 };
    await writeAudit(trx, services, actor, [{ ...productAuditEntry(product, corrected), storeId: actor.storeId }]);
    return putProduct(trx, seq, corrected);
  });
}
