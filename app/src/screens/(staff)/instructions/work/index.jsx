import { isInTurn, possibleAt, STEP_PERMISSIONS } from '@pos/domain/instructions';

import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Column,
  EmptyState,
  List,
  ProgressBar,
  QueryState,
  Row,
  Screen,
  showDialog,
  Text,
} from '../../../../components';
import { GoodsLine, GoodsScanBar, useSlip } from '../../../../features/stock';
import { formatNumber } from '../../../../locales';
import { goBack } from '../../../../navigation/moves';
import { client, useApiMutation, useCan, useSession } from '../../../../stores';
import { useOwnInstruction } from '../queries';
import VarianceBadge from '../VarianceBadge';
import ReviewSheet from './ReviewSheet';
import { useChecking } from './useChecking';

const stripeOf = ({ expected, actual }) => (actual > expected ? 'danger' : actual === expected ? 'success' : undefined);

function Checking({ instruction, action }) {
  const { t } = useTranslation();
  const { id, type, slipNo } = instruction;
  const { printSlip } = useSlip();
  const checking = useChecking(instruction, action);
  const { rows, latest, expected, actual, short } = checking;

  const submit = useApiMutation(
    async (options) => {
      await client.instructions.submit(id, action, options);
      if (action === 'ship') printSlip(await client.instructions.byId(id));
    },
    { success: t(`instructions.done.${action}`), onSuccess: goBack },
  );

  async function review() {
    const options = await showDialog(ReviewSheet, { type, action, checking });
    if (options) submit.mutate(options);
  }

  const footer = (
    <>
      <Row justify="space-between">
        <Text grow variant="caption" numberOfLines={1}>
          {latest && `${latest.name} ${formatNumber(latest.actual)} / ${formatNumber(latest.expected)}`}
        </Text>
        <Text variant="title" color="title">{`${formatNumber(actual)} / ${formatNumber(expected)}`}</Text>
      </Row>
      <ProgressBar
        value={expected ? 1 - short / expected : 1}
        tone={short ? 'info' : 'success'}
        label={t('instructions.scanned')}
      />
      <Button
        size="large"
        icon="checkmark-done"
        label={t('instructions.review')}
        disabled={action === 'ship' && actual === 0}
        loading={submit.isPending}
        onPress={review}
      />
    </>
  );
  return (
    <Screen title={t(`instructions.steps.${action}`)} scroll={false} footer={footer}>
      <GoodsScanBar
        paused={submit.isPending}
        onProduct={(product) => client.instructions.tallies.addOne(id, product.id)}
      />
      <List
        items={rows}
        keyOf={(row) => row.productId}
        header={
          <Column>
            <Text variant="caption">{slipNo}</Text>
            {!isInTurn(instruction, action) && <Banner tone="pending" message={t('instructions.notShippedYet')} />}
          </Column>
        }
        renderItem={(row) => (
          <GoodsLine
            name={row.name}
            subtitle={[row.code, `${t('instructions.expected')} ${formatNumber(row.expected)}`]
              .filter(Boolean)
              .join(' · ')}
            qty={row.actual}
            stripe={stripeOf(row)}
            status={<VarianceBadge isScanning expected={row.expected} actual={row.actual} />}
            onChange={(qty) => checking.set(row.productId, qty)}
          />
        )}
        footer={
          short > 0 && (
            <Button variant="ghost" icon="checkbox" label={t('instructions.fillAll')} onPress={checking.fillAll} />
          )
        }
      />
    </Screen>
  );
}

/** Shipping or receiving, by scanning against the list. It works from the device alone. */
export default function Work() {
  const { t } = useTranslation();
  const { store } = useSession();
  const can = useCan();
  const query = useOwnInstruction(useLocalSearchParams().id);
  const action = query.data && possibleAt(query.data, store.id);
  if (action && can(STEP_PERMISSIONS[action])) return <Checking instruction={query.data} action={action} />;
  return (
    <Screen title={t('home.to.instructions')}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="checkmark-circle-outline"
            message={t('instructions.nothingToDo')}
            action={{ label: t('common.back'), onPress: goBack }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
