import { STALE_AFTER } from '#rules/limits.js';
import { MINUTE } from '#rules/time.js';
import { allLegs } from './days.js';
import { toInstant, toMinute } from './minutes.js';

/** A drive that no open road allows has no figure. */
export const orZero = (minutes) => (Number.isFinite(minutes) ? minutes : 0);

export const isOnline = ({ car }, now) =>
  Boolean(car?.online) && Math.abs(now - car.heardAt) <= STALE_AFTER / MINUTE;

export const tripLineOf = ({ record, at, busy }) => ({
  ...record,
  pickupAt: new Date(record.pickupAt),
  freeAt: toInstant(at + busy),
  fare: record.quotedFare,
});

export function viewLeg({ trip, empty, slack, late, leaveAt, onlineBy, freeAt, tight = false }) {
  const { record, reservation } = trip;
  const line = tripLineOf(trip);
  return {
    tripId: trip.id,
    reservationId: reservation?.id ?? null,
    status: reservation?.status ?? (record.endedAt ? 'done' : 'under_way'),
    answerBy: toInstant(reservation?.answerBy),
    emptyMin: orZero(empty),
    leaveAt: toInstant(leaveAt),
    onlineBy: toInstant(onlineBy),
    pickupAt: toInstant(record.startedAt ? toMinute(record.startedAt) : trip.at),
    freeAt: record.endedAt ? new Date(record.endedAt) : (toInstant(freeAt) ?? line.freeAt),
    slackMin: orZero(slack),
    lateMin: orZero(late),
    tight,
    trip: line,
  };
}

/** The leg under way, then those to come, with the trips that a closure holds up in their places. */
export const viewOpenLegs = (day) =>
  [...allLegs(day), ...day.cutOff.map((trip) => ({ trip }))]
    .sort((a, b) => (b === day.current) - (a === day.current) || a.trip.at - b.trip.at)
    .map(viewLeg);
