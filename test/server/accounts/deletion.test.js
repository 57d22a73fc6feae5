import assert from 'node:assert/strict';
import { test } from 'node:test';
import { updateProfile } from '#server/accounts/users.js';
import { rateTrip } from '#server/trips/rating.js';
import { GOOD_CARD } from '../../support/people.js';
import { dumpDatabase, refused, reread, useWorld } from '../../support/sharedWorld.js';
import { GENEVA_AIRPORT } from '../../support/spots.js';

const world = useWorld();
const CHALET = { address: '12 chemin Secret, Megève', lat: 45.858765, lng: 6.619876 };
const rowsWith = async (pattern) => (await dumpDatabase(world)).filter((row) => pattern.test(row));

/** A rider and a driver who leave a mark, mostly the word "secret", wherever they can. */
async function busyPast() {
  const rider = await world.rider({
    email: 'secret.rider@example.com',
    name: 'Secret Rider',
    phone: '07 11 22 33 44',
    pushToken: 'secret-phone',
    card: { ...GOOD_CARD, expYear: 2077 },
  });
  const driver = await world.driver({
    email: 'hidden.driver@example.com',
    name: 'Hidden Driver',
    vehicle: { plate: 'HIDDEN-1' },
    at: CHALET,
  });
  const operator = await world.operator();
  await rider.post('/places', { label: 'Secret chalet', ...CHALET });
  const dropped = await world.book(rider, { pickup: CHALET, scheduledFor: world.in(86_400) });
  await rider.post(`/trips/${dropped.id}/cancel`, { reason: 'A secret reason' });

  await world.book(rider, {
    pickup: CHALET,
    drop: GENEVA_AIRPORT,
    flightNumber: 'ZZ9876',
    note: 'Secret door code',
  });
  const trip = await driver.driveTo(await driver.accept(), 'in_progress');
  await rider.post(`/trips/${trip.id}/messages`, { body: 'My secret' });
  await driver.post(`/trips/${trip.id}/messages`, {
    body: 'Hello Secret Rider, from Hidden Driver',
  });
  await world.advance(5);
  await driver.ping();
  await driver.driveTo(trip);
  await driver.goOffline();
  await rider.post(`/trips/${trip.id}/rating`, { stars: 5, comment: 'Secret praise' });
  await operator.post(`/trips/${trip.id}/refunds`, { amount: 500, reason: 'For Secret Rider' });
  const thread = await rider.post('/threads', {
    subject: 'Secret subject',
    body: 'Secret question',
    tripId: trip.id,
  });
  await operator.post(`/threads/${thread.id}/messages`, { body: 'Dear Secret Rider' });
  await world.advance(1);
  return { rider, driver, operator, trip };
}

test('an upcoming trip blocks deletion, and the message names it', async () => {
  const rider = await world.rider();
  await world.book(rider, { scheduledFor: '2027-02-02T10:00:00+01:00' });
  assert.match(
    (await refused(rider.delete('/me'), 'trip_active')).message,
    /Chamonix \(Tue 2 Feb, 10:00\)/,
  );
});

test('no table keeps a deleted rider’s data, while amounts stay and can be refunded', async () => {
  const { rider, driver, operator, trip } = await busyPast();
  const traces = /secret|711223344|ZZ9876|,2077,|card_|45\.8587|6\.6198/i;
  const route = trip.routePolyline.slice(0, 6);
  assert.ok((await rowsWith(traces)).length > 10);
  await rider.delete('/me');
  // The car's own last position is the driver's, and happens to be at the chalet.
  await driver.delete('/me');
  assert.deepEqual(await rowsWith(traces), []);
  assert.deepEqual(
    (await dumpDatabase(world)).filter((row) => row.includes(route)),
    [],
  );

  await refused(rider.get('/me'), 'signed_out');
  await operator.post(`/trips/${trip.id}/refunds`, { amount: 700, reason: 'Goodwill' });
  const kept = await reread(operator, trip);
  assert.deepEqual(
    [kept.pickupAddress, kept.finalFare, kept.payment.refunded],
    ['Megève', trip.quotedFare, 1200],
  );
});

test('a deleted rider’s traces go even though the driver stays', async () => {
  const { rider } = await busyPast();
  await rider.delete('/me');
  const positions = await rowsWith(/45\.8587|6\.6198/);
  assert.deepEqual(
    positions.filter((row) => !row.startsWith('driver_presence')),
    [],
  );
});

test('no table keeps a deleted driver’s data but the plate, and the rider keeps the receipt', async () => {
  const { rider, driver, trip } = await busyPast();
  await updateProfile(world.service, driver.id, { papers: { insurance: '2033-04-05' } });
  await driver.delete('/me');
  assert.deepEqual(await rowsWith(/hidden(?!-1)|VTC-0001|2033-04-05/i), []);
  const receipt = await reread(rider, trip);
  assert.deepEqual(
    [receipt.driver.name, receipt.driver.vehicle.plate, receipt.pickupAddress],
    ['', 'HIDDEN-1', CHALET.address],
  );
});

test('the export has all that a rider gave us, and no secret', async () => {
  const { rider } = await busyPast();
  const data = await rider.get('/me/export');
  const text = JSON.stringify(data);
  const given = ['Rider', 'chalet', 'door code', 'praise', 'subject', 'question'].map(
    (word) => `Secret ${word}`,
  );
  for (const part of [...given, 'secret-phone', 'My secret', 'secret reason', 'ZZ9876', '2077'])
    assert.ok(text.includes(part), part);
  assert.equal(data.signInCodes.length, 1);
  assert.doesNotMatch(text, /card_[\da-f]{8}|Hash"|hidden\.driver|For Secret Rider/);
});

test('signing in again starts an empty account', async () => {
  const { rider } = await busyPast();
  await rider.delete('/me');
  const again = await world.signIn(rider.email);
  assert.notEqual(again.id, rider.id);
  for (const list of ['trips?when=past', 'places', 'cards', 'threads', 'notifications']) {
    assert.deepEqual((await again.get(`/${list}`))[list.split('?')[0]], [], list);
  }
});

test('a rating that was on its way during the deletion is not stored', async () => {
  const [rider, driver] = [await world.rider(), await world.driver({ at: CHALET })];
  await world.book(rider);
  const trip = await driver.driveTo(await driver.accept());
  const user = await rider.delete('/me');
  await refused(rateTrip(world.service, user, trip.id, { stars: 5, comment: 'Hi' }), 'not_found');
});
