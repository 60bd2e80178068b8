import { roleSchema } from '@pos/domain/masterSchemas';
import { PERMISSIONS } from '@pos/domain/permissions';
import { groupBy, xor } from 'es-toolkit';
import { Fragment } from 'react';
import { Banner, Checkbox, Column, Field, FormField, Select, StatusBadge } from '../../../../components';
import { byId, optionsOf } from '../../../../features/masters/options';
import { useRoles } from '../../../../features/masters/useRoles';
import { t } from '../../../../locales';
import Section from '../Section';

/** By the word before a permission's dot. Any other is management's. */
const GROUPS = {
  selling: ['register', 'discount', 'sales', 'customers', 'products', 'records'],
  cash: ['cash', 'settle'],
  stock: ['stock', 'instructions'],
  reports: ['reports', 'cost'],
};

const groupOf = (permission) =>
  Object.keys(GROUPS).find((group) => GROUPS[group].includes(permission.split('.')[0])) ?? 'management';

export const holdsAllOf = (role, can) => role.permissions.every((permission) => can(permission));

function Permissions({ offered, value, onChange, error }) {
  return (
    <Field error={error}>
      <Column gap="sm">
        {Object.entries(groupBy(offered, groupOf)).map(([group, permissions]) => (
          <Fragment key={group}>
            <Section title={t(`permissions.groups.${group}`)} />
            <Column gap="none">
              {permissions.map((permission) => (
                <Checkbox
                  key={permission}
                  label={t(`permissions.${permission}`)}
                  value={value.includes(permission)}
                  onChange={() => onChange(xor(value, [permission]))}
                />
              ))}
            </Column>
          </Fragment>
        ))}
      </Column>
    </Field>
  );
}

function Fields({ form, master, context: { roles, can } }) {
  return (
    <>
      <FormField form={form} name="name" label={t('masters.roles.name')} autoFocus={!master} />
      {!master && (
        <FormField
          form={form}
          name="modelId"
          as={Select}
          label={t('masters.roles.copyFrom')}
          options={optionsOf(roles.filter((role) => holdsAllOf(role, can)))}
          onChange={(id) => form.setFieldValue('permissions', byId(roles, id).permissions)}
        />
      )}
      {master?.key === 'admin' ? (
        <Banner tone="info" message={t('errors.admin_role_fixed')} />
      ) : (
        <FormField form={form} name="permissions" as={Permissions} offered={PERMISSIONS.filter((one) => can(one))} />
      )}
    </>
  );
}

export default {
  kind: 'roles',
  edit: 'roles.edit',
  useLookups: useRoles,
  mayEdit: (role, { can }) => holdsAllOf(role, can),
  form: () => ({ schema: roleSchema, blank: { name: '', modelId: null, permissions: [] } }),
  Fields,
  row: ({ key, permissions }) => ({
    subtitle: t('masters.roles.granted', { number: permissions.length, total: PERMISSIONS.length }),
    trailing: key && <StatusBadge tone="info" icon="ribbon" label={t('masters.roles.builtIn')} />,
  }),
};
