import { metresBetween } from '#rules/geo.js';
import { MINUTE, SECOND } from '#rules/time.js';
import { isWithinReach } from './filters.js';

/** A car this near an end of its trip is at that end. */
export const AT_END_M = 300;
/** "Start trip" may be tapped this long after setting off. */
const LATE_TAP = 10 * MINUTE;
/** 120 km/h in a straight line: more than any car keeps up on these roads. */
export const CRUISING_SPEED = 33;
const SPACING_M = 200;
const STAY = { withinM: 800, lasting: 5 * MINUTE };
const HALT = { withinM: 75, lasting: 30 * SECOND };
/** With no fix this near the end, the signal was lost, and the car is taken to have arrived. */
const SILENCE = 90 * SECOND;

const isAt = (end) => (fix) => metresBetween(fix, end) <= AT_END_M;

function withoutJumps(fixes, origin) {
  const kept = [];
  for (const fix of fixes) {
    const last = kept.at(-1) ?? origin;
    // A receiver may repeat its last position all through a tunnel, and only the first was true.
    if (kept.length > 0 && last.lat === fix.lat && last.lng === fix.lng) continue;
    if (isWithinReach(last, fix)) kept.push(fix);
  }
  return kept;
}

/** The index of the last fix before the car first leaves the surroundings of fix `i`. */
function endOfStay(fixes, i, withinM) {
  let last = i;
  while (last + 1 < fixes.length && metresBetween(fixes[i], fixes[last + 1]) <= withinM) last++;
  return last;
}

const haltsAt = (fixes, i) =>
  fixes[endOfStay(fixes, i, HALT.withinM)].at - fixes[i].at >= HALT.lasting;

/**
 * Fixes well apart. A long stay in one place counts once, however much the fix wanders. A car on
 * hairpins stays in one place too, but `keepsToRoute(fixes)` tells it from a wandering fix.
 */
export function thin(fixes, keepsToRoute) {
  const kept = [];
  for (let i = 0; i < fixes.length; i++) {
    if (kept.length > 0 && metresBetween(kept.at(-1), fixes[i]) < SPACING_M) continue;
    const last = endOfStay(fixes, i, STAY.withinM);
    const isStay =
      fixes[last].at - fixes[i].at >= STAY.lasting && !keepsToRoute(fixes.slice(i, last + 1));
    kept.push(fixes[isStay ? (i + last) >> 1 : i]);
    if (isStay) i = last;
  }
  return kept;
}

// The taps are dated by the phone, so each is checked against where the car was.

/** Leaves out the way to the pickup. `from` is set when the rider got in somewhere else. */
function fromStart(trace, pickup, startedAt) {
  const isAfter = ({ at, phoneAt }) => at > startedAt || (at === startedAt && phoneAt > at);
  const before = trace.findLast((fix) => !isAfter(fix));
  const fixes = trace.filter(isAfter);
  if (!before || fixes.length === 0 || isAt(pickup)(before)) return { fixes };
  const arrival = fixes.findIndex(isAt(pickup));
  if (arrival >= 0) return { fixes: fixes.slice(arrival) };
  const droveHere = trace.some((fix) => !isAfter(fix) && isAt(pickup)(fix));
  return { fixes, from: !droveHere && isAt(before)(fixes[0]) ? before : undefined };
}

/** Leaves out what was driven once the rider had got out. */
function untilEnd(fixes, drop, until) {
  const isAtDrop = isAt(drop);
  const tapped = fixes.findLastIndex(({ at }) => at <= until);
  const arrival = fixes.findIndex((fix, i) => i >= tapped && isAtDrop(fix));
  if (arrival >= 0) return fixes.slice(0, arrival + 1);
  // The driver stopped at the drop-off, drove away and only then thought of the button.
  const stop = fixes.findLastIndex((fix, i) => isAtDrop(fix) && haltsAt(fixes, i));
  if (stop >= 0) return fixes.slice(0, stop + 1);
  const halt = fixes.findIndex(({ at }) => at >= until - HALT.lasting);
  const wasStanding = halt >= 0 && [halt, Math.max(0, tapped)].some((i) => haltsAt(fixes, i));
  return wasStanding ? fixes.slice(0, tapped + 1) : fixes;
}

/**
 * The part of a trip's trace that had the rider aboard, without its jumps: `{ from, fixes, to, heard }`.
 * `from` and `to` are the pickup and the drop-off, unless the trace shows that they were elsewhere.
 * `heard` still has the repeated fixes. With `gotOutHere`, the ride ends where the car was at `until`.
 */
export function rideOf(trace, { pickup, drop, startedAt, until, gotOutHere }) {
  const started = fromStart(trace, pickup, startedAt);
  const heard = gotOutHere
    ? started.fixes.filter(({ at }) => at <= until)
    : untilEnd(started.fixes, drop, until);
  const setOff = startedAt - LATE_TAP;
  const from = { ...(started.from ?? pickup), at: setOff, phoneAt: heard[0]?.phoneAt ?? setOff };
  const fixes = withoutJumps(heard, from);
  const last = fixes.at(-1);
  if (gotOutHere) return { from, fixes, heard, to: last ?? from };
  // A receiver that has repeated one position for as long as the rest of the way takes has frozen.
  const isFrozen =
    last && metresBetween(last, drop) <= (CRUISING_SPEED * (until - last.at)) / SECOND;
  const endedElsewhere =
    last &&
    !isFrozen &&
    !isAt(drop)(last) &&
    heard.slice(-3).some((fix) => isAt(last)(fix) && until - fix.at <= SILENCE) &&
    !isAt(drop)(heard.at(-1));
  return { from, fixes, heard, to: endedElsewhere ? last : drop };
}
