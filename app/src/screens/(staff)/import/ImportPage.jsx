import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, Column, Loading, ProgressBar, Screen, Text } from '../../../components';
import { errorText } from '../../../locales';
import { useOnline } from '../../../stores';
import ExportCard from './ExportCard';
import Mapping from './Mapping';
import Preview from './Preview';
import Problems from './Problems';
import { useImport } from './useImport';

function Footer({ job }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { report, isChecking, isStoring, checkError, storeError } = job;
  if (isStoring) return <ProgressBar value={job.share} label={t('importer.storing')} />;
  const isReady = online && !checkError && report.errorCount === 0 && report.rowCount > 0;
  const reason =
    storeError?.code === 'unreachable' ? t('importer.outcomeUnknown') : storeError && errorText(storeError);
  return (
    <Column gap="sm">
      {storeError && <Banner tone="danger" message={reason} />}
      <Button
        size="large"
        icon="cloud-upload-outline"
        label={online ? t('importer.start', { count: report.rowCount }) : t('common.needsConnection')}
        loading={isChecking}
        disabled={!isReady}
        onPress={job.start}
      />
    </Column>
  );
}

function FileCard({ kind, job }) {
  const { t } = useTranslation();
  const online = useOnline();
  const isFresh = !job.file || Boolean(job.result);
  return (
    <Card title={t('importer.fromFile')} icon="document-attach-outline">
      {isFresh ? <Text>{t(`importer.help.${kind}`)}</Text> : <Text variant="strong">{job.file.name}</Text>}
      {isFresh && <Text variant="caption">{t('importer.formats')}</Text>}
      <Button
        variant={isFresh ? 'primary' : 'secondary'}
        icon="folder-open-outline"
        label={online ? t(isFresh ? 'importer.choose' : 'importer.chooseAnother') : t('common.needsConnection')}
        disabled={!online || job.isStoring}
        onPress={job.chooseFile}
      />
    </Card>
  );
}

export default function ImportPage({ kind, picker }) {
  const { t } = useTranslation();
  const job = useImport(kind);
  const { result, checkError, isStoring } = job;
  const report = result ? null : job.report;
  const retry = { label: t('common.retry'), onPress: job.checkAgain };
  return (
    <Screen title={t('importer.title')} footer={report && <Footer job={job} />}>
      {!isStoring && picker}
      {result && <Banner tone="success" title={t('importer.done')} message={t(`importer.result.${kind}`, result)} />}
      <FileCard kind={kind} job={job} />
      {checkError && <Banner tone="danger" message={errorText(checkError)} action={retry} />}
      {job.isChecking && !report && <Loading label={t('importer.checking')} />}
      {report?.errorCount > 0 && <Problems kind={kind} report={report} onCheckAgain={job.checkAgain} />}
      {report && <Preview kind={kind} report={report} />}
      {report && !isStoring && <Mapping kind={kind} report={report} onMap={job.mapField} />}
      {!report && !job.isChecking && <ExportCard kind={kind} />}
    </Screen>
  );
}
