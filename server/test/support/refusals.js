import assert from 'node:assert/strict';

/** Asserts that the answer to a caller's `send` is this refusal, and about this field if one is given. */
export async function assertRefused(sending, status, code, field) {
  const { status: answered, body, text } = await sending;
  assert.deepEqual([answered, body?.error?.code], [status, code], text);
  if (field) assert.equal(body.error.field, field);
}
