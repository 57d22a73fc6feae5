import assert from 'node:assert/strict';
import { test } from 'node:test';
import { canMove, DRIVER_STEPS, ENDED, nextDriverStep, TRIP_STATUSES } from '#rules/tripStates.js';

test('a trip can be cancelled from any state before it starts, and from no other', () => {
  assert.deepEqual(
    TRIP_STATUSES.filter((status) => canMove(status, 'cancelled')),
    ['scheduled', 'searching', 'accepted', 'driver_en_route', 'arrived'],
  );
  assert.deepEqual(ENDED, ['completed', 'cancelled', 'no_driver']);
});

test('the driver’s button goes through the four steps in order, then stops', () => {
  const taken = [];
  for (let step = nextDriverStep('accepted'); step; step = nextDriverStep(step)) taken.push(step);
  assert.deepEqual(taken, DRIVER_STEPS);
});
