import polyline from '@mapbox/polyline';
import { max, min, pairs, sort, sum } from 'd3-array';
import { STRETCHES } from '#region/stretches/index.js';
import { MAX_SCHEDULE_LEAD } from '#rules/limits.js';
import { after, HOUR, MINUTE, roundedDown, roundedUp, SECOND } from '#rules/time.js';
import { closedSpans, dateOrNull, spanDuring } from './calendar.js';
import { ordersEndingAfter } from './closures.js';

/**
 * @typedef {object} Closure One that a car would run into.
 * @property {string} stretchId
 * @property {Date | null} from
 * @property {Date | null} until Both are null for a road that is never open to us.
 * @property {Date | null} leaveBy When to set off so as to be through before it shuts.
 * @property {Date | null} leaveFrom When to set off so as to find it open again.
 *
 * @typedef {object} Way Or else a `refusal`, with the `closure` or the `index` of the point to blame.
 * @property {number} distanceM
 * @property {number} durationS The driving, without the stays.
 * @property {string} polyline
 * @property {string[]} stretches
 * @property {{ distanceM: number, durationS: number }[]} legs
 * @property {Closure[]} avoided Why it is not the direct way.
 */

const NEVER_OPEN = STRETCHES.filter(({ season }) => season === 'always').map(({ id }) => id);
const SEASONAL = STRETCHES.filter(({ season }) => season).map(({ id }) => id);
const LONGEST_LEG = 12 * HOUR;
/** Nobody sets off earlier than this to beat a closure. */
export const MOST_BROUGHT_FORWARD = 12 * HOUR;

/** The closures that a route begun at `startAt` runs into, each with how much too late, or too early, it is. */
const hitsOn = ({ passages }, spansOf, startAt) =>
  passages.flatMap(({ stretch, enterS, leaveS }) => {
    const [entersAt, leavesAt] = [enterS, leaveS].map((seconds) => startAt + seconds * SECOND);
    const span = spanDuring(spansOf(stretch), entersAt, leavesAt);
    if (!span) return [];
    const [lateBy, earlyBy] = [leavesAt - span.from + SECOND, Math.ceil(span.until - entersAt)];
    return { ...span, stretchId: stretch, lateBy, earlyBy };
  });

/** From open roads, it shuts the first closure on the route and tries again, until there is none. */
function routeLeg({ roads, spansOf }, from, to, startAt) {
  const shut = new Map();
  const avoided = [];
  function shutForWholeLeg(stretchIds) {
    for (const stretchId of stretchIds) {
      const span = spanDuring(spansOf(stretchId), startAt);
      if (span?.until > startAt + LONGEST_LEG && !shut.has(stretchId))
        shut.set(stretchId, { ...span, stretchId, earlyBy: Math.ceil(span.until - startAt) });
    }
  }
  shutForWholeLeg(NEVER_OPEN);
  for (;;) {
    const closed = sort(shut.keys(), (stretchId) => -shut.get(stretchId).until);
    const route = roads.route(from, to, { closed });
    if (route.refusal) return { ...route, hit: shut.get(route.stretch) };
    const hits = hitsOn(route, spansOf, startAt);
    if (hits.length === 0) return { ...route, avoided };
    // The way round the first brings the car to the others at another time.
    shut.set(hits[0].stretchId, hits[0]);
    // This spares trying one winter pass after another.
    shutForWholeLeg(SEASONAL);
    avoided.push(...hits.filter(({ stretchId }) => shut.has(stretchId)));
  }
}

const joinLines = (lines) =>
  lines.length === 1 ? lines[0] : polyline.encode(lines.flatMap((line) => polyline.decode(line)));

