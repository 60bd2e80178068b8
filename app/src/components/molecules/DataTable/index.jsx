import { sumBy } from 'es-toolkit';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useTextScale } from '../../../theme';
import List from '../List';
import styles from './styles';
import TableHeading from './TableHeading';
import TableRow from './TableRow';

const COLUMN_WIDTH = 120;

/** Fills the free height and scrolls both ways. An `inline` table draws all its rows, for use in a scrolling screen. */
export default function DataTable({
  label,
  columns,
  query,
  rows = query?.items ?? [],
  totals,
  keyOf,
  onRowPress,
  stripeOf,
  sort,
  onSort,
  empty,
  inline,
}) {
  const scale = useTextScale();
  const [frameWidth, setFrameWidth] = useState(0);
  const sized = columns.map((column) => ({ ...column, width: (column.width ?? COLUMN_WIDTH) * scale }));
  const width = Math.max(
    frameWidth,
    sumBy(sized, (column) => column.width),
  );
  const renderRow = (row, index) => (
    <TableRow
      key={inline ? index : undefined}
      columns={sized}
      row={row}
      shaded={index % 2 === 1}
      stripe={stripeOf?.(row)}
      onPress={onRowPress}
    />
  );

  return (
    <View role="group" aria-label={label} style={[styles.frame, !inline && styles.fill]}>
      <ScrollView horizontal tabIndex={0} onLayout={(event) => setFrameWidth(event.nativeEvent.layout.width)}>
        <View style={{ width: rows.length > 0 ? width : frameWidth }}>
          {rows.length > 0 && <TableHeading columns={sized} sort={sort} onSort={onSort} />}
          {inline ? (
            rows.map(renderRow)
          ) : (
            <List flush query={query} items={rows} keyOf={keyOf} renderItem={renderRow} empty={empty} />
          )}
          {totals && rows.length > 0 && <TableRow columns={sized} row={totals} isTotal />}
        </View>
      </ScrollView>
    </View>
  );
}
