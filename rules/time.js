import { DateTime } from 'luxon';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Night, scheduling and weeks use this zone, wherever the phone or the server is. */
export const ALPINE_ZONE = 'Europe/Paris';

/** `instant` (a Date, an ISO string or epoch milliseconds) moved by `ms`. */
export const after = (instant, ms) => new Date(new Date(instant).getTime() + ms);

/** Milliseconds from one instant to another: negative when `to` comes first. */
export const msBetween = (from, to) => new Date(to) - new Date(from);

/** The times that we propose are round. */
export const PICKUP_STEP = 5 * MINUTE;
export const roundedDown = (instant) => new Date(Math.floor(instant / PICKUP_STEP) * PICKUP_STEP);
export const roundedUp = (instant) => new Date(Math.ceil(instant / PICKUP_STEP) * PICKUP_STEP);

export const inAlps = (instant) => DateTime.fromJSDate(new Date(instant), { zone: ALPINE_ZONE });

export function isNight(instant) {
  const { hour } = inAlps(instant);
  return hour >= 22 || hour < 6;
}

/**
 * The instant that Alpine clocks show as the given wall time. A time that the spring change skips
 * gives null, and one that the autumn change repeats gives the first.
 */
export function fromAlpineClock({ year, month, day, hour, minute }) {
  const time = DateTime.fromObject({ year, month, day, hour, minute }, { zone: ALPINE_ZONE });
  if (!time.isValid || time.hour !== hour) return null;
  return DateTime.min(...time.getPossibleOffsets()).toJSDate();
}
