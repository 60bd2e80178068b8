import { scanBuffer, wedgeReader } from '../scanBuffer';

const IME_KEY_CODE = 229;
const MODIFIERS = ['Shift', 'CapsLock', 'NumLock', 'Control', 'Alt', 'Meta'];

const isField = (element) => element.matches('input, textarea');

/** Enter belongs to a button only when the keyboard moved there, not after a tap left the focus on it. */
let isTabbing = false;

function swallow(event) {
  event.preventDefault();
  event.stopPropagation();
}

/** With a Japanese input method on, only the key's position says what it was. */
function imeCharacter({ code, shiftKey }) {
  const char = code === 'Minus' ? '-' : code.match(/^(?:Digit|Numpad|Key)(\w)$/)?.[1];
  return shiftKey ? char : char?.toLowerCase();
}

function restorer(field) {
  if (!isField(field)) return undefined;
  const { value } = field;
  return () => {
    if (field.value === value) return;
    field.blur(); // Ends any composition.
    // The prototype's setter, because React ignores an input event after its own.
    Object.getOwnPropertyDescriptor(Object.getPrototypeOf(field), 'value').set.call(field, value);
    field.dispatchEvent(new Event('input', { bubbles: true }));
    field.focus();
  };
}

function type(char) {
  if (isField(document.activeElement)) document.execCommand('insertText', false, char);
  else scanBuffer.pressKey(char);
}

function readCharacter(event) {
  const { target, key, timeStamp: atMs } = event;
  const isComposed = event.keyCode === IME_KEY_CODE;
  const char = isComposed ? imeCharacter(event) : key;
  if (!char) return;
  // Nothing can be typed later into a composition or a date, and Space must still press a control.
  const canHold = !isComposed && target.type !== 'date' && (key !== ' ' || isField(target));
  if (canHold) swallow(event);
  wedgeReader.key({ char, atMs, undo: restorer(target), release: canHold ? () => type(char) : undefined });
}

function onKeyDown(event) {
  const { key, target } = event;
  if (!key || MODIFIERS.includes(key) || event.ctrlKey || event.metaKey || event.altKey) return;
  const isTerminator = key === 'Enter' || key === 'Tab' || event.code === 'Enter';
  if (isTerminator && wedgeReader.end(event.timeStamp)) return swallow(event);
  if (!event.repeat && (key.length === 1 || event.keyCode === IME_KEY_CODE)) return readCharacter(event);

  wedgeReader.flush();
  if (key === 'Tab') isTabbing = true;
  if (isField(target) && !/^F\d+$/.test(key)) return;
  if (
    key === 'Enter' &&
    isTabbing &&
    target.matches('button, [role=radio], [role=checkbox], [role=switch], [role=tab]')
  )
    return;
  if (!event.repeat && scanBuffer.pressKey(key)) swallow(event);
}

function onPointerDown() {
  isTabbing = false;
  wedgeReader.flush();
}

window.addEventListener('keydown', onKeyDown, true);
window.addEventListener('pointerdown', onPointerDown, true);

/** A browser's keys all pass through the window, so there is nothing to draw. */
export default function WedgeListener() {
  return null;
}
