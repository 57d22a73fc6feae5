import assert from 'node:assert/strict';
import { test } from 'node:test';
import { after, MINUTE } from '#rules/time.js';
import { alertsOf, assignedTrip, at, iso, newsOf } from '../../support/incidents.js';
import { refused, reread, useWorld } from '../../support/sharedWorld.js';
import {
  BONNEVAL,
  CLUSES,
  FLAINE,
  GENEVA_AIRPORT,
  MEGEVE,
  VAL_DISERE,
} from '../../support/spots.js';

const world = useWorld();
const DAY = 86_400;
const ALBERTVILLE = { address: 'Albertville', lat: 45.6755, lng: 6.3925 };
const VAL_THORENS = { address: 'Val Thorens', lat: 45.2981, lng: 6.5803 };

const closing = (stretchId, from, until) => ({
  stretchId,
  state: 'closed',
  from: at(from),
  until: at(until),
});
const toValThorens = (time) => ({ pickup: ALBERTVILLE, drop: VAL_THORENS, scheduledFor: at(time) });

async function order(operator, name, state, fromS, untilS) {
  const { id } = (await operator.get('/stretches')).stretches.find((stretch) =>
    name.test(stretch.name),
  );
  return operator.post('/road-orders', {
    stretchId: id,
    state,
    from: world.in(fromS),
    until: world.in(untilS),
  });
}

test('the operator opens a pass for a period, and can take that back', async () => {
  const [operator, rider] = [await world.operator(), await world.rider()];
  const km = async (seconds) =>
    (
      await rider.post('/quotes', {
        pickup: VAL_DISERE,
        drop: BONNEVAL,
        scheduledFor: world.in(seconds),
      })
    ).distanceKm;
  const thaw = await order(operator, /Iseran/, 'open', DAY, 2 * DAY);
  assert.deepEqual(
    [await km(DAY - 3600), await km(DAY), await km(2 * DAY)].map((distance) => distance < 35),
    [false, true, false],
  );
  await operator.delete(`/road-orders/${thaw.id}`);
  assert.ok((await km(DAY)) > 200);
});

test('a closure refuses quotes with the right road and its reopening, and stops those already given', async () => {
  const [operator, rider] = [await world.operator(), await world.rider()];
  const quoted = await world.bookingFor(rider, { pickup: CLUSES, drop: FLAINE });
  await operator.post('/road-orders', closing('flaine-road', '10:00', '18:00'));
  const { message } = await refused(
    world.book(rider, { pickup: VAL_DISERE, drop: FLAINE }),
    'no_route',
  );
  assert.match(message, /Route de Flaine is closed until Wed 13 Jan, 18:00/);
  await refused(rider.post('/trips', quoted), 'quote_expired');
});

test('a closure is judged when the car would reach it', async () => {
  const [operator, rider] = [await world.operator(), await world.rider()];
  await operator.post('/road-orders', {
    ...closing('val-d-isere-road', '20:00', '23:00'),
    until: at('06:00', 14),
  });
  const up = (...time) =>
    rider.post('/quotes', { pickup: GENEVA_AIRPORT, drop: VAL_DISERE, scheduledFor: at(...time) });
  await refused(up('19:30'), 'no_route');
  await up('05:00', 14);

  async function pickupFor(arriveBy) {
    const quote = await rider.post('/quotes', {
      pickup: VAL_DISERE,
      drop: GENEVA_AIRPORT,
      arriveBy,
    });
    return new Date(quote.scheduledFor);
  }
  const byEvening = await pickupFor(at('20:30'));
  assert.ok(byEvening > at('16:00') && byEvening < at('17:30'), byEvening.toISOString());
  const byNight = await pickupFor(at('05:00', 14));
  assert.ok(byNight > at('19:15') && byNight < at('20:00'), byNight.toISOString());
});

test('an arrival that a closure prevents gives the earliest that can be met', async () => {
  const [operator, rider] = [await world.operator(), await world.rider()];
  await operator.post('/road-orders', closing('val-d-isere-road', '10:00', '18:00'));
  for (const [pickup, drop, latest] of [
    [VAL_DISERE, GENEVA_AIRPORT, '23:00'],
    // This car can be on its way while the road is still shut.
    [GENEVA_AIRPORT, VAL_DISERE, '20:00'],
  ]) {
    const arriving = async (arriveBy) =>
      (await rider.try('POST', '/quotes', { pickup, drop, arriveBy })).body;
    const { code, message, reopensAt, earliestArrival } = await arriving(at('17:00'));
    assert.deepEqual([code, reopensAt], ['no_route', iso('18:00')]);
    assert.match(message, /closed until Wed 13 Jan, 18:00. The earliest arrival/);
    assert.ok(earliestArrival < iso(latest), earliestArrival);
    assert.equal((await arriving(at('11:00'))).earliestArrival, earliestArrival);
    assert.ok((await arriving(earliestArrival)).id);
    assert.equal((await arriving(after(earliestArrival, -10 * MINUTE))).code, 'no_route');
  }
});

