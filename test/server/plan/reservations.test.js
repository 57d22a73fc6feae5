import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { assertConsistent } from '../../support/invariants.js';
import { minutesBetween, on, planning, tripIdsOf } from '../../support/planning.js';
import { notificationsOf, refused, useWorld } from '../../support/sharedWorld.js';
import { ANNECY, CHAMONIX, COMBLOUX, MEGEVE, PARIS } from '../../support/spots.js';

const world = useWorld();
const { onShift, bookOn, alertsOn } = planning(world);
afterEach(() => assertConsistent(world.service));

const put = async (client, url, body) => (await client.try('PUT', url, body)).body;
const everyDay = (from, to) => [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, from, to }));
const shiftOn = ({ shifts }, date) => shifts.find((shift) => shift.date === date);
const quoteOn = async (day, time) =>
  (await world.rider()).post('/quotes', {
    pickup: MEGEVE,
    drop: CHAMONIX,
    scheduledFor: on(day, time),
  });

test('a shift lasts at most 13 hours, is 11 from the next, and is a driver’s own or an operator’s to enter', async () => {
  const [driver, other, operator] = [
    await onShift(MEGEVE, 20),
    await world.driver(),
    await world.operator(),
  ];
  const shift = (from, to, more) => ({ from: on(21, from), to: on(21, to), base: MEGEVE, ...more });
  await refused(driver.post('/shifts', shift('06:00', '19:01')), 'shift_too_long');
  await refused(driver.post('/shifts', shift('05:59', '12:00')), 'shift_too_close');
  await refused(driver.post('/shifts', shift('06:00', '12:00', { base: PARIS })), 'base_off_road');
  const forDriver = shift('06:00', '19:00', { driverId: driver.id });
  await refused(other.post('/shifts', forDriver), 'not_found');
  await refused(operator.post('/shifts', shift('06:00', '19:00')), 'driver_needed');
  assert.equal((await operator.post('/shifts', forDriver)).driverId, driver.id);
});

test('a usual week keeps Alpine hours through the spring change, and stays ahead of the bookings', async () => {
  const driver = await world.driver();
  const rota = await put(driver, '/shifts/week', {
    base: MEGEVE,
    days: everyDay('07:00', '18:00'),
  });
  assert.equal(shiftOn(rota, '2027-03-27').from, '2027-03-27T06:00:00.000Z');
  assert.equal(shiftOn(rota, '2027-03-28').from, '2027-03-28T05:00:00.000Z');
  await world.advance(60 * 86_400);
  assert.ok(
    minutesBetween(world.now(), (await driver.get('/shifts')).shifts.at(-1).to) > 90 * 24 * 60,
  );
  const tooLong = await put(driver, '/shifts/week', {
    base: MEGEVE,
    days: everyDay('20:00', '10:00'),
  });
  assert.equal(tooLong.code, 'shift_too_long');
});

test('exceptions and days off outlast a new week, which gives way to their rest', async () => {
  const driver = await world.driver();
  await put(driver, '/shifts/week', { base: MEGEVE, days: everyDay('07:00', '18:00') });
  await put(driver, '/shifts/day', { date: '2027-01-18', until: '2027-01-19', kind: 'off' });
  await put(driver, '/shifts/day', {
    date: '2027-01-21',
    kind: 'hours',
    from: '12:00',
    to: '23:00',
  });
  const rota = await put(driver, '/shifts/week', {
    base: ANNECY,
    days: everyDay('06:00', '18:00'),
  });
  assert.deepEqual(
    [rota.daysOff, shiftOn(rota, '2027-01-19')],
    [['2027-01-18', '2027-01-19'], undefined],
  );
  assert.equal(shiftOn(rota, '2027-01-21').to, on(21, '23:00').toISOString());
  assert.equal(shiftOn(rota, '2027-01-22').from, on(22, '10:00').toISOString());
  const usual = await put(driver, '/shifts/day', {
    date: '2027-01-19',
    until: '2027-01-21',
    kind: 'usual',
  });
  for (const day of [19, 21, 22])
    assert.equal(shiftOn(usual, `2027-01-${day}`).from, on(day, '06:00').toISOString());
});