function routeThrough(map, points, leaveAt) {
  const asClosure = ({ stretchId, from, until, lateBy, earlyBy }) => ({
    stretchId,
    from: dateOrNull(from),
    until: dateOrNull(until),
    leaveBy: dateOrNull(leaveAt - lateBy),
    leaveFrom: dateOrNull(+leaveAt + earlyBy),
  });
  const legs = [];
  let startAt = +leaveAt;
  for (const [from, to] of pairs(points)) {
    const leg = routeLeg(map, from, to, startAt);
    if (leg.refusal) {
      const index = legs.length + (leg.end === 'from' ? 0 : 1);
      return { refusal: leg.refusal, index, closure: leg.hit ? asClosure(leg.hit) : null };
    }
    legs.push(leg);
    startAt += leg.durationS * SECOND + (to.stayMin ?? 0) * MINUTE;
  }
  const avoided = legs.flatMap((leg) => leg.avoided).map((hit) => [hit.stretchId, asClosure(hit)]);
  return {
    distanceM: sum(legs, (leg) => leg.distanceM),
    durationS: sum(legs, (leg) => leg.durationS),
    polyline: joinLines(legs.map((leg) => leg.polyline)),
    stretches: [...new Set(legs.flatMap((leg) => leg.stretches))],
    legs: legs.map(({ distanceM, durationS }) => ({ distanceM, durationS })),
    avoided: [...new Map(avoided).values()],
  };
}

const closuresMetBy = (way) => way.avoided ?? [way.closure].filter(Boolean);

/** Steps back from the arrival, each time to the next start that could do: the way round, or before a closure. */
function latestStart(map, points, arriveBy, spareMinOf) {
  const stayMin = sum(points, (point) => point.stayMin);
  const startFor = (way) =>
    roundedDown(arriveBy - (Math.round(way.durationS / 60) + stayMin + spareMinOf(way)) * MINUTE);
  const openRoads = { ...map, spansOf: (id) => (NEVER_OPEN.includes(id) ? map.spansOf(id) : []) };
  const direct = routeThrough(openRoads, points, arriveBy);
  if (direct.refusal) return { leaveAt: arriveBy, way: direct };

  let leaveAt = startFor(direct);
  const earliest = Math.max(map.now, leaveAt - MOST_BROUGHT_FORWARD);
  for (;;) {
    const way = routeThrough(map, points, leaveAt);
    if (!way.refusal && startFor(way) >= leaveAt) return { leaveAt, way };
    const beforeClosures = closuresMetBy(way)
      .filter(({ leaveBy }) => leaveBy >= earliest)
      .map(({ leaveBy }) => roundedDown(leaveBy));
    const next = max(way.refusal ? beforeClosures : [startFor(way), ...beforeClosures]);
    if (!next) return { leaveAt, way };
    leaveAt = next;
  }
}

/** Steps on from one reopening to the next, for as long as waiting for it might beat the way round. */
function soonestStart(map, points, leaveAt) {
  let best = null;
  while (leaveAt < (best?.arrival ?? after(map.now, MAX_SCHEDULE_LEAD))) {
    const way = routeThrough(map, points, leaveAt);
    const arrival = !way.refusal && after(leaveAt, way.durationS * SECOND);
    if (arrival && (!best || arrival < best.arrival)) best = { leaveAt, way, arrival };
    const next = min(closuresMetBy(way), ({ leaveFrom }) => leaveFrom);
    if (!next) break;
    leaveAt = roundedUp(next);
  }
  return best;
}

/**
 * Finds {@link Way}s on which each stretch is open while the car is on it. A point's `stayMin` is
 * spent there.
 */
export function waysUnder(roads, orders, now) {
  const spans = {};
  const spansOf = (stretchId) => (spans[stretchId] ??= closedSpans(stretchId, orders, now));
  const map = { roads, spansOf, now };
  return {
    through: (points, leaveAt) => routeThrough(map, points, leaveAt),
    /** `{ leaveAt, way }`, on a round five minutes, with `spareMinOf(way)` minutes in hand. */
    latestStart: (points, arriveBy, spareMinOf) => latestStart(map, points, arriveBy, spareMinOf),
    /** The `{ leaveAt, way }` that arrives first, leaving at `from` or later. Null if none can be booked. */
    soonestStart: (points, from) => soonestStart(map, points, from),
  };
}

/** The ways under the present road orders. `drafts` count as if they had been given too. */
export async function readWays(service, drafts = []) {
  const now = service.clock.now();
  const orders = await ordersEndingAfter(service, now);
  return waysUnder(service.region.roads, [...orders, ...drafts], now);
}

/** The closure, if any, that keeps a way off the `stretches` of the route that was quoted. */
export const closureOn = (way, stretches) =>
  way.closure ?? way.avoided?.find(({ stretchId }) => stretches.includes(stretchId));
