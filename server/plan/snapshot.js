import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { readConditions, WATCHED_MIN } from './conditions.js';
import { daysOf } from './days.js';
import { dayTripOf } from './dayTrip.js';
import { readDiaries } from './diaries.js';
import { afterMoves } from './insertion.js';
import { DAY_MIN, spanOf, toMinute } from './minutes.js';

/**
 * @typedef {object} Plan The days around a span of minutes, with the conditions (conditions.js) that
 *   they were worked out under. It is a snapshot: whoever acts on one checks again under lock.
 * @property {number} from
 * @property {number} to
 * @property {object[]} diaries
 * @property {import('./days.js').Day[]} days
 * @property {object[]} unplaced The open trips that no driver holds.
 */

/** Long work lets other calls in this often. */
const SLICE_MS = 1;

/** Answers a function to await between the steps of long work. */
export function takingTurns() {
  let since = performance.now();
  return async () => {
    if (performance.now() - since < SLICE_MS) return;
    await yieldToRequests();
    since = performance.now();
  };
}

/** @returns {Promise<Plan>} `wanted` is as for readDiaries. */
export async function readPlan(service, wanted) {
  const { diaries, unplaced, pace } = await readDiaries(service, wanted);
  const conditions = await readConditions(service, pace);
  const days = [];
  const giveWay = takingTurns();
  for (const diary of diaries) {
    if (days.length > 0) await giveWay();
    days.push(...daysOf(diary, conditions));
  }
  return {
    ...conditions,
    from: wanted.from,
    to: wanted.to,
    diaries,
    days,
    unplaced: unplaced.map((record) => dayTripOf(record, conditions)),
  };
}

/** The days of some drivers, from half a day before the first of `instants` to as long after the last. */
export function readPlanAround(service, driverIds, instants) {
  const minutes = instants.map(toMinute);
  const [from, to] = [Math.min(...minutes) - DAY_MIN / 2, Math.max(...minutes) + DAY_MIN / 2];
  return readPlan(service, { driverIds: [...new Set(driverIds)], from, to });
}

/** Whether a trip is one of those that a plan was read for, and not a neighbour of theirs. */
export function isOwnTrip({ from, to }, { record }) {
  const at = toMinute(record.pickupAt);
  return from <= at && at < to;
}

/** Revisions only rise, so their sum tells whether any has. */
async function readStamps({ db, clock }, knownTotal = -1) {
  const { rows } = await db.execute(sql`
    select total,
      case when total <> ${knownTotal}
        then (select json_object_agg(driver_id, revision) from diary_revisions) end as revisions,
      (select md5(string_agg(o::text, '' order by number)) from road_orders o
        where until > ${clock.now().toISOString()}) as closures
    from (select coalesce(sum(revision + uuid_hash(driver_id)::bigint), 0)::float8 as total from diary_revisions) t`);
  return rows[0];
}

/** Reads again the days of the drivers whose diaries have changed. */
async function refresh(service, known, revisions) {
  const { plan } = known;
  const everyone = Object.keys({ ...known.revisions, ...revisions });
  const driverIds = everyone.filter((id) => revisions[id] !== known.revisions[id]);
  const { diaries } = await readDiaries(service, { from: plan.from, to: plan.to, driverIds });
  const unchanged = plan.days.filter(({ driver }) => !driverIds.includes(driver.id));
  return { ...plan, days: [...unchanged, ...diaries.flatMap((diary) => daysOf(diary, plan))] };
}

/**
 * The `days` of a date, for quotes and bookings, which ask far more often than it changes. What
 * depends on the cars' positions may be a minute old.
 */
export async function cachedPlan(service, date) {
  const { plans } = service.planner;
  const known = plans.get(date);
  const stamps = await readStamps(service, known?.total);
  const now = toMinute(service.clock.now());
  const isCurrent =
    known?.closures === stamps.closures &&
    (known.plan.now === now ||
      known.plan.from - Math.max(now, known.plan.now) > WATCHED_MIN + DAY_MIN);
  if (isCurrent && known.total === stamps.total) return known.plan;
  const revisions = known?.total === stamps.total ? known.revisions : (stamps.revisions ?? {});
  const plan = isCurrent
    ? await refresh(service, known, revisions)
    : { ...(await readPlan(service, spanOf(date))), diaries: null, unplaced: null };
  plans.set(date, { ...stamps, revisions, plan });
  return plan;
}

/**
 * Adds a place that has just been given to the cached `plan`, to save the next quote a reading. If
 * anything else has changed its driver's diary meanwhile, the revisions will not agree.
 */
export function rememberPlace({ planner: { plans } }, date, plan, { trip, day, reservationId }) {
  const known = plans.get(date);
  const holderId = day.driver.id;
  if (known?.plan !== plan || !known.revisions[holderId]) return;
  const reservation = { id: reservationId, status: 'planned' };
  const placed = { ...trip, reservation, record: { ...trip.record, holderId } };
  plans.set(date, {
    ...known,
    total: known.total + 1,
    revisions: { ...known.revisions, [holderId]: known.revisions[holderId] + 1 },
    plan: { ...plan, days: afterMoves(plan.days, [{ trip: placed, day }]) },
  });
}