test('a trip that is cut off tells everybody, turns its driver back, and cancels for free', async () => {
  const { rider, driver, operator, trip, url, tap } = await assignedTrip(
    world,
    toValThorens('11:00'),
  );
  await tap('driver_en_route');
  await operator.post('/road-orders', closing('val-thorens-road', '10:00', '16:00'));
  const { status, cutOff, closure } = await reread(rider, trip);
  assert.deepEqual(
    [status, cutOff, closure.name, closure.until],
    ['scheduled', true, 'Route de Val Thorens', iso('16:00')],
  );
  for (const person of [rider, driver])
    assert.match(
      (await newsOf(person, 'road_closed'))[0],
      /Val Thorens is closed until Wed 13 Jan, 16:00/,
    );
  assert.equal((await alertsOf(operator, 'closed_road')).length, 1);
  await refused(tap('driver_en_route'), 'no_route');

  const cancelled = await rider.post(`${url}/cancel`);
  assert.deepEqual([cancelled.cancelledBy, cancelled.cancelFee], ['system', 0]);
  assert.deepEqual(await alertsOf(operator, 'closed_road'), []);
});

test('no car is offered a trip that stays cut off, and it ends for free', async () => {
  const [operator, rider] = [await world.operator(), await world.rider()];
  const trip = await world.book(rider, toValThorens('11:00'));
  await operator.post('/road-orders', closing('val-thorens-road', '10:00', '16:00'));
  await world.setClock(at('10:46'));
  assert.deepEqual(await (await world.driver({ at: ALBERTVILLE })).ping(), []);
  await world.setClock(at('11:00'));
  const { status, cancelReasonCode, payment } = await reread(rider, trip);
  assert.deepEqual(
    [status, cancelReasonCode, payment.held, payment.charged],
    ['cancelled', 'road_closed', 0, 0],
  );
});

test('the search for a trip for now waits while it is cut off', async () => {
  const operator = await world.operator();
  await world.book(await world.rider(), { pickup: ALBERTVILLE, drop: VAL_THORENS });
  await operator.post('/road-orders', closing('val-thorens-road', '10:00', '16:00'));
  const driver = await world.driver({ at: ALBERTVILLE });
  assert.equal(await driver.offer(), undefined);
  await operator.post('/road-openings', { stretchId: 'val-thorens-road' });
  await world.advance(5);
  assert.ok(await driver.offer());
});

test('the rider moves to before or after the closure, at the same price and with no fee kept', async () => {
  const [operator, rider] = [await world.operator(), await world.rider()];
  const trips = [
    await world.book(rider, toValThorens('11:55')),
    await world.book(rider, toValThorens('11:55')),
  ];
  await operator.post('/road-orders', closing('val-thorens-road', '12:30', '23:00'));
  const move = (trip, scheduledFor) => rider.post(`/trips/${trip.id}/move`, { scheduledFor });
  const { closure } = await reread(rider, trips[0]);
  await refused(move(trips[0], at('15:00')), 'no_route');
  assert.equal((await move(trips[0], closure.earlierPickup)).closure, null);
  await refused(move(trips[0], at('23:45')), 'no_closure');

  const later = await move(trips[1], closure.laterPickup);
  assert.deepEqual(
    [later.scheduledFor, later.quotedFare, later.cutOff],
    [iso('23:30'), trips[1].quotedFare, false],
  );
  assert.deepEqual(await alertsOf(operator, 'closed_road'), []);
  assert.equal((await rider.post(`/trips/${later.id}/cancel`)).cancelFee, 0);
});

