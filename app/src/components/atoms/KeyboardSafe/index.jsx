import { useRef, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import styles from './styles';

/** Fills its parent and ends above the on-screen keyboard, wherever it starts on the screen. */
export default function KeyboardSafe({ style, children, ...rest }) {
  const frame = useRef(null);
  const [top, setTop] = useState(0);
  return (
    <View
      ref={frame}
      style={[styles.fill, style]}
      onLayout={() => frame.current?.measureInWindow((_x, y) => setTop(y))}
      {...rest}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
