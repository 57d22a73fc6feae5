import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { papersValidUntil } from '#rules/papers.js';
import { readPeople } from '../accounts/driverCard.js';
import { idsOf } from '../db/rows.js';
import { tripIsOpen } from '../trips/open.js';
import { trips } from '../trips/tables.js';
import { reviewDays } from './agenda.js';
import { bar } from './dayTrip.js';
import { touchDiaries } from './diaries.js';
import { lockTrips } from './locks.js';
import { toMinute } from './minutes.js';
import { takeBack } from './reservations.js';
import { shiftsBetween } from './rota.js';
import { reservationIsLive, reservations } from './tables.js';

/** The scheduled trips that a driver holds and has not started. */
const selectHeld = ({ db }, driverId) =>
  union(
    db
      .select({ id: reservations.tripId })
      .from(reservations)
      .where(and(eq(reservations.driverId, driverId), reservationIsLive)),
    db
      .select({ id: trips.id })
      .from(trips)
      .where(
        and(
          eq(trips.driverId, driverId),
          tripIsOpen,
          isNotNull(trips.scheduledFor),
          isNull(trips.startedAt),
        ),
      ),
  );

function mayDrive({ driverStatus, vehicle, papers }, trip) {
  const validUntil = papersValidUntil(papers);
  const driver = {
    approved: driverStatus === 'approved',
    vehicle,
    validUntil: validUntil ? toMinute(validUntil) : Infinity,
  };
  const busy = trip.durationMin + trip.stayMin;
  return !bar(driver, { ...trip, class: trip.vehicleClass, at: toMinute(trip.pickupAt), busy });
}

/**
 * After a change to a driver's status, car or papers: the scheduled trips that they may no longer
 * drive, or `all` of them, go back to the plan, which also looks again at what their shifts can take.
 */
export async function reviewDriver(tx, driverId, { by, all = false } = {}) {
  const [driver] = await readPeople(tx, [driverId]);
  const locked = await lockTrips(tx, idsOf(await selectHeld(tx, driverId)));
  const stillHeld = idsOf(await selectHeld(tx, driverId));
  for (const trip of locked.filter(({ id }) => stillHeld.includes(id)))
    if (all || !mayDrive(driver, trip)) await takeBack(tx, trip, 'unfit', { by });
  const shifts = await shiftsBetween(tx, driverId, { from: tx.clock.now() });
  const times = [
    ...locked.map(({ pickupAt }) => pickupAt),
    ...shifts.flatMap(({ from, to }) => [from, to]),
  ];
  if (times.length === 0) return;
  await touchDiaries(tx, [driverId]);
  await reviewDays(tx, { from: Math.min(...times), to: Math.max(...times) });
}
