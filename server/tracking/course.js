import { randomUUID } from 'node:crypto';
import { metresBetween } from '#rules/geo.js';
import { FIX_INTERVAL, STALE_AFTER } from '#rules/limits.js';
import { carAt, pointAt } from '#rules/path.js';
import { routeFromStop, routeOfCar } from './carRoute.js';
import { followLine, knowsHeading } from './follow.js';

/** One fix this near its line may be a reflection off a cliff: the next one decides. */
const STRAY_M = 150;
/** A car that has moved less than this has no heading to speak of, and no new route to find. */
const STANDING_M = 25;
const ETA_MARKS_APART_M = 1000;

export const legOf = ({ status }) => (status === 'in_progress' ? 'drop' : 'pickup');

export const endOf = (trip, end) => ({ lat: trip[`${end}Lat`], lng: trip[`${end}Lng`] });

export const goalOf = (trip) => endOf(trip, legOf(trip));

export const isCourseOf = (course, trip) =>
  course?.tripId === trip.id && course.leg === legOf(trip);

const remainingM = ({ distanceM, lengthM, track }) =>
  lengthM > 0 ? distanceM * (1 - track.alongM / lengthM) : 0;

function plan(context, before, previous, fix) {
  const { closed, trip } = context;
  const isMoving = previous && metresBetween(previous, fix) > STANDING_M;
  const heading = isMoving && knowsHeading(fix) ? fix.heading : null;
  const from = { lat: fix.lat, lng: fix.lng, heading };
  const justBefore = isMoving && fix.at - previous.at <= 2 * FIX_INTERVAL ? previous : null;
  const [car, goal] = [{ ...from, at: fix.at }, goalOf(trip)];
  const setsOff = legOf(trip) === 'drop' && !before && !justBefore;
  const way =
    (setsOff && routeFromStop(context, car, endOf(trip, 'pickup'), goal)) ||
    routeOfCar(context, car, justBefore, goal);
  const drivenM = before?.routeId ? before.drivenM + before.distanceM - remainingM(before) : 0;
  const course = { tripId: trip.id, leg: legOf(trip), from, drivenM, closedCount: closed.length };
  if (!way) return { course, path: null };
  const { route, path, track } = way;
  Object.assign(course, {
    routeId: randomUUID(),
    distanceM: route.distanceM,
    lengthM: path.lengthM,
    stretches: route.stretches.filter((id) => !closed.includes(id)),
    eta: { fromM: 0, fromS: route.durationS, toM: 0, toS: route.durationS },
    track,
    offLine: metresBetween(fix, pointAt(path, track.alongM)) > STRAY_M,
  });
  return { course, path, polyline: route.polyline };
}

/** The course moved on along its line, or null when the car has left it. */
function advance(course, path, fix) {
  const track = followLine(path, course.track, fix);
  if (track) return { ...course, track, strayed: false, offLine: false };
  if (metresBetween(fix, course.from) <= STANDING_M && course.track.alongM === 0) return course;
  const seconds = (fix.at - course.track.at) / 1000;
  const expected = pointAt(path, course.track.alongM + course.track.guesses[0].speed * seconds);
  const mayBeStray =
    !course.strayed &&
    seconds > 0 &&
    seconds * 1000 <= 2 * FIX_INTERVAL &&
    metresBetween(fix, expected) <= STRAY_M;
  return mayBeStray ? { ...course, strayed: true } : null;
}

/**
 * The time left is known at two marks on the line, behind and ahead of the car, and runs evenly
 * between them: it never jumps with the noise, and the router is asked once a kilometre.
 */
function withEta({ roads, closed, trip }, course, path) {
  const { eta, track } = course;
  if (track.alongM <= eta.toM) return course;
  const toM = Math.min(track.alongM + ETA_MARKS_APART_M, path.lengthM);
  const marks = [track.alongM, toM].map((alongM) => carAt(path, alongM));
  const [here, ahead] = roads.timesTo(marks, goalOf(trip), { closed });
  const fromS = Math.min(eta.toS, here);
  const toS = toM === path.lengthM ? 0 : Math.min(fromS, ahead);
  return {
    ...course,
    eta: {
      fromM: track.alongM,
      fromS: Math.round(fromS),
      toM: Math.ceil(toM),
      toS: Math.round(toS),
    },
  };
}

function secondsLeft({ eta: { fromM, fromS, toM, toS }, track }) {
  return toM > fromM ? fromS + ((toS - fromS) * (track.alongM - fromM)) / (toM - fromM) : toS;
}

/**
 * Keeps a car's course to the goal of its trip's leg: the route, where the car is on it, and the
 * time left. `known` is `{ course, path, fix }` as they were, and `fixes` are those since. Answers
 * `{ course, path }`, and the `polyline` too when the route is a new one.
 */
export function steer(context, known, fixes) {
  const latest = fixes.at(-1) ?? known.fix;
  const previous = fixes.at(-2) ?? known.fix;
  if (!isCourseOf(known.course, context.trip)) return plan(context, null, previous, latest);
  const { closed } = context;
  let { course } = known;
  const roadsChanged =
    closed.length < course.closedCount || course.stretches?.some((id) => closed.includes(id));
  if (!known.path || roadsChanged) return plan(context, course, previous, latest);

  let onCourse = true;
  for (const fix of fixes) {
    const next = advance(course, known.path, fix);
    onCourse = Boolean(next);
    course = next ?? course;
  }
  if (!onCourse) return plan(context, course, previous, latest);
  return { course: withEta(context, course, known.path), path: known.path };
}

const NO_ROUTE = {
  etaMin: null,
  routeId: null,
  alongM: null,
  remainingM: null,
  speed: 0,
  progress: 0,
};

function progressOf(course, status) {
  if (!course?.routeId) return NO_ROUTE;
  const leftM = status === 'arrived' ? 0 : remainingM(course);
  const wholeM = course.drivenM + course.distanceM;
  return {
    etaMin: leftM > STANDING_M ? Math.max(1, Math.round(secondsLeft(course) / 60)) : 0,
    routeId: course.routeId,
    alongM: course.offLine ? null : course.track.alongM,
    remainingM: Math.round(leftM),
    speed: course.track.guesses[0].speed,
    progress: wholeM > 0 ? Math.max(0, 1 - leftM / wholeM) : 1,
  };
}

/** The car as its followers see it. */
export function positionOf(trip, { latest, course }, now) {
  return {
    tripId: trip.id,
    lat: latest?.lat ?? null,
    lng: latest?.lng ?? null,
    heading: latest?.heading ?? null,
    updatedAt: latest ? new Date(latest.at) : null,
    stale: !latest || now - latest.at > STALE_AFTER,
    leg: legOf(trip),
    ...progressOf(course, trip.status),
  };
}
