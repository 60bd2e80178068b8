import { useTranslation } from 'react-i18next';
import { Button, Divider, Field, Row, Sheet, Text } from '../../../components';

export default function EntrySheet({
  entry: { subjectId, employeeId, title, icon, origin, lines },
  onFilter,
  onClose,
}) {
  const { t } = useTranslation();
  const footer = (
    <Row wrap>
      <Button grow variant="secondary" label={t('audit.onlyThis')} onPress={() => onFilter({ subjectId })} />
      {Boolean(employeeId) && (
        <Button grow variant="secondary" label={t('audit.onlyEmployee')} onPress={() => onFilter({ employeeId })} />
      )}
    </Row>
  );
  return (
    <Sheet title={title} icon={icon} footer={footer} onClose={onClose}>
      <Text variant="caption">{origin}</Text>
      <Divider />
      {lines.map(({ label, text }) => (
        <Field key={label} label={label}>
          <Text selectable>{text}</Text>
        </Field>
      ))}
    </Sheet>
  );
}
