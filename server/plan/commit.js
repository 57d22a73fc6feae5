import { sum } from 'd3-array';
import { inArray } from 'drizzle-orm';
import { walkDay } from '#rules/day.js';
import { inTransaction } from '../db/transaction.js';
import { touchDiaries } from './diaries.js';
import { mayTake } from './eligibility.js';
import { afterMoves, isSameDay } from './insertion.js';
import { lockDrivers, lockUnchanged } from './locks.js';
import { takeBack } from './reservations.js';
import { readPlan } from './snapshot.js';
import { reservations } from './tables.js';

/** The cars drive on while a plan is made. */
const DRIFT_MIN = 2;

const driversOf = ({ trip, day }) => [trip.record.holderId, day?.driver.id].filter(Boolean);

/** Splits moves into sets that share no driver, so that each stands or falls alone. */
export function independentSets(moves) {
  let sets = [];
  for (const move of moves) {
    const drivers = driversOf(move);
    const linked = sets.filter((set) => drivers.some((id) => set.drivers.has(id)));
    sets = sets.filter((set) => !linked.includes(set));
    sets.push({
      drivers: new Set([...drivers, ...linked.flatMap((set) => [...set.drivers])]),
      moves: [...linked.flatMap((set) => set.moves), move],
    });
  }
  return sets.map((set) => set.moves);
}

/** The minutes by which each shift would break its rules after some moves, by shift id. */
function strains({ days, travel }, moves) {
  const gaining = days.filter((day) => moves.some((move) => isSameDay(day, move.day)));
  const strainOf = ({ shift, trips }) => {
    const { legs, home, driving } = walkDay(shift, trips, travel);
    return sum(legs, ({ late }) => late) + home.late + Math.max(0, driving - shift.maxDriving);
  };
  return new Map(afterMoves(gaining, moves).map((day) => [day.hours.id, strainOf(day)]));
}

/** Locks the drivers who gain a trip, and walks their days again. Null if any is worse than planned. */
async function recheck(tx, plan, moves) {
  const gains = moves.filter(({ day }) => day);
  if (gains.length === 0) return new Map();
  const driverIds = [...new Set(gains.map(({ day }) => day.driver.id))];
  await lockDrivers(tx, driverIds);
  const fresh = await readPlan(tx, { from: plan.from, to: plan.to, driverIds });
  const [planned, found] = [strains(plan, moves), strains(fresh, moves)];
  const holds = ({ trip, day: seen }) => {
    const day = fresh.days.find((other) => isSameDay(other, seen));
    if (!day || !mayTake(day, trip)) return false;
    const strain = found.get(day.hours.id);
    return strain < Infinity && strain <= planned.get(day.hours.id) + (day.isLive ? DRIFT_MIN : 0);
  };
  return gains.every(holds) ? found : null;
}

async function commitSet(tx, plan, moves) {
  const locked = await lockUnchanged(
    tx,
    moves.map(({ trip }) => trip),
  );
  const strainOf = locked && (await recheck(tx, plan, moves));
  if (!strainOf) return false;
  // A place that its driver never heard of moves without a trace.
  const isUnheardOf = ({ trip, day }) => day && trip.reservation?.status === 'planned';
  const unheardOf = moves.filter(isUnheardOf).map(({ trip }) => trip.reservation.id);
  if (unheardOf.length > 0)
    await tx.db.delete(reservations).where(inArray(reservations.id, unheardOf));
  for (const move of moves) {
    const { trip, ending = 'moved' } = move;
    if (trip.record.holderId && !isUnheardOf(move)) await takeBack(tx, locked.get(trip.id), ending);
  }
  const places = moves
    .filter(({ day }) => day)
    .map(({ trip, day, reservationId }) => ({
      id: reservationId,
      tripId: trip.id,
      driverId: day.driver.id,
      status: 'planned',
      exemption: strainOf.get(day.hours.id) > 0 ? 'rescue' : null,
      givenAt: tx.clock.now(),
    }));
  if (places.length > 0) await tx.db.insert(reservations).values(places);
  await touchDiaries(tx, moves.flatMap(driversOf));
  return true;
}

/**
 * Makes the moves that were worked out on `plan`, as far as they still hold under lock. Answers
 * whether all of them did.
 * @param {import('./insertion.js').Move[]} moves
 */
export async function commitMoves(service, plan, moves) {
  let isWhole = true;
  for (const set of independentSets(moves))
    if (!(await inTransaction(service, (tx) => commitSet(tx, plan, set)))) isWhole = false;
  return isWhole;
}
