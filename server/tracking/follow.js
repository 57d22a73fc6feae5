import { METRES_PER_DEGREE, metresBetween } from '#rules/geo.js';
import { bearingAt, pointAt } from '#rules/path.js';
import { TOP_SPEED } from './filters.js';

const NOISE_M = 10;
/** A fix further than this from the line is not on it. */
const ON_LINE_M = 50;
/** Noise can put a fix on the hairpin above, but not this far from the car. */
const BEYOND_NOISE_M = 150;
const STEP_M = 4;
const MAX_GUESSES = 5;
const GUESSES_APART_M = 12;
/** Costs are negative log-likelihoods. A guess within this of the best may well be the truth. */
const DOUBT = 3;
const HOPELESS = 15;
const WRONG_WAY_COST = 8;
const USUAL_SPEED = 12;

/** Phones report -1 (iOS) or 0 (Android) when they do not know. */
export const knowsHeading = ({ heading }) => heading > 0;

/** The places of the line between two distances, a few metres apart, that a fix could stand for. */
function placesNear(line, fix, fromM, toM) {
  const { points, metres } = line;
  const eastScale = METRES_PER_DEGREE * Math.cos((fix.lat * Math.PI) / 180);
  const places = [];
  for (let i = pointAt(line, fromM).index; i < metres.length - 1 && metres[i] <= toM; i++) {
    const from = points.at(i);
    const x = (from.lng - fix.lng) * eastScale;
    const y = (from.lat - fix.lat) * METRES_PER_DEGREE;
    const lengthM = metres[i + 1] - metres[i];
    if (x * x + y * y > (lengthM + ON_LINE_M) ** 2) continue;
    const to = points.at(i + 1);
    const east = ((to.lng - from.lng) * eastScale) / (lengthM || 1);
    const north = ((to.lat - from.lat) * METRES_PER_DEGREE) / (lengthM || 1);
    const footM = Math.min(lengthM, Math.max(0, -x * east - y * north));
    const firstM = footM - STEP_M * Math.floor(Math.min(footM, 2 * NOISE_M) / STEP_M);
    for (let m = firstM; m <= Math.min(lengthM, footM + 2 * NOISE_M); m += STEP_M) {
      const offsetM = Math.sqrt((x + m * east) ** 2 + (y + m * north) ** 2);
      const alongM = metres[i] + m;
      if (offsetM <= ON_LINE_M && alongM >= fromM && alongM <= toM)
        places.push({ alongM, offsetM });
    }
  }
  return places;
}

function fixCost(line, fix, { alongM, offsetM }) {
  const distanceCost = (offsetM / NOISE_M) ** 2 / 2;
  if (!knowsHeading(fix)) return distanceCost;
  const turn = ((fix.heading - bearingAt(line, alongM)) * Math.PI) / 180;
  return distanceCost + (WRONG_WAY_COST * (1 - Math.cos(turn))) / 2;
}

/** A car keeps roughly its speed, less surely the longer it was silent, and does not reverse. */
function moveCost(guess, alongM, seconds) {
  const movedM = alongM - guess.alongM;
  const surprise = Math.abs(movedM - guess.speed * seconds) / (NOISE_M + 3 * seconds);
  const reversing = Math.min(0, movedM) / NOISE_M;
  return Math.min(surprise ** 2 / 2, surprise) + reversing ** 2 / 2;
}

function bestGuessAt(alongM, ownCost, earlier, seconds, isLeap) {
  let [from, cost] = [null, Infinity];
  for (const guess of earlier) {
    const total = guess.cost + (isLeap ? 0 : moveCost(guess, alongM, seconds));
    if (total < cost) [from, cost] = [guess, total];
  }
  const seen = seconds > 0 ? Math.max(0, alongM - from.alongM) / seconds : from.speed;
  return { alongM, speed: (from.speed + 2 * seen) / 3, cost: cost + ownCost };
}

function likeliest(guesses) {
  guesses.sort((a, b) => a.cost - b.cost);
  const kept = [];
  for (const { alongM, speed, cost } of guesses) {
    const behindBest = cost - guesses[0].cost;
    if (kept.length === MAX_GUESSES || behindBest > HOPELESS) break;
    if (kept.some((other) => Math.abs(other.alongM - alongM) < GUESSES_APART_M)) continue;
    kept.push({ alongM: tenths(alongM), speed: tenths(speed), cost: tenths(behindBest) });
  }
  return kept;
}

const tenths = (value) => Math.round(value * 10) / 10;

/** The track of a car that stands at the start of its line at a time (epoch milliseconds). */
export const startTrack = (at) => ({
  at,
  alongM: 0,
  guesses: [{ alongM: 0, speed: USUAL_SPEED, cost: 0 }],
});

/**
 * Moves a track on to a fix `{ lat, lng, heading?, at }`, or answers null when the fix is off the
 * line. Where hairpins lie closer together than the noise, one fix cannot say which the car is on,
 * so the track keeps several guesses for later fixes to settle. Its `alongM` never goes back, and in
 * doubt it is on the earlier hairpin: a car drawn too early catches up along the road.
 */
export function followLine(line, track, fix) {
  const seconds = Math.max(0, fix.at - track.at) / 1000;
  const fromM = Math.min(track.alongM, ...track.guesses.map(({ alongM }) => alongM)) - ON_LINE_M;
  const [{ alongM: lastM, speed }] = track.guesses;
  const reachM = lastM + Math.max(TOP_SPEED, 2 * speed) * seconds + ON_LINE_M;
  let places = placesNear(line, fix, fromM, reachM);
  const isLeap =
    places.length === 0 && metresBetween(fix, pointAt(line, track.alongM)) > BEYOND_NOISE_M;
  if (isLeap) places = placesNear(line, fix, reachM, line.lengthM);
  if (places.length === 0) return null;

  const guesses = likeliest(
    places.map((place) =>
      bestGuessAt(place.alongM, fixCost(line, fix, place), track.guesses, seconds, isLeap),
    ),
  );
  const [best] = guesses;
  const rivals = guesses.filter(
    ({ alongM, cost }) => cost <= DOUBT && alongM < best.alongM - 3 * NOISE_M,
  );
  const alongM = Math.min(best.alongM, ...rivals.map((rival) => rival.alongM));
  return { at: fix.at, alongM: Math.max(track.alongM, alongM), guesses };
}
