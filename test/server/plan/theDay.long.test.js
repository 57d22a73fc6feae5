import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { assertConsistent } from '../../support/invariants.js';
import { makeChangeover } from '../../support/changeover.js';
import {
  minutesBetween,
  MOUTIERS,
  on,
  planning,
  tripIdsOf,
  VAL_THORENS,
} from '../../support/planning.js';
import { playDay } from '../../support/playDay.js';
import { createRoadDriver } from '../../support/roadDriver.js';
import { useWorld } from '../../support/sharedWorld.js';
import {
  ANNECY,
  CHAMONIX,
  CLUSES,
  COMBLOUX,
  FLAINE,
  GENEVA_AIRPORT,
  MEGEVE,
} from '../../support/spots.js';

const world = useWorld();
const { onShift, bookOn, waitUntil, alertsOn, nextOf } = planning(world);
afterEach(() => assertConsistent(world.service));

const assign = async ({ id }, driver) =>
  (await world.operator()).post(`/trips/${id}/assign`, { driverId: driver.id });

test('a driver who is still finishing the trip before keeps the next one', async () => {
  const driver = await world.driver({ at: MOUTIERS });
  const up = await bookOn(14, '07:05', { pickup: MOUTIERS, drop: VAL_THORENS });
  const downAt = new Date(+on(14, '07:13') + up.durationMin * 60_000);
  const down = await bookOn(14, '08:00', {
    pickup: VAL_THORENS,
    drop: MOUTIERS,
    scheduledFor: downAt,
  });
  for (const trip of [up, down]) await assign(trip, driver);
  const car = createRoadDriver(world, driver, { base: MOUTIERS });
  await world.setClock(on(14, '06:40'));
  while (minutesBetween(downAt, world.now()) < 10) {
    await car.step();
    await world.advance(60);
  }
  const { driverId, arrivedAt } = await down.now();
  assert.equal(driverId, driver.id);
  assert.ok(minutesBetween(downAt, arrivedAt) <= 5);
});

test('with nobody at the desk, a trip that its only car reaches two minutes late still gets it', async () => {
  const driver = await onShift(MOUTIERS, 14);
  const up = await bookOn(14, '07:05', { pickup: MOUTIERS, drop: VAL_THORENS });
  const scheduledFor = new Date(+on(14, '07:13') + up.durationMin * 60_000);
  const down = await bookOn(14, '08:00', { pickup: VAL_THORENS, drop: MOUTIERS, scheduledFor });
  await world.setClock(on(14, '06:00'));
  assert.deepEqual(await tripIdsOf(driver), [up.id, down.id]);
});

for (const state of ['confirmed', 'proposed']) {
  test(`a ${state} pickup just after its shift starts waits for that driver`, async () => {
    const driver = await onShift(MEGEVE, 14);
    const trip = await bookOn(14, '06:10');
    if (state === 'confirmed') await driver.confirm();
    await world.setClock(on(14, '06:01'));
    await driver.ping(MEGEVE);
    await driver.confirm();
    await world.advance(60);
    const { status, driverId } = await trip.now();
    assert.deepEqual([status, driverId], ['accepted', driver.id]);
  });
}

test('the time to leave follows the car', async () => {
  const driver = await world.driver({ at: COMBLOUX });
  await assign(await bookOn(13, '23:45'), driver);
  const fromCombloux = (await nextOf(driver)).leaveAt;
  await driver.ping(ANNECY);
  assert.ok(minutesBetween((await nextOf(driver)).leaveAt, fromCombloux) > 45);
});

test('a trip that no shift covers is offered early to a driver who is far, and left to the search for one who is near', async () => {
  const [far, near] = [await world.driver({ at: ANNECY }), await world.driver({ at: COMBLOUX })];
  const [first, second] = [await bookOn(13, '14:00'), await bookOn(13, '14:00')];
  await waitUntil(on(13, '11:46'), [near, far], 1);
  assert.equal(await far.offer(), undefined);
  await world.advance(120);
  const offer = await far.offer();
  assert.deepEqual([offer.tripId, offer.expiresAt], [second.id, world.in(30).toISOString()]);
  const { status, leaveAt } = await far.accept();
  assert.ok(status === 'scheduled' && world.now() < new Date(leaveAt));
  await waitUntil(on(13, '13:44'), [near]);
  assert.equal(await near.offer(), undefined);
  await waitUntil(on(13, '13:45'), [near]);
  assert.equal((await near.accept()).id, first.id);
});

test('a trip for now is offered only if it endangers no place in the plan', async () => {
  const driver = await onShift(MEGEVE, 13, { at: MEGEVE });
  await bookOn(13, '12:00');
  await world.book(await world.rider(), { drop: ANNECY });
  assert.equal(await driver.offer(), undefined);
  const short = await world.book(await world.rider(), { drop: COMBLOUX });
  const { id, promisedAt, expectedAt } = await driver.accept();
  assert.deepEqual(
    [id, promisedAt, expectedAt],
    [short.id, ...Array(2).fill(world.now().toISOString())],
  );
});

