import { carAt } from '#rules/path.js';
import { SECOND } from '#rules/time.js';
import { secondsAtPace, withStretch } from './pace.js';

/**
 * The time left is known at two marks on the line, behind and ahead of the car, and runs evenly
 * between them: it never jumps with the noise, and the router is asked once a kilometre.
 * @typedef {object} Eta
 * @property {number} fromM
 * @property {number} fromS The seconds left from there, at the car's pace.
 * @property {number} toM
 * @property {number} toS
 * @property {number} [routedS] The router's own seconds from the mark behind.
 * @property {number} [spentS] On the move since that mark.
 */

const MARKS_APART_M = 1000;
const HALTED_M_S = 1;
/** A smaller delay is absorbed by letting the time left stand still. */
const WORTH_A_RISE_S = 4 * 60;

/** @returns {Eta} */
export function firstEta({ durationS, distanceM }, pace) {
  const seconds = Math.round(secondsAtPace(pace, { seconds: durationS, km: distanceM / 1000 }));
  return { fromM: 0, fromS: seconds, toM: 0, toS: seconds };
}

/** Counts the time from one place of a track to the next, unless the car stood. */
export function withMove(eta, from, to) {
  const seconds = (to.at - from.at) / SECOND;
  if (to.alongM - from.alongM < HALTED_M_S * seconds) return eta;
  return { ...eta, spentS: (eta.spentS ?? 0) + seconds };
}

/** An active route with new marks, and a new pace, once its car has passed the mark ahead. */
export function withNextMarks({ roads, closed, goal }, route, path) {
  const { eta, track } = route;
  if (track.alongM <= eta.toM) return route;
  const toM = Math.min(track.alongM + MARKS_APART_M, path.lengthM);
  const marks = [track.alongM, toM].map((alongM) => carAt(path, alongM));
  const [here, ahead] = roads.timesTo(marks, goal, { closed });
  const pace = withStretch(route.pace, {
    spentS: eta.spentS,
    routedS: eta.routedS - here,
    km: (track.alongM - eta.fromM) / 1000,
  });
  const atPace = (seconds, alongM) =>
    Math.round(secondsAtPace(pace, { seconds, km: (path.lengthM - alongM) / 1000 }));
  const hereS = atPace(here, track.alongM);
  const mayRise = here <= eta.routedS && hereS - eta.toS >= WORTH_A_RISE_S;
  const fromS = mayRise ? hereS : Math.min(eta.toS, hereS);
  const toS = toM === path.lengthM ? 0 : Math.min(fromS, atPace(ahead, toM));
  return {
    ...route,
    pace,
    eta: { fromM: track.alongM, fromS, toM: Math.ceil(toM), toS, routedS: Math.round(here) },
  };
}

export const secondsLeft = ({ fromM, fromS, toM, toS }, alongM) =>
  toM > fromM ? fromS + ((toS - fromS) * (alongM - fromM)) / (toM - fromM) : toS;
