import { useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useLayout } from '../../../../theme';
import CartLine from './CartLine';
import styles from './styles';

const SHORTEST_ROW = 64;
const SCROLL_EVENT_MS = 50;

/**
 * Newest first, so that the line just rung is always in the same place. Only the rows down to where the cashier has
 * scrolled are drawn. A recycling list would move and measure every visible row at each scan.
 */
export default function CartLines({ lines, ringCount, children }) {
  const list = useRef(null);
  const offset = useRef(0);
  const { isWide, height } = useLayout();
  const [scrolled, setScrolled] = useState({ ringCount, screens: 0 });
  const screens = 1 + (scrolled.ringCount === ringCount ? scrolled.screens : 0);
  const shown = lines.slice(-screens * Math.ceil(height / SHORTEST_ROW)).reverse();

  useLayoutEffect(() => {
    if (offset.current > 0) list.current.scrollTo({ y: 0, animated: false });
  }, [ringCount]);

  function drawAhead({ nativeEvent: { contentOffset, contentSize } }) {
    offset.current = contentOffset.y;
    const isNearEnd = contentOffset.y > 0 && contentSize.height - contentOffset.y < 2 * height;
    if (isNearEnd && shown.length < lines.length) setScrolled({ ringCount, screens });
  }

  return (
    <ScrollView
      ref={list}
      style={styles.lines}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_EVENT_MS}
      onScroll={drawAhead}
    >
      {shown.map((line, index) => (
        <View key={line.key} style={[styles.line, index === 0 && styles.newestLine]}>
          <CartLine line={line} isWide={isWide} />
        </View>
      ))}
      {children}
    </ScrollView>
  );
}