test('a trip has its place from the booking, is proposed 72 hours before, and shows its driver once confirmed', async () => {
  const driver = await onShift(COMBLOUX, 30, { name: 'Léa' });
  const [first, second] = [await bookOn(30, '09:00'), await bookOn(30, '14:00')];
  assert.deepEqual([first.standing, first.driver], ['planned', null]);
  await world.setClock(on(27, '08:59'));
  assert.deepEqual([await driver.held(), (await driver.get('/me/days')).days], [[], []]);
  await world.setClock(on(27, '09:00'));
  assert.deepEqual(await tripIdsOf(driver), [first.id, second.id]);
  const asks = (await notificationsOf(driver)).filter((type) => type === 'reservation_proposed');
  assert.equal(asks.length, 1);

  const ids = (await driver.held()).map(({ id }) => id);
  const { reservations, gone } = await driver.post('/reservations/confirm', {
    ids: [...ids, first.id],
  });
  assert.deepEqual(
    [reservations.map(({ status }) => status), gone],
    [['confirmed', 'confirmed'], [first.id]],
  );
  const { standing, status, driver: card } = await first.now();
  assert.deepEqual(
    [standing, status, card.name, card.vehicle.plate],
    ['confirmed', 'scheduled', 'Léa', 'AB-123-CD'],
  );
  assert.deepEqual(await notificationsOf(first.rider), ['driver_confirmed']);

  const { next, days } = await driver.get('/me/days');
  const [out, again] = days[0].legs;
  assert.ok(out.emptyMin < 15 && again.emptyMin > 25 && days[0].homeMin > 20);
  assert.ok(minutesBetween(again.leaveAt, again.pickupAt) >= 1.25 * again.emptyMin);
  assert.ok(driver.shift.from <= next.onlineBy && next.onlineBy < next.leaveAt);
  assert.equal((await driver.get('/trips?when=upcoming')).trips[0].leaveAt, next.leaveAt);
});

test('bookings beyond the cars are taken, and the riders and the desk are told the truth', async () => {
  assert.equal((await quoteOn(30, '12:00')).fares.sedan.available, null);
  const booked = [await bookOn(30, '12:00')];
  assert.equal(booked[0].standing, 'no_shifts');
  for (const base of [COMBLOUX, MEGEVE]) await onShift(base, 30);
  const { sedan, van } = (await quoteOn(30, '12:00')).fares;
  assert.deepEqual([sedan.available, van.available], [true, false]);
  booked.push(await bookOn(30, '12:00'));

  const { available, freeAt } = (await quoteOn(30, '12:00')).fares.sedan;
  assert.equal(available, false);
  for (const scheduledFor of [freeAt.earlier, freeAt.later]) {
    assert.ok(Math.abs(minutesBetween(scheduledFor, on(30, '12:00'))) < 120);
    assert.equal((await bookOn(30, '12:00', { scheduledFor })).standing, 'planned');
  }
  const extra = await bookOn(30, '12:00');
  assert.deepEqual([extra.standing, await alertsOn(extra)], ['no_car', ['no_driver']]);
  for (const trip of booked) assert.equal((await trip.now()).standing, 'planned');
  await booked[0].rider.post(`/trips/${booked[0].id}/cancel`);
  assert.deepEqual([(await extra.now()).standing, await alertsOn(extra)], ['planned', []]);
});

test('one long booking is not dropped for two later ones', async () => {
  await onShift(MEGEVE, 30);
  const long = await bookOn(30, '10:00', { drop: ANNECY });
  for (const time of ['10:00', '11:00']) await bookOn(30, time, { drop: COMBLOUX });
  await world.advance(3600);
  assert.equal((await long.now()).standing, 'planned');
});

test('a confirmed reservation moves to save a trip, and never to save empty minutes', async () => {
  const large = await onShift(ANNECY, 15);
  const couple = await bookOn(15, '12:00');
  await large.confirm();
  const small = await onShift(MEGEVE, 15, { vehicle: { seats: 2 } });
  await world.advance(600);
  assert.equal((await couple.now()).driverId, large.id);
  const four = await bookOn(15, '12:00', { passengers: 4 });
  assert.deepEqual([await tripIdsOf(large), await tripIdsOf(small)], [[four.id], [couple.id]]);
});

test('a decline moves on at once, and the rider hears of one change of driver', async () => {
  const drivers = [];
  for (const base of [MEGEVE, COMBLOUX, ANNECY]) drivers.push(await onShift(base, 15));
  const trip = await bookOn(15, '12:00');
  const asked = async () => {
    for (const driver of drivers) for (const { id } of await driver.held()) return { driver, id };
  };
  await (await asked()).driver.confirm();
  for (let declines = 0; declines < 2; declines += 1) {
    const { driver, id } = await asked();
    await driver.post(`/reservations/${id}/decline`);
    await refused(driver.post(`/reservations/${id}/confirm`), 'reservation_gone');
  }
  await drivers[2].confirm();
  assert.equal((await trip.now()).driverId, drivers[2].id);
  assert.deepEqual(await notificationsOf(trip.rider), ['driver_confirmed', 'driver_changed']);
});

