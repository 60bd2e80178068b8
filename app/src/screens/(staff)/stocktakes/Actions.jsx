import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, confirm, Row } from '../../../components';
import { client, useApiMutation, useOnline, useSession } from '../../../stores';

/** `isComplete` says that the review is on screen, and that this device has sent all of its counts. */
export default function Actions({ stocktake: { id, storeId, version, lines = [] }, isComplete }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const isHere = useSession().store.id === storeId;
  const close = useApiMutation((action) => client.api.post(`/stocktakes/${id}/${action}`, { version }));

  async function ask(action) {
    const label = t(`stocktake.${action}`);
    const message = t(`stocktake.${action}Question`, { count: lines.filter((line) => line.difference).length });
    if (await confirm({ title: label, message, confirmLabel: label, danger: action === 'cancel' }))
      close.mutate(action);
  }

  return (
    <>
      <Row>
        {isHere && (
          <Button
            grow
            variant="secondary"
            icon="barcode"
            label={t('stocktake.count')}
            onPress={() => router.push({ pathname: '/stocktakes/count', params: { id } })}
          />
        )}
        <Button
          grow
          variant="dangerOutline"
          label={t('stocktake.cancel')}
          disabled={!isOnline}
          onPress={() => ask('cancel')}
        />
      </Row>
      <Button
        size="large"
        variant="success"
        icon="checkmark-done"
        label={t('stocktake.confirm')}
        disabled={!isComplete || lines.length === 0}
        loading={close.isPending}
        onPress={() => ask('confirm')}
      />
    </>
  );
}
