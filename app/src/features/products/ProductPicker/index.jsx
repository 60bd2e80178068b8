import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { List, ListRow, Money, Sheet, showDialog } from '../../../components';
import { toast } from '../../../platform';
import { ScanBar, useScans } from '../../../scanning';
import { client, useDebounced, useLocalQuery } from '../../../stores';

/** Finds a product in the device's own catalogue, by name or by scan, so it works offline. */
export default function ProductPicker({ title, onPick, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useDebounced(text.trim());
  const found = useLocalQuery(['productSearch', search], () => client.catalogue.search(search), {
    feeds: ['products'],
  });

  useScans(async (spelt) => {
    const { product, code } = await client.catalogue.identify(spelt);
    if (product) onPick(product);
    else toast.warning(t('common.productNotFound', { code }));
  });

  async function pickOnlyMatch(typed) {
    const matches = await client.catalogue.search(typed, 2);
    if (matches.length === 1) onPick(matches[0]);
  }

  return (
    <Sheet title={title ?? t('common.chooseProduct')} icon="pricetags" scroll={false} onClose={onClose}>
      <ScanBar value={text} onChange={setText} onSubmit={pickOnlyMatch} />
      <List
        query={found}
        items={found.data ?? []}
        renderItem={(product) => (
          <ListRow
            title={product.name}
            subtitle={product.code}
            trailing={<Money amount={product.price} />}
            onPress={() => onPick(product)}
          />
        )}
        empty={{ icon: 'search-outline' }}
      />
    </Sheet>
  );
}

function ProductDialog({ title, onDone }) {
  return <ProductPicker title={title} onPick={onDone} onClose={() => onDone(null)} />;
}

/** Gives the chosen product, or null. */
export const pickProduct = async (options) => (await showDialog(ProductDialog, options)) ?? null;
