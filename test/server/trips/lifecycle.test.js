import assert from 'node:assert/strict';
import { test } from 'node:test';
import { alertsOf } from '../../support/incidents.js';
import { notificationsOf, refused, reread, useWorld } from '../../support/sharedWorld.js';
import { COMBLOUX, MEGEVE } from '../../support/spots.js';

const world = useWorld();

async function acceptedTrip() {
  const [rider, driver] = [await world.rider(), await world.driver({ at: COMBLOUX })];
  await world.book(rider);
  const trip = await driver.accept();
  const tap = (status, at) => driver.post(`/trips/${trip.id}/status`, { status, at });
  const cancel = (client, body) => client.post(`/trips/${trip.id}/cancel`, body);
  return { rider, driver, trip, tap, cancel };
}

test('a completed trip is captured, notified, listed under Past, rated once and earned', async () => {
  const { rider, driver, trip } = await acceptedTrip();
  await refused(rider.post(`/trips/${trip.id}/rating`, { stars: 5 }), 'not_completed');
  const done = await driver.driveTo(trip);
  assert.deepEqual(done.payment, { held: 0, charged: trip.quotedFare, refunded: 0, owed: 0 });
  assert.deepEqual(await notificationsOf(rider), [
    'driver_assigned',
    'driver_arrived',
    'trip_completed',
  ]);

  await rider.post(`/trips/${trip.id}/rating`, { stars: 4, comment: 'Smooth' });
  await refused(rider.post(`/trips/${trip.id}/rating`, { stars: 5 }), 'already_rated');
  const [past] = (await rider.get('/trips?when=past')).trips;
  assert.deepEqual([past.rating, past.driver.rating], [{ stars: 4, comment: 'Smooth' }, 4]);
  const [week] = (await driver.get('/earnings')).weeks;
  assert.deepEqual([week.startsOn, week.total], ['2027-01-11', trip.quotedFare]);
});

test('earnings are in Alpine weeks, and a page holds whole weeks', async () => {
  const [rider, driver] = [await world.rider(), await world.driver({ at: COMBLOUX })];
  for (const day of [
    '2027-01-17T23:30',
    '2027-01-18T00:30',
    '2027-01-20T12:00',
    '2027-03-01T12:00',
  ]) {
    await world.setClock(`${day}:00+01:00`);
    await driver.ping();
    await world.book(rider);
    await driver.driveTo(await driver.accept());
  }
  const first = await driver.get('/earnings');
  const second = await driver.get(`/earnings?cursor=${first.next}`);
  assert.deepEqual(
    [...first.weeks, ...second.weeks].map((week) => [week.startsOn, week.trips.length]),
    [
      ['2027-03-01', 1],
      ['2027-01-18', 2],
      ['2027-01-11', 1],
    ],
  );
  assert.equal(second.next, null);
});

test('the driver sees the note from the offer, the rider from acceptance, and neither afterwards', async () => {
  const [rider, driver] = [await world.rider(), await world.driver({ at: COMBLOUX })];
  const trip = await world.book(rider, { note: 'Door code 1234' });
  const contactIn = (seen) => [seen.rider, seen.note];
  assert.deepEqual(contactIn(await reread(driver, trip)), [null, 'Door code 1234']);
  const accepted = await driver.accept();
  assert.deepEqual(
    [...contactIn(accepted), accepted.card],
    [{ name: 'Test Rider', phone: '+33612345678' }, 'Door code 1234', null],
  );
  assert.ok(!JSON.stringify(accepted).includes(rider.email));
  assert.deepEqual(contactIn(await driver.driveTo(trip)), [null, '']);
});

test('steps cannot be skipped, and a repeated one changes nothing', async () => {
  const { tap } = await acceptedTrip();
  await refused(tap('in_progress'), 'wrong_step');
  await tap('driver_en_route');
  const arrived = await tap('arrived');
  await world.advance(10);
  assert.deepEqual(await tap('arrived'), arrived);
  assert.deepEqual(await tap('driver_en_route'), arrived);
});

