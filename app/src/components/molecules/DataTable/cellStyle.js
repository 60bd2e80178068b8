import styles from './styles';

const JUSTIFY = { left: 'flex-start', center: 'center', right: 'flex-end' };

/** Columns share any spare width in proportion to their own. */
export const cellStyle = ({ width, money, align = money ? 'right' : 'left' }) => [
  styles.cell,
  { width, flexGrow: width, justifyContent: JUSTIFY[align] },
];
