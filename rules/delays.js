import { DAY, MINUTE, msBetween } from './time.js';

export const MAX_FLIGHT_DELAY = DAY;

/** A scheduled trip's pickup time before any late flight moved it. */
export const bookedFor = (trip) => new Date(trip.delayedFrom ?? trip.scheduledFor);

export const delayMinutes = (trip) =>
  Math.round(msBetween(bookedFor(trip), trip.scheduledFor) / MINUTE);

/** Whether a late flight can move this trip, as the API shows it. */
export const meetsFlight = (trip) =>
  Boolean(trip.scheduledFor) && trip.airport?.end === 'pickup' && !trip.startedAt && !trip.endedAt;
