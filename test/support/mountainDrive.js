import { FIX_INTERVAL } from '#rules/limits.js';
import { bearingAt, carAt } from '#rules/path.js';
import { SECOND } from '#rules/time.js';
import { blurred } from './drives.js';

const STEP_M = 5;
const TOP_SPEED = 22;
const [CORNERING, SPEEDING_UP, BRAKING] = [2.5, 1.2, 2];
const CRAWL = 0.5;
const STOPS = 3;
const STOP_MS = 25 * SECOND;
const NOISE_M = 10;
const HEADING_NOISE = 10;
export const GAP_MS = 90 * SECOND;

/** The speed at each step of a path: what its bends allow, reached at a car's own pace. */
function speedsAlong(path, stops) {
  const speeds = Array.from({ length: Math.ceil(path.lengthM / STEP_M) + 1 }, (_, step) => {
    if (stops.has(step)) return 0;
    const turn = bearingAt(path, (step + 1) * STEP_M) - bearingAt(path, (step - 1) * STEP_M);
    const radians = (Math.abs(((turn + 540) % 360) - 180) * Math.PI) / 180;
    return Math.min(TOP_SPEED, Math.sqrt((CORNERING * 2 * STEP_M) / radians));
  });
  [speeds[0], speeds[speeds.length - 1]] = [0, 0];
  const limit = (step, from, rate) =>
    (speeds[step] = Math.min(speeds[step], Math.sqrt(speeds[from] ** 2 + 2 * rate * STEP_M)));
  for (let step = 1; step < speeds.length; step++) limit(step, step - 1, SPEEDING_UP);
  for (let step = speeds.length - 2; step >= 0; step--) limit(step, step + 1, BRAKING);
  return speeds;
}

/** A car's true drive along a path, with a few stops: `alongAt(ms)` and its `durationMs`. */
export function driveAlong(path, random) {
  const stops = new Set(
    Array.from({ length: STOPS }, () => Math.floor(random.between(1, path.lengthM / STEP_M))),
  );
  const speeds = speedsAlong(path, stops);
  const marks = [{ ms: 0, alongM: 0 }];
  for (let step = 1; step < speeds.length; step++) {
    const speed = Math.max(CRAWL, (speeds[step - 1] + speeds[step]) / 2);
    const ms = marks.at(-1).ms + (STEP_M / speed) * SECOND;
    const alongM = Math.min(step * STEP_M, path.lengthM);
    marks.push({ ms, alongM });
    if (stops.has(step)) marks.push({ ms: ms + STOP_MS, alongM });
  }
  function alongAt(ms) {
    let [low, high] = [0, marks.length - 1];
    while (high - low > 1) {
      const middle = (low + high) >> 1;
      [low, high] = marks[middle].ms <= ms ? [middle, high] : [low, middle];
    }
    const [from, to] = [marks[low], marks[high]];
    return from.alongM + ((to.alongM - from.alongM) * (ms - from.ms)) / (to.ms - from.ms);
  }
  return { alongAt, durationMs: marks.at(-1).ms };
}

/** What the phone reports of a drive: noisy fixes, and none for a while from `gapAt`. */
export function fixesOf(path, { alongAt, durationMs }, random, { withHeading }) {
  const gapAt = random.between(0.2, 0.7) * durationMs;
  const fixes = [];
  for (let ms = 0; ms < durationMs; ms += FIX_INTERVAL) {
    if (ms > gapAt && ms < gapAt + GAP_MS) continue;
    const { lat, lng, heading } = carAt(path, alongAt(ms));
    fixes.push({
      ms,
      ...blurred({ lat, lng }, random, NOISE_M),
      heading: withHeading ? (heading + random.gaussian() * HEADING_NOISE + 360) % 360 : null,
      accuracy: NOISE_M,
    });
  }
  return { fixes, gapAt };
}
