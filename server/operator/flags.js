import { RELEASE_LEAD } from '#rules/limits.js';
import { DAY, msBetween, SECOND } from '#rules/time.js';
import { findSoonest } from '../dispatch/soonest.js';
import { closureCalendar } from '../roads/closures.js';

/** Further ahead, where the cars are now says nothing. */
const REACH_JUDGED_WITHIN = DAY;

/** Each takes a viewed trip, and says whether an operator should look at it. */
const CHECKS = {
  closed_road: (trip, { closedAt }) =>
    !trip.endedAt && closedAt(trip.pickupAt).some((id) => trip.stretches.includes(id)),

  // Released a quarter of an hour before its pickup, it would find no car near enough.
  unreachable: async (trip, { service, now }) =>
    trip.status === 'scheduled' &&
    !trip.driverId &&
    msBetween(now, trip.pickupAt) < REACH_JUDGED_WITHIN &&
    !(await findSoonest(service, trip, { limitS: RELEASE_LEAD / SECOND })),

  leave_time_passed: (trip, { now }) => trip.leaveAt && trip.leaveAt < now,
  tap_after_cancel: (trip) => trip.needsReview,
  owed: (trip) => trip.payment.owed > 0,
  needs_card: (trip) => trip.needsCard && !trip.endedAt,
};

export const FLAGS = Object.keys(CHECKS);

export async function addFlags(service, trips) {
  const context = { service, now: service.clock.now(), closedAt: await closureCalendar(service) };
  const flagged = [];
  for (const trip of trips) {
    const raised = await Promise.all(FLAGS.map((flag) => CHECKS[flag](trip, context)));
    flagged.push({ ...trip, flags: FLAGS.filter((flag, index) => raised[index]) });
  }
  return flagged;
}
