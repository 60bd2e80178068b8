import { toCsv } from '@pos/domain/csv';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, ListRow, Row } from '../../../components';
import { saveFile, toast } from '../../../platform';

const MOST_SHOWN = 5;

export default function Problems({ kind, report: { errors, errorCount }, onCheckAgain }) {
  const { t } = useTranslation();
  const fieldName = ({ field }) => (field ? t(`importer.fields.${kind}.${field}`) : '');
  const reason = (problem) => t(`importer.problems.${problem.code}`, problem);
  const place = (problem) =>
    [t('importer.atRow', problem), fieldName(problem), problem.value].filter(Boolean).join(' · ');

  function saveList() {
    const header = ['row', 'field', 'value', 'reason'].map((name) => t(`importer.${name}`));
    const rows = errors.map((problem) => [problem.row, fieldName(problem), problem.value, reason(problem)]);
    saveFile('import-errors.csv', toCsv([header, ...rows])).catch(toast.error);
  }

  return (
    <>
      <Banner
        tone="danger"
        title={t('importer.problemCount', { count: errorCount })}
        message={t('importer.fixFirst')}
      />
      <Card flush>
        {errors.slice(0, MOST_SHOWN).map((problem, index) => (
          <ListRow flat key={index} stripe="danger" title={place(problem)} subtitle={reason(problem)} />
        ))}
        <Row wrap padding="md" gap="sm">
          <Button variant="secondary" icon="refresh" label={t('importer.checkAgain')} onPress={onCheckAgain} />
          {errors.length > MOST_SHOWN && (
            <Button
              variant="secondary"
              icon="download-outline"
              label={t('importer.saveProblems', { number: errors.length })}
              onPress={saveList}
            />
          )}
        </Row>
      </Card>
    </>
  );
}
