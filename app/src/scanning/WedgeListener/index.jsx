import { useEffect, useRef } from 'react';
import { TextInput } from 'react-native';
import { scanBuffer, wedgeReader } from '../scanBuffer';
import styles from './styles';

const REFOCUS_MS = 200;
/** One for the app and one for each open sheet, which is a window of its own. The last has the keys. */
const mounted = [];

/** A phone sends hardware keys only to a focused field, so an unseen one holds the focus when no other does. */
export default function WedgeListener() {
  const input = useRef(null);
  const readLength = useRef(0);

  useEffect(() => {
    mounted.push(input);
    const timer = setInterval(() => {
      const focused = TextInput.State.currentlyFocusedInput();
      const isFree = !focused || mounted.some((other) => other !== input && other.current === focused);
      if (isFree && mounted.at(-1) === input) input.current?.focus();
    }, REFOCUS_MS);
    return () => {
      clearInterval(timer);
      mounted.splice(mounted.indexOf(input), 1);
    };
  }, []);

  // The text is never cleared, since clearing would race with the next scan's keys.
  function read(text) {
    if (text.length < readLength.current) scanBuffer.pressKey('Backspace');
    for (const char of text.slice(readLength.current)) {
      wedgeReader.key({ char, atMs: Date.now(), release: () => scanBuffer.pressKey(char) });
    }
    readLength.current = text.length;
  }

  return (
    <TextInput
      ref={input}
      testID="wedge-listener"
      aria-hidden
      caretHidden
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoCorrect={false}
      keyboardType="ascii-capable"
      submitBehavior="submit"
      onChangeText={read}
      onSubmitEditing={() => wedgeReader.end(Date.now()) || scanBuffer.pressKey('Enter')}
      style={styles.unseen}
    />
  );
}
