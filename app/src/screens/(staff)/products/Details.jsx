import { productItem } from '@pos/domain/sellingTerms';
import { useTranslation } from 'react-i18next';
import { Card, Divider, KeyValue, Row, Text } from '../../../components';
import { attributeLabel, byId, rateLabel } from '../../../features/masters/options';
import { formatYen } from '../../../locales';
import { client, useCan, useMasters, useSession } from '../../../stores';
import { productBadges } from './productBadges';

export default function Details({ product }) {
  const { t } = useTranslation();
  const masters = useMasters();
  const { isChain } = useSession();
  const seesCost = useCan('cost.view') && product.cost !== undefined;
  // A department made a moment ago reaches the device just after the product that names it.
  const department = byId(masters.departments, product.deptId);
  const item = department && productItem(product, masters, client.records.today());
  const attributes = masters.attributes.filter(({ id }) => product.attrIds?.includes(id));
  const facts = {
    'products.code': product.codes.join('\n') || t('products.noCode'),
    'common.cost': seesCost && formatYen(product.cost),
    'common.department': department?.name,
    'masters.taxRate': item && rateLabel(byId(masters.taxRates, item.taxRateId)),
    'masters.attributes.title': attributes.map(attributeLabel).join('\n'),
    'products.purchaseCategory': byId(masters.purchaseCategories, product.purchaseCategoryId)?.name,
  };
  const badges = productBadges(product);

  return (
    <Card>
      <Text role="heading" aria-level={2} variant="title">
        {product.name}
      </Text>
      {badges && <Row wrap>{badges}</Row>}
      <KeyValue variant="total" label={t(isChain ? 'products.priceHere' : 'common.price')} amount={item?.unitPrice} />
      <Divider />
      {Object.entries(facts).map(
        ([key, value]) => Boolean(value) && <KeyValue key={key} label={t(key)} value={value} />,
      )}
    </Card>
  );
}
