import { allows, SEE_REPORTS, SEE_STOCK } from '@pos/domain/permissions';

/** Each group's tone colours its tiles. */
export const GROUPS = { selling: 'info', stock: 'success', chain: 'pending', device: 'neutral' };

const MASTERS = ['masters.edit', 'employees.edit', 'roles.edit', 'devices.edit'];
const INSTRUCTIONS = ['instructions.issue', 'stock.ship', 'stock.receive'];

/**
 * Everywhere an employee can go: the one source of the drawer, the tabs, the Home tiles and the route guards.
 * The route is `/name`, the label is `home.to.name`, and any one of `needs` lets an employee in.
 * `sells` needs a selling device. Its badge is the client's count of the same name.
 */
export const DESTINATIONS = [
  { name: 'register', icon: 'cart', group: 'selling', needs: ['register.sell'], sells: true, tab: true },
  { name: 'holds', icon: 'pause-circle', group: 'selling', needs: ['register.hold'], sells: true },
  { name: 'returns', icon: 'arrow-undo', group: 'selling', needs: ['register.return'], sells: true },
  { name: 'sales', icon: 'receipt', group: 'selling', needs: ['sales.search', ...SEE_REPORTS], tab: true },
  { name: 'cash', icon: 'cash', group: 'selling', needs: ['cash.change', 'cash.move'], sells: true },
  { name: 'settlement', icon: 'calculator', group: 'selling', needs: ['settle'], sells: true },
  { name: 'customers', icon: 'people', group: 'selling', needs: ['customers.edit'] },
  { name: 'stock', icon: 'cube', group: 'stock', needs: SEE_STOCK, tab: true },
  { name: 'instructions', icon: 'swap-horizontal', group: 'stock', needs: INSTRUCTIONS },
  { name: 'stocktakes', icon: 'clipboard', group: 'stock', needs: ['stock.count'] },
  { name: 'board', icon: 'business', group: 'chain', needs: SEE_REPORTS },
  { name: 'provisional', icon: 'flash', group: 'chain', needs: ['masters.edit'] },
  { name: 'reports', icon: 'bar-chart', group: 'chain', needs: SEE_REPORTS },
  { name: 'products', icon: 'pricetags', group: 'chain' },
  { name: 'masters', icon: 'albums', group: 'chain', needs: MASTERS },
  { name: 'import', icon: 'document-attach', group: 'chain', needs: ['masters.edit'] },
  { name: 'audit', icon: 'footsteps', group: 'chain', needs: ['audit.view'] },
  { name: 'queue', icon: 'cloud-upload', group: 'device' },
  { name: 'devices', icon: 'print', group: 'device' },
  { name: 'settings', icon: 'settings', group: 'device' },
].map((destination) => ({ ...destination, route: `/${destination.name}`, labelKey: `home.to.${destination.name}` }));

export const HOME = { name: 'home', route: '/', icon: 'home', labelKey: 'home.to.home', tab: true };

export const TAB_ORDER = ['home', 'register', 'stock', 'sales'];

/** The destination that a navigator's route, such as `sales/[id]`, lies under. */
export const destinationOf = (routeName) =>
  routeName === 'index' ? HOME : DESTINATIONS.find(({ name }) => name === routeName.split('/')[0]);

export const isOpenTo = ({ needs, sells }, { permissions, canSell }) =>
  (!needs || allows(permissions, needs)) && (!sells || canSell);
