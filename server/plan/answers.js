import { and, eq, inArray, ne } from 'drizzle-orm';
import { found, Refusal } from '../base/refusal.js';
import { inTransaction } from '../db/transaction.js';
import { updateTrip } from '../trips/move.js';
import { trips } from '../trips/tables.js';
import { lockTrips } from './locks.js';
import { returnToPlan } from './intake.js';
import { reservationIsLive, reservations } from './tables.js';

// A driver's side of their reservations.

const selectOwn = ({ db }, driver, ...conditions) =>
  db
    .select({
      id: reservations.id,
      tripId: reservations.tripId,
      status: reservations.status,
      answerBy: reservations.answerBy,
      pickupAt: trips.pickupAt,
    })
    .from(reservations)
    .innerJoin(trips, eq(trips.id, reservations.tripId))
    .where(
      and(eq(reservations.driverId, driver.id), ne(reservations.status, 'planned'), ...conditions),
    )
    .orderBy(trips.pickupAt, trips.number);

export const listReservations = (service, driver) => selectOwn(service, driver, reservationIsLive);

/** The driver's reservations among `ids`, each with its locked `trip`. */
async function lockOwn(tx, driver, ids) {
  const read = () => selectOwn(tx, driver, inArray(reservations.id, ids));
  const locked = await lockTrips(
    tx,
    (await read()).map(({ tripId }) => tripId),
  );
  return (await read()).map((own) => ({
    ...own,
    trip: locked.find(({ id }) => id === own.tripId),
  }));
}

/** Answers the reservation as confirmed, or null if it has gone. A late answer counts while it lasts. */
async function confirm(tx, driver, { trip, ...reservation }) {
  const confirmed = { status: 'confirmed', answerBy: null };
  if (!['proposed', 'confirmed', 'kept'].includes(reservation.status)) return null;
  if (reservation.status === 'proposed') {
    const driverId = driver.id;
    await tx.db.update(reservations).set(confirmed).where(eq(reservations.id, reservation.id));
    await updateTrip(tx, trip, 'reserved', { by: driver, data: { driverId }, driverId });
  }
  return { ...reservation, ...confirmed };
}

export const confirmReservation = (service, driver, id) =>
  inTransaction(service, async (tx) => {
    const confirmed = await confirm(tx, driver, found(await lockOwn(tx, driver, [id])));
    if (!confirmed) throw new Refusal('reservation_gone');
    return confirmed;
  });

/** Confirms a whole day, and says which of its trips have `gone` since the driver saw it. */
export const confirmReservations = (service, driver, ids) =>
  inTransaction(service, async (tx) => {
    const answers = [];
    for (const own of await lockOwn(tx, driver, ids)) answers.push(await confirm(tx, driver, own));
    const confirmed = answers.filter(Boolean);
    return {
      reservations: confirmed,
      gone: ids.filter((id) => !confirmed.some((reservation) => reservation.id === id)),
    };
  });

/** Declining one that has just moved on is harmless. Once the driver has set off, they give up instead. */
export const declineReservation = (service, driver, id) =>
  inTransaction(service, async (tx) => {
    const { status, trip } = found(await lockOwn(tx, driver, [id]));
    if (status === 'kept') throw new Refusal('wrong_step');
    if (['proposed', 'confirmed'].includes(status))
      await returnToPlan(tx, trip, 'declined', { by: driver });
  });
