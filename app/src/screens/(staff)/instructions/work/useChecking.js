import { expectedQty, unitsIn } from '@pos/domain/instructions';
import { groupBy, sumBy } from 'es-toolkit';
import { useTally } from '../../../../features/stock';
import { client } from '../../../../stores';

/** The scanned goods against the list, as rows `{productId, name, code, expected, actual}`. Unlisted ones come first. */
export function useChecking(instruction, action) {
  const tally = useTally(client.instructions.tallies, instruction.id);
  const scanned = groupBy(tally.lines, (line) => line.survivorId);
  const listed = instruction.lines.map((line) => ({ ...line, expected: expectedQty(instruction, action, line) }));
  const unlisted = Object.entries(scanned)
    .filter(([productId]) => listed.every((line) => line.productId !== productId))
    .map(([productId, [line]]) => ({ ...line, productId, expected: 0 }));
  const rows = [...unlisted, ...listed]
    .map((line) => ({ ...line, actual: unitsIn(scanned[line.productId] ?? []) }))
    .filter((row) => row.expected > 0 || row.actual > 0);

  return {
    rows,
    latest: rows.find((row) => row.productId === tally.lines[0]?.survivorId),
    expected: unitsIn(rows, 'expected'),
    actual: unitsIn(rows, 'actual'),
    short: sumBy(rows, (row) => Math.max(row.expected - row.actual, 0)),
    over: sumBy(rows, (row) => Math.max(row.actual - row.expected, 0)),
    set: (productId, qty) =>
      tally.replace([{ productId, qty }, ...tally.lines.filter((line) => line.survivorId !== productId).map(bare)]),
    fillAll: () =>
      tally.replace(rows.map(({ productId, expected, actual }) => ({ productId, qty: Math.max(expected, actual) }))),
  };
}

const bare = ({ productId, qty }) => ({ productId, qty });
