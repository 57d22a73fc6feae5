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
  assert.equal(fee({ scheduledFor: after(now, 48 * HOUR), movedLate: true }).amount, 9750);
});

test('where both fees apply, the larger alone is charged', () => {
  assert.equal(fee({ scheduledFor: now, enRouteAt: after(now, -HOUR) }).amount, 9750);
});
