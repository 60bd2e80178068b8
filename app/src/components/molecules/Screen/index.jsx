import { useNavigation } from 'expo-router';
import { use, useLayoutEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space, useLayout } from '../../../theme';
import KeyboardSafe from '../../atoms/KeyboardSafe';
import { AboveTabBar } from './AboveTabBar';
import styles from './styles';

/** `width` is narrow, content, wide or full. Set `scroll` to false when a List or DataTable does the scrolling. */
export default function Screen({ title, width = 'content', scroll = true, footer, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const bottom = use(AboveTabBar) ? 0 : insets.bottom;
  const padding = useLayout().isWide ? space.lg : space.md;
  const column = [styles.column, { maxWidth: sizes[width], padding }];

  useLayoutEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);

  return (
    <KeyboardSafe role="main" style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      {scroll ? (
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={[column, styles.scrolling]}>
          {children}
        </ScrollView>
      ) : (
        <View style={[column, styles.fixed]}>{children}</View>
      )}
      <View style={[footer && styles.footer, { paddingBottom: bottom }]}>
        {Boolean(footer) && <View style={[column, styles.footerColumn]}>{footer}</View>}
      </View>
    </KeyboardSafe>
  );
}