test('queued taps keep their own times, but a wrong clock cannot start the fee’s three minutes', async () => {
  const { rider, tap, cancel } = await acceptedTrip();
  await world.advance(600);
  await tap('driver_en_route', world.in(-500));
  assert.equal((await tap('arrived', world.in(-100))).arrivedAt, world.in(-100).toISOString());
  assert.equal((await cancel(rider)).cancelFee, 0);
});

test('cancelling is free for three minutes en route, then costs what the rider has accepted', async () => {
  const early = await acceptedTrip();
  await early.tap('driver_en_route');
  await world.advance(179);
  assert.deepEqual((await early.cancel(early.rider, { acceptedFee: 0 })).payment, {
    held: 0,
    charged: 0,
    refunded: 0,
    owed: 0,
  });
  assert.ok((await notificationsOf(early.driver)).includes('trip_cancelled'));

  const { rider, tap, cancel } = await acceptedTrip();
  await tap('driver_en_route');
  await world.advance(240);
  assert.match(
    (await refused(cancel(rider, { acceptedFee: 0 }), 'fee_changed')).message,
    /€10\.00/,
  );
  const cancelled = await cancel(rider, { acceptedFee: 1000 });
  assert.deepEqual(
    [cancelled.cancelledBy, cancelled.cancelFee, cancelled.vat],
    ['rider', 1000, 91],
  );
  assert.deepEqual(cancelled.payment, { held: 0, charged: 1000, refunded: 0, owed: 0 });
});

for (const who of ['driver', 'operator']) {
  test(`a cancellation by the ${who} is free, and the rider is told`, async () => {
    const { rider, driver, tap, cancel } = await acceptedTrip();
    await tap('driver_en_route');
    await world.advance(600);
    const cancelled = await cancel(who === 'driver' ? driver : await world.operator(), {
      reason: 'Flat tyre',
    });
    assert.deepEqual(
      [cancelled.cancelledBy, cancelled.payment.charged, cancelled.payment.held],
      [who, 0, 0],
    );
    assert.ok((await notificationsOf(rider)).includes('trip_cancelled'));
  });
}

test('a started trip cannot be cancelled, but the operator can complete it', async () => {
  const { rider, driver, trip, cancel } = await acceptedTrip();
  await driver.driveTo(trip, 'in_progress');
  await refused(cancel(rider), 'trip_started');
  const done = await (
    await world.operator()
  ).post(`/trips/${trip.id}/status`, { status: 'completed' });
  assert.equal(done.payment.charged, trip.quotedFare);
});

test('a queued start for a trip cancelled meanwhile is refused, and flagged to the operator', async () => {
  const { rider, driver, trip, tap, cancel } = await acceptedTrip();
  const operator = await world.operator();
  await driver.driveTo(trip, 'driver_en_route');
  await cancel(rider);
  await refused(tap('arrived'), 'trip_cancelled');
  assert.deepEqual(await alertsOf(operator, 'unrecorded_ride'), []);
  await refused(tap('in_progress'), 'trip_cancelled');
  assert.equal((await alertsOf(operator, 'unrecorded_ride'))[0].tripId, trip.id);
});

test('a trip whose drive cannot be measured still ends, at its quote', async (t) => {
  const { driver, trip, tap } = await acceptedTrip();
  await driver.driveTo(trip, 'in_progress');
  for (const at of [MEGEVE, COMBLOUX]) {
    await world.advance(300);
    await driver.ping(at);
  }
  t.mock.method(world.service.region.roads, 'route', () => assert.fail('a broken router'));
  const logged = t.mock.method(world.service.log, 'error', () => {});
  assert.equal((await tap('completed')).payment.charged, trip.quotedFare);
  assert.equal(logged.mock.callCount(), 1);
});
