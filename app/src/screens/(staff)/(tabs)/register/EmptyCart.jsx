import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyState, FormSheet, Sheet, showDialog } from '../../../../components';
import DepartmentForm from '../../../../features/masters/DepartmentForm';
import { ProductFields, useProductForm } from '../../../../features/products/ProductForm';
import { client, useCan, useLocalQuery, useMasters, useStore } from '../../../../stores';
import styles from './styles';

function DepartmentSheet({ onDone }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('register.start.department.add')} icon="albums" onClose={onDone}>
      <DepartmentForm onSaved={onDone} />
    </Sheet>
  );
}

function ProductSheet({ deptId, onDone }) {
  const { t } = useTranslation();
  const form = useProductForm({ defaults: { deptId }, onSaved: () => client.sync.run().then(onDone) });
  return (
    <FormSheet form={form} title={t('register.start.product.add')} icon="pricetags" onClose={onDone}>
      <ProductFields form={form} />
    </FormSheet>
  );
}

/** A new organisation needs a department, and then a product. */
function EmptyStart() {
  const { t } = useTranslation();
  const canAdd = useCan('masters.edit');
  const deptId = useMasters(({ departments }) => departments.find(({ retired }) => !retired)?.id);
  const step = `register.start.${deptId ? 'product' : 'department'}`;
  const add = {
    icon: 'add',
    label: t(`${step}.add`),
    onPress: () => showDialog(deptId ? ProductSheet : DepartmentSheet, { deptId }),
  };
  return (
    <EmptyState
      icon="pricetags-outline"
      title={t('register.start.title')}
      message={t(canAdd ? `${step}.why` : 'register.start.askOffice')}
      action={canAdd ? add : undefined}
    />
  );
}

export default function EmptyCart() {
  const { t } = useTranslation();
  const isLoaded = useStore(client.copy.store, ({ products }) => products.complete);
  const { data: isEmpty } = useLocalQuery(['catalogueIsEmpty'], client.catalogue.isEmpty, { feeds: ['products'] });
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.centred}>
      {isLoaded && isEmpty ? (
        <EmptyStart />
      ) : (
        <EmptyState icon="barcode-outline" title={t('register.readyTitle')} message={t('register.readyMessage')} />
      )}
    </ScrollView>
  );
}
