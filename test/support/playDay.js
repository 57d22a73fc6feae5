import { greatestIndex, max, min } from 'd3-array';
import { ON_TIME_MIN } from '#rules/day.js';
import { MINUTE } from '#rules/time.js';
import { CLOSED, onSaturday } from './changeover.js';
import { confirmAll, createRoadDriver } from './roadDriver.js';

const DAY_MIN = 24 * 60;
const OVERTIME_MIN = 4 * 60;

async function bookAll(world, transfers) {
  const bookings = [];
  for (const { at, pickup, drop, isArrival } of transfers) {
    const rider = await world.rider();
    const options = { pickup, drop, scheduledFor: onSaturday(at), vehicleClass: 'van' };
    bookings.push({ at, isArrival, rider, id: (await world.book(rider, options)).id });
  }
  return bookings;
}

async function hire(world, vans, driving) {
  const drivers = [];
  for (const van of vans) {
    const { base, from, to } = van;
    const client = await world.driver({ name: `Van ${drivers.length}`, vehicle: { class: 'van' } });
    await client.post('/shifts', { from: onSaturday(from), to: onSaturday(to), base });
    drivers.push({ ...van, client, ...createRoadDriver(world, client, { base, ...driving }) });
  }
  return drivers;
}

/** Each is reported between three hours and one hour before the pickup that it moves. */
function delayFlights(bookings, count, { between }) {
  return bookings
    .filter(({ isArrival }) => isArrival)
    .slice(0, count)
    .map((booking, i) => ({
      ...booking,
      toldAt: booking.at - between(60, 180),
      scheduledFor: onSaturday(booking.at + 30 + 15 * (i % 6)),
    }));
}

async function countOutcomes(bookings) {
  const trips = await Promise.all(bookings.map(({ rider, id }) => rider.get(`/trips/${id}`)));
  const news = await Promise.all(bookings.map(({ rider }) => rider.get('/notifications')));
  const told = news.flatMap(({ notifications }) => notifications.map(({ type }) => type));
  const lateMinutes = trips
    .filter(({ status }) => status === 'completed')
    .map(
      ({ arrivedAt, scheduledFor }) => (Date.parse(arrivedAt) - Date.parse(scheduledFor)) / MINUTE,
    );
  const late = lateMinutes.filter((minutes) => minutes > ON_TIME_MIN);
  return {
    onTime: lateMinutes.length - late.length,
    late,
    lost: trips.length - lateMinutes.length,
    driverChanges: told.filter((type) => type === 'driver_changed').length,
    trips,
  };
}

/**
 * Plays a changeover.js day through the public API, with no operator, and counts its pickups. Nobody
 * tells the server how slow the roads are, or that a driver will not come.
 */
export async function playDay(world, { transfers, vans, slowness, random }, options = {}) {
  const { stepMin = 2, bookedAheadMin = 21 * DAY_MIN, shiftsFirst = true, evenSpeed } = options;
  const { lateFlights = 0, busiestAbsent = false } = options;
  const opensAt = min(vans, ({ from }) => from);
  await world.setClock(onSaturday(opensAt - bookedAheadMin));
  const driving = { slowness, evenSpeed, closed: CLOSED };
  const early = shiftsFirst && (await hire(world, vans, driving));
  const bookings = await bookAll(world, transfers);
  const drivers = early || (await hire(world, vans, driving));

  await world.setClock(onSaturday(Math.max(opensAt - bookedAheadMin, -2 * DAY_MIN - 60)));
  const held = await Promise.all(drivers.map(({ client }) => confirmAll(client)));
  if (busiestAbsent) drivers.splice(greatestIndex(held.map(({ length }) => length)), 1);

  const delays = delayFlights(bookings, lateFlights, random);
  for (let now = opensAt; now <= max(vans, ({ to }) => to) + OVERTIME_MIN; now += stepMin) {
    await world.setClock(onSaturday(now));
    for (const { rider, id, toldAt, scheduledFor } of delays) {
      if (now <= toldAt && toldAt < now + stepMin)
        await rider.post(`/trips/${id}/delay`, { scheduledFor });
    }
    const working = drivers.filter(
      ({ from, to, isBusy }) => (from <= now && now <= to) || isBusy(),
    );
    await Promise.all(working.map((driver) => driver.step()));
  }
  return countOutcomes(bookings);
}
