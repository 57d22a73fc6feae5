import { metresBetween } from '#rules/geo.js';
import { nextGoal, withStopTap } from '#rules/stops.js';
import { NEAR_TAP_M, placeOfTap } from '#rules/taps.js';
import { HOUR, msBetween } from '#rules/time.js';
import { DRIVER_STEPS, hasEnded, nextDriverStep } from '#rules/tripStates.js';

/**
 * @typedef {object} Tap One step of a trip: a `status`, or else the arrival at or leaving of a `stop`.
 * @property {string} tripId
 * @property {string} at By the server's clock.
 * @property {string} [status]
 * @property {{ index: number, step: 'arrived' | 'left' }} [stop]
 * @property {'position_wrong' | 'got_out_here'} [answer] What the driver said of a distant tap.
 */

const STOP_TIMES = { arrived: 'arrivedAt', left: 'leftAt' };

/** What the server will make of a tap. One that it has taken already changes nothing. */
export function withTap(trip, { status, stop, at, answer }) {
  if (hasEnded(trip.status)) return trip;
  if (stop)
    return { ...trip, stops: withStopTap(trip.stops, stop.index, STOP_TIMES[stop.step], at) };
  if (DRIVER_STEPS.indexOf(status) <= DRIVER_STEPS.indexOf(trip.status)) return trip;
  const facts = {
    arrived: { arrivedAt: at, reachedAt: null, awayAtArrival: Boolean(answer) },
    in_progress: { startedAt: at, awayAtArrival: false },
  };
  return { ...trip, status, ...facts[status] };
}

/** The trip as its driver has left it, marked `unsent` while the server has yet to hear of that. */
export function asDriven(trip, { taps, ride }) {
  const known = ride?.id === trip.id ? ride : trip;
  const driven = taps.filter(({ tripId }) => tripId === trip.id).reduce(withTap, known);
  return driven === known ? known : { ...driven, unsent: true };
}

/** The step that the large button takes. */
export function nextStep(trip) {
  const { kind, index, staying } = nextGoal(trip);
  if (kind !== 'stop') return { status: nextDriverStep(trip.status) };
  return { stop: { index, step: staying ? 'left' : 'arrived' } };
}

export const stepName = ({ status, stop }) => status ?? `stop_${stop.step}`;

/** A step cannot be taken back, so one that looks like a slip is asked about first. Else null. */
export function doubtAbout({ status, stop }, trip, { car, now }) {
  const goal = nextGoal(trip);
  const place = stop?.step === 'arrived' ? goal : placeOfTap(trip, status);
  const metres = car && place ? metresBetween(car, place) : 0;
  if (metres > NEAR_TAP_M) return { kind: stepName({ status, stop }), metres };
  if (stop?.step === 'left' && !goal.staying) return { kind: 'skip' };
  if (status === 'completed' && goal.kind === 'stop') return { kind: 'stopsLeft' };
  const isEarly =
    trip.status === 'scheduled' && msBetween(now, trip.leaveAt ?? trip.pickupAt) > HOUR;
  return isEarly ? { kind: 'early' } : null;
}
