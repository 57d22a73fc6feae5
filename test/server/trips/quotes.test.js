import assert from 'node:assert/strict';
import { test } from 'node:test';
import { priceFare } from '#rules/fares.js';
import { refused, useWorld } from '../../support/sharedWorld.js';
import {
  ANNECY,
  BONNEVAL,
  CHAMONIX,
  COMBLOUX,
  GENEVA_AIRPORT,
  LYON_AIRPORT,
  MEGEVE,
  PARIS,
  VAL_DISERE,
} from '../../support/spots.js';

const world = useWorld();
const quote = (rider, pickup, drop, more) => rider.post('/quotes', { pickup, drop, ...more });

test('Megève to Geneva airport gets a route and both fares, which the rider can work out again', async () => {
  const answer = await quote(await world.rider(), MEGEVE, GENEVA_AIRPORT);
  assert.ok(answer.distanceKm > 65 && answer.distanceKm < 95);
  for (const vehicleClass of ['sedan', 'van']) {
    assert.deepEqual(answer.fares[vehicleClass], {
      ...priceFare({ ...answer, vehicleClass }),
      waitMin: null,
      available: null,
      freeAt: null,
    });
  }
  assert.deepEqual(
    [answer.purpose, answer.airport.code, answer.airport.end],
    ['airport', 'GVA', 'drop'],
  );
});

test('the expected wait is by class, from the drivers who are free', async () => {
  await world.driver({ at: COMBLOUX });
  const { fares } = await quote(await world.rider(), MEGEVE, CHAMONIX);
  assert.ok(fares.sedan.waitMin >= 3 && fares.sedan.waitMin <= 15);
  assert.equal(fares.van.waitMin, null);
});

test('one end may be Geneva or Lyon airport, and nothing else outside the area', async () => {
  const rider = await world.rider();
  assert.equal((await quote(rider, LYON_AIRPORT, ANNECY)).airport.end, 'pickup');
  assert.match(
    (await refused(quote(rider, MEGEVE, PARIS), 'outside_area')).message,
    /Outside our service area/,
  );
  await refused(quote(rider, GENEVA_AIRPORT, LYON_AIRPORT), 'outside_area');
  await refused(quote(rider, MEGEVE, MEGEVE), 'same_place');
});

test('refusals come in the user’s language', async () => {
  const error = await refused(
    quote(await world.rider({ language: 'fr' }), MEGEVE, PARIS),
    'outside_area',
  );
  assert.match(error.message, /Hors de notre zone/);
});

test('the route follows the roads that are open on the day of travel, and says why', async () => {
  const rider = await world.rider();
  await world.setClock('2027-10-20T08:00Z');
  const autumn = await quote(rider, VAL_DISERE, BONNEVAL);
  const winter = await quote(rider, VAL_DISERE, BONNEVAL, {
    scheduledFor: '2028-01-15T10:00:00+01:00',
  });
  assert.ok(autumn.distanceKm < 35 && winter.distanceKm > 200);
  assert.deepEqual(autumn.notices, []);
  assert.match(winter.notices[0].message, /Iseran is closed until/);
});

test('the price holds for ten minutes, even across 22:00, and no longer', async () => {
  const rider = await world.rider();
  await world.setClock('2027-01-13T21:55:00+01:00');
  const [held, expired] = [await world.bookingFor(rider), await world.bookingFor(rider)];
  await world.advance(599);
  const tonight = await quote(rider, MEGEVE, CHAMONIX);
  const trip = await rider.post('/trips', { ...held, quotedFare: 1 });
  assert.equal(trip.quotedFare, priceFare({ ...trip, night: false }).total);
  assert.ok(tonight.fares.sedan.total > trip.quotedFare);
  await world.advance(2);
  await refused(rider.post('/trips', expired), 'quote_expired');
});

test('scheduling limits are checked on the quote, and again at booking', async () => {
  const rider = await world.rider();
  const tooSoon = await refused(world.book(rider, { scheduledFor: world.in(20 * 60) }), 'too_soon');
  assert.match(tooSoon.message, /at least 30 minutes ahead/);
  await refused(world.book(rider, { scheduledFor: world.in(91 * 86_400) }), 'too_far_ahead');
  const booking = await world.bookingFor(rider, { scheduledFor: world.in(31 * 60) });
  await world.advance(120);
  await refused(rider.post('/trips', booking), 'too_soon');
});

test('a time to be at the airport gives a pickup time with its margins, at the same fare', async () => {
  const rider = await world.rider();
  const arriveBy = '2027-02-13T14:00:00+01:00';
  const proposed = await quote(rider, MEGEVE, GENEVA_AIRPORT, { arriveBy });
  assert.deepEqual(
    proposed.margins.map(({ kind }) => kind),
    ['snow', 'border', 'saturday'],
  );
  const spareMin = (new Date(arriveBy) - new Date(proposed.arrivalAt)) / 60_000;
  const marginMin = proposed.margins.reduce((total, { minutes }) => total + minutes, 0);
  assert.ok(spareMin >= marginMin && spareMin < marginMin + 5);
  assert.deepEqual(
    proposed.fares,
    (await quote(rider, MEGEVE, GENEVA_AIRPORT, { scheduledFor: proposed.scheduledFor })).fares,
  );
});

test('an airport pinned on its runway is served at the terminal’s kerb', async () => {
  const rider = await world.rider();
  const runway = { address: 'GVA', lat: 46.2381, lng: 6.1089 };
  const [{ lat, lng }] = (await rider.get('/addresses?q=GVA')).results;
  const [pinned, atKerb] = [
    await quote(rider, MEGEVE, runway),
    await quote(rider, MEGEVE, { address: 'GVA', lat, lng }),
  ];
  assert.deepEqual([pinned.drop, pinned.fares], [atKerb.drop, atKerb.fares]);
});
