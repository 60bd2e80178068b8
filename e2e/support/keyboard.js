const READER_GAP_MS = 2;
const PERSON_GAP_MS = 90;

const keyEvent = (key) =>
  key === 'Enter' ? { key, code: key, text: '\r', windowsVirtualKeyCode: 13 } : { key, text: key };

/** Sends keys without waiting between them, stamped with a reader's timing, so that a busy machine cannot slow them to a person's. */
export async function scan(devtools, codes) {
  const keys = codes.flatMap((code) => [...code, 'Enter']);
  const startMs = Date.now();
  const sent = keys.flatMap((key, index) =>
    ['keyDown', 'keyUp'].map((type) =>
      devtools.send('Input.dispatchKeyEvent', {
        type,
        ...keyEvent(key),
        timestamp: (startMs + index * READER_GAP_MS) / 1000,
      }),
    ),
  );
  await Promise.all(sent);
}

/** Types at a person's speed. Playwright's own speed would be taken for a reader's. */
export const type = (page, text) => page.keyboard.type(text, { delay: PERSON_GAP_MS });
