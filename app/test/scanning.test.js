import { createScanBuffer } from '../src/scanning/createScanBuffer';
import { createSightingFilter } from '../src/scanning/createSightingFilter';
import { createWedgeReader } from '../src/scanning/createWedgeReader';

const TEA = '4901234567894';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask'] }));

describe('the wedge reader', () => {
  function setUp() {
    const seen = { scans: [], typed: '' };
    const reader = createWedgeReader((code) => seen.scans.push(code));
    function send(text, gapMs) {
      for (const char of text) {
        if (char === '\n') reader.end(Date.now());
        else reader.key({ char, atMs: Date.now(), release: () => (seen.typed += char) });
        jest.advanceTimersByTime(gapMs);
      }
    }
    return { seen, send };
  }

  test('counts ten scans 100 ms apart and two back to back', () => {
    const { seen, send } = setUp();
    for (let scan = 0; scan < 10; scan += 1) {
      send(`${TEA}\n`, 4);
      jest.advanceTimersByTime(100);
    }
    send(`A-100\n${TEA}\n`, 4);
    expect(seen).toEqual({ scans: [...Array(10).fill(TEA), 'A-100', TEA], typed: '' });
  });

  test("lets a person's keys through in order, even two at once", () => {
    const { seen, send } = setUp();
    send('10', 10);
    jest.advanceTimersByTime(120);
    send('000\n', 120);
    expect(seen).toEqual({ scans: [], typed: '10000' });
  });

  test('keeps a code whole across a stall, and takes one with no closing Enter', () => {
    const { seen, send } = setUp();
    send(TEA.slice(0, 6), 4);
    jest.advanceTimersByTime(150);
    send(TEA.slice(6), 4);
    jest.runAllTimers();
    expect(seen).toEqual({ scans: [TEA], typed: '' });
  });
});

describe('the scan buffer', () => {
  const settle = () => jest.advanceTimersByTimeAsync(0);
  const listen = (buffer, seen) => buffer.createListener((code) => seen.push(code)).listen();

  test('holds scans under a sheet, and gives a sheet that listens only those made after it', async () => {
    const buffer = createScanBuffer({});
    const [register, pad] = [[], []];
    listen(buffer, register);
    const uncover = buffer.cover();
    buffer.submit('first');
    const stop = listen(buffer, pad);
    buffer.submit('second');
    await settle();
    expect(register).toEqual([]);
    stop();
    uncover();
    await settle();
    expect({ register, pad }).toEqual({ register: ['first'], pad: ['second'] });
  });

  test('waits for each handler, and carries on after one fails', async () => {
    const onError = jest.fn();
    const buffer = createScanBuffer({ onError });
    let fail;
    const handler = jest.fn().mockReturnValueOnce(new Promise((_, reject) => (fail = reject)));
    buffer.createListener(handler).listen();
    buffer.submit('first', 'reader');
    buffer.submit('second', 'camera');
    await settle();
    expect(handler).toHaveBeenCalledTimes(1);
    fail(new Error('full'));
    await settle();
    expect(handler).toHaveBeenLastCalledWith('second', { source: 'camera' });
    expect(onError).toHaveBeenCalledTimes(1);
  });
});

test('a code held before the camera counts once, and again when it is shown again', () => {
  const isNewlyShown = createSightingFilter();
  expect([0, 300, 900, 1500, 2100, 5000].map((atMs) => isNewlyShown(TEA, atMs))).toEqual([
    true,
    false,
    false,
    false,
    false,
    true,
  ]);
});
