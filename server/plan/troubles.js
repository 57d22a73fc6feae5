import { ON_TIME_MIN } from '#rules/day.js';
import { isSilent } from './dayTrip.js';
import { toMinute } from './minutes.js';
import { minutesStanding } from './pace.js';
import { isOwnTrip } from './snapshot.js';
import { NOTICE_MIN } from './timetable.js';

// What can be wrong with a trip of the plan. Each takes the `{ day, leg }` of ownLegs.

/** An absent driver loses the trips of the coming hours at once, and the rest if they stay away. */
const LOST_AT_ONCE_MIN = 4 * 60;
export const ALL_LOST_AFTER_MIN = 30;
const SLOW_TO_SET_OFF_MIN = 5;
const STALLED_MIN = 10;

/** Every leg that a plan was read for, with its day. */
export const ownLegs = (plan) =>
  plan.days.flatMap((day) =>
    [day.current, ...day.legs]
      .filter((leg) => leg && isOwnTrip(plan, leg.trip))
      .map((leg) => ({ day, leg, trip: leg.trip })),
  );

/** The scheduled trips of a plan that could be driven, and have no place. */
export const ownUnplaced = (plan) =>
  plan.unplaced.filter(
    (trip) => trip.record.status === 'scheduled' && !trip.record.cutOff && isOwnTrip(plan, trip),
  );

export const isWaiting = ({ trip }) => trip.record.status === 'scheduled';

export const isBeforePickup = ({ trip: { record } }) =>
  record.status !== 'in_progress' && (record.status !== 'arrived' || record.awayAtArrival);

export const isLate = (held) => isBeforePickup(held) && held.leg.late > ON_TIME_MIN;

export const isUnanswered = ({ trip }, now) =>
  trip.hold === 'proposed' && trip.reservation.answerBy <= now;

export const isAbandoned = ({ day, trip }, now) =>
  day.isAbsent && (trip.at - now <= LOST_AT_ONCE_MIN || now - day.absentAt >= ALL_LOST_AFTER_MIN);

/** For how long a driver who should be driving to a pickup has not been, or 0. */
export function minutesStalled(held, now) {
  const { day, leg, trip } = held;
  const { record } = trip;
  const hasTime = record.scheduledFor && leg.late === 0;
  if (!isBeforePickup(held) || !day.isUp || hasTime) return 0;
  if (isWaiting(held)) {
    const isNext = leg === day.legs[0] && !day.current && !isSilent(day.driver.car, now);
    const freeSince = day.done.length > 0 ? toMinute(day.done.at(-1).record.endedAt) : -Infinity;
    const minutes = now - Math.max(leg.leaveAt, trip.reservation.givenAt, freeSince);
    return isNext && trip.hold === 'confirmed' && minutes >= STALLED_MIN ? minutes : 0;
  }
  const standing = minutesStanding(record);
  if (record.status !== 'accepted') return leg.empty > 0 && standing >= STALLED_MIN ? standing : 0;
  const minutes = now - Math.max(toMinute(record.statusAt), record.sighting?.movedAt ?? 0);
  return minutes >= SLOW_TO_SET_OFF_MIN ? minutes : 0;
}

/**
 * The scheduled trips that the shifts fail, soonest first, as `{ trip, toBeat }`. Any online driver
 * who can be at the pickup before the minute `toBeat` is better than what they have.
 */
export function wantingCars(plan) {
  const { now } = plan;
  const held = ownLegs(plan)
    .filter(isWaiting)
    .map((held) => {
      const { trip, leg } = held;
      const isUnseen =
        trip.hold === 'proposed' && !held.day.isUp && now - trip.reservation.givenAt >= NOTICE_MIN;
      if (isUnseen || isAbandoned(held, now) || isUnanswered(held, now))
        return { trip, toBeat: Infinity };
      return isLate(held) && { trip, toBeat: leg.arriveAt - ON_TIME_MIN };
    });
  const unplaced = ownUnplaced(plan).map((trip) => ({ trip, toBeat: Infinity }));
  return [...held.filter(Boolean), ...unplaced].sort((a, b) => a.trip.at - b.trip.at);
}

const TIME_TO_OFFER_MIN = 20;

/** From how long before its pickup such a trip is offered: in time for the furthest car, in snow. */
export const earlyOfferLeadMin = ({ dispatchReachMin, margins }) =>
  Math.ceil(dispatchReachMin * (1 + margins.snowPercent / 100)) + TIME_TO_OFFER_MIN;