test('a driver who gives up a trip for now is not offered its rebooking', async () => {
  const [near, far] = [await world.driver({ at: MEGEVE }), await world.driver({ at: CHAMONIX })];
  const rider = await world.rider();
  await world.book(rider);
  const givenUp = await near.post(`/trips/${(await near.accept()).id}/cancel`, {
    reason: 'A puncture',
  });
  assert.deepEqual([givenUp.status, givenUp.cancelFee], ['cancelled', 0]);
  const again = await world.book(rider);
  assert.deepEqual([await near.offer(), (await far.offer()).tripId], [undefined, again.id]);
  await world.book(await world.rider());
  assert.ok(await near.offer());
});

for (const anotherCanCome of [true, false]) {
  test(`a scheduled trip that is given up on the way ${anotherCanCome ? 'goes to another driver' : 'ends for free when none can come'}`, async () => {
    const [driver, other] = [
      await world.driver({ at: COMBLOUX }),
      await world.driver({ at: MEGEVE }),
    ];
    const trip = await bookOn(13, '10:40');
    await driver.driveTo(await assign(trip, driver), 'driver_en_route');
    await waitUntil(on(13, '10:28'), anotherCanCome ? [driver, other] : [driver]);
    await driver.post(`/trips/${trip.id}/cancel`, { reason: 'A puncture' });
    assert.equal(await driver.offer(), undefined);
    if (anotherCanCome) return assert.equal((await other.accept()).status, 'accepted');
    await world.advance(300);
    const { status, payment } = await trip.now();
    assert.deepEqual(
      [status, payment.charged, await alertsOn(trip)],
      ['no_driver', 0, ['search_failed']],
    );
  });
}

test('a pickup that the trip before will make late is raised, and moves once another can be on time', async () => {
  const driver = await onShift(MEGEVE, 13, { at: MEGEVE });
  const first = await bookOn(13, '10:30');
  const second = await bookOn(13, '11:45', { pickup: CHAMONIX, drop: MEGEVE });
  await driver.confirm();
  await waitUntil(on(13, '10:30'), [driver]);
  await driver.driveTo(first, 'in_progress');
  await waitUntil(on(13, '11:20'), [driver]);
  assert.deepEqual(await alertsOn(second), ['late_pickup']);
  assert.ok(minutesBetween(second.pickupAt, (await second.now()).expectedAt) > 5);
  const spare = await onShift(CHAMONIX, 13, { at: CHAMONIX });
  await spare.confirm();
  const { driverId, expectedAt } = await second.now();
  assert.deepEqual([driverId, expectedAt, await alertsOn(second)], [spare.id, second.pickupAt, []]);
});

test('a late flight keeps its driver if it can, and otherwise the plan makes room', async () => {
  const driver = await onShift(ANNECY, 14);
  const fromAirport = { pickup: GENEVA_AIRPORT, drop: ANNECY };
  const [flight, later] = [
    await bookOn(14, '09:00', fromAirport),
    await bookOn(14, '12:00', fromAirport),
  ];
  await driver.confirm();
  const spare = await onShift(CLUSES, 14);
  const delayTo = (time) =>
    flight.rider.post(`/trips/${flight.id}/delay`, { scheduledFor: on(14, time) });
  assert.equal((await delayTo('09:40')).driverId, driver.id);
  await delayTo('11:30');
  const held = [await tripIdsOf(driver), await tripIdsOf(spare)];
  assert.deepEqual(
    held.map(({ length }) => length),
    [1, 1],
  );
  assert.deepEqual(new Set(held.flat()), new Set([flight.id, later.id]));
});

test('no car is sent on a trip that a closure cuts off, until the road opens', async () => {
  const driver = await onShift(CLUSES, 13, { at: CLUSES });
  const trip = await bookOn(13, '11:00', { pickup: CLUSES, drop: FLAINE });
  await driver.confirm();
  const operator = await world.operator();
  const storm = {
    stretchId: 'flaine-road',
    state: 'closed',
    from: world.now(),
    until: on(13, '20:00'),
  };
  const order = await operator.post('/road-orders', storm);
  await waitUntil(on(13, '10:50'), [driver]);
  assert.deepEqual([(await trip.now()).status, await nextOf(driver)], ['scheduled', null]);
  await operator.delete(`/road-orders/${order.id}`);
  await world.advance(60);
  const { status, driverId } = await trip.now();
  assert.deepEqual([status, driverId], ['accepted', driver.id]);
});

test('after an outage, a trip whose time is long past is ended for free and raised', async () => {
  const driver = await onShift(MEGEVE, 13);
  const trip = await bookOn(13, '12:00');
  await driver.confirm();
  world.service.clock.stopAt(on(13, '15:00'));
  await driver.ping(MEGEVE);
  await world.advance(1);
  const { status, payment } = await trip.now();
  assert.deepEqual([status, payment.held, payment.charged], ['no_driver', 0, 0]);
  assert.deepEqual([await alertsOn(trip), await driver.offer()], [['missed_in_outage'], undefined]);
});

test('a small Saturday in snow, with a driver absent and two flights late, needs no operator', async () => {
  const day = makeChangeover(world.service.region, 1, { count: 8, slowness: 1.25 });
  const { onTime, lost } = await playDay(world, day, {
    busiestAbsent: true,
    lateFlights: 2,
    stepMin: 5,
  });
  assert.deepEqual({ onTime, lost }, { onTime: 8, lost: 0 });
});
