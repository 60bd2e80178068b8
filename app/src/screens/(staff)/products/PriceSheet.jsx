import { addDays } from '@pos/domain/days';
import { priceChangeSchema } from '@pos/domain/productSchemas';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Checkbox,
  DateField,
  FormField,
  FormSheet,
  NumberField,
  Pills,
  Select,
  useForm,
  useFormValues,
} from '../../../components';
import { areasOf, choicesOf } from '../../../features/masters/options';
import StorePicker from '../../../features/stores/StorePicker';
import { client, useApiMutation, useMasters, useSession } from '../../../stores';

const BLANK = {
  scope: 'chain',
  area: '',
  storeIds: [],
  endsOverride: false,
  price: null,
  timing: 'now',
  startsOn: null,
};

/** The request that the choices amount to. A choice left empty stays in it, so that the schema refuses it. */
const toRequest = ({ scope, area, storeIds, endsOverride, price, timing, startsOn }) => ({
  ...{ chain: {}, area: { area }, stores: { storeIds } }[scope],
  price: scope !== 'chain' && endsOverride ? null : (price ?? undefined),
  ...(timing === 'date' && { startsOn: startsOn ?? '' }),
});

const schema = z.preprocess(toRequest, priceChangeSchema);

export default function PriceSheet({ path, onClose }) {
  const { t } = useTranslation();
  const words = (key) => t(`products.prices.${key}`);
  const areas = areasOf(useMasters((masters) => masters.stores));
  const { isChain } = useSession();
  const save = useApiMutation((change) => client.api.post(path, change), {
    silent: true,
    success: t('common.saved'),
    onSuccess: onClose,
  });
  const form = useForm({ schema, defaultValues: BLANK, onSubmit: save.mutateAsync });
  const { scope, endsOverride, timing } = useFormValues(form);
  const scopes = choicesOf(
    'products.prices.scopes',
    areas.length > 0 ? ['chain', 'area', 'stores'] : ['chain', 'stores'],
  );
  const field = (name, as, props) => <FormField form={form} name={name} as={as} {...props} />;

  return (
    <FormSheet form={form} title={words('change')} icon="cash" onClose={onClose}>
      {isChain &&
        field('scope', Pills, {
          label: words('scope'),
          options: scopes,
          hint: scope === 'chain' && words('chainHint'),
        })}
      {scope === 'area' && field('area', Select, { label: t('masters.stores.area'), options: areas })}
      {scope === 'stores' && field('storeIds', StorePicker, { multiple: true })}
      {(scope === 'chain' || !endsOverride) && field('price', NumberField, { yen: true, label: words('newPrice') })}
      {scope !== 'chain' && field('endsOverride', Checkbox, { label: words('backToChain') })}
      {field('timing', Pills, { label: words('when'), options: choicesOf('products.prices.timings', ['now', 'date']) })}
      {timing === 'date' &&
        field('startsOn', DateField, {
          label: words('startsOn'),
          hint: words('startsOnHint'),
          min: addDays(client.records.today(), 1),
        })}
    </FormSheet>
  );
}
