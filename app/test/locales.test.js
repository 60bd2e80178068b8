import { setupSchema } from '@pos/domain/signInSchemas';
import { flattenObject } from 'es-toolkit';
import { errorText, formatAgo, formatDateTime, formatYen, issueText, setLanguage } from '../src/locales';
import * as en from '../src/locales/en';
import * as ja from '../src/locales/ja';

const keysOf = (texts) => [
  ...new Set(Object.keys(flattenObject({ ...texts })).map((key) => key.replace(/_(one|other)$/, ''))),
];

test('Japanese and English have the same keys', () => {
  expect(keysOf(ja).sort()).toEqual(keysOf(en).sort());
});

test("errors, a schema's issues, yen and times read in the chosen language", async () => {
  await setLanguage('ja');
  const { error } = setupSchema.shape.password.safeParse('short', { error: () => '', reportInput: true });
  expect(issueText(error.issues[0])).toBe('10文字以上で入力してください');
  expect(errorText({ code: 'wrong_pin' })).toBe(ja.signIn.errors.wrong_pin);
  expect(errorText(new TypeError('internal'))).toBe(ja.errors.unknown);
  expect(formatYen(-1280)).toBe('−¥1,280');
  expect(formatDateTime('2027-03-31T23:30:00Z')).toBe('2027/04/01 08:30');
  await setLanguage('en');
  expect(formatAgo(1000, 301_000)).toBe('5 minutes ago');
});
