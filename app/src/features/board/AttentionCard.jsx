import { attentionCount } from '@pos/domain/board';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, Card, Row, StatusBadge, Touchable } from '../../components';
import { formatNumber } from '../../locales';
import { KINDS } from './kinds';
import styles from './styles';

/** A count for each kind of thing that needs attention. Each opens the list. */
export default function AttentionCard({ totals, storeId }) {
  const { t } = useTranslation();
  const count = attentionCount(totals);
  const open = (filter) =>
    router.push({ pathname: '/board/attention', params: { ...filter, ...(storeId && { storeId }) } });
  return (
    <Card title={t('board.attention')} icon="notifications" trailing={t('board.items', { count })} gap="none">
      {count === 0 && <StatusBadge tone="success" label={t('board.allClear')} />}
      <Row wrap gap="none">
        {Object.entries(totals.attention).map(([kind, number]) => (
          <Touchable key={kind} style={styles.chip} onPress={() => open({ kind })}>
            <StatusBadge
              icon={KINDS[kind].icon}
              tone={KINDS[kind].tone}
              label={`${t(`board.kinds.${kind}`)} ${formatNumber(number)}`}
            />
          </Touchable>
        ))}
      </Row>
      <Button
        variant="ghost"
        label={t(count === 0 ? 'board.seeCleared' : 'board.seeAll')}
        onPress={() => open(count === 0 ? { cleared: 1 } : {})}
      />
    </Card>
  );
}
