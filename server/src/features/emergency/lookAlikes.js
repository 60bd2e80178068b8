import { makerPrefixes } from '@pos/domain/emergency';
import { characterPairs, mistypings, rankLookAlikes } from '@pos/domain/lookAlikes';
import { likePatterns } from '@pos/domain/searchText';
import { uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { forKeys } from '../../database/bulk.js';
import { fromRow } from '../products/rows.js';

const PER_CLUE = 40;
const MOST_PAIRS = 10;
const MOST_SHOWN = 5;

const holders = (db) => db.selectFrom('productCodes').select('productId as id');
const onSale = (db) => db.selectFrom('products').select('id').where('status', 'in', ['active', 'provisional']);

/** A maker numbers related goods together, so the nearest codes on each side are the likeliest. */
function makerNeighbours(db, code) {
  const prefix = makerPrefixes(code).at(-1);
  if (!prefix) return [];
  const between = (low, high) => holders(db).where('code', '>', low).where('code', '<', high);
  return [between(prefix, code).orderBy('code', 'desc'), between(code, `${prefix}:`).orderBy('code')];
}

function namesakes(db, names) {
  const patterns = uniq(names.flatMap(characterPairs)).slice(0, MOST_PAIRS).flatMap(likePatterns);
  if (patterns.length === 0) return [];
  const hits = patterns.map((pattern) => sql`case when search like ${pattern} escape '!' then 1 else 0 end`);
  return [onSale(db).orderBy(sql.join(hits, sql` + `), 'desc')];
}

/** The products that `sought` (see `rankLookAlikes`) most resembles, other than itself. */
export async function findLookAlikes(db, sought) {
  const clues = [
    ...sought.codes.flatMap((code) => makerNeighbours(db, code)),
    ...namesakes(db, sought.names),
    onSale(db).where('price', 'in', sought.prices).where('deptId', 'in', sought.deptIds),
  ];
  const found = await Promise.all([
    forKeys(sought.codes.flatMap(mistypings), (codes) => holders(db).where('code', 'in', codes)),
    ...clues.map((clue) => clue.limit(PER_CLUE).execute()),
  ]);
  const rows = await forKeys(
    found.flat().map(({ id }) => id),
    (ids) => db.selectFrom('products').selectAll().where('id', 'in', ids),
  );
  const candidates = rows.filter(({ id, status }) => id !== sought.id && status !== 'retired').map(fromRow);
  return rankLookAlikes(sought, candidates).slice(0, MOST_SHOWN);
}
