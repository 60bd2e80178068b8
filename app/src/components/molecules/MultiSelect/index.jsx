import { union, xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../atoms/Button';
import Row from '../../atoms/Row';
import Text from '../../atoms/Text';
import OptionList, { isLong } from '../Select/OptionList';
import SelectBox from '../Select/SelectBox';
import Sheet from '../Sheet';

const MOST_NAMED = 3;

export default function MultiSelect({ options, value = [], onChange, ...box }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const chosen = new Set(value);
  const names = options.filter((option) => chosen.has(option.value)).map((option) => option.label);
  const tally = t('common.selected', { number: names.length });

  const renderTools = (matches) => (
    <Row wrap justify="space-between">
      <Text variant="label">{tally}</Text>
      <Row gap="none">
        <Button
          variant="ghost"
          label={t('common.selectAll')}
          onPress={() =>
            onChange(
              union(
                value,
                matches.map((option) => option.value),
              ),
            )
          }
        />
        <Button variant="ghost" label={t('common.selectNone')} onPress={() => onChange([])} />
      </Row>
    </Row>
  );

  return (
    <>
      <SelectBox
        text={names.length > MOST_NAMED ? tally : names.join(t('common.listSeparator'))}
        isOpen={isOpen}
        onPress={() => setOpen(true)}
        {...box}
      />
      <Sheet
        open={isOpen}
        title={box.label}
        width="narrow"
        scroll={!isLong(options)}
        onClose={close}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        <OptionList
          role="checkbox"
          options={options}
          isChosen={(option) => chosen.has(option)}
          onChoose={(option) => onChange(xor(value, [option]))}
          renderTools={renderTools}
        />
      </Sheet>
    </>
  );
}
