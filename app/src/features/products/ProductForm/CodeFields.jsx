import { classifyCode, normaliseCode } from '@pos/domain/codes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField, IconButton, TextField, useFormValues } from '../../../components';
import { toast } from '../../../platform';
import { useScans } from '../../../scanning';
import CameraScanner from '../../../scanning/CameraScanner';
import { useMasters } from '../../../stores';
import RowsField from '../../masters/RowsField';

/** The main code and any others. A scan fills the main one, or else adds another. */
export default function CodeFields({ form }) {
  const { t } = useTranslation();
  const layouts = useMasters((masters) => masters.settings.barcodeLayouts);
  const [isCameraOn, setCameraOn] = useState(false);
  const typed = useFormValues(form, (values) => values.code);

  useScans((spelt) => {
    const { kind, code } = classifyCode(spelt, layouts);
    if (kind !== 'product' && kind !== 'priced') return toast.warning(t('products.notAProductCode'));
    const { code: main, extraCodes } = form.state.values;
    const others = extraCodes.filter(Boolean);
    setCameraOn(false);
    if (!main) return form.setFieldValue('code', code);
    if (![main, ...others].map(normaliseCode).includes(code)) form.setFieldValue('extraCodes', [...others, code]);
  });

  const camera = (
    <IconButton
      icon={isCameraOn ? 'close' : 'camera'}
      label={t(isCameraOn ? 'common.cameraClose' : 'common.cameraOpen')}
      onPress={() => setCameraOn(!isCameraOn)}
    />
  );
  const hint = t(classifyCode(typed ?? '').kind === 'misread' ? 'products.checkDigitHint' : 'products.codeHint');
  return (
    <>
      <FormField
        form={form}
        name="code"
        label={t('products.code')}
        icon="barcode-outline"
        hint={hint}
        trailing={camera}
      />
      {isCameraOn && <CameraScanner />}
      <RowsField
        form={form}
        name="extraCodes"
        blank=""
        addLabel={t('products.addCode')}
        renderRow={(bind, number) => <TextField grow label={t('products.extraCode', { number })} {...bind()} />}
      />
    </>
  );
}
