import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused, useWorld } from '../../support/sharedWorld.js';
import { BONNEVAL, CLUSES, FLAINE, VAL_DISERE } from '../../support/spots.js';

const world = useWorld();
const DAY = 86_400;

async function order(operator, name, state, fromS, untilS) {
  const { id } = (await operator.get('/stretches')).stretches.find((stretch) =>
    name.test(stretch.name),
  );
  return operator.post('/road-orders', {
    stretchId: id,
    state,
    from: world.in(fromS),
    until: world.in(untilS),
  });
}

test('the operator opens a pass for a period, and can take that back', async () => {
  const [operator, rider] = [await world.operator(), await world.rider()];
  const km = async (seconds) =>
    (
      await rider.post('/quotes', {
        pickup: VAL_DISERE,
        drop: BONNEVAL,
        scheduledFor: world.in(seconds),
      })
    ).distanceKm;
  const thaw = await order(operator, /Iseran/, 'open', DAY, 2 * DAY);
  assert.deepEqual(
    [await km(DAY - 1), await km(DAY), await km(2 * DAY)].map((distance) => distance < 35),
    [false, true, false],
  );
  await operator.delete(`/road-orders/${thaw.id}`);
  assert.ok((await km(DAY)) > 200);
});

test('closing an access road refuses quotes, stops those already given, and flags booked trips', async () => {
  const [operator, rider] = [await world.operator(), await world.rider()];
  const toFlaine = (days) => ({ pickup: CLUSES, drop: FLAINE, scheduledFor: world.in(days * DAY) });
  const [during, later] = [
    await world.book(rider, toFlaine(2)),
    await world.book(rider, toFlaine(5)),
  ];
  const quoted = await world.bookingFor(rider, toFlaine(2));
  await order(operator, /Flaine/, 'closed', 0, 3 * DAY);

  assert.match(
    (await refused(world.book(rider, toFlaine(2)), 'no_route')).message,
    /Flaine.* is closed/,
  );
  await refused(rider.post('/trips', quoted), 'quote_expired');
  const { trips } = await operator.get('/board');
  assert.deepEqual(
    trips.map(({ id, flags }) => [id, flags]),
    [
      [during.id, ['closed_road']],
      [later.id, []],
    ],
  );
});
