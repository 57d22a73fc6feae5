import assert from 'node:assert/strict';
import { test } from 'node:test';
import { riderCancellationFee } from '#rules/cancellation.js';
import { after, HOUR, MINUTE } from '#rules/time.js';

const now = new Date('2027-01-15T09:00Z');
const fee = (trip) => riderCancellationFee({ quotedFare: 19_500, ...trip }, now);

test('it is free until the driver has been en route for three minutes', () => {
  assert.deepEqual(fee({ enRouteAt: after(now, -3 * MINUTE + 1) }), { amount: 0, reason: null });
  assert.deepEqual(fee({ enRouteAt: after(now, -3 * MINUTE) }), {
    amount: 1000,
    reason: 'en_route',
  });
});

test('a scheduled trip costs half from less than two hours before', () => {
  assert.equal(fee({ scheduledFor: after(now, 2 * HOUR) }).amount, 0);
  assert.deepEqual(fee({ scheduledFor: after(now, 2 * HOUR - 1) }), {
    amount: 9750,
    reason: 'late',
  });
  assert.equal(fee({ scheduledFor: after(now, 48 * HOUR), keptFee: 9750 }).amount, 9750);
});

test('where both fees apply, the larger alone is charged', () => {
  assert.equal(fee({ scheduledFor: now, enRouteAt: after(now, -HOUR) }).amount, 9750);
});

test('before its last two hours a scheduled trip is free, even with the driver on the way', () => {
  const trip = { scheduledFor: after(now, 144 * MINUTE), enRouteAt: after(now, -6 * MINUTE) };
  assert.equal(fee(trip).amount, 0);
});

test('a car over 15 minutes late makes it free, and having no driver yet does not', () => {
  const booked = { scheduledFor: after(now, -10 * MINUTE), status: 'driver_en_route' };
  assert.equal(fee({ ...booked, expectedAt: after(now, 5 * MINUTE) }).amount, 9750);
  assert.equal(fee({ ...booked, expectedAt: after(now, 22 * MINUTE) }).amount, 0);
  assert.equal(fee({ ...booked, scheduledFor: after(now, -16 * MINUTE) }).amount, 0);
  assert.equal(fee({ ...booked, status: 'searching', expectedAt: after(now, HOUR) }).amount, 9750);
  for (const status of ['scheduled', 'searching']) {
    assert.equal(fee({ status, scheduledFor: after(now, -15 * MINUTE) }).amount, 9750);
    assert.equal(fee({ status, scheduledFor: after(now, -16 * MINUTE) }).amount, 0);
  }

  const forNow = { status: 'driver_en_route', enRouteAt: after(now, -HOUR), promisedAt: now };
  assert.equal(fee({ ...forNow, expectedAt: after(now, 15 * MINUTE) }).amount, 1000);
  assert.equal(fee({ ...forNow, expectedAt: after(now, 16 * MINUTE) }).amount, 0);
});

test('a closure makes it free if it cuts the way, or lengthens it by over 15 %', () => {
  const withDetour = (detour) =>
    fee({ scheduledFor: now, distanceKm: 100, durationMin: 100, closure: { detour } }).amount;
  assert.equal(withDetour(null), 0);
  assert.equal(withDetour({ distanceKm: 115, durationMin: 115 }), 9750);
  assert.equal(withDetour({ distanceKm: 115.1, durationMin: 100 }), 0);
  assert.equal(withDetour({ distanceKm: 100, durationMin: 116 }), 0);
});
