import { NONE } from './model.js';

/** The last trip numbered under `end` that follows `node`, or NONE if `taker` cannot serve all. */
function lastOfRun({ model, next }, node, end, taker) {
  while (next[node] < end) {
    node = next[node];
    if (!model.isCandidate(node, taker)) return NONE;
  }
  return node;
}

function swapLinks(next, a, b) {
  const afterA = next[a];
  next[a] = next[b];
  next[b] = afterA;
}

/**
 * Swaps the trips numbered from `first` up to `end` between two shifts, if that adds less than
 * `limit`. It is a tail exchange (2-opt*) when `end` is past the last trip, else a cross exchange.
 */
function exchange(schedule, a, b, first, end, limit) {
  const { next, costOf } = schedule;
  const beforeA = schedule.nodeBefore(first, a);
  const lastA = lastOfRun(schedule, beforeA, end, b);
  if (lastA === NONE) return false;
  const beforeB = schedule.nodeBefore(first, b);
  const lastB = lastOfRun(schedule, beforeB, end, a);
  if (lastB === NONE) return false;

  // The lists are crossed only for the time of two walks.
  swapLinks(next, lastA, lastB);
  swapLinks(next, beforeA, beforeB);
  let added = schedule.walk(b, beforeB, next[beforeB], false) - costOf[b];
  if (added < Infinity) added += schedule.walk(a, beforeA, next[beforeA], false) - costOf[a];
  swapLinks(next, beforeA, beforeB);
  swapLinks(next, lastA, lastB);
  if (added >= limit) return false;

  let fromA = next[beforeA];
  let fromB = next[beforeB];
  while (Math.min(fromA, fromB) < end) {
    const trip = Math.min(fromA, fromB);
    if (trip === fromA) fromA = next[trip];
    else fromB = next[trip];
    schedule.move(trip, schedule.shiftOf[trip] === a ? b : a);
  }
  schedule.updateChanged();
  return true;
}

/** Tries one exchange that takes a trip to another shift, and says whether it was made. */
export function tryExchange(schedule, trip, limit, random) {
  const { candidates, tripCount } = schedule.model;
  const a = schedule.shiftOf[trip];
  const b = candidates[trip][(random() * candidates[trip].length) | 0];
  if (a === NONE || a === b) return false;
  // Heads, whole days, tails, or this trip for the one before or after it in the other shift.
  const kind = random();
  let first = kind < 0.4 ? 0 : trip;
  let end = kind > 0.2 && kind < 0.7 ? tripCount : trip + 1;
  if (kind >= 0.7) {
    const before = schedule.nodeBefore(trip, b);
    if (kind < 0.85) end = Math.min(schedule.next[before] + 1, tripCount);
    else first = Math.min(before, trip);
  }
  return exchange(schedule, a, b, first, end, limit);
}
