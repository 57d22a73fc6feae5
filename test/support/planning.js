import { confirmAll } from './roadDriver.js';

export const MOUTIERS = { address: 'Moûtiers', lat: 45.4862, lng: 6.5314 };
export const VAL_THORENS = { address: 'Val Thorens', lat: 45.2979, lng: 6.58 };

/** An Alpine clock time in January 2027. A world starts on the 13th at 10:00. */
export const on = (day, time) => new Date(`2027-01-${day}T${time}:00+01:00`);

export const minutesBetween = (from, to) => (new Date(to) - new Date(from)) / 60_000;

/** Shifts, bookings and the passing of time, for tests of the plan. */
export function planning(world) {
  /** A driver with a shift from `base` on `day`. */
  async function onShift(base, day, { from = '06:00', to = '19:00', ...options } = {}) {
    const driver = await world.driver(options);
    const shift = await driver.post('/shifts', { from: on(day, from), to: on(day, to), base });
    return {
      ...driver,
      shift,
      confirm: () => confirmAll(driver),
      held: async () => (await driver.get('/reservations')).reservations,
    };
  }

  /** A booking by a new rider. `now()` is the trip as they see it. */
  async function bookOn(day, time, options) {
    const rider = await world.rider();
    const trip = await world.book(rider, { scheduledFor: on(day, time), ...options });
    return { ...trip, rider, now: () => rider.get(`/trips/${trip.id}`) };
  }

  /** Moves the clock on in steps, with these drivers reporting from where they are. */
  async function waitUntil(instant, drivers, stepMin = 4) {
    while (world.now() < instant) {
      await world.setClock(Math.min(instant, world.in(stepMin * 60)));
      for (const driver of drivers) await driver.ping();
    }
  }

  async function alertsOn({ id }) {
    const { alerts } = await (await world.operator()).get('/alerts');
    return alerts.filter(({ tripId }) => tripId === id).map(({ kind }) => kind);
  }

  const nextOf = async (driver) => (await driver.get('/me/days')).next;

  return { onShift, bookOn, waitUntil, alertsOn, nextOf };
}

export const tripIdsOf = async (driver) => (await driver.held()).map(({ tripId }) => tripId);
