import { dropOf, goalsAhead, pickupOf, stayLeftMin } from '#rules/stops.js';
import { secondsAtPace } from '../tracking/pace.js';
import { toInstant, toMinute } from './minutes.js';

/** A phone posts every few seconds. After this long without, it has no signal or no power. */
export const SILENT_MIN = 5;

export const isSilent = (car, now) => !car || now - car.heardAt > SILENT_MIN;

/** A stored trip or a quote, as rules/day.js wants it, with the `record` that it was made from. */
export function dayTripOf(record, { limits, area, minutesOf, now }) {
  const from = pickupOf(record);
  const at = toMinute(record.scheduledFor ?? record.promisedAt ?? toInstant(now));
  const boarding = area.airportAt(from) ? limits.airportBoardingMin : limits.boardingMin;
  const driving = minutesOf(60 * (record.closure?.detour?.durationMin ?? record.durationMin), at);
  const { reservation } = record;
  return {
    id: record.id,
    record,
    reservation,
    from,
    to: { ...dropOf(record), kind: 'drop' },
    at,
    boarding,
    driving,
    busy: boarding + driving + (record.stayMin ?? 0) + limits.alightingMin,
    class: record.vehicleClass,
    passengers: record.passengers ?? 1,
    hold: reservation?.status === 'planned' ? undefined : reservation?.status,
    booked: record.number,
  };
}

/** Why a driver may not drive a trip whatever their day holds, or null. A Van may stand in for a Sedan. */
export function bar({ approved, vehicle, validUntil }, trip) {
  if (!approved || !vehicle || trip.at + trip.busy > validUntil) return 'papers';
  if (trip.class === 'van' && vehicle.class !== 'van') return 'class';
  return vehicle.seats < trip.passengers ? 'seats' : null;
}

function endOfRide({ record, from, to, driving }, car, drive, now) {
  const startedAt = toMinute(record.startedAt);
  const [place, since] = car?.at >= startedAt ? [car, car.at] : [from, startedAt];
  const direct = Math.min(since + drive(place, to), now + 2 * driving);
  if (record.stops.length === 0) return direct;
  // With no tap at a stop, nothing says which of them are behind the car.
  if (!record.stops.some(({ arrivedAt, leftAt }) => arrivedAt || leftAt))
    return Math.max(direct, startedAt + driving + record.stayMin);
  const goals = goalsAhead(record);
  const left = goals.reduce((sum, goal, i) => sum + drive(goals[i - 1] ?? place, goal), 0);
  return since + Math.min(left, driving) + stayLeftMin(record, toInstant(since));
}

function arrivalAtPickup({ record, from, at }, car, drive, now) {
  const { status, scheduledFor, awayAtArrival } = record;
  const tappedAt = toMinute(record.statusAt);
  if (status === 'arrived' && !awayAtArrival) return { empty: 0, arriveAt: tappedAt };
  const known = car?.at ? drive(car, from) : 0;
  const empty = Number.isFinite(known) ? known : 0;
  // A car that has gone silent on its way is taken to have driven on.
  let leftAt = now;
  if (status !== 'accepted') leftAt = Math.max(car?.at ?? 0, tappedAt);
  else if (scheduledFor && isSilent(car, now))
    leftAt = Math.max(car?.at ?? 0, Math.min(now, at - empty));
  return { empty: Math.round(empty), arriveAt: Math.max(now, Math.round(leftAt + empty)) };
}

/** The leg of a trip that a driver has under way, from where the car is and at its own pace. */
export function legUnderWay(trip, car, { now, pace, seconds, limits }) {
  const { record, at, boarding, busy } = trip;
  function drive(from, to) {
    const routed = seconds(from, to, now);
    // No pickup may depend on a driver's going faster than the router.
    return Math.max(routed, secondsAtPace(car?.pace, { seconds: routed }, pace)) / 60;
  }
  if (record.status === 'in_progress') {
    const endsAt = Math.max(now, Math.ceil(endOfRide(trip, car, drive, now)));
    return { trip, empty: 0, slack: 0, late: 0, freeAt: endsAt + limits.alightingMin };
  }
  const { empty, arriveAt } = arrivalAtPickup(trip, car, drive, now);
  const boardedAt = Math.max(now, Math.max(at, arriveAt) + boarding);
  return {
    trip,
    empty,
    arriveAt,
    slack: Math.max(0, at - arriveAt),
    late: Math.max(0, arriveAt - at),
    freeAt: boardedAt + busy - boarding,
  };
}
