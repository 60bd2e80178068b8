import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { createContext, use, useRef, useState } from 'react';
import { View } from 'react-native';
import { ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useLayout } from '../../../theme';
import styles from './styles';

// The library takes the handle as a component, which must keep its identity between renders.
const Heading = createContext(null);
const Handle = () => use(Heading);

/** Appears without animation, because a queue is waiting. Dragging the heading down asks to close it. */
export default function BottomPanel({ heading, tall, onClose, children }) {
  const sheet = useRef(null);
  const insets = useSafeAreaInsets();
  const [areaHeight, setAreaHeight] = useState(useLayout().height);
  const [headingHeight, setHeadingHeight] = useState(0);
  const room = areaHeight - insets.top - space.md - headingHeight;

  // The owner may keep the sheet open, for instance to ask about unsaved text.
  function draggedAway() {
    sheet.current.snapToIndex(0);
    onClose?.();
  }

  return (
    <View
      testID="sheet-area"
      style={styles.panelArea}
      onLayout={(event) => setAreaHeight(event.nativeEvent.layout.height)}
    >
      <Heading value={<View onLayout={(event) => setHeadingHeight(event.nativeEvent.layout.height)}>{heading}</View>}>
        <BottomSheet
          ref={sheet}
          animateOnMount={false}
          overrideReduceMotion={ReduceMotion.Always}
          enableOverDrag={false}
          enableContentPanningGesture={false}
          enablePanDownToClose={Boolean(onClose)}
          onClose={draggedAway}
          handleComponent={Handle}
          backgroundComponent={null}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          style={styles.panel}
        >
          <BottomSheetView style={{ maxHeight: room, height: tall ? room : undefined, paddingBottom: insets.bottom }}>
            {children}
          </BottomSheetView>
        </BottomSheet>
      </Heading>
    </View>
  );
}
