import { useTranslation } from 'react-i18next';
import { Card, Column, EmptyState, ListRow, Money, QueryState, Text } from '../../../components';
import { formatDateTime, formatDay } from '../../../locales';
import { client, useLocalQuery } from '../../../stores';

function SheetRow({ entry, onOpen }) {
  const { t } = useTranslation();
  const { kind, bizDate, at, counted, expected } = entry.body;
  return (
    <ListRow
      flat
      stripe={counted === expected ? 'success' : 'pending'}
      title={`${t(`cash.sheets.${kind}`)} ${formatDay(bizDate)}`}
      subtitle={`${formatDateTime(at)}\n${entry.context.employeeName}`}
      trailing={
        <Column gap="none" align="flex-end">
          <Text variant="caption">{t('cash.variance')}</Text>
          <Money amount={counted - expected} signed />
        </Column>
      }
      onPress={() => onOpen(entry)}
    />
  );
}

export default function History({ onOpen }) {
  const { t } = useTranslation();
  const sheets = useLocalQuery(['tillSheets'], client.till.sheets, { journal: true });
  return (
    <Card flush title={t('cash.history')} icon="time">
      <QueryState query={sheets}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyState icon="receipt-outline" message={t('cash.noHistory')} />
          ) : (
            entries.map((entry) => <SheetRow key={entry.seq} entry={entry} onOpen={onOpen} />)
          )
        }
      </QueryState>
    </Card>
  );
}
