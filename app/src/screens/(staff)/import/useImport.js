import { MINUTE_MS } from '@pos/domain/days';
import { IMPORT_PATHS } from '@pos/domain/importColumns';
import { LIMITS } from '@pos/domain/limits';
import { Refusal } from '@pos/domain/refusal';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { pickFile, toast, uuid } from '../../../platform';
import { client, useApiMutation, useApiQuery } from '../../../stores';

const TIMEOUT_MS = 10 * MINUTE_MS;
const PROGRESS_EVERY_MS = 500;

const mappingParam = (mapping) =>
  mapping &&
  Object.entries(mapping)
    .filter(([, index]) => index !== null)
    .map(([field, index]) => `${field}:${index}`)
    .join(',');

function upload(kind, { file, mapping, ...params }) {
  if (file.bytes.length > LIMITS.importBytes) throw new Refusal(413, 'file_too_large', 'The file is too large.');
  return client.api.post(`${IMPORT_PATHS[kind]}/import`, file.bytes, {
    params: { ...params, mapping: mappingParam(mapping) },
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: TIMEOUT_MS,
  });
}

/** One file's way from being chosen, through its previews, to being stored. */
export function useImport(kind) {
  const [draft, setDraft] = useState(null);
  const preview = useMutation({ mutationFn: (next) => upload(kind, { ...next, preview: true }) });
  const store = useApiMutation((input) => upload(kind, input), { silent: true });
  const progress = useApiQuery(`/imports/${store.variables?.ticket}`, null, {
    enabled: store.isPending,
    refetchInterval: PROGRESS_EVERY_MS,
  });

  // The last report stays on screen while another mapping is checked.
  function check(file, mapping, report) {
    store.reset();
    setDraft({ file, report: report && { ...report, mapping } });
    preview.mutate({ file, mapping }, { onSuccess: (checked) => setDraft({ file, report: checked }) });
  }

  async function chooseFile() {
    const file = await pickFile().catch((error) => void toast.error(error));
    if (file) check(file);
  }

  const { file, report } = draft ?? {};
  const { rowCount, doneCount } = progress.data ?? {};
  return {
    file,
    // Masters may have changed since the preview, and then the refusal carries the newer report.
    report: store.error?.code === 'import_errors' ? store.error.answer : report,
    isChecking: preview.isPending,
    checkError: preview.error,
    isStoring: store.isPending,
    storeError: store.error,
    result: store.data,
    share: rowCount ? doneCount / rowCount : 0,
    chooseFile,
    checkAgain: () => check(file, report?.mapping, report),
    mapField: (field, index) => check(file, { ...report.mapping, [field]: index }, report),
    start: () => store.mutate({ file, mapping: report.mapping, ticket: uuid() }),
  };
}
