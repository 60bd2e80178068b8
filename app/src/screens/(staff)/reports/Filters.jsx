import { PRESETS, SPAN_NAMES } from '@pos/domain/reportPresets';
import { GROUPINGS } from '@pos/domain/reportSchemas';
import { useTranslation } from 'react-i18next';
import { Card, DateField, Grid, IconButton, Pills, Row, Select, Text } from '../../../components';
import StorePicker from '../../../features/stores/StorePicker';
import { useCan, useSession } from '../../../stores';
import { useLayout } from '../../../theme';
import { periodLabel } from './labels';

export default function Filters({ choice }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { isChain, employee } = useSession();
  const seesEveryStore = useCan('reports.all');
  const hasStores =
    useCan(['reports.all', 'stores.all']) || employee.allStores ? isChain : employee.storeIds.length > 1;
  const options = (names, group) => names.map((value) => ({ value, label: t(`reports.${group}.${value}`) }));
  const presets = Object.keys(PRESETS).filter((name) => hasStores || !PRESETS[name].chain);
  const groupings = GROUPINGS.filter((name) => hasStores || name !== 'store');
  const storePicker = hasStores && (
    <StorePicker
      anyStore={seesEveryStore}
      noneLabel={t('common.allStores')}
      value={choice.storeId}
      onChange={choice.chooseStore}
    />
  );
  return (
    <>
      <Pills
        filter={!isWide}
        hideLabel
        label={t('reports.preset')}
        options={options(presets, 'presets')}
        value={choice.preset}
        onChange={choice.choosePreset}
      />
      <Card gap="sm">
        <Grid fill minWidth={140} gap="sm">
          <Select
            label={t('reports.period')}
            options={options(SPAN_NAMES, 'spans')}
            noneLabel={t('reports.spans.custom')}
            value={choice.span}
            onChange={choice.chooseSpan}
          />
          <Select
            label={t('reports.grouping')}
            options={options(groupings, 'groupings')}
            value={choice.groupBy}
            onChange={choice.chooseGrouping}
          />
          {!choice.span && <DateField label={t('common.from')} value={choice.from} onChange={choice.chooseFrom} />}
          {!choice.span && <DateField label={t('common.to')} value={choice.to} onChange={choice.chooseTo} />}
          {isWide && storePicker}
        </Grid>
        {!isWide && storePicker}
        <Row>
          <IconButton variant="soft" icon="chevron-back" label={t('reports.earlier')} onPress={() => choice.step(-1)} />
          <Text grow variant="strong" color="title" align="center">
            {periodLabel(choice)}
          </Text>
          <IconButton
            variant="soft"
            icon="chevron-forward"
            label={t('reports.later')}
            disabled={choice.isLatest}
            onPress={() => choice.step(1)}
          />
        </Row>
      </Card>
    </>
  );
}
