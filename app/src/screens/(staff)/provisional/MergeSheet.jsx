import { useTranslation } from 'react-i18next';
import { Banner, Button, Column, Icon, KeyValue, ListRow, Money, QueryState, Sheet, Text } from '../../../components';
import { errorText, formatNumber, formatYen } from '../../../locales';
import { client, useApiMutation, useApiQuery, useMasters } from '../../../stores';

function Effect({ effect: { from, into, stock, units, takings } }) {
  const { t } = useTranslation();
  const stores = useMasters((masters) => masters.stores);
  const row = (product, stripe) => (
    <ListRow title={product.name} subtitle={product.code} stripe={stripe} trailing={<Money amount={product.price} />} />
  );
  return (
    <>
      <Column gap="xs">
        {row(from, 'pending')}
        <Column align="center">
          <Icon name="arrow-down" color="action" />
        </Column>
        {row(into, 'success')}
      </Column>
      {into.status === 'retired' && <Banner tone="pending" message={t('provisional.merge.intoRetired')} />}
      <KeyValue label={t('provisional.merge.codes')} value={from.codes.join('\n')} />
      <KeyValue
        label={t('provisional.merge.sales')}
        value={`${t('provisional.units', { count: units })} · ${formatYen(takings)}`}
      />
      {stock.map(({ storeId, before, after }) => (
        <KeyValue
          key={storeId}
          label={t('provisional.merge.stock', { store: stores.find(({ id }) => id === storeId)?.name })}
          value={`${formatNumber(before)} → ${formatNumber(after)}`}
        />
      ))}
      <Text variant="caption">{t('provisional.merge.note')}</Text>
    </>
  );
}

/** Shows what a merge would do, and passes true to `onDone` once it is done. */
export default function MergeSheet({ id, intoId, onDone }) {
  const { t } = useTranslation();
  const path = `/products/${id}/merge`;
  const preview = useApiQuery(path, { intoId }, { gcTime: 0 });
  const merge = useApiMutation(({ from, into }) => client.api.post(path, { intoId: into.id, version: from.version }), {
    silent: true,
    success: t('provisional.merge.done'),
    onSuccess: () => onDone(true),
  });

  const footer = (
    <>
      {merge.error && <Banner tone="danger" message={errorText(merge.error)} />}
      <Button
        size="large"
        icon="git-merge"
        label={t('provisional.merge.confirm')}
        disabled={!preview.data}
        loading={merge.isPending}
        onPress={() => merge.mutate(preview.data, { onError: () => preview.refetch() })}
      />
    </>
  );
  return (
    <Sheet title={t('provisional.merge.title')} icon="git-merge" footer={footer} onClose={() => onDone(false)}>
      <QueryState query={preview}>{(effect) => <Effect effect={effect} />}</QueryState>
    </Sheet>
  );
}
