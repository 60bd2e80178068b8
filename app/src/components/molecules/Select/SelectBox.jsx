import { useTranslation } from 'react-i18next';
import Field from '../../atoms/Field';
import box from '../../atoms/Field/styles';
import Icon from '../../atoms/Icon';
import Text from '../../atoms/Text';
import Touchable from '../../atoms/Touchable';

/** Looks like a field, shows `text`, and opens whatever picks its value. */
export default function SelectBox({ text, placeholder, icon, isOpen = false, disabled, onPress, ...field }) {
  const { t } = useTranslation();
  return (
    <Field {...field}>
      <Touchable
        role="combobox"
        label={field.label}
        aria-expanded={isOpen}
        disabled={disabled}
        onPress={onPress}
        style={[box.box, field.error && box.invalid]}
      >
        {icon && <Icon name={icon} size={20} color="caption" />}
        <Text grow numberOfLines={2} color={text ? 'text' : 'placeholder'}>
          {text || placeholder || t('common.choose')}
        </Text>
        <Icon name="chevron-down" size={20} color="action" />
      </Touchable>
    </Field>
  );
}
