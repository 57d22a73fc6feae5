import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_EARLIER_FIXES } from '#rules/limits.js';
import { tripFixes } from '#server/tracking/tables.js';
import { moved, tripUnderWay } from '../../support/drives.js';
import { refused, useWorld } from '../../support/sharedWorld.js';
import { ANNECY, COMBLOUX, MEGEVE } from '../../support/spots.js';

const world = useWorld();
/** A real fleet's filters: outside production, a car may also be moved by hand. */
const strictly = (t) => {
  t.after(() => (world.service.settings.mode = 'stand-in'));
  world.service.settings.mode = 'production';
};

const north = (metres) => moved(COMBLOUX, metres);
const underWay = () => tripUnderWay(world, { at: COMBLOUX });
const assertAt = async (car, point) => assert.equal((await car()).lat, point.lat);

test('a driver is nowhere at first, then online, then offline without saying where', async () => {
  const driver = await world.driver();
  assert.deepEqual(await driver.get('/presence'), {
    online: false,
    lat: null,
    lng: null,
    updatedAt: null,
  });
  await driver.ping(COMBLOUX);
  await driver.post('/presence', { online: false });
  const { lat, lng } = COMBLOUX;
  assert.deepEqual(await driver.get('/presence'), {
    online: false,
    lat,
    lng,
    updatedAt: world.now().toISOString(),
  });
});

test('a pending driver and bad posts are refused, and change nothing', async () => {
  await refused((await world.driver({ approved: false })).ping(MEGEVE), 'awaiting_approval');
  const driver = await world.driver({ at: COMBLOUX });
  const fix = { lat: 45.9, lng: 6.6, at: world.now() };
  const bad = [
    {},
    { lat: 45.9 },
    { ...fix, lat: 91 },
    { ...fix, at: 'noon' },
    { ...fix, earlier: Array(MAX_EARLIER_FIXES + 1).fill(fix) },
  ];
  for (const body of bad) {
    assert.equal((await driver.try('POST', '/presence', { online: true, ...body })).status, 400);
  }
  await assertAt(() => driver.get('/presence'), COMBLOUX);
});

test('the answer carries the offer, also for a car that has just come into reach', async () => {
  const driver = await world.driver({ at: { lat: 43.7, lng: 7.26 } });
  const trip = await world.book(await world.rider());
  assert.equal((await driver.ping(COMBLOUX))[0].tripId, trip.id);
  assert.equal((await driver.ping())[0].tripId, trip.id);
  await driver.goOffline();
  assert.equal(await driver.offer(), undefined);
});

test('an impossible jump is dropped, unless the next fix confirms it', async (t) => {
  const { report, car } = await underWay();
  strictly(t);
  for (const [fix, shown] of [
    [north(900), COMBLOUX],
    [north(50), north(50)],
    [ANNECY, north(50)],
    [ANNECY, ANNECY],
  ]) {
    await world.advance(5);
    await report(fix);
    await assertAt(car, shown);
  }
});

test('outside production, a car placed by hand is believed at once', async () => {
  const { report, car } = await underWay();
  await report(ANNECY, { accuracy: 0 });
  await assertAt(car, ANNECY);
});

test('a vague fix is dropped, until it is all that there is', async () => {
  const { report, car } = await underWay();
  await report(north(800), { accuracy: 500 });
  await report({ lat: 0, lng: 0 });
  await world.advance(90);
  await report(north(300), { accuracy: 500 });
  await assertAt(car, COMBLOUX);
  assert.equal((await car()).stale, true);
  await report(north(2000), { accuracy: 500 });
  await assertAt(car, north(2000));
});

test('late fixes never take the position back', async () => {
  const { report, car } = await underWay();
  await world.advance(600);
  await report(north(500), { at: world.now() });
  for (const ago of [300, 295, 20]) {
    await world.advance(ago === 20 ? 5 : 0);
    await report(north(100), { at: world.in(-ago) });
    await assertAt(car, north(500));
  }
});

for (const [name, seconds] of Object.entries({
  'an hour fast': 3600,
  'an hour slow': -3600,
  'a year fast': 31e6,
  'years slow': -1e9,
})) {
  test(`a phone that is ${name} for a while freezes nothing`, async () => {
    const { report, car } = await underWay();
    let metres = 0;
    for (const error of [seconds, 0]) {
      for (let post = 0; post < 3; post++) {
        await world.advance(5);
        await report(north((metres += 50)), { at: world.in(error) });
        if (post === 0) continue;
        const { lat, updatedAt } = await car();
        assert.deepEqual([lat, updatedAt], [north(metres).lat, world.now().toISOString()]);
      }
    }
  });
}

test("setting the server's own clock back freezes nothing either", async () => {
  const driver = await world.driver({ at: ANNECY });
  await world.setClock(world.in(-30));
  await driver.ping(COMBLOUX);
  await assertAt(() => driver.get('/presence'), COMBLOUX);
});

test('saved fixes are stored once, at their own times, however often they are sent', async () => {
  const { report, car } = await underWay();
  const count = () => world.service.db.$count(tripFixes);
  await world.advance(200);
  // This phone is an hour fast, so a second sending seems to date every fix differently.
  const earlier = Array.from({ length: 30 }, (_, i) => ({
    ...north(20 * i),
    at: world.in(3450 + 5 * i),
  })).reverse();
  const post = { at: world.in(3600), earlier };
  await Promise.all([report(north(600), post), report(north(600), post)]);
  const updatedAt = world.now().toISOString();
  await world.advance(40);
  await report(north(600), post);
  assert.equal(await count(), 31);
  assert.equal((await car()).updatedAt, updatedAt);
  await assertAt(car, north(600));
});

test('many drivers posting at once are all stored, and a closed session is refused at once', async () => {
  const drivers = [];
  for (let i = 0; i < 6; i++) drivers.push(await world.driver());
  const [leaver, ...others] = drivers;
  await leaver.ping(COMBLOUX);
  await leaver.post('/auth/sign-out');
  await Promise.all([
    refused(leaver.ping(), 'signed_out'),
    ...others.map((driver, i) => driver.ping(north(i))),
  ]);
  await Promise.all(others.map((driver, i) => assertAt(() => driver.get('/presence'), north(i))));
});
