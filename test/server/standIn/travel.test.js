import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reread, useWorld } from '../../support/sharedWorld.js';
import { MEGEVE } from '../../support/spots.js';

const world = useWorld();

test('a clock set back by months leaves no search behind to take the next driver', async () => {
  const rider = await world.rider();
  const trip = await world.book(rider);
  await world.setClock(world.in(-10));
  assert.equal((await reread(rider, trip)).status, 'searching');

  await world.setClock('2026-07-15T10:00:00Z');
  const { status, payment } = await reread(rider, trip);
  assert.deepEqual(
    [world.now(), status, payment.held],
    [new Date('2026-07-15T10:00:00Z'), 'no_driver', 0],
  );
  assert.equal(await (await world.driver({ at: MEGEVE })).offer(), undefined);
});
