import { least, sum } from 'd3-array';
import { inDayOrder, walkDay } from '#rules/day.js';
import { WITH_DRIVER } from '#rules/tripStates.js';
import { dayTripOf, isSilent, legUnderWay } from './dayTrip.js';
import { NEAR_SHIFT_MIN } from './diaries.js';
import { toMinute } from './minutes.js';
import { isUp, timeLegs } from './timetable.js';

/**
 * @typedef {object} Day One driver's shift, or a run of trips that they hold outside any.
 * @property {object} driver
 * @property {?{ from: number, to: number }} hours The shift as it was entered.
 * @property {import('#rules/day.js').Shift} shift What is left of it, from where the car is free.
 * @property {import('#rules/day.js').DayTrip[]} trips Those reserved in it, in order.
 * @property {object[]} legs The same, timed: see timetable.js.
 * @property {object} [current] The leg of the trip under way.
 * @property {object[]} done
 * @property {object[]} cutOff Reserved trips that a closure keeps from being driven.
 * @property {boolean} isLive The real car, and no longer the plan, says how the day goes.
 */

/** Outside a shift, trips with a longer gap between them are separate days. */
const SAME_DAY_GAP_MIN = 8 * 60;
/** From this long before a shift, the day starts where the car is, and not at its base. */
const WARM_UP_MIN = 60;

const isUnderWay = ({ record }) => WITH_DRIVER.includes(record.status);
const endOf = ({ record }) => toMinute(record.endedAt);

function minutesTaken(trip, now) {
  if (trip.record.endedAt) return { from: toMinute(trip.record.startedAt), to: endOf(trip) };
  if (isUnderWay(trip)) return { from: now, to: Math.max(now, trip.at + trip.busy) };
  return { from: trip.at, to: trip.at + trip.busy };
}

function groupTrips(shifts, trips, now) {
  const groups = shifts.map((hours) => ({ hours, from: hours.from, to: hours.to, trips: [] }));
  for (const trip of trips) {
    const taken = minutesTaken(trip, now);
    const gapTo = ({ from, to }) => Math.max(from - taken.to, taken.from - to);
    const isNear = (group) => gapTo(group) < (group.hours ? NEAR_SHIFT_MIN : SAME_DAY_GAP_MIN);
    const near = groups.filter(isNear);
    const inShifts = near.filter(({ hours }) => hours);
    const group = least(inShifts, gapTo) ?? near[0];
    if (!group) groups.push({ hours: null, ...taken, trips: [trip] });
    else group.trips.push(trip);
    if (group && !group.hours) group.to = Math.max(group.to, taken.to);
  }
  return groups.sort((a, b) => a.from - b.from);
}

/** Where an idle car is: where it last reported, unless that is older than what else we know. */
function placeOfCar({ driver: { car }, hours, done, trips }, base, { travel, now }) {
  const last = done.at(-1);
  const knownSince = last ? endOf(last) : (hours?.from ?? -Infinity) - WARM_UP_MIN;
  // A parked car can leave in either direction.
  const parked = car?.at && car.at >= knownSince && { ...car, heading: null };
  if (parked && travel(parked, base ?? trips[0]?.from, now) < Infinity) return parked;
  return last?.to ?? base;
}

function minutesDriven({ done, current }, base, { travel, now }) {
  const driven = current ? [...done, current.trip] : done;
  const drives = driven.flatMap((trip, i) => [
    trip.driving,
    travel(driven[i - 1]?.to ?? base, trip.from, now),
  ]);
  return sum(drives.filter(Number.isFinite));
}

/** The earliest that the day's next drive may begin, however long ago that is. */
function earliestStart({ hours, current, trips: [first] }, start, before, { travel, snowMargin }) {
  let opensAt = hours?.from ?? -Infinity;
  // A trip that a person chose to give before the shift brings its start forward.
  if (first?.reservation.exemption === 'chosen') {
    const empty = travel(start, first.from, first.at);
    if (first.at - empty < opensAt) opensAt = first.at - Math.ceil(empty * (1 + snowMargin));
  }
  const busyUntil = current?.freeAt ?? (before?.isBusy ? before.home.arriveAt : -Infinity);
  return Math.max(opensAt, busyUntil < Infinity ? busyUntil : -Infinity);
}

function dayOf({ hours, trips: all }, driver, before, conditions) {
  const { now, limits, travel, paceAt } = conditions;
  const reserved = all.filter(({ record }) => record.status === 'scheduled');
  const underWay = all.find(isUnderWay);
  const day = {
    driver,
    hours,
    trips: reserved.filter(({ record }) => !record.cutOff),
    cutOff: reserved.filter(({ record }) => record.cutOff),
    done: all.filter(({ record }) => record.endedAt).sort((a, b) => endOf(a) - endOf(b)),
    current: underWay && legUnderWay(underWay, driver.car, conditions),
  };
  const [first] = day.trips;
  const base = hours && { ...hours.base, kind: 'base' };
  const start = underWay?.to ?? placeOfCar(day, base, conditions);
  const earliest = earliestStart(day, start, before, conditions);
  const mustLeaveAt = first ? first.at - travel(start, first.from, first.at) : Infinity;
  day.isUp = isUp(day, mustLeaveAt, now);
  // A driver who was up and has no signal is taken to have left on time.
  const mayHaveLeft = day.isUp && first?.hold === 'confirmed' && isSilent(driver.car, now);
  const idleFrom = mayHaveLeft ? Math.max(driver.car?.heardAt ?? now, mustLeaveAt) : now;
  const pace = paceAt(hours?.from ?? now);
  day.shift = {
    base,
    start,
    from: Math.max(earliest, Math.min(idleFrom, now)),
    to: hours?.to ?? Infinity,
    // The limit is on the router's minutes, so that snow takes no trip away that it does not delay.
    maxDriving: hours
      ? Math.floor(limits.maxDrivingMin * pace) - minutesDriven(day, base, conditions)
      : Infinity,
    class: driver.vehicle?.class,
    seats: driver.vehicle?.seats,
  };
  const walk = walkDay(day.shift, day.trips, travel);
  return Object.assign(day, walk, timeLegs(day, walk.legs, earliest, conditions), {
    isBusy: Boolean(first ?? underWay),
    isLive: !hours || Boolean(underWay) || pace > 1 || now >= hours.from - WARM_UP_MIN,
  });
}

/** @returns {Day[]} The days of a diary, in order. */
export function daysOf({ driver, shifts, trips }, conditions) {
  const dayTrips = trips.map((record) => dayTripOf(record, conditions)).sort(inDayOrder);
  const days = [];
  for (const group of groupTrips(shifts, dayTrips, conditions.now))
    days.push(dayOf(group, driver, days.at(-1), conditions));
  return days;
}

/** The leg under way, then those to come. */
export const allLegs = ({ current, legs }) => (current ? [current, ...legs] : legs);

/** Where a trip is among some days, as `{ day, leg }`, both undefined if it is in none. */
export function findLeg(days, tripId) {
  for (const day of days) {
    const leg = allLegs(day).find(({ trip }) => trip.id === tripId);
    if (leg) return { day, leg };
  }
  return {};
}
