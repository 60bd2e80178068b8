import { priceLabelCode } from '@pos/domain/inStoreCodes';
import { barcodeLayoutSchema } from '@pos/domain/masterSchemas';
import { useTranslation } from 'react-i18next';
import { Banner, CodeField, NumberField, Text } from '../../../../components';
import RowsField from '../../../../features/masters/RowsField';
import { formatYen } from '../../../../locales';

const SAMPLE = { item: '120025', price: 1500 };

export default function Layouts({ form }) {
  const { t } = useTranslation();

  const renderLayout = (bind) => (
    <>
      <CodeField grow digits={2} label={t('masters.settings.prefix')} {...bind('prefix')} />
      <NumberField grow label={t('masters.settings.itemDigits')} {...bind('itemDigits')} />
      <NumberField grow label={t('masters.settings.priceDigits')} {...bind('priceDigits')} />
    </>
  );

  function renderExample(layout) {
    if (!barcodeLayoutSchema.safeParse(layout).success) return null;
    const item = SAMPLE.item.slice(0, layout.itemDigits);
    const code = priceLabelCode(layout, item, SAMPLE.price);
    return (
      <Banner tone="info" message={t('masters.settings.example', { code, item, price: formatYen(SAMPLE.price) })} />
    );
  }

  return (
    <>
      <Text variant="caption">{t('masters.settings.layoutsHint')}</Text>
      <RowsField
        form={form}
        name="barcodeLayouts"
        blank={{ prefix: '21', itemDigits: 6, priceDigits: 4 }}
        addLabel={t('masters.settings.addLayout')}
        renderRow={renderLayout}
        renderNote={renderExample}
      />
    </>
  );
}
