import { fromAlpineClock, inAlps, MINUTE } from '#rules/time.js';

// The plan counts in whole minutes since 1970, and is kept by Alpine date (`YYYY-MM-DD`).

export const DAY_MIN = 24 * 60;

export const toMinute = (instant) => Math.floor(new Date(instant) / MINUTE);

export const toInstant = (minute) => (Number.isFinite(minute) ? new Date(minute * MINUTE) : null);

export const dateOf = (instant) => inAlps(instant).toISODate();

export function midnightOf(date) {
  const [year, month, day] = date.split('-').map(Number);
  return inAlps(fromAlpineClock({ year, month, day, hour: 0, minute: 0 }));
}

/** The minutes of a date, as `{ from, to }`. */
export function spanOf(date) {
  const midnight = midnightOf(date);
  return { from: toMinute(+midnight), to: toMinute(+midnight.plus({ days: 1 })) };
}
