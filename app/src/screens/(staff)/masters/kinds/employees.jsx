import * as field from '@pos/domain/fields';
import { employeeSchema } from '@pos/domain/masterSchemas';
import { z } from 'zod';
import { CodeField, FormField, Select, Toggle, useFormValues } from '../../../../components';
import { byId, optionsOf, storeNames } from '../../../../features/masters/options';
import { useRoles } from '../../../../features/masters/useRoles';
import StorePicker from '../../../../features/stores/StorePicker';
import { t } from '../../../../locales';
import { holdsAllOf } from './roles';

const roams = ({ allStores, roleId }, roles) => allStores || byId(roles, roleId)?.permissions.includes('stores.all');

function Fields({ form, master, context: { roles, can, employee, isChain } }) {
  const values = useFormValues(form);
  const pinHint = t(roams(values, roles) ? 'masters.employees.sixDigitHint' : 'masters.employees.pinHint');
  const grantable = roles.filter((role) => holdsAllOf(role, can));
  return (
    <>
      <FormField form={form} name="name" label={t('masters.employees.name')} autoFocus={!master} />
      <FormField
        form={form}
        name="roleId"
        as={Select}
        label={t('masters.employees.role')}
        options={optionsOf(grantable, master?.roleId)}
      />
      {isChain && (can('stores.all') || employee.allStores) && (
        <FormField form={form} name="allStores" as={Toggle} label={t('masters.employees.allStores')} />
      )}
      {!values.allStores && (
        <FormField
          form={form}
          name="storeIds"
          as={StorePicker}
          multiple
          label={t('masters.employees.stores')}
          hint={t('masters.employees.storesHint')}
        />
      )}
      <FormField
        form={form}
        name="pin"
        as={CodeField}
        digits={6}
        secureTextEntry
        label={t(master ? 'masters.employees.newPin' : 'masters.employees.pin')}
        hint={master ? `${pinHint} ${t('masters.employees.keepPin')}` : pinHint}
      />
    </>
  );
}

function form({ storeId, store, roles, isChain }, master) {
  const keptWhenEmpty = z.preprocess((typed) => typed || undefined, field.pin.optional());
  const schema = employeeSchema
    .extend({ pin: master ? keptWhenEmpty : field.pin })
    .overwrite((values) => (isChain ? values : { ...values, storeIds: [store.id] }))
    .refine((values) => values.storeIds.length > 0 || roams(values, roles), {
      path: ['storeIds'],
      error: 'chooseStore',
    });
  return { schema, blank: { name: '', pin: '', roleId: null, allStores: false, storeIds: [storeId ?? store.id] } };
}

function row(employee, { roles, stores, isChain }) {
  const place = roams(employee, roles) ? t('common.allStores') : storeNames(stores, employee.storeIds);
  return {
    icon: 'person',
    subtitle: [byId(roles, employee.roleId)?.name, isChain && place].filter(Boolean).join(' · '),
  };
}

export default {
  kind: 'employees',
  edit: 'employees.edit',
  byStore: true,
  retirement: { name: 'active', inUse: true },
  useLookups: useRoles,
  mayEdit: ({ roleId }, { roles, can }) => !roles.some((role) => role.id === roleId && !holdsAllOf(role, can)),
  form,
  Fields,
  row,
};
