import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Row, Text } from '../../../components';
import { formatNumber } from '../../../locales';
import { colors } from '../../../theme';
import styles, { chartTheme } from './styles';

const HEIGHT = 240;
const RANKED_BAR_HEIGHT = 36;

// The chart measures a label by its length, so each full-width letter gains a character of no width.
const sizedByLength = (text) => text.replace(/[^ -~]/gu, '$&\u200B');

/** `bars` are `{label, total}` with the `against` figure. A `ranked` chart lies on its side, to leave room for names. */
export default function SalesBars({ label, bars, against = 'lastYear', ranked }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const series = [
    { yKey: 'total', label: t('reports.columns.total'), color: colors.action },
    { yKey: against, label: t(`reports.columns.${against}`), color: colors.amber },
  ].filter(({ yKey }) => yKey === 'total' || bars.some((bar) => bar[yKey]));

  function shortYen(amount) {
    const [size, unit] = t('reports.units', { returnObjects: true }).find(([least]) => Math.abs(amount) >= least) ?? [
      1,
      '',
    ];
    return formatNumber(amount / size) + unit;
  }

  return (
    <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
      <Row gap="lg" justify="flex-end">
        {series.map(({ yKey, label: name, color }) => (
          <Row key={yKey} gap="xs">
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Text variant="caption">{name}</Text>
          </Row>
        ))}
      </Row>
      {width > 0 && (
        <BarChart
          accessibilityLabel={label}
          data={bars.map((bar, index) => ({ index: String(index), total: bar.total, [against]: bar[against] ?? 0 }))}
          xKey="index"
          series={series}
          width={width}
          height={ranked ? (bars.length + 1.5) * RANKED_BAR_HEIGHT : HEIGHT}
          orientation={ranked ? 'horizontal' : 'vertical'}
          labelStrategy={ranked ? 'show' : 'auto'}
          theme={chartTheme}
          legend={false}
          barRadius={3}
          yTickCount={4}
          formatXLabel={(index) => sizedByLength(bars[index].label)}
          formatYLabel={shortYen}
        />
      )}
    </View>
  );
}
