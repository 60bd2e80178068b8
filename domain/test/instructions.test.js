import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { draftSchema } from '../src/instructionSchemas.js';
import { pendingOf, takeStep, tallyLines } from '../src/instructions.js';
import { SEEDED } from './support.js';

const NO_MERGES = new Map();
const anyLines = fc.array(
  fc.record({ productId: fc.constantFrom('tea', 'rice', 'salt'), qty: fc.integer({ min: 1, max: 9 }) }),
  { minLength: 1, maxLength: 3 },
);
const stepsOf = (...actions) =>
  fc.array(
    fc
      .record({ action: fc.constantFrom(...actions), lines: anyLines, final: fc.boolean() })
      .map((step) => (step.action === 'cancel' ? { ...step, lines: [], final: false } : step)),
    { maxLength: 5 },
  );

for (const [type, actions] of Object.entries({
  transfer: ['ship', 'receive', 'cancel'],
  order: ['receive', 'cancel'],
})) {
  test(`the steps of any ${type} end the same in any order`, () => {
    const twoOrders = stepsOf(...actions).chain((steps) =>
      fc.tuple(fc.constant(steps), fc.shuffledSubarray(steps, { minLength: steps.length })),
    );
    fc.assert(
      fc.property(anyLines, twoOrders, (lines, orders) => {
        const [first, second] = orders.map((steps) => {
          const issued = { type, fromStoreId: 'a', toStoreId: 'b', stage: 'issued', lines, steps: [] };
          const ended = steps.reduce((soFar, step) => takeStep(soFar, step, NO_MERGES), issued);
          return [ended.stage, ...[tallyLines, pendingOf].map((read) => sortBy(read(ended, NO_MERGES), ['productId']))];
        });
        assert.deepEqual(first, second);
      }),
      SEEDED,
    );
  });
}

test("a draft's problems are named by the form's own fields", () => {
  const draft = { id: 'x', fromStoreId: 'a', toStoreId: 'a', toStoreIds: [], lines: [{ productId: 'tea', qty: 1 }] };
  const fieldsAtFault = (fields) =>
    draftSchema.safeParse({ ...draft, ...fields }).error?.issues.map(({ path }) => path[0]);
  assert.deepEqual(fieldsAtFault({ kind: 'transfer' }), ['toStoreId']);
  assert.deepEqual(fieldsAtFault({ kind: 'distribution' }), ['toStoreIds']);
  assert.deepEqual(fieldsAtFault({ kind: 'distribution', toStoreIds: ['b'], lines: [] }), ['lines']);
  assert.equal(fieldsAtFault({ kind: 'order' }), undefined);
});
