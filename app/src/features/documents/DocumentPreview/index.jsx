import { View } from 'react-native';
import { Text } from '../../../components';
import Barcode from './Barcode';
import styles from './styles';

const Ink = ({ row, ...rest }) => (
  <Text variant={row.large ? 'title' : 'caption'} bold={Boolean(row.bold)} color="text" {...rest} />
);

const ROWS = {
  title: ({ row }) => (
    <Text variant="title" color="text" align="center" style={styles.title}>
      {row.text}
    </Text>
  ),
  text: ({ row }) => (
    <Ink row={row} align={row.align}>
      {row.text}
    </Ink>
  ),
  pair: ({ row }) => (
    <View style={styles.pair}>
      <Ink row={row} grow>
        {row.left}
      </Ink>
      <Ink row={row} align="right" style={styles.right}>
        {row.right}
      </Ink>
    </View>
  ),
  box: ({ row }) => (
    <View style={styles.box}>
      <Ink row={row} align="center">
        {row.lines.filter(Boolean).join('\n')}
      </Ink>
    </View>
  ),
  barcode: Barcode,
  rule: () => <View style={styles.rule} />,
  space: () => <View style={styles.space} />,
  cut: () => <View style={[styles.rule, styles.cut]} />,
};

/** A document as a slip of paper. It is text, not a picture, so it follows the text size and can be read aloud. */
export default function DocumentPreview({ document }) {
  return (
    <View role="group" aria-label={document.name} style={styles.paper}>
      {document.rows.map((row, index) => {
        const PaperRow = ROWS[row.type];
        return <PaperRow key={index} row={row} />;
      })}
    </View>
  );
}
