import assert from 'node:assert/strict';
import { test } from 'node:test';
import { metresBetween } from '#rules/geo.js';
import { carAt, decodePath } from '#rules/path.js';
import { notificationsOf, refused, reread, useWorld } from '../../support/sharedWorld.js';
import {
  ANNECY,
  CHAMONIX,
  CLUSES,
  COMBLOUX,
  FLAINE,
  MEGEVE,
  NICE,
  PLATEAU_ASSY,
} from '../../support/spots.js';

const world = useWorld();
const asked = async (drivers) =>
  Promise.all(drivers.map(async (driver) => Boolean(await driver.offer())));

test('the driver who is soonest by road is asked first, not the nearest in a straight line', async () => {
  assert.ok(metresBetween(PLATEAU_ASSY, FLAINE) < metresBetween(CLUSES, FLAINE));
  const drivers = [await world.driver({ at: PLATEAU_ASSY }), await world.driver({ at: CLUSES })];
  const trip = await world.book(await world.rider(), { pickup: FLAINE, passengers: 3, skis: true });
  assert.deepEqual(await asked(drivers), [false, true]);
  const offer = await drivers[1].offer();
  assert.deepEqual(
    [offer.tripId, offer.fare, offer.passengers, offer.skis, offer.expiresAt],
    [trip.id, trip.quotedFare, 3, true, world.in(30).toISOString()],
  );
  assert.equal((await notificationsOf(drivers[1])).at(-1), 'offer');
});

test('nobody is asked who is silent, offline, too far, or in the wrong vehicle', async () => {
  const silent = await world.driver({ at: MEGEVE });
  await world.advance(61);
  const offline = await world.driver({ at: MEGEVE });
  await offline.goOffline();
  const others = [
    { at: NICE },
    { at: MEGEVE, vehicle: { class: 'van' } },
    { at: MEGEVE, vehicle: { seats: 2 } },
  ];
  const drivers = [silent, offline];
  for (const options of others) drivers.push(await world.driver(options));
  await world.book(await world.rider(), { passengers: 3 });
  assert.deepEqual(await asked(drivers), [false, false, false, false, false]);
});

test('a pending driver cannot go online', async () => {
  await refused((await world.driver({ approved: false })).ping(MEGEVE), 'awaiting_approval');
});

test('an offer lasts 30 s, a decline moves on at once, and nobody is asked twice', async () => {
  const drivers = [];
  for (const at of [MEGEVE, COMBLOUX, CHAMONIX]) drivers.push(await world.driver({ at }));
  await world.book(await world.rider());
  const first = await drivers[0].offer();
  await world.advance(29);
  assert.deepEqual(await asked(drivers), [true, false, false]);
  await world.advance(1);
  assert.deepEqual(await asked(drivers), [false, true, false]);
  await refused(drivers[0].post(`/offers/${first.id}/accept`), 'offer_gone');
  await drivers[1].post(`/offers/${(await drivers[1].offer()).id}/decline`);
  assert.deepEqual(await asked(drivers), [false, false, true]);
  await world.advance(30);
  assert.deepEqual(await asked(drivers), [false, false, false]);
});

test('after five offers the trip stays open to the operator, until no_driver at five minutes', async () => {
  const drivers = [];
  for (let n = 0; n < 6; n += 1) drivers.push(await world.driver({ at: COMBLOUX }));
  const rider = await world.rider();
  const trip = await world.book(rider);
  for (let n = 0; n < 5; n += 1) {
    const driver = drivers[(await asked(drivers)).indexOf(true)];
    await driver.post(`/offers/${(await driver.offer()).id}/decline`);
  }
  assert.ok(!(await asked(drivers)).includes(true));
  await world.advance(299);
  assert.equal((await reread(rider, trip)).search.offersMade, 5);
  await world.advance(1);
  const { status, payment } = await reread(rider, trip);
  assert.deepEqual([status, payment], ['no_driver', { held: 0, charged: 0, refunded: 0, owed: 0 }]);
  assert.deepEqual(await notificationsOf(rider), ['no_driver']);
});

test('a driver who comes online during the search finds the offer in the reply', async () => {
  const driver = await world.driver();
  const trip = await world.book(await world.rider());
  await world.advance(102);
  assert.deepEqual(
    (await driver.ping(COMBLOUX)).map(({ tripId }) => tripId),
    [trip.id],
  );
});

test('one driver has one offer at a time, and gets the waiting trip when the first goes away', async () => {
  const driver = await world.driver({ at: COMBLOUX });
  const [ana, ben] = [await world.rider(), await world.rider()];
  const [first, second] = [await world.book(ana), await world.book(ben)];
  assert.deepEqual(
    (await driver.get('/offers')).offers.map(({ tripId }) => tripId),
    [first.id],
  );
  await ana.post(`/trips/${first.id}/cancel`);
  assert.equal((await driver.accept()).id, second.id);
});

test('going offline passes the offer on', async () => {
  const drivers = [await world.driver({ at: MEGEVE }), await world.driver({ at: ANNECY })];
  await world.book(await world.rider());
  await drivers[0].goOffline();
  assert.deepEqual(await asked(drivers), [false, true]);
});

test('accepting twice gives the same trip', async () => {
  const driver = await world.driver({ at: COMBLOUX });
  await world.book(await world.rider());
  const url = `/offers/${(await driver.offer()).id}/accept`;
  assert.deepEqual(await driver.post(url), await driver.post(url));
});

test('of two cars on one spot, the one heading for the pickup is asked first', async () => {
  const rider = await world.rider();
  const { routePolyline } = await rider.post('/quotes', { pickup: CHAMONIX, drop: MEGEVE });
  const { lat, lng, heading } = carAt(decodePath(routePolyline), 5000);
  const drivers = [];
  for (const turn of [180, 0, 180]) {
    const driver = await world.driver();
    await driver.post('/presence', { online: true, lat, lng, heading: (heading + turn) % 360 });
    drivers.push(driver);
  }
  await world.book(rider);
  assert.deepEqual(await asked(drivers), [false, true, false]);
});