test('a missed deadline moves on, and falls in nobody’s rest', async () => {
  const [near, far] = [await onShift(COMBLOUX, 15), await onShift(ANNECY, 15)];
  await near.post('/shifts', { from: on(13, '11:00'), to: on(13, '23:00'), base: COMBLOUX });
  const trip = await bookOn(15, '12:00');
  const [{ answerBy }] = await near.held();
  assert.ok(on(14, '10:00') < new Date(answerBy) && new Date(answerBy) <= on(14, '19:00'));
  await world.setClock(new Date(answerBy) - 1000);
  assert.deepEqual(await tripIdsOf(far), []);
  await world.setClock(answerBy);
  assert.deepEqual([await tripIdsOf(near), await tripIdsOf(far)], [[], [trip.id]]);
});

test('a driver whom nobody can replace may still answer late, and the rider is told three hours before', async () => {
  const driver = await onShift(COMBLOUX, 15);
  const trip = await bookOn(15, '14:00');
  await world.setClock(on(15, '10:59'));
  assert.deepEqual([await notificationsOf(trip.rider), await alertsOn(trip)], [[], ['no_driver']]);
  await world.setClock(on(15, '11:30'));
  await driver.confirm();
  assert.deepEqual(await notificationsOf(trip.rider), ['no_driver_yet', 'driver_confirmed']);
  assert.deepEqual(await alertsOn(trip), []);
});

test('a driver who gives up a trip seven weeks ahead does not cancel the booking', async () => {
  const [operator, driver, rider] = [
    await world.operator(),
    await world.driver(),
    await world.rider(),
  ];
  const { id } = await world.book(rider, { scheduledFor: world.in(49 * 86_400) });
  await operator.post(`/trips/${id}/assign`, { driverId: driver.id });
  const answer = await driver.post(`/trips/${id}/cancel`, { reason: 'A wedding' });
  assert.deepEqual([answer.status, answer.driverId, answer.rider], ['scheduled', null, null]);
  await refused(driver.get(`/trips/${id}`), 'not_found');
});

const LOSSES = {
  'a shift that is removed': (driver) => driver.delete(`/shifts/${driver.shift.id}`),
  'a shift that is cut short': (driver) =>
    put(driver, '/shifts/day', {
      date: '2027-01-15',
      kind: 'hours',
      from: '06:00',
      to: '13:00',
      base: COMBLOUX,
    }),
  'a suspension': async ({ id }) =>
    (await world.operator()).post(`/drivers/${id}/suspension`, { suspended: true }),
  'papers that expire first': (driver) => driver.patch('/me/papers', { insurance: '2027-01-14' }),
};

for (const [cause, lose] of Object.entries(LOSSES)) {
  test(`after ${cause}, a confirmed trip goes to another driver`, async () => {
    const [near, far] = [await onShift(COMBLOUX, 15), await onShift(ANNECY, 15)];
    const trip = await bookOn(15, '12:00');
    await near.confirm();
    await lose(near);
    assert.deepEqual([await tripIdsOf(far), (await trip.now()).driverId], [[trip.id], null]);
  });
}

test('a changed trip keeps its driver while it fits, and displaces no other', async () => {
  const driver = await onShift(MEGEVE, 15);
  const [first, second] = [await bookOn(15, '08:00'), await bookOn(15, '14:00')];
  const moveTo = async (time) => {
    const quote = await first.rider.post('/quotes', {
      pickup: MEGEVE,
      drop: CHAMONIX,
      scheduledFor: on(15, time),
    });
    return first.rider.patch(`/trips/${first.id}`, { quoteId: quote.id });
  };
  assert.equal((await moveTo('09:00')).standing, 'planned');
  assert.equal((await moveTo('14:00')).standing, 'no_car');
  assert.deepEqual(await tripIdsOf(driver), [second.id]);
});

test('the stays of a trip with stops keep its car', async () => {
  await onShift(MEGEVE, 30);
  const rider = await world.rider();
  const stops = [{ ...CHAMONIX, stayMin: 240 }];
  const quote = await rider.post('/quotes', {
    pickup: MEGEVE,
    drop: MEGEVE,
    stops,
    scheduledFor: on(30, '08:00'),
  });
  await world.book(rider, { quoteId: quote.id });
  const availableAt = async (time) => (await quoteOn(30, time)).fares.sedan.available;
  assert.deepEqual([await availableAt('12:00'), await availableAt('14:00')], [false, true]);
});

test('bookings and shifts that arrive together never share a car', async () => {
  const riders = await Promise.all(Array.from({ length: 6 }, () => world.rider()));
  const drivers = [await onShift(MEGEVE, 15)];
  const booking = riders.map((rider) => world.book(rider, { scheduledFor: on(15, '12:00') }));
  drivers.push(await onShift(COMBLOUX, 15));
  await Promise.all(booking);
  await world.advance(120);
  for (const driver of drivers) assert.equal((await driver.held()).length, 1);
});
