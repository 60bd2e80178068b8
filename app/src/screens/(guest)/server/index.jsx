import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormError, FormField, SubmitButton, useForm } from '../../../components';
import GuestPage from '../../../features/signIn/GuestPage';
import { client, queryClient } from '../../../stores';
import { savePreferences, serverAddress } from '../../../stores/preferences';

const withScheme = (typed) => (typed.includes('://') ? typed : `https://${typed}`);

const schema = z.object({
  address: z
    .string()
    .trim()
    .min(1)
    .overwrite((typed) => withScheme(typed).replace(/\/+$/, ''))
    .regex(/^https?:\/\/[^\s/?#]+$/, 'serverAddress'),
});

/** The address is kept only once a server has answered there. */
async function connect({ address }) {
  await client.http({ method: 'GET', baseURL: `${address}/api`, url: '/setup' }).catch((error) => {
    throw Object.assign(error, { field: 'address' });
  });
  await savePreferences({ serverAddress: address });
  queryClient.clear();
  router.replace('/sign-in');
}

export default function ServerAddress() {
  const { t } = useTranslation();
  const form = useForm({ schema, defaultValues: { address: serverAddress() ?? '' }, onSubmit: connect });
  return (
    <GuestPage title={t('signIn.serverTitle')}>
      <FormField
        form={form}
        name="address"
        label={t('signIn.serverAddress')}
        hint={t('signIn.serverHint')}
        placeholder="https://pos.example.jp"
        inputMode="url"
      />
      <FormError form={form} />
      <SubmitButton form={form} label={t('signIn.connect')} />
    </GuestPage>
  );
}
