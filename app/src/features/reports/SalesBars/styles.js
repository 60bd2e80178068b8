import { StyleSheet } from 'react-native';
import { colors, fonts } from '../../../theme';

export const chartTheme = {
  background: colors.white,
  plotBackground: colors.white,
  grid: colors.divider,
  axis: colors.border,
  text: colors.text,
  mutedText: colors.caption,
  typography: { fontFamily: fonts.regular, axisLabelSize: 14 },
};

export default StyleSheet.create({ swatch: { width: 14, height: 14, borderRadius: 4 } });
