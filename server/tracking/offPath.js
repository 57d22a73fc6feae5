import { metresBetween } from '#rules/geo.js';
import { pointAt } from '#rules/path.js';

const FINEST_STEP_M = 40;

// Both walks skip ahead by as much as cannot bring the path near enough, so long paths stay cheap.

/** The first distance from `fromM` on at which a path comes within `withinM` of a point, or null. */
export function firstApproach(path, point, fromM, withinM) {
  for (let alongM = fromM; alongM < path.lengthM + FINEST_STEP_M;) {
    const excessM = metresBetween(pointAt(path, alongM), point) - withinM;
    if (excessM <= 0) return alongM;
    alongM += Math.max(FINEST_STEP_M, excessM);
  }
  return null;
}

/** How near a point comes to a path from `fromM` on, to within a tenth. */
export function metresOffPath(path, point, fromM = 0) {
  let leastM = metresBetween(path.points.at(-1), point);
  for (let alongM = fromM; alongM < path.lengthM;) {
    const metres = metresBetween(pointAt(path, alongM), point);
    leastM = Math.min(leastM, metres);
    alongM += Math.max(FINEST_STEP_M, metres - 0.9 * leastM);
  }
  return leastM;
}

/** The index of the highest of some numbers. */
export const indexOfMost = (values) =>
  values.reduce((best, value, i) => (value > values[best] ? i : best), 0);
