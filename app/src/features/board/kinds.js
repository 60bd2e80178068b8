import { MOST_NEGATIVES_COUNTED } from '@pos/domain/board';
import { formatAgo, formatDate, formatYen, t } from '../../locales';

const INSTRUCTIONS = ['instructions.issue', 'stock.ship', 'stock.receive'];

const toReceipts = ({ storeId, detail: { bizDate: day } }) => ({
  name: 'receipts',
  needs: 'sales.search',
  to: { pathname: '/sales', params: { storeId, ...(day && { from: day, to: day }) } },
});
const toInstruction = ({ refId }) => ({ name: 'instruction', needs: INSTRUCTIONS, to: `/instructions/${refId}` });
const toStore = ({ storeId }) => ({ name: 'store', needs: ['reports.store', 'reports.all'], to: `/board/${storeId}` });
const toRecord = (alert) =>
  ['sale', 'return'].includes(alert.detail.recordKind)
    ? { name: 'receipt', needs: 'sales.search', to: `/sales/${alert.refId}` }
    : toReceipts(alert);

/** For each kind: its icon and tone, the values for its sentence, and where it leads. */
export const KINDS = {
  refused: {
    icon: 'hand-left',
    tone: 'danger',
    values: ({ detail }) => ({ amount: formatYen(detail.total ?? detail.record?.total) }),
    link: toReceipts,
  },
  gap: { icon: 'receipt', tone: 'danger', link: toReceipts },
  flagged: {
    icon: 'flag',
    tone: 'danger',
    values: ({ detail }) => ({
      reasons: detail.flags.map((flag) => t(`board.flags.${flag}`)).join(t('common.listSeparator')),
    }),
    link: toRecord,
  },
  held: { icon: 'pause-circle', tone: 'pending', link: toStore },
  silent: { icon: 'cloud-offline', tone: 'pending', values: ({ at }) => ({ ago: formatAgo(at) }), link: toStore },
  unsent: { icon: 'cloud-upload', tone: 'pending', link: toStore },
  unsettled: {
    icon: 'calculator',
    tone: 'pending',
    values: ({ detail }) => ({ date: formatDate(detail.bizDate) }),
    link: toReceipts,
  },
  variance: {
    icon: 'cash',
    tone: 'pending',
    values: ({ detail }) => ({
      date: formatDate(detail.bizDate),
      amount: formatYen(detail.variance, { signed: true }),
    }),
    link: toReceipts,
  },
  difference: { icon: 'swap-horizontal', tone: 'pending', link: toInstruction },
  out_of_turn: { icon: 'shuffle', tone: 'pending', link: toInstruction },
  negative: {
    icon: 'cube',
    tone: 'info',
    values: ({ detail }) => ({ context: detail.count >= MOST_NEGATIVES_COUNTED ? 'many' : undefined }),
    link: ({ storeId }) => ({
      name: 'stock',
      needs: ['stock.view', 'stock.others'],
      to: { pathname: '/stock', params: { storeId, negative: 1 } },
    }),
  },
  provisional: {
    icon: 'flash',
    tone: 'info',
    link: () => ({ name: 'provisional', needs: 'masters.edit', to: '/provisional' }),
  },
};

export function summaryOf(alert) {
  const { count, slipNo, short, over } = alert.detail;
  return t(`board.summaries.${alert.kind}`, { count, slipNo, short, over, ...KINDS[alert.kind].values?.(alert) });
}

export const placeOf = ({ storeName, deviceName }) => [storeName, deviceName].filter(Boolean).join(' ');
