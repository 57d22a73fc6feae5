import { min } from 'd3-array';
import { ASK_LEAD_MIN } from '#rules/shifts.js';
import { after, SECOND } from '#rules/time.js';
import { inTransaction } from '../db/transaction.js';
import { schedule } from '../jobs/queue.js';
import { dateOfSubject, subjectOf } from './agenda.js';
import { askDrivers, nextAskAt } from './asking.js';
import { commitMoves } from './commit.js';
import { WATCHED_MIN } from './conditions.js';
import { isSilent, SILENT_MIN } from './dayTrip.js';
import { spanOf, toInstant } from './minutes.js';
import { measurePace } from './pace.js';
import { RESCUE } from './problem.js';
import { placeLate, removeMisfits, replaceDrivers } from './repairs.js';
import { improve, rescue, RETRY_MIN, stateOf } from './search.js';
import { readPlan } from './snapshot.js';
import { LONGEST_DEAD_ZONE_MIN, NOTICE_MIN } from './timetable.js';
import {
  ALL_LOST_AFTER_MIN,
  earlyOfferLeadMin,
  isBeforePickup,
  ownLegs,
  ownUnplaced,
  wantingCars,
} from './troubles.js';
import { tellTroubles, WARNING_LEAD_MIN } from './watch.js';

/** A trip that is this far past its time has had its alerts, and is the operator's. */
const WATCHED_AFTER_MIN = 3 * 60;

/** The minutes at which a trip that a driver holds needs another look. */
function looksAt(held, { now }, offerLeadMin) {
  const { day, leg, trip } = held;
  const { car } = day.driver;
  const again = now + (isSilent(car, now) ? SILENT_MIN : 1);
  if (leg === day.current) {
    // With the rider aboard, only the car's pace is left to learn.
    const watchedUntil = isBeforePickup(held) ? trip.at + WATCHED_AFTER_MIN : trip.at + trip.busy;
    const isNear = trip.at - now <= WATCHED_MIN;
    if (!isNear) return [trip.at - WATCHED_MIN];
    return now < watchedUntil || !isSilent(car, now) ? [again] : [];
  }
  const isNext = leg === day.legs[0];
  // A driver who is offline has the day reviewed by coming online.
  const isAway = day.isAbsent && !car?.online;
  const isInDoubt = isNext && !isAway && (day.current || day.isAbsent || leg.leaveAt <= now);
  return [
    trip.reservation.answerBy,
    isAway && day.absentAt + ALL_LOST_AFTER_MIN,
    ...(trip.hold === 'confirmed' ? [] : [WARNING_LEAD_MIN, offerLeadMin]).flatMap((leadMin) => [
      trip.at - leadMin,
      trip.at - leadMin <= now && trip.reservation.givenAt + NOTICE_MIN,
    ]),
    leg.late > 0 && trip.at - WATCHED_MIN,
    isInDoubt && trip.at - now <= WATCHED_MIN && again,
    ...(isNext ? [leg.onlineBy - NOTICE_MIN, leg.onlineBy, day.absentAt, leg.leaveAt] : []),
    // The trip before it may be another date's, whose review this one does not hear of.
    !isNext && leg.leaveAt,
    isNext && day.isUp && day.absentAt <= now && car?.heardAt + LONGEST_DEAD_ZONE_MIN + 1,
  ];
}

function nextLook(plan, offerLeadMin) {
  const { now } = plan;
  const hasShifts = plan.days.some(({ hours }) => hours);
  const looks = [
    ...plan.days.map((day) => Math.max(nextAskAt(day), now + 1)),
    ...ownLegs(plan).flatMap((held) => looksAt(held, plan, offerLeadMin)),
    ...ownUnplaced(plan).flatMap(({ at }) => [
      at - ASK_LEAD_MIN,
      at - WARNING_LEAD_MIN,
      hasShifts && at > now && Math.max(at - RESCUE.withinMin, now + RETRY_MIN),
    ]),
    ...wantingCars(plan).map(({ trip }) => trip.at - offerLeadMin),
  ];
  return toInstant(min(looks.filter((at) => at && at > now)));
}

/** Mends what it can of a date, tells what it cannot, and answers when to look again. */
async function review(service, date) {
  const { searched } = service.planner;
  const span = spanOf(date);
  let plan = await readPlan(service, span);
  let isSettled = true;
  const rereadIf = async (hasChanged) => hasChanged && (plan = await readPlan(service, span));
  async function make(moves) {
    if (!(await commitMoves(service, plan, moves))) isSettled = false;
    await rereadIf(moves.length > 0);
  }

  await rereadIf(await measurePace(service, plan));
  await make(removeMisfits(plan));
  await make(replaceDrivers(plan));
  if (searched.get(date) !== stateOf(plan)) {
    await make(await improve(service, plan));
    await make(await rescue(service, plan));
    await make(placeLate(plan));
    if (isSettled) searched.set(date, stateOf(plan));
  }
  await rereadIf(await askDrivers(service, plan));
  await tellTroubles(service, plan);

  const offerLeadMin = earlyOfferLeadMin(service.settings);
  if (wantingCars(plan).some(({ trip }) => trip.at - offerLeadMin <= plan.now))
    await inTransaction(service, (tx) => schedule(tx, 'early_offers', subjectOf(date)));
  return isSettled ? nextLook(plan, offerLeadMin) : toInstant(plan.now + 1);
}

/** The `plan` job. A date that is asked for while this instance reviews it is reviewed once more. */
export async function reviewDate(service, subject) {
  const { reviews } = service.planner;
  const date = dateOfSubject(subject);
  const isUnderWay = reviews.has(date);
  reviews.set(date, true);
  if (isUnderWay) return after(service.clock.now(), 5 * SECOND);
  try {
    let againAt;
    while (reviews.get(date)) {
      reviews.set(date, false);
      againAt = await review(service, date);
    }
    return againAt;
  } finally {
    reviews.delete(date);
  }
}
