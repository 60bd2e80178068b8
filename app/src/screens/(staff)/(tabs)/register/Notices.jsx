import { needsApproval } from '@pos/domain/cart';
import { HIGH_DISCOUNT_PCT } from '@pos/domain/pricing';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components';
import { DayGate } from '../../../../features/cash';
import { client, useCan, useStore } from '../../../../stores';
import { changeWithApproval, useCart } from './cart';

/** Removing goods can push a discount that was within the limit over it. */
function ApprovalNotice() {
  const { t } = useTranslation();
  const canApprove = useCan('discount.high');
  if (!useCart(needsApproval) || canApprove) return null;
  return (
    <Banner
      tone="pending"
      icon="key"
      message={t('register.approvalNeeded', { percent: HIGH_DISCOUNT_PCT })}
      action={{ label: t('register.getApproval'), onPress: changeWithApproval }}
    />
  );
}

function ReturnNotice() {
  const { t } = useTranslation();
  const hasOpenReturn = useStore(client.returns.store, ({ open }) => open.length > 0);
  if (!useCan('register.return') || !hasOpenReturn) return null;
  return (
    <Banner
      tone="pending"
      icon="arrow-undo"
      message={t('returns.notice')}
      action={{ label: t('returns.see'), onPress: () => router.push('/returns') }}
    />
  );
}

/** What needs attention before, or besides, the sale in hand. */
export default function Notices() {
  return (
    <>
      <DayGate />
      <ReturnNotice />
      <ApprovalNotice />
    </>
  );
}
