import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useScanGuard } from '../../../scanning/useScanGuard';
import { useTypeStyle } from '../../../theme';
import IconButton from '../../atoms/IconButton';
import { parseNumber } from '../../atoms/NumberField/parseNumber';
import styles from './styles';

/** A whole number between `min` and `max`, stepped or typed. */
export default function Stepper({ label, value, onChange, min = 0, max = 99999, disabled }) {
  const { t } = useTranslation();
  const { fontFamily, fontSize } = useTypeStyle('heading').font;
  const [draft, setDraft] = useState(null);
  const text = draft?.value === value ? draft.text : String(value);

  function type(next) {
    const typed = parseNumber(next);
    const accepted = Number.isInteger(typed) && typed >= min ? clamp(typed, min, max) : value;
    setDraft({ value: accepted, text: typed > max ? String(max) : next });
    if (accepted !== value) onChange(accepted);
  }
  const typing = useScanGuard({ value: text, onChange: type });

  return (
    <View style={styles.stepper}>
      <IconButton
        variant="soft"
        icon="remove"
        label={t('common.decrease', { label })}
        disabled={disabled || value <= min}
        onPress={() => onChange(value - 1)}
      />
      <TextInput
        aria-label={label}
        value={text}
        readOnly={disabled}
        inputMode="numeric"
        selectTextOnFocus
        onBlur={() => setDraft(null)}
        style={[styles.value, { fontFamily, fontSize, width: fontSize * 0.8 * (text.length + 1) }]}
        {...typing}
      />
      <IconButton
        variant="soft"
        icon="add"
        label={t('common.increase', { label })}
        disabled={disabled || value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
