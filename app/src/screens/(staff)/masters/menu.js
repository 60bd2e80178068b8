import { SEE_REPORTS } from '@pos/domain/permissions';

const EITHER_EDITOR = ['masters.edit', 'devices.edit'];

/** An entry opens for someone who meets all its `needs`, which are `masters.edit` unless it says otherwise. */
export const MENU = [
  {
    group: 'stores',
    icon: 'business',
    tone: 'info',
    entries: [
      { kind: 'stores', icon: 'storefront' },
      { kind: 'devices', icon: 'tablet-portrait', needs: [EITHER_EDITOR] },
      { kind: 'employees', icon: 'people', needs: ['employees.edit'] },
      { kind: 'roles', icon: 'shield-checkmark', needs: ['roles.edit'] },
      { kind: 'budgets', icon: 'trending-up', needs: ['masters.edit', SEE_REPORTS] },
    ],
  },
  {
    group: 'goods',
    icon: 'pricetags',
    tone: 'success',
    entries: [
      { kind: 'products', icon: 'pricetags', route: '/products' },
      { kind: 'departments', icon: 'albums' },
      { kind: 'attributes', icon: 'color-palette' },
      { kind: 'purchase-categories', icon: 'file-tray-full' },
      { kind: 'tax-rates', icon: 'calculator' },
    ],
  },
  {
    group: 'organisation',
    icon: 'options',
    tone: 'neutral',
    entries: [{ kind: 'settings', icon: 'options', needs: [EITHER_EDITOR] }],
  },
];

export const entryOf = (kind) => MENU.flatMap((group) => group.entries).find((entry) => entry.kind === kind);

export const mayOpen = (kind, can) => (entryOf(kind).needs ?? ['masters.edit']).every(can);
