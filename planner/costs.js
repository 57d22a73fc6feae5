import { ON_TIME_MIN } from '#rules/day.js';

/** The slack wanted before a pickup, as a share of the driving since the pickup before. */
export const SNOW_BUFFER = 0.25;

/** What each flaw of a plan costs, in minutes of empty driving. A lost trip outweighs them all. */
export const WEIGHTS = {
  latePickup: 1_000_000,
  confirmedMove: 30_000,
  lateMinute: 2000,
  /** A minute of lateness that still counts as on time, or of overtime. */
  toleratedMinute: 200,
  missingSlackMinute: 20,
  proposedMove: 30,
  loadedMinute: 0,
};

/** The cost of reaching a pickup `slack` minutes early (late when negative) for `wanted`. */
export function punctualityCost(weights, slack, wanted) {
  if (slack >= wanted) return 0;
  if (slack >= 0) return weights.missingSlackMinute * (wanted - slack);
  const tolerated = Math.min(-slack, ON_TIME_MIN);
  const beyond = -slack - tolerated;
  return (
    weights.missingSlackMinute * wanted +
    weights.toleratedMinute * tolerated +
    (beyond > 0 ? weights.latePickup + weights.lateMinute * beyond : 0)
  );
}
