import { StyleSheet } from 'react-native';
import { colors, sizes, space } from '../../../theme';

export default StyleSheet.create({
  input: {
    flex: 1,
    width: 0,
    minHeight: sizes.touch,
    padding: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
  withTrailing: { paddingRight: 0 },
  affix: { flexShrink: 0 },
});
