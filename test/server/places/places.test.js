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

test('saved places are in alphabetical order, whatever their case and accents', async () => {
  const rider = await world.rider();
  for (const label of ['Zoo', 'chalet', 'École', 'Bureau'])
    await rider.post('/places', { label, ...MEGEVE });
  const { places } = await rider.get('/places');
  assert.deepEqual(
    places.map(({ label }) => label),
    ['Bureau', 'chalet', 'École', 'Zoo'],
  );
});

test('search reads a long link, and says what to paste for a shortened one', async () => {
  const rider = await world.rider();
  const search = (text) => rider.get(`/addresses?q=${encodeURIComponent(text)}`);
  const link = `https://maps.google.com/?g_ep=${'x'.repeat(2000)}&q=45.40501,6.63377`;
  const [{ lat, lng }] = (await search(link)).results;
  assert.deepEqual([lat, lng], [45.40501, 6.63377]);
  await rider.patch('/me', { language: 'fr' });
  assert.match((await search('https://maps.app.goo.gl/Ab3dE')).hint, /raccourci.*collez/);
});

test('a quote moves its ends to the French sector’s kerb and Avoriaz’s welcome centre', async () => {
  const rider = await world.rider();
  const { pickup, drop, airport } = await rider.post('/quotes', {
    pickup: { address: 'Pin', lat: 46.2338, lng: 6.1116 },
    drop: { address: 'Chalet', lat: 46.1925, lng: 6.7765 },
  });
  assert.deepEqual(pickup, { address: 'Pin', lat: 46.2317, lng: 6.1093 });
  assert.deepEqual(drop, { address: 'Chalet', lat: 46.19255, lng: 6.77028 });
  assert.match(airport.meetingPoint, /French sector|Secteur France/);
});
