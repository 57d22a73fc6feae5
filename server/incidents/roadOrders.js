import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { and, arrayContains, between, eq, gt, isNotNull, lte, or } from 'drizzle-orm';
import { STRETCHES } from '#region/stretches/index.js';
import { after, DAY } from '#rules/time.js';
import { found, Refusal } from '../base/refusal.js';
import { insertOnce } from '../db/insertOnce.js';
import { inTransaction } from '../db/transaction.js';
import { schedule } from '../jobs/queue.js';
import { reviewDays } from '../plan/agenda.js';
import { listStretches } from '../roads/closures.js';
import { roadOrders } from '../roads/tables.js';
import { readWays } from '../roads/ways.js';
import { tripIsOpen } from '../trips/open.js';
import { trips } from '../trips/tables.js';
import { impactOn, isSameNews } from './closureImpact.js';

/** Trips that take the stretch about that time, and those whose way round another closure might. */
const mayBeHitBy = ({ stretchId, from, until }) =>
  and(
    tripIsOpen,
    or(
      isNotNull(trips.closure),
      and(
        arrayContains(trips.stretches, [stretchId]),
        between(trips.pickupAt, after(from, -DAY), until),
      ),
    ),
  );

function checkOrder({ clock }, { stretchId, until }) {
  found(STRETCHES.filter(({ id }) => id === stretchId));
  if (until <= clock.now()) throw new Refusal('order_in_past', {}, { field: 'until' });
}

async function followOrder(tx, order) {
  const hit = await tx.db.select({ id: trips.id }).from(trips).where(mayBeHitBy(order));
  for (const { id } of hit) await schedule(tx, 'roads', id);
  // After those trips have been judged, so that the plan knows which are cut off.
  await reviewDays(tx, { from: order.from, to: order.until }, { atOnce: false });
  tx.afterCommit(({ live }) => live.toOperators('roads'));
}

export const giveRoadOrder = (service, operatorId, order) =>
  inTransaction(service, async (tx) => {
    checkOrder(tx, order);
    const given = await insertOnce(tx.db, roadOrders, { ...order, operatorId });
    await followOrder(tx, given);
    return given;
  });

export const withdrawRoadOrder = (service, id) =>
  inTransaction(service, async (tx) =>
    followOrder(tx, found(await tx.db.delete(roadOrders).where(eq(roadOrders.id, id)).returning())),
  );

/** Ends the closure that is in force: its orders, and what is left of its season. */
export const openRoad = (service, operatorId, stretchId) =>
  inTransaction(service, async (tx) => {
    const now = tx.clock.now();
    const readReopening = async () =>
      found((await listStretches(tx)).filter(({ id }) => id === stretchId)).reopensAt;
    const until = await readReopening();
    if (!until) return;
    await tx.db
      .update(roadOrders)
      .set({ until: now })
      .where(
        and(
          eq(roadOrders.stretchId, stretchId),
          eq(roadOrders.state, 'closed'),
          lte(roadOrders.from, now),
          gt(roadOrders.until, now),
        ),
      );
    const seasonEnd = await readReopening();
    const opening = { stretchId, state: 'open', from: now, until: seasonEnd };
    if (seasonEnd) await tx.db.insert(roadOrders).values({ ...opening, reason: '', operatorId });
    await followOrder(tx, { ...opening, until });
  });

/** The trips that an order would cut off or send round, soonest first. It changes nothing. */
export async function previewRoadOrder(service, order) {
  checkOrder(service, order);
  const ways = await readWays(service, [order]);
  const near = await service.db
    .select()
    .from(trips)
    .where(mayBeHitBy(order))
    .orderBy(trips.pickupAt);
  const hit = [];
  for (const trip of near) {
    await yieldToRequests();
    const impact = impactOn(service, ways, trip);
    if (impact && !isSameNews(trip.closure, impact)) hit.push({ ...trip, detour: impact.detour });
  }
  return hit;
}
