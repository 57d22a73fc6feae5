import { ON_TIME_MIN } from '#rules/day.js';
import { HOUR, MINUTE } from '#rules/time.js';

/** The part of a day that is drawn even when nothing happens in it. */
const USUAL_HOURS = { from: 7, to: 19 };
const PAST_MIDNIGHT = 3 * HOUR;

const ms = (instant) => new Date(instant).getTime();

/** When a leg's empty drive starts, and when its ride starts and ends, in epoch milliseconds. */
export function timesOf({ pickupAt, freeAt, lateMin, emptyMin }) {
  const from = ms(pickupAt) + (lateMin ?? 0) * MINUTE;
  return {
    leave: from - (emptyMin ?? 0) * MINUTE,
    booked: ms(pickupAt),
    from,
    to: Math.max(from, ms(freeAt)),
  };
}

/** @returns {'late' | 'tight' | null} */
export function linkOf({ status, lateMin, tight }) {
  if (status === 'done') return null;
  if (lateMin > ON_TIME_MIN) return 'late';
  return tight || lateMin > 0 ? 'tight' : null;
}

/** The whole hours that hold all of a day's work, and `now` if that is today. */
export function spanOf(day, now) {
  const [start, end] = [ms(day.from), ms(day.to)];
  const instants = [
    ...(now >= start && now < end ? [now] : []),
    start + USUAL_HOURS.from * HOUR,
    start + USUAL_HOURS.to * HOUR,
    ...day.drivers.flatMap(({ shifts }) => shifts.flatMap(({ from, to }) => [ms(from), ms(to)])),
    ...[...day.unplanned, ...day.drivers.flatMap(({ legs }) => legs)]
      .map(timesOf)
      .flatMap(({ leave, to }) => [leave, to]),
  ];
  return {
    from: Math.max(start - PAST_MIDNIGHT, Math.floor(Math.min(...instants) / HOUR) * HOUR),
    to: Math.min(end + PAST_MIDNIGHT, Math.ceil(Math.max(...instants) / HOUR) * HOUR),
  };
}

/** The trips that have no driver, as legs, on as few lines as keep them apart. */
export function lanesOf(unplanned) {
  const lanes = [];
  for (const trip of [...unplanned].sort((a, b) => ms(a.pickupAt) - ms(b.pickupAt))) {
    const leg = {
      tripId: trip.id,
      status: 'unplanned',
      pickupAt: trip.pickupAt,
      freeAt: trip.freeAt,
      trip,
    };
    const lane = lanes.find((legs) => ms(legs.at(-1).freeAt) <= ms(trip.pickupAt));
    if (lane) lane.push(leg);
    else lanes.push([leg]);
  }
  return lanes;
}

const isWorking = ({ shifts, legs }) => shifts.length + legs.length > 0;

/** Those who work that day come first. Names keep a row in its place while trips move. */
export const inRowOrder = (drivers) =>
  [...drivers].sort((a, b) => isWorking(b) - isWorking(a) || a.name.localeCompare(b.name));

export function totalsOf({ drivers, unplanned }) {
  const links = drivers.flatMap(({ legs }) => legs.map(linkOf));
  return {
    trips: links.length + unplanned.length,
    drivers: drivers.filter(isWorking).length,
    unplanned: unplanned.length,
    late: links.filter((link) => link === 'late').length,
    tight: links.filter((link) => link === 'tight').length,
  };
}
