import { LIMITS } from '@pos/domain/limits';
import { chunk, pick } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { client, useApiMutation, useCan, useOnline } from '../../stores';

async function clear(alerts) {
  const keys = alerts.map((alert) => pick(alert, ['storeId', 'id']));
  for (const items of chunk(keys, LIMITS.rowsPerPage)) await client.api.post('/alerts/clear', { items });
}

/** `{clear(alerts), button}`, where `button` holds a Button's state. Null without the permission. */
export function useClearAlerts(onCleared) {
  const { t } = useTranslation();
  const online = useOnline();
  const mutation = useApiMutation(clear, { success: t('board.cleared'), onSuccess: onCleared });
  const button = { icon: 'checkmark', disabled: !online, loading: mutation.isPending };
  return useCan('records.approve') ? { clear: mutation.mutate, button } : null;
}
