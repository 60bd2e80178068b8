import { Children, useState } from 'react';
import { View } from 'react-native';
import { space, useTextScale } from '../../../theme';
import styles from './styles';

/** Equal columns: `columns` of them, or as many of `minWidth` as fit. `fill` leaves no column empty. */
export default function Grid({ columns, minWidth = 150, gap = 'md', fill, children }) {
  const [width, setWidth] = useState(0);
  const cells = Children.toArray(children);
  const fitting = Math.max(1, Math.floor(width / (minWidth * useTextScale() + space[gap])));
  const count = columns ?? (fill ? Math.min(fitting, cells.length) : fitting);
  const inset = space[gap] / 2;
  // A hidden screen measures 0, and should come back as it was.
  const measure = ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width);

  return (
    <View onLayout={measure} style={[styles.grid, { margin: -inset }, !columns && width === 0 && styles.unmeasured]}>
      {cells.map((cell) => (
        <View key={cell.key} style={{ width: `${Math.floor(10000 / count) / 100}%`, padding: inset }}>
          {cell}
        </View>
      ))}
    </View>
  );
}
