import { isTooLongToCompare } from '@pos/domain/reportSchemas';
import { useTranslation } from 'react-i18next';
import { QueryState, Row, Screen } from '../../../components';
import StaleNotice from '../../../features/reports/StaleNotice';
import { useSalesTopics } from '../../../features/reports/useSalesTopics';
import { useApiQuery } from '../../../stores';
import ExportButton from './ExportButton';
import Filters from './Filters';
import ReportBody from './ReportBody';
import { useReportChoice } from './useReportChoice';

export default function Reports() {
  const { t } = useTranslation();
  const choice = useReportChoice();
  const { from, to, storeId, groupBy, lead } = choice;
  const params = { from, to, storeId, groupBy, compare: !isTooLongToCompare(choice) };
  const topics = useSalesTopics(storeId);
  // A list of products is too large to fetch again on every sale. Rows of one grouping make no sense under another.
  const isLive = choice.isLatest && groupBy !== 'product';
  const report = useApiQuery('/reports', params, {
    topics: isLive ? topics : [],
    placeholderData: undefined,
    structuralSharing: false,
  });
  const footer = (
    <Row>
      <ExportButton
        variant="secondary"
        label={t('reports.exportJournal')}
        name={t('reports.journal')}
        path="/reports/journal"
        params={{ from, to, storeId }}
      />
      <ExportButton
        label={t('common.exportCsv')}
        name={t('reports.chart', { grouping: t(`reports.groupings.${groupBy}`) })}
        path="/reports/export"
        params={params}
      />
    </Row>
  );
  return (
    <Screen title={t('reports.title')} width="wide" footer={footer}>
      <Filters choice={choice} />
      <StaleNotice query={report} />
      <QueryState query={report}>
        {(data) => <ReportBody key={JSON.stringify(params)} report={data} groupBy={groupBy} lead={lead} />}
      </QueryState>
    </Screen>
  );
}
