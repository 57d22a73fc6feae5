// A driver's day. Times are minutes on any one origin, and a place is whatever `travel` accepts.

/**
 * @typedef {object} Shift
 * @property {*} base Where the day ends, and where it begins unless `start` is given.
 * @property {*} [start] Where the car is at `from`.
 * @property {number} from The earliest that the car can leave.
 * @property {number} to When it must be back at its base.
 * @property {number} maxDriving Minutes at the wheel that are left, empty or not.
 * @property {string} class
 * @property {number} seats
 */

/**
 * @typedef {object} DayTrip
 * @property {*} from
 * @property {*} to
 * @property {number} at The pickup time.
 * @property {number} busy Minutes from the pickup until the car is free at `to`.
 * @property {number} [driving] Minutes at the wheel, when not those of the direct drive.
 * @property {string} class
 * @property {number} passengers
 * @property {'proposed' | 'confirmed' | 'pinned' | 'underWay'} [hold] How firmly it is in its day.
 */

/** A pickup is on time up to this many minutes late. */
export const ON_TIME_MIN = 5;

export const suits = (shift, trip) => shift.class === trip.class && shift.seats >= trip.passengers;

/** Whether a trip's driver counts on it. */
export const isFirm = ({ hold }) => hold != null && hold !== 'proposed';

/** The order of a day's trips: the one under way, then by pickup time. */
export const inDayOrder = (a, b) =>
  (b.hold === 'underWay') - (a.hold === 'underWay') || a.at - b.at;

export const withTrip = (trips, trip) => [...trips, trip].sort(inDayOrder);

function emptyDrive(freeAt, empty, dueAt) {
  const arriveAt = freeAt + empty;
  return {
    empty,
    leaveAt: dueAt - empty,
    arriveAt,
    slack: Math.max(0, dueAt - arriveAt),
    late: Math.max(0, arriveAt - dueAt),
  };
}

function firstBrokenRule(shift, legs, home, driving) {
  for (const { trip, late, freeAt } of legs) {
    if (freeAt === Infinity) return { rule: 'no_road', trip, by: Infinity };
    if (late > 0) return { rule: 'late', trip, by: late };
  }
  if (driving === Infinity) return { rule: 'no_road', by: Infinity };
  if (home.late > 0) return { rule: 'shift_end', by: home.late };
  return driving > shift.maxDriving ? { rule: 'driving', by: driving - shift.maxDriving } : null;
}

/**
 * Walks a shift through its trips and back to its base. Each leg has the empty drive before its
 * trip, the latest time to leave, the earliest arrival, and the slack or the lateness, which is
 * carried forward. `broken` is the first rule that the day breaks, or null.
 *
 * @param {Shift} shift
 * @param {DayTrip[]} trips In the order driven.
 * @param {(from: *, to: *, at: number) => number} travel Minutes at about that time, or Infinity.
 */
export function walkDay(shift, trips, travel) {
  let place = shift.start ?? shift.base;
  let freeAt = shift.from;
  let empty = 0;
  let loaded = 0;
  const legs = trips.map((trip) => {
    const leg = emptyDrive(freeAt, travel(place, trip.from, trip.at), trip.at);
    const ride = trip.driving ?? travel(trip.from, trip.to, trip.at);
    place = trip.to;
    freeAt = ride === Infinity ? Infinity : trip.at + leg.late + trip.busy;
    empty += leg.empty;
    loaded += ride;
    leg.trip = trip;
    leg.freeAt = freeAt;
    return leg;
  });
  const home = emptyDrive(freeAt, travel(place, shift.base, Math.min(freeAt, shift.to)), shift.to);
  empty += home.empty;
  const driving = empty + loaded;
  return { legs, home, empty, driving, broken: firstBrokenRule(shift, legs, home, driving) };
}
