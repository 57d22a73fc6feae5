/**
 * @typedef {object} Pace How a car has been going lately, halts left out.
 * @property {number} spentS What its driving took.
 * @property {number} routedS What the router allows for the same road.
 */

/** Driving this far back counts for about a third. */
const FADING_S = 45 * 60;
/** Beyond these multiples of the router's time, a stretch hides a halt, or was not driven at all. */
const [FASTEST, SLOWEST] = [0.6, 3];
/**
 * Ordinary traffic makes a delay that grows with the square root of the time driven. In those units,
 * a delay up to the first says nothing of the road ahead, and one from the second is the car's pace.
 */
const [CHANCE, BEYOND_CHANCE] = [3.2, 5];
/** A pace is taken to hold for this many times the driving that showed it. */
const FORESIGHT = 3;

const NO_PACE = { spentS: 0, routedS: 0 };

/** @returns {Pace} */
export function withStretch(pace = NO_PACE, { spentS, routedS }) {
  const wasDriven = routedS > 0 && spentS >= FASTEST * routedS && spentS <= SLOWEST * routedS;
  if (!wasDriven) return pace;
  const kept = Math.exp(-routedS / FADING_S);
  return {
    spentS: Math.round(pace.spentS * kept + spentS),
    routedS: Math.round(pace.routedS * kept + routedS),
  };
}

/**
 * How long a car will take for a drive that the router gives `seconds`. As far as its own pace does
 * not tell, it goes at the `usual` multiple of the router's time: 1.25 on a day of snow.
 * @param {Pace} [pace]
 */
export function secondsAtPace(pace, seconds, usual = 1) {
  if (!pace?.routedS) return seconds * usual;
  const { spentS, routedS } = pace;
  const delayS = spentS - routedS * usual;
  const evidence = (Math.abs(delayS) / Math.sqrt(routedS) - CHANCE) / (BEYOND_CHANCE - CHANCE);
  const trust = Math.min(1, Math.max(0, evidence));
  return seconds * usual + trust * delayS * Math.min(seconds / routedS, FORESIGHT);
}
