import * as field from '@pos/domain/fields';
import { searchText } from '@pos/domain/searchText';
import { z } from 'zod';
import { slicePage } from '../../database/paging.js';
import { isRetired, MASTER_KINDS, presentMaster } from './kinds.js';

export const listQuery = field.page.extend({
  q: field.text().optional(),
  storeId: field.id.optional(),
  status: z.enum(['active', 'retired']).optional(),
});

const searchedText = ({ name, value, code, area, storeId }, directory) =>
  searchText([name, value, code, area, directory.get('stores', storeId)?.name].join('/'));

/** In the order they were created. Closed stores and former employees count as retired. */
export async function listMasters(services, actor, kind, { q, storeId, status, ...page }) {
  const { isIn, describe } = MASTER_KINDS[kind];
  const storeIds = isIn && actor.scope(storeId);
  const words = q ? q.split(/\s+/).map(searchText) : [];
  const matching = services.directory
    .all(kind)
    .filter((master) => !status || isRetired(master) === (status === 'retired'))
    .filter((master) => !storeIds || storeIds.some((id) => isIn(master, id)))
    .filter((master) => words.every((word) => searchedText(master, services.directory).includes(word)));
  const { items, next } = slicePage(matching, page);
  const shown = items.map((master) => presentMaster(kind, master));
  return { items: describe ? await describe(services, shown) : shown, next };
}
