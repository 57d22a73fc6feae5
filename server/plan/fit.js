import { max } from 'd3-array';
import { ON_TIME_MIN } from '#rules/day.js';
import { allLegs, daysOf, findLeg } from './days.js';
import { bar, dayTripOf } from './dayTrip.js';
import { hasEnded } from './eligibility.js';
import { toInstant } from './minutes.js';
import { FINAL_ENDINGS } from './tables.js';

// How one trip would sit in one driver's diary, shift or no shift: for operators, offers and changes.

/** Nothing overrides these. */
const REFUSED = ['papers', 'class', 'seats', 'on_trip', 'busy', 'no_road'];

/** The trip as it would be with this driver: reserved if it is still scheduled, else theirs at once. */
function asGiven(record, now) {
  const given = { ...record, cutOff: false, sighting: null };
  if (record.status !== 'scheduled')
    return { ...given, status: 'accepted', statusAt: toInstant(now) };
  return { ...given, reservation: { status: 'confirmed', exemption: 'chosen', givenAt: now } };
}

/** The reserved trip that cannot stay beside the given one: one that it delays, or that delays it. */
function firstClash(days, { day, leg }, lateBefore) {
  const previous = day.legs[day.legs.indexOf(leg) - 1];
  if (previous && leg.late > ON_TIME_MIN) return previous;
  return days
    .flatMap(({ legs }) => legs)
    .find(
      (other) => other !== leg && other.late > Math.max(ON_TIME_MIN, lateBefore.get(other.trip.id)),
    );
}

function flawOf({ day, leg }, displaced, delays) {
  const { hours, driver, shift } = day;
  const { trip } = leg;
  if (leg.empty === Infinity) return 'no_road';
  if (leg.late > ON_TIME_MIN && day.current && leg !== day.current) return 'busy';
  if (displaced.length > 0) return 'displaces';
  if (hasEnded(trip, driver, FINAL_ENDINGS)) return 'declined';
  if (delays > 0 || (trip.record.scheduledFor && leg.late > 0)) return 'late';
  if (leg === day.current) return null;
  if (day.isAbsent) return 'absent';
  if (!hours || trip.at - leg.empty < hours.from || trip.at > hours.to) return 'no_shift';
  if (day.home.late > 0) return 'shift_end';
  return day.driving > shift.maxDriving ? 'driving' : null;
}

/**
 * Answers `{ reason, assignable, upgrade, displaced, delays, day, leg }`. `reason` is null for a trip
 * that fits. `displaced` are the reserved trips that would have to go, and `delays` the most minutes
 * that any would be held up if none went. `day` and `leg` are as they would be once they had gone.
 */
export function fitOf(diary, record, conditions) {
  const { driver } = diary;
  const upgrade = driver.vehicle?.class === 'van' && record.vehicleClass === 'sedan';
  const refused = (reason) => ({ reason, assignable: false, upgrade, displaced: [], delays: 0 });
  const given = asGiven(record, conditions.now);
  const barred = bar(driver, dayTripOf(given, conditions));
  if (barred) return refused(barred);
  let others = diary.trips.filter(({ id }) => id !== record.id);
  const before = daysOf({ ...diary, trips: others }, conditions);
  if (given.status === 'accepted' && before.some(({ current }) => current))
    return refused('on_trip');

  const lateBefore = new Map(before.flatMap(allLegs).map(({ trip, late }) => [trip.id, late]));
  const displaced = [];
  let delays;
  for (;;) {
    const days = daysOf({ ...diary, trips: [...others, given] }, conditions);
    const place = findLeg(days, record.id);
    delays ??= max(days.flatMap(allLegs), ({ trip, late }) => late - lateBefore.get(trip.id)) ?? 0;
    const clash = place.leg.empty < Infinity && firstClash(days, place, lateBefore);
    if (!clash) {
      const reason = flawOf(place, displaced, delays);
      return {
        reason,
        assignable: !REFUSED.includes(reason),
        upgrade,
        displaced,
        delays,
        ...place,
      };
    }
    displaced.push(clash.trip);
    others = others.filter(({ id }) => id !== clash.trip.id);
  }
}

/** A reservation that a person makes needs this unless the plan could have made it. */
export const exemptionFor = ({ reason, upgrade }) => (reason || upgrade ? 'chosen' : null);
