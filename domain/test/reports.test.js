import assert from 'node:assert/strict';
import { test } from 'node:test';
import { abcClasses } from '../src/reportFigures.js';
import { lastYearOf } from '../src/reportPeriods.js';
import { stepPeriod } from '../src/reportPresets.js';

test('ABC includes exactly 70% and 90%, the top product is always A, and no net sales is C', () => {
  assert.deepEqual(abcClasses([40, 30, 20, 10]), [...'AABC']);
  assert.deepEqual(abcClasses([400, 301, 200, 99]), [...'ABCC']);
  assert.deepEqual(abcClasses([95, 5, 0, -50]), [...'ACCC']);
  assert.deepEqual(abcClasses([0, -1]), [...'CC']);
});

test('last year keeps the dates, and copes with a leap day on either side', () => {
  const lastYear = (from, to) => Object.values(lastYearOf({ from, to }));
  assert.deepEqual(lastYear('2028-02-29', '2028-02-29'), ['2027-02-28', '2027-02-28']);
  assert.deepEqual(lastYear('2029-02-28', '2029-02-28'), ['2028-02-28', '2028-02-28']);
  assert.deepEqual(lastYear('2029-01-01', '2029-02-28'), ['2028-01-01', '2028-02-29']);
});

test('a period steps by its own span, and the running one ends today', () => {
  const step = (period, by) => Object.values(stepPeriod(period, by, '2028-03-10'));
  assert.deepEqual(step({ span: 'month', from: '2028-03-01', to: '2028-03-10' }, -1), ['2028-02-01', '2028-02-29']);
  assert.deepEqual(step({ span: 'month', from: '2028-02-01', to: '2028-02-29' }, 1), ['2028-03-01', '2028-03-10']);
  assert.deepEqual(step({ span: null, from: '2028-01-01', to: '2028-01-03' }, -1), ['2027-12-29', '2027-12-31']);
});
