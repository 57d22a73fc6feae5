import { sum } from 'd3-array';
import { isAtPickup } from '#rules/arrival.js';
import { rounded } from '#rules/geo.js';
import { STALE_AFTER } from '#rules/limits.js';
import { totalStayMin } from '#rules/stops.js';
import { after, MINUTE } from '#rules/time.js';
import { remainingM, STANDING_M } from './activeRoute.js';
import { secondsLeft } from './eta.js';

const NOWHERE = { lat: null, lng: null, heading: null };
const NO_ROUTE = {
  etaMin: null,
  routeId: null,
  alongM: null,
  remainingM: null,
  speed: 0,
  progress: 0,
};

function progressOn(route, isThere) {
  if (!route?.routeId) return NO_ROUTE;
  const { track, eta } = route;
  const leftM = isThere ? 0 : remainingM(route);
  const wholeM = route.drivenM + route.distanceM;
  return {
    etaMin: leftM > STANDING_M ? Math.max(1, Math.round(secondsLeft(eta, track.alongM) / 60)) : 0,
    routeId: route.routeId,
    alongM: route.offLine ? null : track.alongM,
    remainingM: Math.round(leftM),
    speed: track.guesses[0].speed,
    progress: wholeM > 0 ? rounded(Math.max(0, 1 - leftM / wholeM), 3) : 1,
  };
}

function aboutStop({ stops, durationMin }, { index, until, stayMin }, arrivesAt) {
  const leavesAt = until ? Math.max(until, arrivesAt) : arrivesAt + stayMin * MINUTE;
  const drivingMin = durationMin - sum(stops.slice(0, index + 1), ({ legMin }) => legMin);
  const endsAt = after(leavesAt, (drivingMin + totalStayMin(stops.slice(index + 1))) * MINUTE);
  return { stopIndex: index, stayUntil: until, endsAt };
}

/** The car as its followers see it, on its way to `goal`. */
export function positionOf(trip, goal, { latest, activeRoute }, now) {
  const { lat, lng, heading } = latest ?? NOWHERE;
  const position = {
    tripId: trip.id,
    lat,
    lng,
    heading,
    updatedAt: latest ? new Date(latest.at) : null,
    stale: !latest || now - latest.at > STALE_AFTER,
    leg: goal.kind,
    ...progressOn(activeRoute, goal.staying || isAtPickup(trip)),
  };
  if (goal.kind !== 'stop') return position;
  return { ...position, ...aboutStop(trip, goal, (latest?.at ?? +now) + position.etaMin * MINUTE) };
}
