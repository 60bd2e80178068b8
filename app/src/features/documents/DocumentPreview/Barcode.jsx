import JsBarcode from 'jsbarcode';
import Svg, { Path } from 'react-native-svg';
import { Column, Text } from '../../../components';
import { colors } from '../../../theme';

const BAR_HEIGHT = 48;
const MODULE_WIDTH = 1.5;

/** The symbol's modules as ones and zeros, or nothing for a value that it cannot carry. */
function modulesOf({ symbology, value }) {
  const symbol = { encodings: [] };
  const format = symbology === 'jan' ? `EAN${value.length === 8 ? 8 : 13}` : 'CODE128';
  JsBarcode(symbol, value, { format, flat: true, valid: () => {} });
  return symbol.encodings.map((part) => part.data).join('');
}

export default function Barcode({ row }) {
  const modules = modulesOf(row);
  const bars = Array.from(
    modules.matchAll(/1+/g),
    ({ 0: bar, index }) => `M${index} 0h${bar.length}v1h-${bar.length}z`,
  );
  return (
    <Column align="center" gap="none">
      {bars.length > 0 && (
        <Svg
          aria-hidden
          width="100%"
          height={BAR_HEIGHT}
          viewBox={`0 0 ${modules.length} 1`}
          preserveAspectRatio="none"
          style={{ maxWidth: modules.length * MODULE_WIDTH }}
        >
          <Path d={bars.join('')} fill={colors.text} />
        </Svg>
      )}
      <Text variant="caption" color="text">
        {row.value}
      </Text>
    </Column>
  );
}
