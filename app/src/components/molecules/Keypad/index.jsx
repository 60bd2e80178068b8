import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { haptics } from '../../../platform/haptics';
import { useKeys } from '../../../scanning/useKeys';
import { useLayout } from '../../../theme';
import Icon from '../../atoms/Icon';
import Text from '../../atoms/Text';
import Touchable from '../../atoms/Touchable';
import styles from './styles';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

function applyKey(value, key, maxLength) {
  if (key === 'Backspace') return value.slice(0, -1);
  if (key === 'Delete') return '';
  return (value + key).slice(0, maxLength);
}

/** Edits a string of digits, by touch or from a physical keyboard, where Enter calls `onSubmit(value)`. */
export default function Keypad({
  value,
  onChange,
  onSubmit,
  maxLength = 8,
  doubleZero,
  compact,
  disabled,
  keyboard = true,
}) {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const names = { Backspace: t('common.backspace'), Delete: t('common.clear') };
  // Several keys can arrive between two renders.
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });

  function press(key) {
    latest.current = applyKey(latest.current, key, maxLength);
    onChange(latest.current);
  }

  useKeys(
    (key) => {
      if (key === 'Enter' && onSubmit) onSubmit(latest.current);
      else if (/^(\d|Backspace|Delete)$/.test(key)) press(key);
      else return false;
      return true;
    },
    { enabled: keyboard && !disabled },
  );

  return (
    <View role="group" aria-label={t('common.keypad')} style={styles.pad}>
      {[...DIGIT_ROWS, [doubleZero ? '00' : 'Delete', '0', 'Backspace']].map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map((key) => (
            <Touchable
              key={key}
              label={names[key] ?? key}
              tabIndex={-1}
              disabled={disabled}
              onPress={() => {
                haptics.tap();
                press(key);
              }}
              style={[styles.key, !(compact || isShort) && styles.tall, names[key] && styles.editing]}
            >
              {key === 'Backspace' ? (
                <Icon name="backspace-outline" size={28} color="title" />
              ) : (
                <Text variant="title">{key === 'Delete' ? 'C' : key}</Text>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}
