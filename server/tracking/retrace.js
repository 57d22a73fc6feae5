import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { decodePath } from '#rules/path.js';
import { SECOND } from '#rules/time.js';
import { secondsBetween, TOP_SPEED } from './filters.js';
import { firstApproach, indexOfMost, metresOffPath } from './offPath.js';

const FIXES_TRIED = [0, -1, 1, -2, 2];
const STRAYS_MEASURED = 200;
const LEG_SLACK_M = 1500;

function routeBetween({ roads, closed, ends }, from, to) {
  const moving = ends.includes(to) ? !ends.includes(from) : 'both';
  const route = roads.route(from, to, { closed, moving });
  // The car did get there, so a road that we held to be closed was not.
  return route.refusal ? roads.route(from, to, { moving }) : route;
}

/** The fixes that a drive along the path cannot account for. One alone is taken for noise. */
function straysFrom(path, fixes, toleranceM) {
  const strays = [];
  let reachedM = 0;
  fixes.forEach((fix, index) => {
    const alongM = firstApproach(path, fix, reachedM, toleranceM);
    if (alongM === null) strays.push({ index, reachedM });
    else reachedM = alongM;
  });
  return strays.filter(
    ({ index }, i) => strays[i - 1]?.index === index - 1 || strays[i + 1]?.index === index + 1,
  );
}

function farthestOf(strays, path, fixes) {
  const every = Math.ceil(strays.length / STRAYS_MEASURED);
  const sample = strays.filter((_, i) => i % every === 0);
  const offsets = sample.map(({ index, reachedM }) => metresOffPath(path, fixes[index], reachedM));
  return sample[indexOfMost(offsets)].index;
}

/**
 * The routes to and from the fix at `index`. Noise may have put it on another road, which shows
 * when going by a neighbour saves more than a car can drive between the two.
 */
function splitAt(context, from, fixes, to, index) {
  let best;
  for (const via of FIXES_TRIED.map((step) => index + step).filter((i) => fixes[i])) {
    const first = routeBetween(context, from, fixes[via]);
    const second = routeBetween(context, fixes[via], to);
    const metres = first.distanceM + second.distanceM;
    const drivableM = (TOP_SPEED * Math.abs(fixes[via].at - fixes[index].at)) / SECOND;
    if (metres < (best?.metres ?? Infinity) - drivableM) best = { via, first, second, metres };
  }
  return best;
}

/**
 * Accounts for a ride with as few of the router's routes as will pass by all its fixes in order, and
 * answers their `{ distanceM, durationS }`, or null when no drive fits. Where a route misses some
 * fixes, it is split at the farthest. So noise adds no distance, and gaps are filled along the roads.
 * `context` is `{ roads, closed, toleranceM, ends }`, the `ends` being the trip's own two stops.
 */
export async function retrace(
  context,
  { from, fixes, to },
  route = routeBetween(context, from, to),
) {
  await yieldToRequests();
  if (route.refusal) return null;
  const path = decodePath(route.polyline);
  const strays = straysFrom(path, fixes, context.toleranceM);
  if (strays.length === 0) {
    const isTimed = !context.ends.includes(to);
    const tooLong = isTimed && route.distanceM > TOP_SPEED * secondsBetween(from, to) + LEG_SLACK_M;
    return tooLong ? null : { distanceM: route.distanceM, durationS: route.durationS };
  }

  const split = splitAt(context, from, fixes, to, farthestOf(strays, path, fixes));
  if (!split) return null;
  const via = fixes[split.via];
  const first = await retrace(
    context,
    { from, fixes: fixes.slice(0, split.via), to: via },
    split.first,
  );
  const second =
    first &&
    (await retrace(context, { from: via, fixes: fixes.slice(split.via + 1), to }, split.second));
  return (
    second && {
      distanceM: first.distanceM + second.distanceM,
      durationS: first.durationS + second.durationS,
    }
  );
}
