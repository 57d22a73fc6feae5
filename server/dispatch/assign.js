import { and, eq, gte } from 'drizzle-orm';
import { after, MINUTE } from '#rules/time.js';
import { canMove } from '#rules/tripStates.js';
import { users, vehicles } from '../accounts/tables.js';
import { lockUser, selectUsers } from '../accounts/users.js';
import { inTransaction } from '../db/transaction.js';
import { Refusal } from '../base/refusal.js';
import { closedStretchesAt } from '../roads/closures.js';
import { presence } from '../tracking/tables.js';
import { findTrip, lockTrip } from '../trips/access.js';
import { pickupOf } from '../trips/journey.js';
import { moveTrip, refusalFor, updateTrip } from '../trips/move.js';
import { fitsInDiary, staysPunctual } from './diary.js';
import { carPosition, isFree, isListening, suitsTrip } from './fleet.js';
import { pendingOffersOf, withdrawOffersOf } from './offers.js';
import { minutesOf } from './soonest.js';

const CANDIDATES_LISTED = 50;
/** A phone that died while online never says so. A longer silence is no tunnel or gorge. */
const LONGEST_DEAD_ZONE = 15 * MINUTE;

export async function isOnline({ db, clock }, driverId) {
  const heardLately = gte(presence.heardAt, after(clock.now(), -LONGEST_DEAD_ZONE));
  return (
    (await db.$count(
      presence,
      and(eq(presence.driverId, driverId), presence.online, heardLately),
    )) > 0
  );
}

const driverMeets = async (service, driverId, condition) =>
  (await selectUsers(service).where(and(eq(users.id, driverId), condition))).length > 0;

/** Locks the driver for a trip that starts now, and takes back their open offer. False if busy. */
export async function takeDriver(tx, driverId) {
  await lockUser(tx, driverId);
  if (!(await driverMeets(tx, driverId, isFree(tx.db)))) return false;
  await withdrawOffersOf(tx, driverId);
  return true;
}

/** Makes a taken driver the trip's own. A scheduled trip passes through `searching` on the way. */
export async function giveTrip(tx, trip, driverId, { by, at } = {}) {
  const released =
    trip.status === 'scheduled' ? await moveTrip(tx, trip, 'searching', { by, at }) : trip;
  return moveTrip(tx, released, 'accepted', { by, at, driverId });
}

async function assignAhead(tx, trip, driverId, by) {
  if (!(await fitsInDiary(tx, driverId, trip))) throw new Refusal('driver_busy');
  const assigned = await updateTrip(tx, trip, 'reserved', { by, driverId });
  const [offer] = await pendingOffersOf(tx, [driverId]);
  if (offer) {
    const car = { driverId, seconds: offer.etaMin * 60 };
    if (!(await staysPunctual(tx, car, { ...offer, id: offer.tripId })))
      await withdrawOffersOf(tx, driverId);
  }
  return assigned;
}

async function assignNow(tx, trip, driverId, by) {
  if (!(await takeDriver(tx, driverId))) throw new Refusal('driver_busy');
  return giveTrip(tx, trip, driverId, { by });
}

/** The operator assigns a trip, or reassigns one that has not started. */
export const assignDriver = (service, operator, tripId, { driverId, currentDriverId }) =>
  inTransaction(service, async (tx) => {
    const trip = await lockTrip(tx, tripId);
    const ahead = trip.status === 'scheduled';
    if (!ahead && !canMove(trip.status, 'accepted')) throw refusalFor(trip);
    if (trip.driverId === driverId) return trip;
    if (currentDriverId !== undefined && currentDriverId !== trip.driverId)
      throw new Refusal('already_assigned');
    await lockUser(tx, driverId);
    if (!(await driverMeets(tx, driverId, suitsTrip(trip)))) throw new Refusal('driver_unsuitable');
    return (ahead ? assignAhead : assignNow)(tx, trip, driverId, operator);
  });

/** Drivers who could take the trip: those online first, each group by road time to the pickup. */
export async function listCandidates(service, operator, tripId) {
  const { db, clock, region } = service;
  const trip = await findTrip(service, tripId, operator);
  const drivers = await db
    .select({
      id: users.id,
      name: users.name,
      vehicle: vehicles,
      ...carPosition,
      online: isListening(clock.now()),
    })
    .from(users)
    .innerJoin(vehicles, eq(vehicles.driverId, users.id))
    .leftJoin(presence, eq(presence.driverId, users.id))
    .where(and(suitsTrip(trip), trip.status === 'scheduled' ? undefined : isFree(db)));

  const placed = drivers.filter((driver) => driver.lat !== null);
  const closed = await closedStretchesAt(service, clock.now());
  const times = region.roads.timesTo(placed, pickupOf(trip), { closed });
  placed.forEach((driver, index) => (driver.seconds = times[index]));
  return drivers
    .filter(({ id }) => id !== trip.driverId)
    .map(({ seconds = Infinity, ...driver }) => ({
      ...driver,
      seconds,
      online: Boolean(driver.online),
      etaMin: Number.isFinite(seconds) ? minutesOf(seconds) : null,
    }))
    .sort((a, b) => b.online - a.online || a.seconds - b.seconds || a.name.localeCompare(b.name))
    .slice(0, CANDIDATES_LISTED);
}
