import { writeAudit } from '../audit/trail.js';
import { requireMaster } from '../masters/references.js';
import { findByCode, findProduct } from '../products/find.js';
import { blankProduct } from '../products/rows.js';
import { changeCatalogue, productAuditEntry, putProduct } from '../products/write.js';
import { carryStockOver } from './merge.js';
import { enteredAtMs, insertProposal } from './proposals.js';

/** The answer to a request that stores nothing, or else the product that holds its code, if any. */
async function examine(db, { id, code, offline }) {
  // The code first: if this very request commits between the two reads, it must not be taken for a rival.
  const holder = await findByCode(db, code);
  const known = await findProduct(db, id);
  if (known) return { answer: { outcome: 'repeat', product: known } };
  return holder && !offline ? { answer: { outcome: 'exists', product: holder } } : { holder };
}

async function store(trx, seq, services, actor, request) {
  const { answer, holder } = await examine(trx, request);
  if (answer) return answer;

  const { id, code, name, price, deptId, approvedBy, labelled } = request;
  const at = enteredAtMs(services, request.at);
  const entered = { ...blankProduct(id, actor, at), name, price, deptId };
  const origin = { id, kind: labelled ? 'labelled' : 'registered', approvedBy, at };
  await insertProposal(trx, seq, actor, { ...origin, productId: holder?.id ?? id, code, name, price, deptId });
  if (holder) {
    await putProduct(trx, seq, { ...entered, status: 'merged', mergedInto: holder.id });
    // A sale can overtake its product's registration, if that was held back for review.
    const topics = await carryStockOver(trx, services, actor, [actor.storeId], id, holder.id);
    return { outcome: 'joined', product: holder, topics };
  }
  const product = await putProduct(trx, seq, { ...entered, status: 'provisional', codes: [code] });
  await writeAudit(trx, services, actor, [{ ...productAuditEntry(undefined, product), storeId: actor.storeId }]);
  return { outcome: 'created', product };
}

/**
 * Registers an emergency code, and returns `{outcome, product}`. The outcome is `created`, `repeat`, `exists` (nothing
 * is stored), or `joined`: an offline store registered a code that is already on file, and its id now names that product.
 */
export async function registerEmergencyCode(services, actor, request) {
  requireMaster(services.directory, 'departments', request.deptId, 'deptId');
  // Locking the catalogue wakes every register in the chain, which a repeat or a refusal should not.
  const { answer } = await examine(services.db, request);
  if (answer) return answer;
  const { topics = [], ...result } = await changeCatalogue(services, (trx, seq) =>
    store(trx, seq, services, actor, request),
  );
  services.live.publish(topics);
  return result;
}
