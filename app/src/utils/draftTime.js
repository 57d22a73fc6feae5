import { scheduleRefusal } from '#rules/booking.js';
import { exitMinutes, pickupAfterLanding } from '#rules/flights.js';
import { after, HOUR, MINUTE } from '#rules/time.js';

const TIME_STEP = 15 * MINUTE;

export const roundUpTime = (instant) =>
  new Date(Math.ceil(new Date(instant) / TIME_STEP) * TIME_STEP).toISOString();

export const airportKey = (airport) => (airport ? `${airport.end} ${airport.code}` : null);

const meetsFlight = (key) => Boolean(key?.startsWith('pickup'));

/** The changes that turn a trip for now into a scheduled one, an hour or so ahead. */
export const scheduledSoon = (now, { flightAt } = {}) => ({
  timing: meetsFlight(flightAt) ? 'land' : 'leave',
  time: roundUpTime(after(now, HOUR)),
});

/** The pickup time that the draft asks for. For an arrival time, the server works it out. */
export function pickupTimeOf(booking) {
  const { timing, time } = booking;
  if (timing === 'now' || !time) return null;
  return timing === 'land' ? pickupAfterLanding(time, booking).toISOString() : time;
}

/** The changes that give the same pickup by its time, or by the landing before it. */
export const byPickup = (booking) => ({ timing: 'leave', time: pickupTimeOf(booking) });

export function byLanding(booking) {
  const pickupAt = pickupTimeOf(booking);
  const time = pickupAt && after(pickupAt, -exitMinutes(booking) * MINUTE).toISOString();
  return { timing: 'land', time };
}

/** The changes for a draft whose airport is now `key`. A flight belongs to its airport. */
export function forAirport(booking, key) {
  const retime = meetsFlight(key) ? byLanding : byPickup;
  return {
    flightAt: key,
    flightNumber: '',
    ...(booking.timing !== 'now' && retime(booking)),
  };
}

/** The refusal key for the draft's time, or null. The picker gives null for a skipped time. */
export function timeProblem(booking, now) {
  if (booking.timing === 'now') return null;
  const time = pickupTimeOf(booking);
  if (!time) return 'skipped_time';
  // The server knows the earliest arrival, and lets a trip that is being changed keep its time.
  if (booking.timing === 'arrive' || time === booking.changing?.scheduledFor) return null;
  return scheduleRefusal(time, now);
}
