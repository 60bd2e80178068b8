import DateTimePicker from '@react-native-community/datetimepicker';
import { format, parseISO } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../../locales/format';
import Field from '../Field';
import box from '../Field/styles';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import { Platform } from 'react-native';

/** `value`, `min` and `max` are YYYY-MM-DD. */
export default function DateField({ value, onChange, min, max, ...field }) {
  const { t, i18n } = useTranslation();
  const [isOpen, setOpen] = useState(false);

  function pick(event, date) {
    setOpen(false);
    if (event.type === 'set') onChange(format(date, 'yyyy-MM-dd'));
  }

  return (
    <Field {...field}>
      <Touchable
        label={field.label}
        aria-valuetext={value}
        onPress={() => setOpen(!isOpen)}
        style={[box.box, field.error && box.invalid]}
      >
        <Text grow color={value ? 'text' : 'placeholder'}>
          {value ? formatDate(value) : t('common.choose')}
        </Text>
        <Icon name="calendar-outline" color="action" />
      </Touchable>
      {isOpen && (
        <DateTimePicker
          value={value ? parseISO(value) : new Date()}
          minimumDate={min ? parseISO(min) : undefined}
          maximumDate={max ? parseISO(max) : undefined}
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          locale={i18n.language}
          onChange={pick}
        />
      )}
    </Field>
  );
}
