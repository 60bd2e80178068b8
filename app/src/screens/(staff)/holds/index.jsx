import { priceCart, unitsIn } from '@pos/domain/cart';
import { useTranslation } from 'react-i18next';
import { Banner, confirm, IconButton, List, ListRow, Money, Screen } from '../../../components';
import { formatTime } from '../../../locales';
import { openDestination } from '../../../navigation/moves';
import { toast } from '../../../platform';
import { client, useMasters, useStore } from '../../../stores';

const NAMED_LINES = 3;

const toRegister = () => openDestination('/register');

function HeldSale({ held: { id, at, employeeName, cart } }) {
  const { t } = useTranslation();
  const taxMode = useMasters((masters) => masters.store.taxMode);
  const names = cart.lines.slice(0, NAMED_LINES).map((line) => line.name);
  const goods = names.join(t('common.listSeparator')) + (cart.lines.length > NAMED_LINES ? '…' : '');
  const who = [
    t('holds.items', { count: unitsIn(cart) }),
    cart.customer?.name,
    t('holds.heldBy', { name: employeeName }),
  ];

  async function discard() {
    const question = {
      title: t('holds.discardTitle'),
      message: goods,
      confirmLabel: t('common.discard'),
      danger: true,
    };
    if (await confirm(question)) await client.holds.discard(id).catch(toast.error);
  }

  return (
    <ListRow
      stripe="pending"
      title={`${formatTime(at)}  ${goods}`}
      subtitle={who.filter(Boolean).join(' · ')}
      trailing={<Money variant="heading" color="text" amount={priceCart(cart, taxMode).total} />}
      onPress={() => client.holds.restore(id).then(toRegister, toast.error)}
      actions={<IconButton variant="danger" icon="trash-outline" label={t('common.discard')} onPress={discard} />}
    />
  );
}

export default function Holds() {
  const { t } = useTranslation();
  const carts = useStore(client.holds.store, (holds) => holds.carts);
  const isRinging = useStore(client.cart.store, (cart) => cart.lines.length > 0);
  return (
    <Screen scroll={false}>
      <List
        items={carts}
        header={carts.length > 0 && <Banner message={t(isRinging ? 'holds.swapHint' : 'holds.hint')} />}
        renderItem={(held) => <HeldSale held={held} />}
        empty={{
          icon: 'pause-circle-outline',
          message: t('holds.empty'),
          action: { label: t('holds.toRegister'), onPress: toRegister },
        }}
      />
    </Screen>
  );
}
