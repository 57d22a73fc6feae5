// Quick questions about one trip and a plan as it stands. `days` are `{ shift, trips }`, and
// `travel` is as for walkDay.
import { inDayOrder, isFirm, suits, walkDay, withTrip } from '#rules/day.js';
import { punctualityCost, SNOW_BUFFER, WEIGHTS } from './costs.js';

const mayTake = (days, day, trip) => suits(days[day].shift, trip) && !trip.excluded?.includes(day);
const lateMinutes = ({ legs, home }) => legs.reduce((sum, { late }) => sum + late, home.late);

function costOf({ legs, empty }, travel, buffer) {
  let cost = empty;
  let ride = 0;
  for (const leg of legs) {
    const { from, to, at, driving } = leg.trip;
    cost += punctualityCost(WEIGHTS, leg.slack - leg.late, buffer * (ride + leg.empty));
    ride = driving ?? travel(from, to, at);
  }
  return cost;
}

/** Rules out most days at a glance, asking for no drive or for two. */
function hasGapFor(shift, trips, trip, travel) {
  const freeAt = trip.at + trip.busy;
  if (trip.at < shift.from || freeAt > shift.to) return false;
  let [place, since, goal, dueAt] = [shift.start ?? shift.base, shift.from, shift.base, shift.to];
  for (const other of trips) {
    if (inDayOrder(other, trip) > 0) {
      [goal, dueAt] = [other.from, other.at];
      break;
    }
    [place, since] = [other.to, other.at + other.busy];
  }
  return (
    since <= trip.at &&
    freeAt <= dueAt &&
    since + travel(place, trip.from, trip.at) <= trip.at &&
    freeAt + travel(trip.to, goal, dueAt === shift.to ? freeAt : dueAt) <= dueAt
  );
}

/** The walk of a day with one more trip, or null if that trip is late or makes anything worse. */
function walkWith({ shift, trips }, trip, travel) {
  if (!hasGapFor(shift, trips, trip, travel)) return null;
  const after = walkDay(shift, withTrip(trips, trip), travel);
  if (!after.broken) return after;
  if (after.driving === Infinity || after.legs.find((leg) => leg.trip === trip).late) return null;
  const before = walkDay(shift, trips, travel);
  const isNoWorse =
    lateMinutes(after) <= lateMinutes(before) &&
    after.driving <= Math.max(shift.maxDriving, before.driving);
  return isNoWorse ? after : null;
}

function cheapestDay(days, trip, travel, buffer, taken) {
  let best = { day: null, cost: Infinity };
  for (let day = 0; day < days.length; day++) {
    const after =
      mayTake(days, day, trip) && !taken.includes(day) && walkWith(days[day], trip, travel);
    if (!after) continue;
    const before = walkDay(days[day].shift, days[day].trips, travel);
    const cost = costOf(after, travel, buffer) - costOf(before, travel, buffer);
    if (cost < best.cost) best = { day, cost };
  }
  return best.day;
}

/**
 * The day in which a trip costs least, as `{ day, moves }`, or null. When none has room, up to
 * `ejections` other trips may each give way to the one before: `moves` lists them as
 * `{ trip, from, to }`. The search is breadth first, so the chain is a shortest one.
 */
export function bestInsertion(days, trip, travel, { buffer = SNOW_BUFFER, ejections = 0 } = {}) {
  const ejected = new Set();
  const chains = [{ trip, from: null, moves: [] }];
  for (const { trip: homeless, from, moves } of chains) {
    const taken = moves.map(({ to }) => to);
    const movesTo = (to) => [...moves, { trip: homeless, from, to }];
    const free = cheapestDay(days, homeless, travel, buffer, taken);
    if (free !== null) {
      const [first, ...others] = movesTo(free);
      return { day: first.to, moves: others };
    }
    if (moves.length === ejections) continue;
    days.forEach(({ shift, trips }, day) => {
      if (!mayTake(days, day, homeless) || taken.includes(day)) return;
      for (const other of trips) {
        if (isFirm(other) || ejected.has(other)) continue;
        const rest = trips.filter((kept) => kept !== other);
        if (!walkWith({ shift, trips: rest }, homeless, travel)) continue;
        ejected.add(other);
        chains.push({ trip: other, from: day, moves: movesTo(day) });
      }
    });
  }
  return null;
}

/** The spans of pickup times at which a trip fits between a day's others, driving limit aside. */
function openings({ shift, trips }, trip, travel) {
  const { legs } = walkDay(shift, trips, travel);
  return [...trips, { from: shift.base, at: shift.to }].map((next, i) => {
    const place = i > 0 ? trips[i - 1].to : (shift.start ?? shift.base);
    const freeAt = i > 0 ? legs[i - 1].freeAt : shift.from;
    return {
      first: freeAt + travel(place, trip.from, trip.at),
      last: next.at - travel(trip.to, next.from, next.at) - trip.busy,
    };
  });
}

/** The nearest multiples of `step` before and after a trip's time at which it fits, or nulls. */
export function nearestTimes(days, trip, travel, options = {}) {
  const { step = 5, within = 360, notBefore = -Infinity } = options;
  const nearest = { earlier: null, later: null };
  days.forEach((day, index) => {
    if (!mayTake(days, index, trip)) return;
    if (day.shift.to < trip.at - within || day.shift.from > trip.at + within) return;
    for (const opening of openings(day, trip, travel)) {
      const first = Math.max(opening.first, trip.at - within, notBefore);
      const last = Math.min(opening.last, trip.at + within);
      const fits = (at) => first <= at && at <= last && walkWith(day, { ...trip, at }, travel);
      const earlier = step * Math.floor(Math.min(last, trip.at - 1) / step);
      const later = step * Math.ceil(Math.max(first, trip.at + 1) / step);
      if (earlier > (nearest.earlier ?? -Infinity) && fits(earlier)) nearest.earlier = earlier;
      if (later < (nearest.later ?? Infinity) && fits(later)) nearest.later = later;
    }
  });
  return nearest;
}
