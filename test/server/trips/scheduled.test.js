import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertSettled } from '../../support/invariants.js';
import { GOOD_CARD } from '../../support/people.js';
import { notificationsOf, refused, reread, useWorld } from '../../support/sharedWorld.js';
import { CHAMONIX, COMBLOUX, GENEVA_AIRPORT, MEGEVE } from '../../support/spots.js';

const world = useWorld();
const [MINUTE, HOUR, DAY] = [60, 3600, 86_400];

async function scheduleIn(seconds, options) {
  const rider = await world.rider();
  const trip = await world.book(rider, { scheduledFor: world.in(seconds), ...options });
  const moveTo = async (scheduledFor) => {
    const quote = await rider.post('/quotes', { pickup: MEGEVE, drop: CHAMONIX, scheduledFor });
    return rider.patch(`/trips/${trip.id}`, { quoteId: quote.id });
  };
  return { rider, trip, moveTo, now: () => reread(rider, trip) };
}

const declineHolds = () =>
  world.service.gateway.injectFaults((call) => call === 'authorise' && 'decline');

test('the reminder comes one hour before, and the search starts fifteen minutes before', async () => {
  const { rider, now } = await scheduleIn(3 * HOUR);
  await world.advance(2 * HOUR - 1);
  assert.deepEqual(await notificationsOf(rider), []);
  await world.advance(1);
  assert.deepEqual(await notificationsOf(rider), ['reminder']);
  await world.advance(45 * MINUTE - 1);
  assert.equal((await now()).status, 'scheduled');
  await world.advance(1);
  assert.equal((await now()).status, 'searching');
  await world.advance(5 * MINUTE);
  assert.deepEqual([(await now()).status, (await now()).payment.charged], ['no_driver', 0]);
  assert.deepEqual(await notificationsOf(rider), ['reminder', 'no_driver']);
});

test('cancelling less than two hours before costs half', async () => {
  const { rider, trip } = await scheduleIn(2 * HOUR - 1);
  const { payment } = await rider.post(`/trips/${trip.id}/cancel`);
  assert.deepEqual([payment.charged, payment.held], [trip.quotedFare / 2, 0]);
});

test('the hold of a far-off trip lapses, and is made again 48 hours before', async () => {
  const { trip, now } = await scheduleIn(30 * DAY);
  await world.advance(28 * DAY - 1);
  assert.equal((await now()).payment.held, 0);
  await world.advance(1);
  assert.equal((await now()).payment.held, trip.quotedFare);
  await assertSettled(world.service);
});

test('after a declined renewal, another card keeps the trip', async () => {
  const { rider, trip, now } = await scheduleIn(30 * DAY);
  declineHolds();
  await world.advance(29 * DAY);
  assert.deepEqual(
    [(await now()).needsCard, await notificationsOf(rider)],
    [true, ['renewal_declined']],
  );
  world.service.gateway.injectFaults();
  await rider.post(`/trips/${trip.id}/card`, {
    cardId: (await rider.post('/cards', GOOD_CARD)).id,
  });
  await world.advance(22 * HOUR);
  const { status, needsCard, payment } = await now();
  assert.deepEqual([status, needsCard, payment.held], ['scheduled', false, trip.quotedFare]);
});

test('with no other card three hours before, the system cancels for free', async () => {
  const { now } = await scheduleIn(30 * DAY);
  declineHolds();
  await world.advance(30 * DAY - 3 * HOUR - 1);
  assert.equal((await now()).status, 'scheduled');
  await world.advance(1);
  const { status, cancelledBy, payment } = await now();
  assert.deepEqual([status, cancelledBy, payment.charged], ['cancelled', 'system', 0]);
});

test('moving a trip into the night moves its fare, its hold and its release', async () => {
  const { trip, moveTo, now } = await scheduleIn(5 * HOUR);
  const moved = await moveTo(world.in(13 * HOUR));
  assert.ok(moved.quotedFare > trip.quotedFare);
  assert.equal(moved.payment.held, moved.quotedFare);
  await assertSettled(world.service);
  await world.advance(12 * HOUR);
  assert.equal((await now()).status, 'scheduled');
  await world.advance(45 * MINUTE);
  await refused(moveTo(world.in(5 * HOUR)), 'too_late_to_change');
});

test('a change that is declined, or quoted for now, leaves the trip as it was', async () => {
  const { trip, moveTo, now } = await scheduleIn(5 * HOUR);
  await refused(moveTo(null), 'quote_mismatch');
  declineHolds();
  await refused(moveTo(world.in(13 * HOUR)), 'card_declined');
  assert.deepEqual(await now(), trip);
});

test('a trip moved within its last two hours keeps the late fee, but a new flight number does not', async () => {
  const late = await scheduleIn(HOUR);
  await late.moveTo(world.in(DAY));
  assert.equal(
    (await late.rider.post(`/trips/${late.trip.id}/cancel`)).cancelFee,
    late.trip.quotedFare / 2,
  );

  const { rider, trip } = await scheduleIn(HOUR, { drop: GENEVA_AIRPORT });
  const changed = await rider.patch(`/trips/${trip.id}`, {
    flightNumber: 'ba 730',
    note: 'Gate B',
  });
  assert.deepEqual([changed.flightNumber, changed.note, changed.keptFee], ['BA730', 'Gate B', 0]);
});

test('a driver assigned ahead is told of a change, and loses the trip if it clashes', async () => {
  const [operator, driver] = [await world.operator(), await world.driver({ at: COMBLOUX })];
  const [first, second] = [await scheduleIn(3 * HOUR), await scheduleIn(8 * HOUR)];
  for (const { trip } of [first, second])
    await operator.post(`/trips/${trip.id}/assign`, { driverId: driver.id });
  const earlier = await notificationsOf(driver);
  assert.deepEqual(earlier.slice(-2), ['assignment', 'assignment']);
  assert.equal((await first.moveTo(world.in(4 * HOUR))).driverId, driver.id);
  assert.equal((await first.moveTo(world.in(8 * HOUR))).driverId, null);
  assert.deepEqual(await notificationsOf(driver), [...earlier, 'trip_changed', 'unassigned']);
});

test('after a declined renewal, a trip brought forward into its first hold needs no other card', async () => {
  const { moveTo, now } = await scheduleIn(7 * DAY);
  declineHolds();
  await world.advance(5 * DAY);
  assert.equal((await now()).needsCard, true);
  await moveTo(world.in(5 * HOUR));
  await world.advance(4 * HOUR);
  assert.equal((await now()).status, 'scheduled');
});

test('null clears a note, and means nothing in a cancellation', async () => {
  const { rider, trip } = await scheduleIn(HOUR, { note: 'Gate B' });
  assert.equal((await rider.patch(`/trips/${trip.id}`, { quoteId: null, note: null })).note, '');
  const body = { acceptedFee: null, reason: null };
  assert.equal((await rider.post(`/trips/${trip.id}/cancel`, body)).cancelFee, trip.quotedFare / 2);
});
