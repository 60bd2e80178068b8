import { id } from '@pos/domain/fields';
import { enrolmentCodeSchema, loginSchema } from '@pos/domain/signInSchemas';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormError, FormField, Select, SubmitButton, useForm, useFormValues } from '../../../components';
import PasswordField from '../../../features/signIn/PasswordField';
import { client } from '../../../stores';

const placeSchema = z.object({ storeId: id, deviceId: id });
const onlyId = (items) => (items.length === 1 ? items[0].id : null);

export function AccountForm({ onLogin }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: loginSchema,
    defaultValues: { account: '', password: '' },
    onSubmit: async ({ account, password }) => onLogin(await client.enrolment.logIn(account, password)),
  });
  return (
    <>
      <FormField form={form} name="account" label={t('signIn.account')} />
      <FormField form={form} name="password" as={PasswordField} label={t('signIn.password')} />
      <FormError form={form} />
      <SubmitButton form={form} label={t('signIn.signIn')} />
    </>
  );
}

export function CodeForm({ onEnrolled }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: enrolmentCodeSchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => client.enrolment.enrolByCode(code).then(onEnrolled),
  });
  return (
    <>
      <FormField
        form={form}
        name="code"
        label={t('signIn.enrolmentCode')}
        hint={t('signIn.enrolmentCodeHint')}
        placeholder="XXXXX-XXXXX"
        autoCapitalize="characters"
      />
      <FormError form={form} />
      <SubmitButton form={form} label={t('signIn.enrol')} />
    </>
  );
}

export function PlaceForm({ login, onEnrolled }) {
  const { t } = useTranslation();
  const devicesAt = (storeId) => login.devices.filter((device) => device.storeId === storeId);
  const onlyStoreId = onlyId(login.stores);
  const form = useForm({
    schema: placeSchema,
    defaultValues: { storeId: onlyStoreId, deviceId: onlyId(devicesAt(onlyStoreId)) },
    onSubmit: ({ deviceId }) => client.enrolment.enrol(login, deviceId).then(onEnrolled),
  });
  const { storeId } = useFormValues(form);
  const stores = login.stores.map((store) => ({ value: store.id, label: store.name, hint: store.code }));
  const devices = devicesAt(storeId).map((device) => ({ value: device.id, label: device.name }));
  const hint = storeId && devices.length === 0 ? t('signIn.noDevices') : undefined;

  return (
    <>
      <FormField
        form={form}
        name="storeId"
        as={Select}
        label={t('common.store')}
        options={stores}
        onChange={(chosen) => form.setFieldValue('deviceId', onlyId(devicesAt(chosen)))}
      />
      <FormField
        form={form}
        name="deviceId"
        as={Select}
        label={t('signIn.device')}
        options={devices}
        hint={hint}
        disabled={!storeId}
      />
      <FormError form={form} />
      <SubmitButton form={form} label={t('signIn.enrol')} />
    </>
  );
}
