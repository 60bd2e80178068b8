import devices from './devices';
import employees from './employees';
import { attributes, departments, purchaseCategories } from './groupings';
import roles from './roles';
import stores from './stores';
import taxRates from './taxRates';

const DEFAULTS = {
  edit: 'masters.edit',
  retirement: { name: 'retired', inUse: false },
  useLookups: () => ({}),
  mayAdd: () => true,
  mayEdit: () => true,
};

/**
 * What MasterList and MasterSheet need to know of each kind. Its texts are under `masters.KIND`. A `context` is the
 * session and the device's masters, with `can`, the `storeId` being looked at and whatever `useLookups` gives.
 *
 * - `form(context, master)` gives `{schema, blank, createPath?}`, and `Fields` draws that form.
 * - `row(master, context)` gives a ListRow's props. `byStore` adds a store filter.
 * - `Details` opens in place of the form when a row is pressed, and `Created` opens after an addition.
 */
export const KINDS = [stores, devices, employees, roles, departments, attributes, purchaseCategories, taxRates].map(
  (description) => ({ ...DEFAULTS, ...description }),
);
