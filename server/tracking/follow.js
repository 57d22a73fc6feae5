import { METRES_PER_DEGREE, metresBetween } from '#rules/geo.js';
import { pointAt } from '#rules/path.js';
import { TOP_SPEED } from './filters.js';

// Map matching by beam search over one line. Each fix extends the kept guesses to every place that it
// could stand for, as a step of Viterbi's algorithm does, and only the likeliest few live on.

/**
 * @typedef {object} Track Where a car is on its line.
 * @property {number} at The time of the last fix that was matched, in epoch milliseconds.
 * @property {number} alongM Where to draw it. This never goes back.
 * @property {{ alongM: number, speed: number, cost: number }[]} guesses The beam, likeliest first.
 */

const NOISE_M = 10;
/** A fix further than this from the line is not on it. */
const ON_LINE_M = 50;
/** Noise can put a fix on the hairpin above, but not this far from the car. */
const BEYOND_NOISE_M = 150;
const STEP_M = 4;
const BEAM_WIDTH = 16;
const GUESSES_APART_M = 12;
/** For each unit of cost behind the best guess. */
const FURTHER_APART_M = 1.5;
/** Costs are negative log-likelihoods. A guess within this of the best may yet be the truth. */
const DOUBT = 8;
/** Within this of the best guess, another is the same place seen through noise. */
const SAME_PLACE_M = 45;
const HOPELESS = 20;
const WRONG_WAY_COST = 10;
const USUAL_SPEED = 12;
/** How far a car's speed usually drifts: by this each second, and by no less than that, in m/s. */
const [USUAL_PULL, LEAST_SPEED_CHANGE] = [0.6, 3];
/** The hardest that a car brakes, turns or pulls away, in m/s². */
const GRIP = 4;

/** Phones report -1 (iOS) or 0 (Android) when they do not know. */
export const knowsHeading = ({ heading }) => heading > 0;

const radians = (degrees) => (degrees * Math.PI) / 180;
const lengthOf = (x, y) => Math.sqrt(x * x + y * y);
const normalCost = (deviations) => (deviations * deviations) / 2;
/** Grows more slowly, since real cars do surprise. */
const surpriseCost = (deviations) => Math.min(normalCost(deviations), deviations);

/** Gives a point's metres east and north of a fix. */
function seenFrom(fix) {
  const eastScale = METRES_PER_DEGREE * Math.cos(radians(fix.lat));
  return ({ lat, lng }) => ({
    x: (lng - fix.lng) * eastScale,
    y: (lat - fix.lat) * METRES_PER_DEGREE,
  });
}

/** The cost of a car's driving in a direction, given as a unit vector. */
function headingCost(fix, east, north) {
  if (!knowsHeading(fix)) return 0;
  const heading = radians(fix.heading);
  return (WRONG_WAY_COST * (1 - east * Math.sin(heading) - north * Math.cos(heading))) / 2;
}

/**
 * The places of the line between two distances, a few metres apart, that a fix could stand for, each
 * with the `cost` of its doing so.
 */
function placesNear(line, fix, fromM, toM) {
  const { points, metres } = line;
  const flatten = seenFrom(fix);
  const places = [];
  for (let i = pointAt(line, fromM).index; i < metres.length - 1 && metres[i] <= toM; i++) {
    const from = flatten(points.at(i));
    const lengthM = metres[i + 1] - metres[i];
    if (lengthOf(from.x, from.y) > lengthM + ON_LINE_M) continue;
    const to = flatten(points.at(i + 1));
    const [east, north] = [(to.x - from.x) / (lengthM || 1), (to.y - from.y) / (lengthM || 1)];
    const wayCost = headingCost(fix, east, north);
    const footM = Math.min(lengthM, Math.max(0, -from.x * east - from.y * north));
    const firstM = footM - STEP_M * Math.floor(Math.min(footM, 2 * NOISE_M) / STEP_M);
    for (let m = firstM; m <= Math.min(lengthM, footM + 2 * NOISE_M); m += STEP_M) {
      const [x, y, alongM] = [from.x + m * east, from.y + m * north, metres[i] + m];
      const offsetM = lengthOf(x, y);
      if (offsetM <= ON_LINE_M && alongM >= fromM && alongM <= toM)
        places.push({ x, y, alongM, cost: wayCost + normalCost(offsetM / NOISE_M) });
    }
  }
  return places;
}

/**
 * A car's grip bounds how much more road it covers than ground: going round a hairpin takes time,
 * however near the road above may be.
 */
function windingCost(guess, place, seconds) {
  const leastGroundM = place.alongM - guess.alongM - (GRIP * seconds * seconds) / 4;
  if (leastGroundM <= 0) return 0;
  const groundM = lengthOf(place.x - guess.x, place.y - guess.y);
  return surpriseCost(Math.max(0, leastGroundM - groundM) / NOISE_M);
}

