import { useLayoutEffect, useRef } from 'react';
import { wedgeReader } from './scanBuffer';

/** The one character that turns `before` into `after`, typed anywhere or over a selection of everything. */
function typedCharacter(before, after) {
  if (after.length !== before.length + 1) return after.length === 1 ? after : null;
  return after[after.split('').findIndex((char, index) => char !== before[index])];
}

/** Props for a TextInput. A phone cannot hold keys back from a field, so the field is put back once they prove to be a scan. */
export function useScanGuard({ value, onChange, onSubmit }) {
  const seen = useRef(value);
  useLayoutEffect(() => {
    seen.current = value;
  }, [value]);

  return {
    // Android reports no key presses for a hardware keyboard, so the key is read from the change.
    onChangeText(text) {
      const char = typedCharacter(seen.current, text);
      seen.current = text;
      if (char) wedgeReader.key({ char, atMs: Date.now(), undo: () => onChange(value) });
      onChange(text);
    },
    onSubmitEditing() {
      if (!wedgeReader.end(Date.now())) onSubmit?.();
    },
  };
}
