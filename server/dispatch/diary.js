import { and, eq, inArray, isNotNull, ne } from 'drizzle-orm';
import { after, MINUTE, SECOND } from '#rules/time.js';
import { closureCalendar } from '../roads/closures.js';
import { presence } from '../tracking/tables.js';
import { dropOf, pickupOf } from '../trips/journey.js';
import { tripIsOpen } from '../trips/open.js';
import { trips } from '../trips/tables.js';

// A driver's diary is the trips that they have been given and that have not ended.

const TIME_TO_SPARE = 15 * MINUTE;

const later = (a, b) => (a > b ? a : b);

/** A pickup that a closure cuts off is timed as if open: it is no reason to keep its driver idle. */
function driveMs({ region }, from, trip, closedAt) {
  const secondsWith = (closed) => region.roads.timesTo([from], pickupOf(trip), { closed })[0];
  const seconds = secondsWith(closedAt(trip.pickupAt));
  return (Number.isFinite(seconds) ? seconds : secondsWith([])) * SECOND;
}

/** Whether the driver can do `trip` at its `pickupAt` and all their others, with `spareMs` between. */
export async function fitsInDiary(service, driverId, trip, spareMs = 0) {
  const others = await service.db
    .select()
    .from(trips)
    .where(and(eq(trips.driverId, driverId), tripIsOpen, ne(trips.id, trip.id)));
  if (others.length === 0) return true;
  const now = service.clock.now();
  const closedAt = await closureCalendar(service);
  const startOf = ({ startedAt, pickupAt }) => startedAt ?? later(pickupAt, now);
  return others.every((other) => {
    const [first, second] = startOf(other) < startOf(trip) ? [other, trip] : [trip, other];
    const freeAt = later(after(startOf(first), first.durationMin * MINUTE), now);
    return startOf(second) - freeAt >= driveMs(service, dropOf(first), second, closedAt) + spareMs;
  });
}

/** Whether a car that is `seconds` from the pickup can take the trip and not be late for its next. */
export function staysPunctual(service, { driverId, seconds }, trip) {
  const arrival = after(service.clock.now(), seconds * SECOND);
  const pickupAt = later(arrival, trip.scheduledFor ?? arrival);
  return fitsInDiary(service, driverId, { ...trip, pickupAt }, TIME_TO_SPARE);
}

/** For scheduled trips whose driver has yet to set off: when to leave from where the car last was. */
export async function timesToLeave(service, candidates) {
  const waiting = candidates.filter(
    ({ driverId, scheduledFor, status }) =>
      driverId && scheduledFor && ['scheduled', 'accepted'].includes(status),
  );
  const times = new Map();
  if (waiting.length === 0) return times;
  const closedAt = await closureCalendar(service);
  const cars = await service.db
    .select()
    .from(presence)
    .where(
      and(
        inArray(
          presence.driverId,
          waiting.map(({ driverId }) => driverId),
        ),
        isNotNull(presence.lat),
      ),
    );
  for (const trip of waiting) {
    const car = cars.find(({ driverId }) => driverId === trip.driverId);
    const drive = car && driveMs(service, { lat: car.lat, lng: car.lng }, trip, closedAt);
    if (Number.isFinite(drive))
      times.set(trip.id, after(trip.scheduledFor, -Math.ceil(drive / MINUTE) * MINUTE));
  }
  return times;
}