/** A car keeps roughly its speed, unless it was silent for long, and does not reverse. */
function speedCost(guess, place, seconds) {
  const movedM = place.alongM - guess.alongM;
  const speedChange = Math.max(LEAST_SPEED_CHANGE, Math.min(USUAL_PULL * seconds, USUAL_SPEED));
  const unexpectedM = Math.abs(movedM - guess.speed * seconds);
  const reversing = Math.min(0, movedM) / NOISE_M;
  return surpriseCost(unexpectedM / (NOISE_M + speedChange * seconds)) + normalCost(reversing);
}

function bestGuessAt(place, earlier, seconds, isLeap) {
  let [from, cost] = [null, Infinity];
  for (const guess of earlier) {
    if (guess.cost >= cost) break;
    let total = guess.cost + (isLeap ? 0 : speedCost(guess, place, seconds));
    if (total < cost && !isLeap) total += windingCost(guess, place, seconds);
    if (total < cost) [from, cost] = [guess, total];
  }
  const seen = seconds > 0 ? Math.max(0, place.alongM - from.alongM) / seconds : from.speed;
  return { alongM: place.alongM, speed: (from.speed + 2 * seen) / 3, cost: cost + place.cost };
}

/** Unlikely guesses are kept further apart, so that one hairpin's do not crowd out another's. */
function likeliest(guesses) {
  guesses.sort((a, b) => a.cost - b.cost);
  const kept = [];
  for (const { alongM, speed, cost } of guesses) {
    const behindBest = cost - guesses[0].cost;
    if (kept.length === BEAM_WIDTH || behindBest > HOPELESS) break;
    const apartM = GUESSES_APART_M + FURTHER_APART_M * behindBest;
    if (kept.some((other) => Math.abs(other.alongM - alongM) < apartM)) continue;
    kept.push({ alongM: tenths(alongM), speed: tenths(speed), cost: tenths(behindBest) });
  }
  return kept;
}

const tenths = (value) => Math.round(value * 10) / 10;

/** In doubt the car is on the earliest of its hairpins, from which it can catch up along the road. */
function trackOf(allGuesses, at, reachedM) {
  const guesses = likeliest(allGuesses);
  const [best] = guesses;
  const rivals = guesses.filter(
    ({ alongM, cost }) => cost <= DOUBT && alongM < best.alongM - SAME_PLACE_M,
  );
  const alongM = Math.min(best.alongM, ...rivals.map((rival) => rival.alongM));
  return { at, alongM: Math.max(reachedM, alongM), guesses };
}

/** Whether a line comes through a point before `toM`. */
export const passesThrough = (line, point, toM) =>
  placesNear(line, point, 0, toM).some(({ x, y }) => lengthOf(x, y) <= NOISE_M);

/** The track of a car that is anywhere on a line before `toM`, or null when its fix is not. */
export function findOnLine(line, fix, toM) {
  const guesses = placesNear(line, fix, 0, toM).map((place) => ({ ...place, speed: USUAL_SPEED }));
  return guesses.length > 0 ? trackOf(guesses, fix.at, 0) : null;
}

/** The track of a car that stands at the start of its line at a time (epoch milliseconds). */
export const startTrack = (at) => ({
  at,
  alongM: 0,
  guesses: [{ alongM: 0, speed: USUAL_SPEED, cost: 0 }],
});

/**
 * Moves a track on to a fix `{ lat, lng, heading?, at }`, or answers null when the fix is off the
 * line. Where hairpins lie closer together than the noise, one fix cannot say which the car is on,
 * so the track keeps several guesses for later fixes to settle. Its `alongM` never goes back.
 */
export function followLine(line, track, fix) {
  const seconds = Math.max(0, fix.at - track.at) / 1000;
  const guessedM = track.guesses.map(({ alongM }) => alongM);
  const fromM = Math.min(track.alongM, ...guessedM) - ON_LINE_M;
  const [{ speed }] = track.guesses;
  const reachM = Math.max(...guessedM) + Math.max(TOP_SPEED, 2 * speed) * seconds + ON_LINE_M;
  let places = placesNear(line, fix, fromM, reachM);
  const isLeap =
    places.length === 0 && metresBetween(fix, pointAt(line, track.alongM)) > BEYOND_NOISE_M;
  if (isLeap) places = placesNear(line, fix, reachM, line.lengthM);
  if (places.length === 0) return null;

  const flatten = seenFrom(fix);
  const earlier = track.guesses.map(({ alongM, speed, cost }) => {
    const { x, y } = flatten(pointAt(line, alongM));
    return { x, y, alongM, speed, cost };
  });
  const guesses = places.map((place) => bestGuessAt(place, earlier, seconds, isLeap));
  return trackOf(guesses, fix.at, track.alongM);
}
