import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { useState } from 'react';
import DateField from '../src/components/atoms/DateField';
import TextField from '../src/components/atoms/TextField';
import { saveFile } from '../src/platform/saveFile';
import { scanBuffer } from '../src/scanning/scanBuffer';
import WedgeListener from '../src/scanning/WedgeListener';

const mockWritten = {};
jest.mock('@expo/vector-icons/Ionicons', () => () => null);
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: function File(folder, name) {
    return { uri: `${folder}/${name}`, create() {}, write: (content) => (mockWritten[name] = content) };
  },
}));

const TEA = '4901234567894';
let scans;
let stopListening;

beforeEach(() => {
  jest.useFakeTimers();
  scans = [];
  stopListening = scanBuffer.createListener((code) => scans.push(code)).listen();
});
afterEach(() => stopListening());

function scanInto(findInput, before) {
  for (let length = 1; length <= TEA.length; length += 1)
    fireEvent.changeText(findInput(), before + TEA.slice(0, length));
  fireEvent(findInput(), 'submitEditing');
}

test('a scan with no field in focus reaches the screen', () => {
  render(<WedgeListener />);
  scanInto(() => screen.getByTestId('wedge-listener', { includeHiddenElements: true }), '');
  expect(scans).toEqual([TEA]);
});

test('a scan into a field leaves its text as it was, and does not submit it', () => {
  const onSubmit = jest.fn();
  function Price() {
    const [text, setText] = useState('220');
    return <TextField label="Price" value={text} onChange={setText} onSubmit={onSubmit} />;
  }
  render(<Price />);
  scanInto(() => screen.getByLabelText('Price'), '220');
  expect(screen.getByLabelText('Price').props.value).toBe('220');
  expect(scans).toEqual([TEA]);
  expect(onSubmit).not.toHaveBeenCalled();
});

test("the phone's date picker gives a calendar date", () => {
  const onChange = jest.fn();
  render(<DateField label="From" value="2027-01-06" onChange={onChange} />);
  fireEvent.press(screen.getByLabelText('From'));
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'change', { type: 'set' }, new Date(2027, 3, 1));
  expect(onChange).toHaveBeenCalledWith('2027-04-01');
});

test('a file is written under a safe name and shared', async () => {
  await saveFile('A/B.csv', 'code,name');
  expect(mockWritten).toEqual({ 'A_B.csv': 'code,name' });
  expect(shareAsync).toHaveBeenCalledWith('cache/A_B.csv', expect.objectContaining({ mimeType: 'text/csv' }));
});
