import { View } from 'react-native';
import { colors, sizes, useTypeStyle } from '../../../theme';
import Field from '../Field';
import box from '../Field/styles';

const INPUT = {
  flex: 1,
  minWidth: 0,
  height: sizes.touch,
  padding: 0,
  border: 0,
  background: 'none',
  color: colors.text,
};

export default function DateField({ value, onChange, min, max, ...field }) {
  const { fontFamily, fontSize } = useTypeStyle('body').font;
  return (
    <Field {...field}>
      <View style={[box.box, field.error && box.invalid]}>
        <input
          type="date"
          aria-label={field.label}
          value={value ?? ''}
          min={min}
          max={max ?? '9999-12-31'}
          onChange={(event) => onChange(event.target.value || null)}
          style={{ ...INPUT, fontFamily, fontSize }}
        />
      </View>
    </Field>
  );
}
