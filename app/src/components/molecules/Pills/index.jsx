import { xor } from 'es-toolkit';
import { ScrollView, View } from 'react-native';
import Field from '../../atoms/Field';
import Pill from '../../atoms/Pill';
import styles from './styles';

/** One choice of a few, or several with `multiple`. A `filter` row hides its label and scrolls sideways. */
export default function Pills({ options, value, onChange, multiple, filter, ...field }) {
  const pills = (
    <View
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={field.label}
      style={[styles.row, !filter && styles.wrap]}
    >
      {options.map(({ value: option, label, icon, count, disabled }) => (
        <Pill
          key={String(option)}
          {...{ label, icon, count, disabled }}
          role={multiple ? 'checkbox' : 'radio'}
          selected={multiple ? value.includes(option) : value === option}
          onPress={() => onChange(multiple ? xor(value, [option]) : option)}
        />
      ))}
    </View>
  );
  return (
    <Field hideLabel={filter} {...field}>
      {filter ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
          {pills}
        </ScrollView>
      ) : (
        pills
      )}
    </Field>
  );
}
