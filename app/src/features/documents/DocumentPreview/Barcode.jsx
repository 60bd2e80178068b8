import Svg, { Path } from 'react-native-svg';
import { Column, Text } from '../../../components';
import { colors } from '../../../theme';
import { barsOf } from '../bars';

const BAR_HEIGHT = 48;
const MODULE_WIDTH = 1.5;

export default function Barcode({ row }) {
  const { path, width } = barsOf(row);
  return (
    <Column align="center" gap="none">
      {width > 0 && (
        <Svg
          aria-hidden
          width="100%"
          height={BAR_HEIGHT}
          viewBox={`0 0 ${width} 1`}
          preserveAspectRatio="none"
          style={{ maxWidth: width * MODULE_WIDTH }}
        >
          <Path d={path} fill={colors.text} />
        </Svg>
      )}
      <Text variant="caption" color="text">
        {row.value}
      </Text>
    </Column>
  );
}
