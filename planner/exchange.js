/** The last trip numbered under `end` that follows `node`, or NONE if `taker` cannot serve all. */
function lastOfRun({ model, next }, node, end, taker) {
  while (next[node] < end) {
    node = next[node];
    if (!model.isCandidate(node, taker)) return -1;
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
export function exchange(schedule, a, b, first, end, limit) {
  const { next, costOf } = schedule;
  const beforeA = schedule.nodeBefore(first, a);
  const lastA = lastOfRun(schedule, beforeA, end, b);
  if (lastA < 0) return false;
  const beforeB = schedule.nodeBefore(first, b);
  const lastB = lastOfRun(schedule, beforeB, end, a);
  if (lastB < 0) return false;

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
