import { setupSchema } from '@pos/domain/signInSchemas';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CodeField, Divider, FormError, FormField, SubmitButton, Text, useForm } from '../../../components';
import GuestPage from '../../../features/signIn/GuestPage';
import PasswordField from '../../../features/signIn/PasswordField';
import { toast } from '../../../platform';
import { linkedSetupCode } from '../../../platform/host';
import { client, queryClient } from '../../../stores';

const BLANK = {
  setupCode: linkedSetupCode,
  name: '',
  account: '',
  password: '',
  storeName: '',
  storeCode: '001',
  registrationNo: '',
  adminName: '',
  adminPin: '',
};

function continueAtSignIn(error) {
  toast.error(error);
  queryClient.clear();
  router.replace('/sign-in');
}

async function startSelling({ account, password, adminPin }, device) {
  await client.enrolment.enrol(await client.enrolment.logIn(account, password), device.id);
  await client.sync.run();
  await client.session.signIn(adminPin);
}

/** Once the organisation exists this form is of no more use, whatever happens next. */
async function createOrganisation(input) {
  try {
    const { device } = await client.enrolment.setUp(input);
    await startSelling(input, device).catch(continueAtSignIn);
  } catch (error) {
    if (error.code !== 'already_set_up') throw error;
    continueAtSignIn(error);
  }
}

export default function Setup() {
  const { t } = useTranslation();
  const form = useForm({ schema: setupSchema, defaultValues: BLANK, onSubmit: createOrganisation });
  const field = (name, props) => (
    <FormField
      form={form}
      name={name}
      label={t(`signIn.${name}`)}
      hint={t(`signIn.${name}Hint`, '') || undefined}
      {...props}
    />
  );
  const section = (name) => (
    <>
      <Divider />
      <Text role="heading" aria-level={2} variant="heading">
        {t(`signIn.${name}`)}
      </Text>
    </>
  );

  return (
    <GuestPage title={t('signIn.setupTitle')}>
      <Text color="caption">{t('signIn.setupIntro')}</Text>
      {field('setupCode')}
      {section('organisation')}
      {field('name')}
      {field('account', { autoComplete: 'username' })}
      {field('password', { as: PasswordField, autoComplete: 'new-password' })}
      {section('firstStore')}
      {field('storeName')}
      {field('storeCode')}
      {field('registrationNo', { autoCapitalize: 'characters' })}
      {section('administrator')}
      {field('adminName')}
      {field('adminPin', { as: CodeField, digits: 6, secureTextEntry: true })}
      <FormError form={form} />
      <SubmitButton form={form} label={t('signIn.create')} />
    </GuestPage>
  );
}
