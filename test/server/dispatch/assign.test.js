import assert from 'node:assert/strict';
import { test } from 'node:test';
import { notificationsOf, refused, reread, useWorld } from '../../support/sharedWorld.js';
import { ANNECY, CHAMONIX, COMBLOUX, FLAINE, MEGEVE } from '../../support/spots.js';

const world = useWorld();
const [MINUTE, HOUR] = [60, 3600];

async function desk(options) {
  const [operator, rider] = [await world.operator(), await world.rider()];
  const trip = await world.book(rider, options);
  return {
    operator,
    rider,
    trip,
    assign: (driver, more) =>
      operator.post(`/trips/${trip.id}/assign`, { driverId: driver.id, ...more }),
    file: () => operator.get(`/board/${trip.id}`),
  };
}

test('candidates come by road time, and assigning one takes back the open offer', async () => {
  const [far, near, middle] = [
    await world.driver({ at: ANNECY }),
    await world.driver({ at: COMBLOUX }),
    await world.driver({ at: CHAMONIX }),
  ];
  const van = await world.driver({ at: MEGEVE, vehicle: { class: 'van' } });
  const { operator, trip, assign } = await desk();
  const { drivers } = await operator.get(`/trips/${trip.id}/candidates`);
  assert.deepEqual(
    drivers.map(({ id }) => id),
    [near.id, middle.id, far.id],
  );
  await refused(assign(van), 'driver_unsuitable');
  assert.equal((await assign(far)).status, 'accepted');
  assert.equal(await near.offer(), undefined);
  assert.deepEqual(await notificationsOf(far), ['assignment']);
  await refused((await desk()).assign(far), 'driver_busy');
});

test('reassigning restarts the three minutes and shuts the former driver out, until the trip starts', async () => {
  const [former, next] = [await world.driver({ at: MEGEVE }), await world.driver({ at: CHAMONIX })];
  const { trip, assign } = await desk();
  await former.driveTo(await former.accept(), 'driver_en_route');
  await world.advance(10 * MINUTE);
  await refused(assign(next, { currentDriverId: null }), 'already_assigned');
  const reassigned = await assign(next, { currentDriverId: former.id });
  assert.deepEqual([reassigned.status, reassigned.enRouteAt], ['accepted', null]);
  await refused(reread(former, trip), 'not_found');
  assert.ok((await notificationsOf(former)).includes('unassigned'));
  await next.driveTo(trip, 'in_progress');
  await refused(assign(former), 'trip_started');
});

test('a trip assigned ahead shows its time to leave, and is accepted when the driver sets off', async () => {
  const driver = await world.driver({ at: ANNECY });
  const { assign, file } = await desk({ scheduledFor: world.in(3 * HOUR) });
  assert.deepEqual((await file()).flags, ['unreachable']);
  assert.equal((await assign(driver)).status, 'scheduled');
  const [trip] = (await driver.get('/trips?when=upcoming')).trips;
  const driveMin = (new Date(trip.scheduledFor) - new Date(trip.leaveAt)) / 60_000;
  assert.ok(driveMin > 45 && driveMin < 90);
  assert.deepEqual((await file()).flags, []);
  await world.advance(3 * HOUR - driveMin * MINUTE + 1);
  assert.deepEqual((await file()).flags, ['leave_time_passed']);
  await driver.driveTo(trip, 'driver_en_route');
  assert.deepEqual(
    (await file()).history.map(({ status }) => status),
    ['scheduled', 'searching', 'accepted', 'driver_en_route'],
  );
});

for (const online of [true, false]) {
  test(`at its release, a trip assigned ahead ${online ? 'stays with a driver who is online' : 'is dispatched if its driver is offline'}`, async () => {
    const [driver, other] = [await world.driver({ at: COMBLOUX }), await world.driver()];
    const { assign, file } = await desk({ scheduledFor: world.in(HOUR) });
    await assign(driver);
    await world.advance(45 * MINUTE - 5);
    await other.ping(MEGEVE);
    await (online ? driver.ping() : driver.goOffline());
    await world.advance(5);
    const { status, driverId } = await file();
    assert.deepEqual(
      [status, driverId, Boolean(await other.offer())],
      online ? ['accepted', driver.id, false] : ['searching', null, true],
    );
  });
}

test('a trip assigned ahead keeps away only the offers that would make its driver late', async () => {
  const driver = await world.driver({ at: MEGEVE });
  await (await desk({ scheduledFor: world.in(HOUR) })).assign(driver);
  await world.book(await world.rider(), { drop: ANNECY });
  assert.equal(await driver.offer(), undefined);
  const short = await world.book(await world.rider(), { drop: COMBLOUX });
  assert.equal((await driver.offer()).tripId, short.id);
});

test('at its release, a trip is not left with a driver whose phone died while online', async () => {
  const { assign, file } = await desk({ scheduledFor: world.in(HOUR) });
  await assign(await world.driver({ at: COMBLOUX }));
  await world.advance(45 * MINUTE);
  const { status, driverId } = await file();
  assert.deepEqual([status, driverId], ['searching', null]);
});

test('assigning ahead takes back an open offer only if it would make the driver late', async () => {
  const driver = await world.driver({ at: MEGEVE });
  await world.book(await world.rider(), { drop: ANNECY });
  await (await desk({ scheduledFor: world.in(8 * HOUR) })).assign(driver);
  assert.ok(await driver.offer());
  await (await desk({ scheduledFor: world.in(HOUR) })).assign(driver);
  assert.equal(await driver.offer(), undefined);
});

test('tomorrow’s pickup behind a closed road does not keep today’s offers away', async () => {
  const driver = await world.driver({ at: MEGEVE });
  const { operator, assign } = await desk({ pickup: FLAINE, scheduledFor: world.in(24 * HOUR) });
  await assign(driver);
  const storm = { from: world.in(20 * HOUR), until: world.in(30 * HOUR) };
  await operator.post('/road-orders', { stretchId: 'flaine-road', state: 'closed', ...storm });
  const trip = await world.book(await world.rider());
  assert.equal((await driver.offer()).tripId, trip.id);
});

for (const released of [false, true]) {
  test(`taps queued on a trip assigned ahead keep their times ${released ? 'after' : 'before'} its release`, async () => {
    const driver = await world.driver({ at: COMBLOUX });
    const { trip, assign } = await desk({ scheduledFor: world.in(HOUR) });
    await assign(driver);
    const start = released ? 44 : 30;
    const [setOff, arrived] = [world.in(start * MINUTE), world.in((start + 6) * MINUTE)];
    await world.advance(start * MINUTE);
    await driver.ping();
    await world.advance(10 * MINUTE);
    const tap = (status, at) => driver.post(`/trips/${trip.id}/status`, { status, at });
    await tap('driver_en_route', setOff);
    const { acceptedAt, arrivedAt } = await tap('arrived', arrived);
    assert.equal(arrivedAt, arrived.toISOString());
    assert.ok(acceptedAt < arrivedAt);
  });
}
