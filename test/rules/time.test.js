import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scheduleRefusal } from '#rules/booking.js';
import { after, DAY, fromAlpineClock, isNight, MINUTE } from '#rules/time.js';

const NIGHTS = {
  '2027-01-15T21:59:59+01:00': false,
  '2027-01-15T22:00:00+01:00': true,
  '2027-01-16T05:59:59+01:00': true,
  '2027-01-16T06:00:00+01:00': false,
  '2027-07-15T20:00:00Z': true,
  // The mornings of the two clock changes.
  '2027-03-28T03:59:00Z': true,
  '2027-03-28T04:00:00Z': false,
  '2027-10-31T04:59:00Z': true,
  '2027-10-31T05:00:00Z': false,
};

test('night is from 22:00 up to 06:00 on Alpine clocks', () => {
  for (const [instant, night] of Object.entries(NIGHTS))
    assert.equal(isNight(instant), night, instant);
});

test('a time that spring skips is refused, and one that autumn repeats means the first', () => {
  assert.equal(fromAlpineClock({ year: 2027, month: 3, day: 28, hour: 2, minute: 30 }), null);
  assert.deepEqual(
    fromAlpineClock({ year: 2027, month: 10, day: 31, hour: 2, minute: 30 }),
    new Date('2027-10-31T00:30Z'),
  );
});

test('a trip is scheduled from 30 minutes to 90 days ahead, both included', () => {
  const now = new Date('2027-01-15T09:00Z');
  const leads = [30 * MINUTE - 1, 30 * MINUTE, 90 * DAY, 90 * DAY + 1];
  assert.deepEqual(
    leads.map((lead) => scheduleRefusal(after(now, lead), now)),
    ['too_soon', null, null, 'too_far_ahead'],
  );
});
