import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DRIVER_STEPS, TRIP_STATUSES, WITH_DRIVER } from '#rules/tripStates.js';
import { assertConsistent, assertSettled } from '../../support/invariants.js';
import { createClient } from '../../support/people.js';
import { readRelease, restoreRelease } from '../../support/releases.js';
import { COMBLOUX } from '../../support/spots.js';
import { createWorld } from '../../support/world.js';

// These tests run in order, on one database that format version 1 wrote.

const release = await readRelease(1);
let world;
let stored;

before(async () => {
  stored = await restoreRelease(release);
  world = await createWorld({ settings: stored.settings });
  world.service.clock.stopAt(release.now);
  await world.advance(0);
});
after(() => world.close().then(stored.drop));

const as = (token) => createClient(world.send, token);
const riderOf = (name) => as(release.trips[name].rider);
const driverOf = (name) => as(release.trips[name].driver);
const urlOf = (name) => `/trips/${release.trips[name].view.id}`;
const read = (name) => riderOf(name).get(urlOf(name));

/** `now` cut down to the fields that `old` has. */
function sameFields(now, old) {
  if (typeof old !== 'object' || !old || !now) return now;
  if (Array.isArray(old)) return now.map((item, index) => sameFields(item, old[index]));
  return Object.fromEntries(Object.keys(old).map((key) => [key, sameFields(now[key], old[key])]));
}

async function assertFinishes(name, driver) {
  for (const status of DRIVER_STEPS) await driver.post(`${urlOf(name)}/status`, { status });
  const { status, payment, quotedFare } = await read(name);
  assert.deepEqual([status, payment.charged, payment.held], ['completed', quotedFare, 0], name);
}

test('a trip in every status opens as it was shown, in the same session', async () => {
  const views = Object.values(release.trips).map(({ view }) => view);
  assert.deepEqual(new Set(views.map(({ status }) => status)), new Set(TRIP_STATUSES));
  for (const [name, { view }] of Object.entries(release.trips)) {
    // A refund's reason is now for staff alone.
    const expected = { ...view, refunds: view.refunds.map(({ reason, ...refund }) => refund) };
    assert.deepEqual(sameFields(await read(name), expected), expected, name);
  }
  await assertConsistent(world.service);
});

test('its ended trips keep the tariff, VAT rate, company and driver that they had', async (t) => {
  const { settings } = world.service;
  const { company } = settings;
  t.after(() => Object.assign(settings, { company }));
  settings.company = { ...company, name: 'New Owners' };
  await driverOf('completed').patch('/me', { name: 'Another Name' });
  const trip = await read('completed');
  assert.deepEqual(
    [trip.tariff.perKm, trip.vatPercent, trip.company.name, trip.driver.name],
    [220, 10, company.name, release.trips.completed.view.driver.name],
  );
});

test('so does all that lies round the trips', async () => {
  const [rider, operator] = [riderOf('completed'), as(release.operator)];
  assert.equal((await rider.get('/me')).pushToken, 'device-completed');
  assert.equal((await rider.get('/places')).places[0].label, 'Chalet');
  assert.equal((await rider.get('/cards')).cards[0].last4, '4242');
  const [thread] = (await rider.get('/threads')).threads;
  assert.deepEqual([thread.lastMessage, thread.awaitingReply], ['Found', false]);
  assert.equal((await rider.get(`/threads/${thread.id}`)).messages.at(-1).fromSupport, true);
  assert.equal((await rider.get('/notifications')).notifications[0].type, 'support_reply');
  const { messages } = await riderOf('arrived').get(`${urlOf('arrived')}/messages`);
  assert.equal(messages[0].body, 'By the church');
  assert.equal((await world.guest.get(`/shared/${release.shareToken}`)).position.lat, COMBLOUX.lat);
  assert.equal((await operator.get('/drivers?status=pending')).drivers.length, 1);
  const { stretches } = await operator.get('/stretches');
  assert.equal(stretches.flatMap(({ orders }) => orders).length, 1);

  const file = await operator.get(urlOf('completed').replace('trips', 'board'));
  assert.deepEqual(
    file.history.map(({ status }) => status),
    ['searching', 'accepted', ...DRIVER_STEPS],
  );
  assert.equal(file.refunds[0].reason, 'Cold car');
  assert.ok((await world.guest.post('/auth/verify', release.signingIn)).token);
});

