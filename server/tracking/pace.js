import { median } from 'd3-array';
import { rounded } from '#rules/geo.js';

/**
 * @typedef {object} Pace How a car has been going lately, as sums over stretches. Halts are left out.
 * @property {number} spentS What its driving took.
 * @property {number} routedS What the router allows for the same road.
 * @property {number} km
 * @property {number} squaredByRouted Of spentS² / routedS, for the spread of that ratio.
 * @property {number} squaredByKm Of spentS² / km, for the spread of its speed.
 */

/** Driving this far back counts for about a third. */
const FADING_S = 45 * 60;
/** This many times slower or faster than the router, a stretch hides a halt, or was not driven at all. */
const IMPLAUSIBLE = 3;
/**
 * Ordinary traffic makes a delay that grows with the square root of the time driven. In those units,
 * a delay up to the first says nothing of the road ahead, and one from the second is the car's pace.
 */
const [CHANCE, BEYOND_CHANCE] = [3.2, 5];
/** A pace is taken to hold for this many times the driving that showed it. */
const FORESIGHT = 3;

/** @returns {Pace | undefined} */
export function withStretch(pace, { spentS, routedS, km }) {
  const wasDriven = spentS > routedS / IMPLAUSIBLE && spentS < routedS * IMPLAUSIBLE;
  if (!wasDriven) return pace;
  const kept = Math.exp(-routedS / FADING_S);
  const terms = {
    spentS,
    routedS,
    km,
    squaredByRouted: spentS ** 2 / routedS,
    squaredByKm: spentS ** 2 / km,
  };
  for (const name in terms) terms[name] = rounded((pace?.[name] ?? 0) * kept + terms[name], 4);
  return terms;
}

/** Whether the car keeps one speed whatever the road, as it does with chains or behind a plough. */
function holdsItsSpeed({ spentS, routedS, km, squaredByRouted, squaredByKm }) {
  const variance = (squared, weight) => (squared * weight) / spentS ** 2 - 1;
  return variance(squaredByKm, km) < variance(squaredByRouted, routedS) / 4;
}

/**
 * How long a car will take for a drive that the router gives `seconds`. As far as its own pace does
 * not tell, it goes at the `usual` multiple of the router's time: 1.25 on a day of snow.
 * @param {Pace} [pace]
 */
export function secondsAtPace(pace, { seconds, km }, usual = 1) {
  const usualS = seconds * usual;
  if (!pace) return usualS;
  const { spentS, routedS } = pace;
  const delayS = spentS - routedS * usual;
  const evidence = (Math.abs(delayS) / Math.sqrt(routedS) - CHANCE) / (BEYOND_CHANCE - CHANCE);
  const trust = Math.min(1, Math.max(0, evidence));
  const comingS = trust * delayS * Math.min(seconds / routedS, FORESIGHT);
  if (!comingS || !km || !holdsItsSpeed(pace)) return usualS + comingS;
  // What it lost on the motorway, it will not lose again in the hairpins.
  return usualS + median([0, comingS, (km * spentS) / pace.km - usualS]);
}
