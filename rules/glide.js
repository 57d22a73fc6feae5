import { metresBetween } from './geo.js';
import { FIX_INTERVAL } from './limits.js';
import { carAt, measurePath, pointAt } from './path.js';
import { msBetween, SECOND } from './time.js';

/** A glide outlasts the wait for the next fix, so that a late one does not halt the car. */
const OVERRUN = 1.15;
const CATCH_UP = 2 * SECOND;
const SILENCE = 3 * FIX_INTERVAL;
/** Farther than this, the car is put in its new place: nobody wants to watch it race there. */
const LONGEST_GLIDE_M = 3000;
const LONGEST_SLIDE_M = 250;
/** A smaller step backwards is noise, and the car waits for the fixes to catch up. */
const BACK_STEP_M = 50;
const BRAKING_M_S2 = 2;

/** The part of a path between two distances, as points. */
export function stretchOf(path, fromM, toM = path.lengthM) {
  const [from, to] = [pointAt(path, fromM), pointAt(path, Math.max(fromM, toM))];
  return [from, ...path.points.slice(from.index + 1, to.index + 1), to];
}

/**
 * How far past its last fix the car is sure to go before the next: the distance it needs to stop.
 * Aiming there takes back much of the lag, and never runs a red light on the driver's behalf.
 */
function leadM(before, position, elapsed) {
  if (elapsed < SECOND / 2 || elapsed > SILENCE) return 0;
  // A step can be the server correcting itself, and its own estimate is slow to notice a stop.
  const stepSpeed = Math.max(0, position.alongM - before.alongM) / (elapsed / SECOND);
  const speed = Math.min(stepSpeed, position.speed ?? stepSpeed);
  return Math.min(
    speed ** 2 / (2 * BRAKING_M_S2),
    (speed * Math.min(elapsed, FIX_INTERVAL)) / SECOND,
  );
}

function alongLine(previous, shown, position, path, elapsed) {
  const atFix = { path, fromM: position.alongM, toM: position.alongM };
  if (previous?.path !== path) return atFix;
  const fromM = shown.alongM;
  const aimM = Math.min(
    position.alongM + leadM(previous.position, position, elapsed),
    path.lengthM,
  );
  if (Math.abs(aimM - fromM) > LONGEST_GLIDE_M) return atFix;
  return { path, fromM, toM: aimM < fromM - BACK_STEP_M ? aimM : Math.max(aimM, fromM) };
}

function offLine(shown, position) {
  const near = shown && metresBetween(shown, position) <= LONGEST_SLIDE_M;
  const slide = measurePath([near ? shown : position, position]);
  return { slide, fromHeading: (near ? shown.heading : position.heading) ?? 0 };
}

/** Where the car is drawn once `share` (0 to 1) of a glide has run. */
export function poseAt(glide, share) {
  const { path, slide, position, fromM, toM, fromHeading } = glide;
  if (slide) {
    const turn = (((position.heading ?? fromHeading) - fromHeading + 540) % 360) - 180;
    const heading = (fromHeading + turn * share + 360) % 360;
    return { ...pointAt(slide, slide.lengthM * share), heading, alongM: 0 };
  }
  const alongM = fromM + (toM - fromM) * share;
  return { ...carAt(path, alongM), alongM };
}

/**
 * The car's next move, on hearing of `position` when `share` of the `previous` glide had run. It
 * follows `path` when the position has an `alongM`, and otherwise slides straight.
 */
export function planGlide(previous, share, position, path) {
  const shown = previous && poseAt(previous, share);
  const elapsed =
    previous?.position.updatedAt && position.updatedAt
      ? msBetween(previous.position.updatedAt, position.updatedAt)
      : 0;
  const isOnLine = path?.lengthM > 0 && Number.isFinite(position.alongM);
  const move = isOnLine
    ? alongLine(previous, shown, position, path, elapsed)
    : offLine(shown, position);
  const duration =
    elapsed > SILENCE ? CATCH_UP : Math.min(Math.max(elapsed, SECOND), FIX_INTERVAL) * OVERRUN;
  return { ...move, position, duration };
}
