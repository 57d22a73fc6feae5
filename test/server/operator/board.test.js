import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useWorld } from '../../support/sharedWorld.js';
import { GENEVA_AIRPORT } from '../../support/spots.js';

const world = useWorld();

test('the board filters by status, class, and text as people type it', async () => {
  const [operator, ana, ben] = [
    await world.operator(),
    await world.rider({ name: 'Anaïs Cœur' }),
    await world.rider(),
  ];
  const ended = await world.book(ben);
  await ben.post(`/trips/${ended.id}/cancel`);
  const searching = await world.book(ana);
  const scheduled = await world.book(ben, {
    drop: GENEVA_AIRPORT,
    vehicleClass: 'van',
    scheduledFor: world.in(3 * 86_400),
  });
  const expected = {
    '': [searching, scheduled],
    'status=scheduled': [scheduled],
    'status=ended': [ended],
    'vehicleClass=van': [scheduled],
    'q=lx 1234': [scheduled],
    'q=ANAIS': [searching],
    'q=megeve': [searching, scheduled],
    'q=Megève&status=cancelled': [ended],
    [`q=${ben.email.toUpperCase()}&status=ended`]: [ended],
    'q=%': [],
    'q=-': [],
  };
  for (const [query, trips] of Object.entries(expected)) {
    const board = await operator.get(`/board?${encodeURI(query)}`);
    assert.deepEqual(
      board.trips.map(({ id }) => id),
      trips.map(({ id }) => id),
      query,
    );
    assert.deepEqual([board.counts.searching, board.counts.scheduled], [1, 1]);
  }
});
