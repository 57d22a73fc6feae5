import { pairs } from 'd3-array';
import { metresBetween } from '#rules/geo.js';
import { NEAR_TAP_M } from '#rules/taps.js';
import { MINUTE, SECOND } from '#rules/time.js';
import { AT_END_M, CRUISING_SPEED } from './cleanTrace.js';

/** In a straight line, for the time that a car took to where it was next heard. */
const USUAL_SPEED = 8;

const isWithin = (metres, stop) => (fix) => metresBetween(fix, stop) <= metres;

/** The first fix at a stop, and a test for the others. A car may have to park some way off. */
function arrivalAt(stop, fixes) {
  const isThere = [AT_END_M, NEAR_TAP_M].map((m) => isWithin(m, stop)).find((is) => fixes.some(is));
  return isThere && { isThere, at: fixes.find(isThere).at };
}

/** The driver may go off during the stay: it ends when the car leaves for good, on its way to `next`. */
function visitTo(stop, next, fixes) {
  const arrival = arrivalAt(stop, fixes);
  if (!arrival) return null;
  const since = fixes.filter(({ at }) => at >= arrival.at);
  const nextAt = (next && arrivalAt(next, since)?.at) ?? Infinity;
  const last = since.findLastIndex((fix) => fix.at <= nextAt && arrival.isThere(fix));
  const [there, gone = there] = since.slice(last);
  // A position that froze at the stop must not lengthen the stay.
  const leftAt = Math.min(there.at, gone.at - (metresBetween(there, gone) / USUAL_SPEED) * SECOND);
  const stayMin = Math.max(1, Math.round((leftAt - arrival.at) / MINUTE));
  return { stop, from: arrival.at, until: there.at, stayMin };
}

/** A silence in which the car could have gone to the stop unheard. */
function unheardVisitTo(stop, fixes) {
  const hidesStop = ([a, b]) =>
    metresBetween(a, stop) + metresBetween(stop, b) <= (CRUISING_SPEED * (b.at - a.at)) / SECOND;
  const [before] = pairs(fixes).find(hidesStop) ?? [];
  return before && { stop, from: before.at, until: before.at, stayMin: null };
}

/**
 * Cuts a ride at its stops. Answers the `legs`, each `{ from, fixes, to }`, and the `stays`: the
 * minutes at each stop, 0 for one that was left out, and null where the trace cannot tell.
 */
export function cutAtStops(ride, stops, { startedAt, until }) {
  const [legs, stays] = [[], []];
  let [from, leftAt] = [ride.from, -Infinity];
  const rest = (fixes) => fixes.filter(({ at }) => at >= leftAt);
  stops.forEach((stop, index) => {
    const ends = [
      { ...from, at: Math.max(startedAt, leftAt) },
      { ...ride.to, at: until },
    ];
    const visit =
      visitTo(stop, stops[index + 1], rest(ride.heard)) ??
      unheardVisitTo(stop, [ends[0], ...rest(ride.fixes), ends[1]]);
    stays.push(visit ? visit.stayMin : 0);
    if (!visit) return;
    const to = { ...stop, at: visit.until, phoneAt: visit.until };
    legs.push({ from, fixes: rest(ride.fixes).filter(({ at }) => at < visit.from), to });
    [from, leftAt] = [to, visit.until];
  });
  return { legs: [...legs, { from, fixes: rest(ride.fixes), to: ride.to }], stays };
}
