import { isValidElement } from 'react';
import { View } from 'react-native';
import { formatNumber } from '../../../locales/format';
import { tones } from '../../../theme';
import Money from '../../atoms/Money';
import Text from '../../atoms/Text';
import Touchable from '../../atoms/Touchable';
import { cellStyle } from './cellStyle';
import styles from './styles';

function CellContent({ column, row, isTotal }) {
  const content = column.render && !isTotal ? column.render(row) : row[column.key];
  const variant = isTotal ? 'strong' : 'body';
  if (isValidElement(content)) return content;
  const isNumber = typeof content === 'number';
  if (isNumber && column.money) return <Money amount={content} variant={variant} />;
  return (
    <Text variant={variant} numberOfLines={2}>
      {isNumber ? formatNumber(content) : content}
    </Text>
  );
}

export default function TableRow({ columns, row, shaded, stripe, isTotal, onPress }) {
  const Line = onPress ? Touchable : View;
  return (
    <Line
      testID={isTotal ? 'table-totals' : 'table-row'}
      style={[styles.row, shaded && styles.shaded, isTotal && styles.total]}
      {...(onPress && { onPress: () => onPress(row) })}
    >
      {stripe && <View style={[styles.stripe, { backgroundColor: tones[stripe].stripe }]} />}
      {columns.map((column) => (
        <View key={column.key} style={cellStyle(column)}>
          <CellContent column={column} row={row} isTotal={isTotal} />
        </View>
      ))}
    </Line>
  );
}
