import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, Column, FormError, Row, Screen, SubmitButton } from '../../../components';
import { ProductFields } from '../../../features/products/ProductForm';
import { useLayout } from '../../../theme';
import LookAlikes from './LookAlikes';
import Proposals from './Proposals';
import Trade from './Trade';
import { useSettling } from './useSettling';

/** One entry: what the stores did beside the form that completes it. `isGone` once someone else has settled it. */
export default function EntryDesk({ entry, product, isGone }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { form, isLeaving, moveOn, adopt, mergeInto, retire } = useSettling(entry, product);

  const footer =
    isGone && !isLeaving ? (
      <Banner tone="pending" message={t('provisional.gone')} action={{ label: t('common.next'), onPress: moveOn }} />
    ) : (
      <>
        <FormError form={form} />
        <Row>
          <Button
            variant="dangerOutline"
            size="large"
            label={t('provisional.retire')}
            disabled={isLeaving}
            onPress={retire}
          />
          <SubmitButton grow form={form} label={t('provisional.complete')} disabled={isLeaving} />
        </Row>
      </>
    );
  const lookAlikes = <LookAlikes id={entry.id} onChoose={mergeInto} />;
  const Panes = isWide ? Row : Column;

  return (
    <Screen title={t('provisional.entryTitle')} width={isWide ? 'wide' : 'content'} footer={footer}>
      <Panes gap={isWide ? 'lg' : 'md'} align={isWide ? 'flex-start' : 'stretch'}>
        <Column grow={isWide}>
          <Trade entry={entry} />
          <Proposals entry={entry} onUse={adopt} />
          {isWide && lookAlikes}
        </Column>
        <Column grow={isWide}>
          <Card icon="create" title={t('provisional.details')}>
            <ProductFields form={form} />
          </Card>
          {!isWide && lookAlikes}
        </Column>
      </Panes>
    </Screen>
  );
}
