import { and, eq } from 'drizzle-orm';
import { ON_TIME_MIN } from '#rules/day.js';
import { atPace } from '../plan/conditions.js';
import { fitOf } from '../plan/fit.js';
import { readPlanAround } from '../plan/snapshot.js';
import { reservationIsLive, reservations } from '../plan/tables.js';

/** Whether a driver can take a trip or a quote, and keep every reservation even if it snows. */
export async function staysPunctual(service, driverId, trip) {
  const held = and(eq(reservations.driverId, driverId), reservationIsLive);
  if ((await service.db.$count(reservations, held)) === 0) return true;
  const now = service.clock.now();
  const plan = await readPlanAround(service, [driverId], [now, trip.scheduledFor ?? now]);
  const inSnow = atPace(plan, Math.max(plan.pace, 1 + plan.snowMargin));
  const { assignable, displaced, delays, day, leg } = fitOf(plan.diaries[0], trip, inSnow);
  if (!assignable || displaced.length > 0 || delays > 0) return false;
  // The hours at the wheel that a later reservation needs are kept for it.
  const hasMore = day.legs.length > 0 && day.legs.at(-1) !== leg;
  return !hasMore || day.driving <= day.shift.maxDriving + ON_TIME_MIN;
}
