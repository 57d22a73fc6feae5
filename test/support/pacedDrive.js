import { bisectLeft, pairs, range, sum } from 'd3-array';
import { FIX_INTERVAL } from '#rules/limits.js';
import { carAt, decodePath } from '#rules/path.js';
import { SECOND } from '#rules/time.js';
import { blurred } from './drives.js';
import { followFixes } from './followFixes.js';
import { seededRandom } from './random.js';

const STEP_M = 250;
const FIX_S = FIX_INTERVAL / SECOND;
const NOISE_M = 10;
/** Traffic makes the speed wander by a tenth, for a minute or so at a time, with a halt now and then. */
const TRAFFIC = { spread: 0.1, lastsS: 60, haltS: 25, haltEveryS: 600 };

/** Where on a route the router has a car after so many seconds. */
function timetableOf(roads, path, goal) {
  const metres = [...range(0, path.lengthM, STEP_M), path.lengthM];
  const left = roads.timesTo(
    metres.map((alongM) => carAt(path, alongM)),
    goal,
  );
  left[metres.length - 1] = 0;
  for (let i = 1; i < left.length; i++) left[i] = Math.min(left[i], left[i - 1] - 0.01);
  const seconds = Array.from(left, (value) => left[0] - value);
  function metresAt(second) {
    const i = bisectLeft(seconds, second, 1);
    const share = (second - seconds[i - 1]) / (seconds[i] - seconds[i - 1]);
    return metres[i - 1] + share * (metres[i] - metres[i - 1]);
  }
  return { metresAt, wholeS: seconds.at(-1) };
}

function fixesOf(path, { metresAt, wholeS }, slowness, random) {
  const kept = Math.exp(-FIX_S / TRAFFIC.lastsS);
  const fixes = [];
  for (let [routedS, wander, haltS] = [0, 0, 0]; routedS < wholeS; haltS -= FIX_S) {
    const fix = blurred(carAt(path, metresAt(routedS)), random, NOISE_M);
    fixes.push({ ...fix, ms: fixes.length * FIX_INTERVAL });
    wander = wander * kept + random.gaussian() * TRAFFIC.spread * Math.sqrt(1 - kept ** 2);
    if (random.chance(FIX_S / TRAFFIC.haltEveryS)) haltS = TRAFFIC.haltS;
    if (haltS <= 0) routedS += (FIX_S * (1 + wander)) / slowness;
  }
  return fixes;
}

/** How far the time of arrival moves in all, on a screen that ignores a minute's rounding. */
function driftOf(minutes) {
  let [shown, driftMin] = [minutes[0], 0];
  for (const [i, left] of minutes.entries()) {
    const arrival = left + (i * FIX_S) / 60;
    if (Math.abs(arrival - shown) > 1)
      [shown, driftMin] = [arrival, driftMin + Math.abs(arrival - shown)];
  }
  return driftMin;
}

function judge(minutes) {
  const half = minutes.length >> 1;
  const steps = pairs(minutes, (before, now) => now - before);
  return {
    errorMin: Math.abs(minutes[half] - ((minutes.length - half) * FIX_S) / 60),
    driftMin: driftOf(minutes),
    jitterMin: sum(steps, (step) => (step > 0 ? step : Math.max(0, -step - 1))),
  };
}

/**
 * Gives seeded drives between two points, each taking `slowness` times the router's time. For `ours`
 * and for the `router`'s own minutes from where the car is, each answers the error at half way, the
 * drift, and the jitter: the minutes by which the ETA rose, or fell by more than one at a time.
 */
export function pacedDriver(roads, from, to) {
  const path = decodePath(roads.route(from, to).polyline);
  const timetable = timetableOf(roads, path, to);
  return (seed, slowness) => {
    const fixes = fixesOf(path, timetable, slowness, seededRandom(seed));
    const judged = (options) =>
      judge(
        followFixes(roads, path, [fixes[0], ...fixes], options).map(
          ({ position }) => position.etaMin,
        ),
      );
    return {
      routerMin: timetable.wholeS / 60,
      ours: judged(),
      router: judged({ withoutPace: true }),
    };
  };
}
