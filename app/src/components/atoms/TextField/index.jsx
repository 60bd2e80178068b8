import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { useScanGuard } from '../../../scanning/useScanGuard';
import { colors, useTypeStyle } from '../../../theme';
import Field from '../Field';
import box from '../Field/styles';
import Icon from '../Icon';
import Text from '../Text';
import styles from './styles';

/** Other props go to the TextInput. `input` swaps it for another, such as a masked one. */
export default function TextField({
  label,
  hideLabel,
  hint,
  error,
  grow,
  style,
  value,
  onChange,
  onSubmit,
  onFocus,
  onBlur,
  icon,
  prefix,
  suffix,
  trailing,
  align,
  autoFocus,
  disabled,
  input: Input = TextInput,
  ref,
  ...rest
}) {
  const inputRef = useRef(null);
  const [isFocused, setFocused] = useState(false);
  const { fontFamily, fontSize } = useTypeStyle('body').font;
  const text = value ?? '';
  const typing = useScanGuard({ value: text, onChange, onSubmit });

  useImperativeHandle(ref, () => inputRef.current);
  useEffect(() => {
    if (autoFocus) inputRef.current.focus({ preventScroll: true });
  }, [autoFocus]);

  return (
    <Field {...{ label, hideLabel, hint, error, grow, style }}>
      <View
        style={[
          box.box,
          isFocused && box.focused,
          error && box.invalid,
          disabled && box.locked,
          trailing && styles.withTrailing,
        ]}
      >
        {icon && <Icon name={icon} size={20} color="caption" />}
        {Boolean(prefix) && (
          <Text color="caption" style={styles.affix}>
            {prefix}
          </Text>
        )}
        <Input
          ref={inputRef}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={text}
          readOnly={disabled}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          blurOnSubmit={false}
          placeholderTextColor={colors.placeholder}
          onFocus={() => {
            setFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[styles.input, { fontFamily, fontSize, textAlign: align }, rest.multiline && styles.multiline]}
          {...typing}
          {...rest}
        />
        {Boolean(suffix) && (
          <Text color="caption" style={styles.affix}>
            {suffix}
          </Text>
        )}
        {trailing}
      </View>
    </Field>
  );
}
