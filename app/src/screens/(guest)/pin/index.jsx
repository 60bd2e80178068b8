import { useTranslation } from 'react-i18next';
import { Row, StatusBadge } from '../../../components';
import GuestPage from '../../../features/signIn/GuestPage';
import PinEntry from '../../../features/signIn/PinEntry';
import { client, useCounts, useOnline, useSession } from '../../../stores';

export default function Pin() {
  const { t } = useTranslation();
  const { store, device } = useSession();
  const isOnline = useOnline();
  const unsent = useCounts().queue;

  return (
    <GuestPage title={t('signIn.pinTitle')} brand={store?.name} caption={device?.name}>
      <PinEntry prompt={t('signIn.pinPrompt')} submitLabel={t('signIn.signIn')} check={client.session.signIn} />
      {(!isOnline || unsent > 0) && (
        <Row wrap justify="center">
          {!isOnline && <StatusBadge tone="pending" icon="cloud-offline" label={t('common.offline')} />}
          {unsent > 0 && <StatusBadge tone="pending" icon="cloud-upload" label={`${t('common.unsent')} ${unsent}`} />}
        </Row>
      )}
    </GuestPage>
  );
}
