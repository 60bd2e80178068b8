import Column from '../Column';
import Field from '../Field';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import styles from './styles';

const ICONS = { checkbox: ['square-outline', 'checkbox'], radio: ['radio-button-off', 'radio-button-on'] };

export default function Checkbox({ label, hideLabel, hint, error, value, onChange, disabled, role = 'checkbox' }) {
  return (
    <Field error={error}>
      <Touchable
        role={role}
        label={hideLabel ? label : undefined}
        aria-checked={Boolean(value)}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Icon name={ICONS[role][value ? 1 : 0]} size={26} color={value ? 'action' : 'caption'} />
        {!hideLabel && (
          <Column grow gap="none">
            <Text testID="title">{label}</Text>
            {Boolean(hint) && <Text variant="caption">{hint}</Text>}
          </Column>
        )}
      </Touchable>
    </Field>
  );
}
