import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused, useWorld } from '../../support/sharedWorld.js';
import { ANNECY, CHAMONIX, MEGEVE, PARIS } from '../../support/spots.js';

const world = useWorld();

test('saved places are added, renamed and deleted, inside the area only', async () => {
  const rider = await world.rider();
  await refused(rider.post('/places', { label: 'Office', ...PARIS }), 'outside_area');
  const { id } = await rider.post('/places', { label: ' Home ', ...MEGEVE });
  await rider.patch(`/places/${id}`, { label: 'Chalet' });
  assert.deepEqual((await rider.get('/places')).places, [{ id, label: 'Chalet', ...MEGEVE }]);
  await rider.delete(`/places/${id}`);
  assert.deepEqual((await rider.get('/places')).places, []);
});

test('Home is offered the airports, near resorts, recent destinations and the last choices', async () => {
  const rider = await world.rider();
  for (const drop of [CHAMONIX, ANNECY, CHAMONIX])
    await world.book(rider, { drop, vehicleClass: 'van', scheduledFor: world.in(86_400) });
  const { airports, resorts, recents, last } = await rider.get('/suggestions');
  assert.deepEqual(airports.map(({ code }) => code).sort(), ['CMF', 'GNB', 'GVA', 'LYS']);
  assert.ok(resorts.some(({ name }) => name === 'Combloux'));
  assert.deepEqual(recents, [CHAMONIX, ANNECY]);
  assert.deepEqual([last.pickup, last.vehicleClass, last.cardId], [MEGEVE, 'van', rider.cardId]);
});

test('a recent destination keeps the pin of its latest trip', async () => {
  const rider = await world.rider();
  const corrected = { ...CHAMONIX, lat: CHAMONIX.lat + 0.001 };
  for (const drop of [CHAMONIX, corrected])
    await world.book(rider, { drop, scheduledFor: world.in(86_400) });
  assert.deepEqual((await rider.get('/suggestions')).recents, [corrected]);
});

test('search finds places inside the area, and flags those outside', async () => {
  const rider = await world.rider();
  assert.equal((await rider.get('/addresses?q=megeve&lat=45.9&lng=6.6')).results[0].name, 'Megève');
  assert.deepEqual(await rider.get('/addresses?q=Paris'), { results: [], outsideArea: true });
  assert.equal(
    (await rider.get(`/addresses/reverse?lat=${PARIS.lat}&lng=${PARIS.lng}`)).served,
    false,
  );
});

test('a parameter left empty counts as not given', async () => {
  const rider = await world.rider();
  assert.deepEqual(await rider.get('/suggestions?lat=&lng='), await rider.get('/suggestions'));
  assert.deepEqual((await rider.get('/addresses?q=')).results, []);
  assert.deepEqual((await rider.get('/trips?when=past&cursor=')).trips, []);
});
