import { SEE_INSTRUCTIONS } from '@pos/domain/instructions';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Column, List, ListRow, Screen, Text } from '../../../../components';
import { Quantity } from '../../../../features/stock';
import { formatDateTime, formatNumber } from '../../../../locales';
import { useApiList, useCan } from '../../../../stores';
import AdjustButton from '../AdjustButton';
import { useProductStock } from '../queries';

const SALES = { route: '/sales', needs: 'sales.search' };
const INSTRUCTIONS = { route: '/instructions', needs: SEE_INSTRUCTIONS };
const REASONS = {
  sale: { icon: 'cart', ...SALES },
  return: { icon: 'arrow-undo', ...SALES },
  in: { icon: 'enter', ...INSTRUCTIONS },
  out: { icon: 'exit', ...INSTRUCTIONS },
  stocktake: { icon: 'clipboard', route: '/stocktakes', needs: 'stock.count' },
  adjust: { icon: 'create' },
  merge: { icon: 'git-merge' },
};

function MoveRow({ move: { reason, refId, cause, note, at, employeeName, delta, balance } }) {
  const { t } = useTranslation();
  const can = useCan();
  const { icon, route, needs } = REASONS[reason];
  return (
    <ListRow
      icon={icon}
      title={t(`stock.reasons.${reason}`)}
      subtitle={[formatDateTime(at), cause, note, employeeName].filter(Boolean).join('\n')}
      trailing={
        <Quantity signed color="success" value={delta} caption={t('stock.balance', { units: formatNumber(balance) })} />
      }
      onPress={route && can(needs) ? () => router.push(`${route}/${refId}`) : undefined}
    />
  );
}

export default function Ledger() {
  const { t } = useTranslation();
  const { storeId, productId } = useLocalSearchParams();
  const moves = useApiList('/stock/moves', { storeId, productId }, { topics: [`store:${storeId}`] });
  const { product, rows } = useProductStock(productId, storeId).data ?? {};
  const level = rows?.find((row) => row.storeId === storeId);
  const canAdjust = useCan('stock.adjust') && level?.isMine;

  return (
    <Screen
      title={t('stock.ledger')}
      scroll={false}
      footer={canAdjust && <AdjustButton product={product} level={level} />}
    >
      {level && (
        <Column gap="xs">
          <Text variant="heading" color="title" numberOfLines={2}>
            {product.name}
          </Text>
          <Text variant="caption">{`${level.store.name} · ${t('stock.onHand')} ${formatNumber(level.qty)}`}</Text>
        </Column>
      )}
      <List
        query={moves}
        renderItem={(move) => <MoveRow move={move} />}
        empty={{ icon: 'list-outline', message: t('stock.noMoves') }}
      />
    </Screen>
  );
}
