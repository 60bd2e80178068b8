import { storeOpeningSchema, storeSchema } from '@pos/domain/masterSchemas';
import { range } from 'es-toolkit';
import { router } from 'expo-router';
import { Button, FormField, Pills, Row, Select, Sheet, StatusBadge } from '../../../../components';
import { areasOf, choicesOf } from '../../../../features/masters/options';
import { t } from '../../../../locales';
import { useCan } from '../../../../stores';
import EnrolmentCode from '../EnrolmentCode';
import Section from '../Section';

const HOURS = range(24).map((hour) => ({ value: hour, label: `${hour}:00` }));

function Fields({ form, master, context: { stores, isChain } }) {
  const field = (name, props) => <FormField form={form} name={name} label={t(`masters.stores.${name}`)} {...props} />;
  const areas = areasOf(stores);
  return (
    <>
      <Row align="flex-start" gap="md">
        {field('name', { grow: true, autoFocus: !master })}
        {field('code', { grow: true })}
      </Row>
      {isChain && field('area', { placeholder: t('common.optional') })}
      {isChain &&
        areas.length > 0 &&
        field('area', { as: Pills, filter: true, label: t('masters.stores.knownAreas'), options: areas })}
      {!master && field('registerName')}
      {field('taxMode', { as: Pills, options: choicesOf('masters.stores.taxModes', ['inclusive', 'exclusive']) })}
      <Section title={t('masters.stores.receipt')} />
      {field('registrationNo', { hint: t('masters.stores.registrationHint'), autoCapitalize: 'characters' })}
      {field('address')}
      {field('phone', { inputMode: 'tel' })}
      {field('receiptHeader', { multiline: true, onSubmit: undefined })}
      <Section title={t('masters.stores.day')} />
      {field('dateChangeHour', { as: Select, options: HOURS, hint: t('masters.stores.dateChangeHint') })}
      {field('timeZone')}
    </>
  );
}

function Opened({ master: { store, device, enrolment }, onClose }) {
  function addStaff() {
    onClose();
    router.push(`/masters/employees?storeId=${store.id}`);
  }

  const footer = (
    <Row wrap>
      {useCan('employees.edit') && (
        <Button grow variant="secondary" icon="person-add" label={t('masters.stores.addStaff')} onPress={addStaff} />
      )}
      <Button grow label={t('common.done')} onPress={onClose} />
    </Row>
  );
  return (
    <Sheet title={t('masters.stores.opened', store)} icon="checkmark-circle" footer={footer} onClose={onClose}>
      <EnrolmentCode device={device} enrolment={enrolment} />
    </Sheet>
  );
}

/** A new store starts from this one's way of trading, since a chain's stores seldom differ in it. */
const opening = ({ taxMode, registrationNo, receiptHeader, timeZone, dateChangeHour }) => ({
  schema: storeOpeningSchema,
  createPath: '/masters/stores/open',
  blank: {
    ...{ name: '', code: '', area: '', address: '', phone: '', registerName: t('masters.stores.firstRegister') },
    ...{ taxMode, registrationNo, receiptHeader, timeZone, dateChangeHour },
  },
});

const worksEverywhere = ({ can, employee }) => can('stores.all') || employee.allStores;

export default {
  kind: 'stores',
  retirement: { name: 'open', inUse: true },
  mayAdd: worksEverywhere,
  mayEdit: (store, context) => worksEverywhere(context) || context.employee.storeIds.includes(store.id),
  form: ({ store }, master) => (master ? { schema: storeSchema } : opening(store)),
  Fields,
  row: ({ code, area, taxMode, registrationNo }) => ({
    subtitle: [code, area, t(`masters.stores.taxModes.${taxMode}`)].filter(Boolean).join(' · '),
    badges: !registrationNo && <StatusBadge label={t('masters.stores.noRegistration')} />,
  }),
  Created: Opened,
};
