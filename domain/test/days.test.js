import assert from 'node:assert/strict';
import { test } from 'node:test';
import { businessDay, isTimeZone, storeDay, wallClock } from '../src/days.js';
import { priceOn, ratePctOn } from '../src/schedules.js';

const store = { timeZone: 'Asia/Tokyo', dateChangeHour: 0 };
const tokyo = (time) => Date.parse(`${time}+09:00`);

test("days and hours follow the store's zone", () => {
  assert.deepEqual(wallClock(Date.parse('2027-03-31T23:30Z'), 'Asia/Tokyo'), {
    date: '2027-04-01',
    time: '08:30',
    hour: 8,
  });
  assert.equal(wallClock(Date.parse('2027-03-01T03:00Z'), 'America/New_York').date, '2027-02-28');
  assert.equal(wallClock(Date.parse('2027-03-14T07:00Z'), 'America/New_York').time, '03:00');
  assert.equal(wallClock(Date.parse('2027-01-01T00:00Z'), 'Asia/Kathmandu').time, '05:45');
  assert.deepEqual(['Asia/Tokyo', 'Tokyo'].map(isTimeZone), [true, false]);
});

test('a day begins at the date-change hour', () => {
  const lateNight = { ...store, dateChangeHour: 5 };
  assert.equal(storeDay(tokyo('2027-01-07T04:59'), lateNight), '2027-01-06');
  assert.equal(storeDay(tokyo('2027-01-07T05:00'), lateNight), '2027-01-07');
});

test('the business day follows settlement, and survives a wrong clock', () => {
  const dayWith = (facts) => businessDay({ store, nowMs: tokyo('2027-01-06T20:00'), ...facts });
  assert.equal(dayWith({ lastSettledDate: '2027-01-03' }), '2027-01-06');
  assert.equal(dayWith({ lastSettledDate: '2027-01-06' }), '2027-01-07');
  assert.equal(dayWith({ lastRecordDate: '2027-01-09' }), '2027-01-09');
  assert.equal(dayWith({ lastRecordDate: '2031-01-01' }), '2027-01-06');
  assert.equal(dayWith({ nowMs: 0, serverMs: tokyo('2027-01-05T10:00') }), '2027-01-05');
});

test('rates and prices change on their start date', () => {
  const food = {
    ratePct: 8,
    changes: [
      { startsOn: '2029-04-01', ratePct: 8 },
      { startsOn: '2027-04-01', ratePct: 1 },
    ],
  };
  assert.deepEqual(
    ['2027-03-31', '2027-04-01', '2029-04-01'].map((date) => ratePctOn(food, date)),
    [8, 1, 8],
  );
  const product = {
    price: 100,
    priceChanges: [{ startsOn: '2027-02-01', price: 120 }],
    storePriceChanges: [
      { startsOn: '2027-01-15', price: 90 },
      { startsOn: '2027-03-01', price: null },
    ],
  };
  assert.deepEqual(
    ['2027-01-14', '2027-02-01', '2027-03-01'].map((date) => priceOn(product, date)),
    [100, 90, 120],
  );
});