test('its charges and refunds get their papers, which are not mailed', async () => {
  const { invoices, payment } = await read('completed');
  assert.deepEqual(
    invoices.map(({ kind, amount }) => [kind, amount]),
    [
      ['invoice', payment.charged],
      ['credit_note', payment.refunded],
    ],
  );
  assert.equal(
    (await riderOf('completed').try('GET', `${urlOf('completed')}/invoice`)).status,
    200,
  );
  assert.ok(!world.service.mailer.sent.some(({ text }) => text.includes(invoices[0].number)));
});

test('its cars are where they last were, with a route, before they post again', async () => {
  const car = await riderOf('driver_en_route').get(`${urlOf('driver_en_route')}/driver`);
  assert.ok(car.lat === COMBLOUX.lat && car.etaMin > 0 && car.routePolyline);
});

test('its flags have become alerts', async () => {
  const { alerts } = await as(release.operator).get('/alerts');
  for (const name of ['cancelled', 'owing'])
    assert.ok(
      alerts.some(({ tripId }) => tripId === release.trips[name].view.id),
      name,
    );
});

test('a tap after a cancellation can be recorded as a ride', async () => {
  const operator = as(release.operator);
  const { alerts } = await operator.get('/alerts');
  const url = `/trips/${alerts.find(({ kind }) => kind === 'unrecorded_ride').tripId}`;
  const [ride] = (await operator.get(`${url}/unrecorded-rides`)).rides;
  const { driverId, quotedFare } = await operator.get(url);
  assert.deepEqual([ride.driverId, ride.fare], [driverId, quotedFare]);
});

test('a booking that is repeated across the upgrade books nothing more', async () => {
  const { booking, view } = release.trips.scheduled;
  const again = await riderOf('scheduled').post('/trips', booking, {
    'idempotency-key': 'scheduled',
  });
  assert.equal(again.id, view.id);
});

test('the trips under way are finished and charged', async () => {
  const newcomer = await world.driver({ at: COMBLOUX });
  await newcomer.accept();
  await assertFinishes('searching', newcomer);
  for (const name of WITH_DRIVER) await assertFinishes(name, driverOf(name));
});

test('a trip that was assigned ahead keeps its driver', async () => {
  const driver = driverOf('assigned');
  const { scheduledFor } = release.trips.assigned.view;
  while (world.in(900) < new Date(scheduledFor)) {
    await driver.post('/presence', { online: true, lat: COMBLOUX.lat, lng: COMBLOUX.lng });
    await world.advance(300);
  }
  await assertFinishes('assigned', driver);
});

test('a trip weeks ahead is planned, held again and driven', async () => {
  const pickup = new Date(release.trips.scheduled.view.scheduledFor).getTime();
  const minutesOff = (minutes) => new Date(pickup + minutes * 60_000);
  const driver = await world.driver();
  await driver.post('/shifts', { from: minutesOff(-60), to: minutesOff(300), base: COMBLOUX });
  await world.setClock(minutesOff(-72 * 60 + 10));
  const [reservation] = (await driver.get('/reservations')).reservations;
  await driver.post(`/reservations/${reservation.id}/confirm`);
  for (let minutes = -61; minutes < 0; minutes += 5) {
    await world.setClock(minutesOff(minutes));
    await driver.ping(COMBLOUX);
  }
  await assertFinishes('scheduled', driver);
  await assertSettled(world.service);
});
