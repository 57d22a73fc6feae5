import { toMinute } from './minutes.js';

/** A car aims to be at the kerb this long before the pickup, on top of its margin for snow. */
const KERB_MIN = 5;
/** On roads that are already slower than the margin for snow, this much is kept beyond their pace. */
const LEAST_MARGIN = 0.1;
/** For a car that has no base and has never said where it is. */
const UNKNOWN_DRIVE_MIN = 45;
/** Another car may need this long to reach a pickup, however near to it the planned driver lives. */
const REPLACEMENT_MIN = 120;
/** A driver has this long from being given a trip, or reminded of it, to go online. */
export const NOTICE_MIN = 15;
const GRACE_MIN = 5;
/** A phone that died while online never says so. A longer silence is no tunnel or gorge. */
export const LONGEST_DEAD_ZONE_MIN = 30;

/** A trip that is still open this long after it should have ended is no sign that its driver is at work. */
const FORGOTTEN_MIN = 3 * 60;

const isForgotten = ({ trip, empty }, now) =>
  now > Math.max(trip.at, toMinute(trip.record.statusAt) + empty) + trip.busy + FORGOTTEN_MIN;

/** Whether a driver is at work. Silence on a trip, or since it was time to leave, is not absence. */
export function isUp({ driver: { car }, current, done }, mustLeaveAt, now) {
  if (current && !isForgotten(current, now)) return true;
  if (!car?.online) return false;
  const lastTapAt = done.length > 0 ? toMinute(done.at(-1).record.endedAt) : -Infinity;
  return Math.max(car.heardAt, lastTapAt) >= Math.min(now, mustLeaveAt) - LONGEST_DEAD_ZONE_MIN;
}

export function timeToLeave({ at }, empty, { paceAt, snowMargin }) {
  const pace = paceAt(at);
  return at - KERB_MIN - Math.ceil((empty / pace) * Math.max(1 + snowMargin, pace + LEAST_MARGIN));
}

/**
 * Adds to a day's walked legs when to leave, by when to be online, and whether the link is `tight`:
 * short of the slack that snow would take. From `absentAt`, a driver who is not up is absent.
 */
export function timeLegs(day, walked, earliest, conditions) {
  const { now, limits, snowMargin } = conditions;
  const { driver, hours, shift, current, done } = day;
  const legs = walked.map((leg, i) => {
    const { trip } = leg;
    const before = walked[i - 1] ?? current;
    const notBefore = i > 0 ? before.freeAt : earliest;
    const empty = i > 0 || shift.start ? leg.empty : UNKNOWN_DRIVE_MIN;
    const leaveAt = Math.max(notBefore, timeToLeave(trip, empty, conditions));
    const wanted = Math.min(
      leaveAt - limits.onlineLeadMin,
      before || done.length > 0 ? Infinity : trip.at - REPLACEMENT_MIN,
    );
    const fair = Math.max(wanted, hours?.from ?? -Infinity, trip.reservation.givenAt + NOTICE_MIN);
    const tight = leg.slack < snowMargin * (leg.empty + (before?.trip.driving ?? 0));
    return { ...leg, leaveAt, onlineBy: Math.min(fair, leaveAt), tight };
  });
  const [first] = legs;
  const dueAt = first && Math.max(first.onlineBy, first.trip.reservation.givenAt) + GRACE_MIN;
  const hasLostATrip =
    driver.lastAbsentAt >= hours?.from && !(driver.car?.heardAt >= driver.lastAbsentAt);
  const absentAt = Math.min(dueAt ?? Infinity, hasLostATrip ? driver.lastAbsentAt : Infinity);
  return { legs, absentAt, isAbsent: !day.isUp && absentAt <= now };
}
