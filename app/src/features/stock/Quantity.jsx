import { Column, Text } from '../../components';
import { formatNumber } from '../../locales';

/** A number of units at the end of a row, red when it is negative. */
export default function Quantity({ value, caption, signed, color = 'title' }) {
  return (
    <Column gap="none" align="flex-end">
      <Text variant="title" color={value < 0 ? 'danger' : color}>
        {formatNumber(value, { signed })}
      </Text>
      {Boolean(caption) && <Text variant="caption">{caption}</Text>}
    </Column>
  );
}
