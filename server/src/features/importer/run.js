import { setImmediate } from 'node:timers/promises';
import { overLimit } from '@pos/domain/refusal';
import { sortBy } from 'es-toolkit';
import { IMPORT_KINDS } from './kinds.js';
import { noteProblem } from './problems.js';
import { acceptImport } from './queue.js';

async function judgeRows(services, actor, judge, { report, batches }) {
  const rowsByKey = new Map();
  const counts = { created: 0, updated: 0 };
  for (const batch of batches) {
    const items = JSON.parse(batch);
    (await judge(services, items, actor)).forEach(({ problem, key, isNew }, index) => {
      const { row, code: value } = items[index];
      const otherRow = rowsByKey.get(key);
      if (problem) return noteProblem(report, { row, ...problem });
      if (otherRow) return noteProblem(report, { row, code: 'repeated', field: 'code', value, otherRow });
      rowsByKey.set(key, row);
      counts[isNew ? 'created' : 'updated'] += 1;
    });
    await setImmediate();
  }
  return { ...report, ...counts, errors: sortBy(report.errors, ['row']) };
}

/** Checks a file and, unless it is a preview or has any error, stores it. Returns the report. */
export async function runImport({ services, parser, applier }, actor, kind, bytes, { preview, mapping, ticket }) {
  const { names, judge, applyAll, mostRows = Infinity } = IMPORT_KINDS[kind];
  const parsed = await parser.parse({
    kind,
    bytes,
    mapping,
    names: names(services, actor),
    hidden: preview && !actor.can('cost.view') ? ['cost'] : [],
    // A one-store shop need not say which store it means.
    alsoNeeded: services.directory.all('stores').length > 1 ? ['store'] : [],
  });
  const { batches } = parsed;
  if ('cost' in parsed.report.mapping) actor.require('cost.view');
  if (parsed.report.rowCount > mostRows) throw overLimit(`${kind} an import`, mostRows);
  const report = await judgeRows(services, actor, judge, parsed);
  if (preview || report.errorCount > 0) return report;

  if (applyAll) {
    const items = batches.flatMap((batch) => JSON.parse(batch));
    await applyAll(services, actor, items);
  } else {
    await acceptImport(services, actor, { kind, ticket, rowCount: report.rowCount, batches });
    await applier.drain();
  }
  return report;
}
