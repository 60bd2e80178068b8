import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, KeyValue, Sheet, Toggle } from '../../../../components';
import { formatNumber } from '../../../../locales';

/** The last look before stock moves. Gives `{final}` to `onDone`, or nothing when it is closed. */
export default function ReviewSheet({ type, action, checking: { expected, actual, short, over }, onDone }) {
  const { t } = useTranslation();
  const mayContinue = type === 'order' && short > 0;
  const [isLast, setLast] = useState(false);
  const final = !mayContinue || isLast;
  const label = t(`instructions.confirm.${action}`);
  const submit = (
    <Button
      size="large"
      variant="success"
      label={label}
      disabled={actual === 0 && !final}
      onPress={() => onDone({ final })}
    />
  );
  return (
    <Sheet
      title={t(`instructions.steps.${action}`)}
      icon="checkmark-done"
      width="narrow"
      onClose={() => onDone()}
      footer={submit}
    >
      <KeyValue label={t('instructions.expected')} value={formatNumber(expected)} />
      <KeyValue variant="strong" label={t('instructions.scanned')} value={formatNumber(actual)} />
      {short > 0 && <KeyValue color="danger" label={t('instructions.shortage')} value={formatNumber(short)} />}
      {over > 0 && <KeyValue color="danger" label={t('instructions.excess')} value={formatNumber(over)} />}
      {mayContinue && (
        <Toggle
          label={t('instructions.lastDelivery')}
          hint={t('instructions.lastDeliveryHelp')}
          value={isLast}
          onChange={setLast}
        />
      )}
      {(over > 0 || (short > 0 && final)) && <Banner tone="pending" message={t('instructions.willBeLogged')} />}
    </Sheet>
  );
}