test('no pickup is proposed before the flight lands, and a trip moved by days can still be changed', async () => {
  const [operator, rider] = [await world.operator(), await world.rider()];
  const trip = await world.book(rider, {
    ...toValThorens('15:00'),
    pickup: GENEVA_AIRPORT,
    landsAt: at('14:15'),
  });
  await order(operator, /Val Thorens/, 'closed', 7 * 3600, 2 * DAY);
  const { earlierPickup, laterPickup } = (await reread(rider, trip)).closure;
  assert.equal(earlierPickup, null);
  await rider.post(`/trips/${trip.id}/move`, { scheduledFor: laterPickup });
  assert.equal((await rider.patch(`/trips/${trip.id}`, { luggage: 3 })).landsAt, null);
});

test('a driver who cannot follow a free move is told once', async () => {
  const { rider, driver, operator, url } = await assignedTrip(world, {
    pickup: ALBERTVILLE,
    drop: MEGEVE,
    scheduledFor: at('13:00'),
  });
  const evening = await world.book(rider, { scheduledFor: at('17:00') });
  await operator.post(`/trips/${evening.id}/assign`, { driverId: driver.id });
  await operator.post('/road-orders', closing('arly-road', '10:00', '16:00'));
  assert.equal((await rider.post(`${url}/move`, { scheduledFor: at('17:00') })).driverId, null);
  assert.equal((await newsOf(driver, 'unassigned')).length, 1);
});

test('a way round is told once, with its time and likely fare, and the preview shows it first', async () => {
  const [operator, rider] = [await world.operator(), await world.rider()];
  const toMegeve = (time) =>
    world.book(rider, { pickup: ALBERTVILLE, drop: MEGEVE, scheduledFor: at(time) });
  const [trip, spared] = [await toMegeve('11:00'), await toMegeve('17:00')];
  const gorge = closing('arly-road', '10:00', '16:00');
  const preview = await operator.post('/road-orders/preview', gorge);
  assert.deepEqual(
    preview.trips.map(({ id }) => id),
    [trip.id],
  );
  assert.equal((await reread(rider, trip)).closure, null);

  await operator.post('/road-orders', gorge);
  await operator.post('/road-orders', closing('flaine-road', '10:00', '16:00'));
  const { detour } = (await reread(rider, trip)).closure;
  assert.deepEqual(detour, preview.trips[0].detour);
  assert.ok(detour.fare > trip.quotedFare && detour.durationMin > trip.durationMin);
  const news = await newsOf(rider, 'road_closed');
  assert.equal(news.length, 1);
  assert.match(news[0], new RegExp(`Arly.* min more, for about €${detour.fare / 100}`));
  assert.equal((await reread(rider, spared)).closure, null);
  assert.equal((await rider.post(`/trips/${trip.id}/cancel`)).cancelFee, 0);
});

test('a way round to the airport offers a pickup early enough for the flight', async () => {
  const [operator, rider] = [await world.operator(), await world.rider()];
  const chambery = { address: 'Chambéry airport', lat: 45.6381, lng: 5.8803 };
  const trip = await world.book(rider, { drop: chambery, scheduledFor: at('14:00') });
  await operator.post('/road-orders', closing('arly-road', '10:00', '20:00'));
  const { detour, earlierPickup } = (await reread(rider, trip)).closure;
  assert.ok(
    at('14:00') - new Date(earlierPickup) >= (detour.durationMin - trip.durationMin) * 60_000,
  );
  const moved = await rider.post(`/trips/${trip.id}/move`, { scheduledFor: earlierPickup });
  assert.deepEqual([moved.closure.detour, moved.closure.earlierPickup], [detour, null]);
});

test('opening the road ends its closure for good, and frees its trips', async () => {
  const [operator, rider] = [await world.operator(), await world.rider()];
  const trip = await world.book(rider, {
    ...toValThorens('11:00'),
    scheduledFor: world.in(2 * DAY),
  });
  await order(operator, /Val Thorens/, 'closed', 0, 3 * DAY);
  for (const stretchId of ['val-thorens-road', 'iseran'])
    await operator.post('/road-openings', { stretchId });
  assert.equal((await reread(rider, trip)).cutOff, false);
  assert.equal((await newsOf(rider, 'road_reopened')).length, 1);
  await world.advance(1.5 * DAY);
  const closed = (await operator.get('/stretches')).stretches.filter(({ closedNow }) => closedNow);
  assert.deepEqual(
    closed.filter(({ name }) => /Thorens|Iseran|Galibier/.test(name)).map(({ id }) => id),
    ['galibier'],
  );
});

test('an order wholly in the past is refused', async () => {
  const operator = await world.operator();
  await refused(
    operator.post('/road-orders', closing('flaine-road', '06:00', '09:00')),
    'order_in_past',
  );
});
