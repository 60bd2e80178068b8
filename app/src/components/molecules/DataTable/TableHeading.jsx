import { View } from 'react-native';
import Icon from '../../atoms/Icon';
import Text from '../../atoms/Text';
import Touchable from '../../atoms/Touchable';
import { cellStyle } from './cellStyle';
import styles from './styles';

export default function TableHeading({ columns, sort, onSort }) {
  const sortBy = (key) => onSort({ key, descending: sort?.key === key ? !sort.descending : true });
  return (
    <View style={[styles.row, styles.heading]}>
      {columns.map((column) => {
        const Cell = column.sortable ? Touchable : View;
        return (
          <Cell
            key={column.key}
            style={cellStyle(column)}
            {...(column.sortable && { onPress: () => sortBy(column.key) })}
          >
            <Text variant="label">{column.title}</Text>
            {sort?.key === column.key && (
              <Icon name={sort.descending ? 'arrow-down' : 'arrow-up'} size={16} color="action" />
            )}
          </Cell>
        );
      })}
    </View>
  );
}
