import { unitsIn } from '@pos/domain/instructions';
import { draftSchema, requestFor } from '@pos/domain/instructionSchemas';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  EmptyState,
  FormError,
  FormField,
  KeyValue,
  Pills,
  QueryState,
  Screen,
  SubmitButton,
  useForm,
  useFormDirty,
  useFormValues,
  useLeaveGuard,
} from '../../../../components';
import StorePicker from '../../../../features/stores/StorePicker';
import { formatNumber } from '../../../../locales';
import { toast, uuid } from '../../../../platform';
import { client, useApiMutation, useCan, useLocalQuery, useSession } from '../../../../stores';
import LinesField, { lineOf } from './LinesField';

const KINDS = ['transfer', 'distribution', 'order'];

function DraftForm({ start }) {
  const { t } = useTranslation();
  const { isChain } = useSession();
  // The id stays with the form, so that pressing again after a lost reply issues nothing twice.
  const [defaultValues] = useState(() => ({ id: uuid(), toStoreIds: [], supplier: '', note: '', ...start }));
  const issue = useApiMutation(({ path, body }) => client.api.post(path, body), { silent: true });
  const form = useForm({ schema: draftSchema, defaultValues, onSubmit: submit });
  const allowLeaving = useLeaveGuard(useFormDirty(form));
  const { kind, fromStoreId, toStoreIds, lines } = useFormValues(form);
  const isDistribution = kind === 'distribution';
  const copies = isDistribution ? toStoreIds.length : 1;

  async function submit(draft) {
    const { id, items } = await issue.mutateAsync(requestFor(draft));
    allowLeaving();
    toast.success(t('instructions.issued', { count: items?.length ?? 1 }));
    if (id) router.replace(`/instructions/${id}`);
    else router.dismissTo('/instructions');
  }

  const field = (name, label, props) => (
    <FormField key={name} form={form} name={name} label={t(`instructions.${label}`)} {...props} />
  );
  const footer = (
    <>
      <FormError form={form} />
      <KeyValue variant="strong" label={t('instructions.totalUnits')} value={formatNumber(unitsIn(lines) * copies)} />
      <SubmitButton form={form} icon="paper-plane" label={t('instructions.issue')} />
    </>
  );
  return (
    <Screen title={t('instructions.new')} footer={footer}>
      <Card title={t(`instructions.kinds.${kind}`)} icon="swap-horizontal">
        {isChain &&
          field('kind', 'kind', {
            as: Pills,
            hideLabel: true,
            options: KINDS.map((value) => ({ value, label: t(`instructions.kinds.${value}`) })),
          })}
        {kind === 'order' ? field('supplier', 'supplier') : field('fromStoreId', 'from', { as: StorePicker })}
        {isDistribution
          ? field('toStoreIds', 'toMany', { as: StorePicker, multiple: true, exclude: fromStoreId })
          : field('toStoreId', 'to', { as: StorePicker })}
        {field('note', 'note')}
      </Card>
      <Card flush title={t(isDistribution ? 'instructions.goodsPerStore' : 'instructions.goods')} icon="cube">
        {field('lines', 'goods', {
          as: LinesField,
          current: () => form.getFieldValue('lines'),
          fromStoreId: kind === 'order' ? null : fromStoreId,
          copies,
        })}
      </Card>
    </Screen>
  );
}

/** Stock look-up drafts one through the route's `kind`, `productId`, `fromStoreId` and `toStoreId`. */
export default function NewInstruction() {
  const { t } = useTranslation();
  const { store, isChain } = useSession();
  const { kind, productId = '', fromStoreId = null, toStoreId } = useLocalSearchParams();
  const product = useLocalQuery([`draftProduct ${productId}`], () => client.catalogue.byId(productId));
  if (!useCan('instructions.issue')) return <EmptyState icon="lock-closed-outline" message={t('errors.forbidden')} />;
  const start = {
    kind: isChain ? (KINDS.find((known) => known === kind) ?? 'transfer') : 'order',
    fromStoreId,
    toStoreId: toStoreId ?? (isChain ? null : store.id),
  };
  return (
    <QueryState query={product}>
      {(found) => <DraftForm start={{ ...start, lines: found ? [lineOf(found)] : [] }} />}
    </QueryState>
  );
}
