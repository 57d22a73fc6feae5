import assert from 'node:assert/strict';
import { test } from 'node:test';
import { outlookOf } from '#rules/arrival.js';
import { after, MINUTE } from '#rules/time.js';

const at = (minutes) => after('2027-02-10T12:00:00Z', minutes * MINUTE);
const COMING = { status: 'driver_en_route' };
const NEAR = { leg: 'pickup', etaMin: 5, updatedAt: at(0), progress: 0 };
const STARTED_AWAY = { status: 'in_progress', awayAtStart: true };

for (const [story, trip, position, minute, outlook] of [
  ['a car just heard', COMING, NEAR, 1, 'coming'],
  ['a short silence', COMING, NEAR, 2, 'silent'],
  ['a silence past the expected time', COMING, NEAR, 6, 'lost'],
  ['45 silent minutes of a long drive', COMING, { ...NEAR, etaMin: 90 }, 45, 'lost'],
  ['no position yet', COMING, undefined, 0, 'unknown'],
  ['a car ahead of the booked time', { ...COMING, scheduledFor: at(18) }, NEAR, 0, 'early'],
  [
    'one that the plan knows to be late',
    { ...COMING, scheduledFor: at(6), expectedAt: at(14) },
    NEAR,
    0,
    'coming',
  ],
  ['a car behind the booked time', { ...COMING, scheduledFor: at(3) }, NEAR, 0, 'coming'],
  ['"Arrived" at the pickup', { status: 'arrived' }, NEAR, 45, 'here'],
  ['"Arrived" far from it', { status: 'arrived', awayAtArrival: true }, NEAR, 0, 'coming'],
  ['"Start trip" far from it', STARTED_AWAY, { ...NEAR, leg: 'drop' }, 0, 'startedAway'],
  ['the same ride, half done', STARTED_AWAY, { ...NEAR, leg: 'drop', progress: 0.5 }, 0, 'coming'],
  ['a silent stay', { status: 'in_progress' }, { ...NEAR, stayUntil: at(60) }, 45, 'staying'],
  ['a trip still ahead', { status: 'scheduled' }, null, 0, 'booked'],
]) {
  test(`${story}: ${outlook}`, () => assert.equal(outlookOf(trip, position, +at(minute)), outlook));
}
