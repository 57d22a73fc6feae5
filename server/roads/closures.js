import { gt } from 'drizzle-orm';
import { closedInSeason, STRETCHES } from '#region/stretches/index.js';
import { inAlps } from '#rules/time.js';
import { closedSpans, dateOrNull, spanDuring } from './calendar.js';
import { roadOrders } from './tables.js';

export const stretchName = (id) => STRETCHES.find((stretch) => stretch.id === id).name;

export const ordersEndingAfter = ({ db }, instant) =>
  db.select().from(roadOrders).where(gt(roadOrders.until, instant)).orderBy(roadOrders.number);

function closedAt(orders, instant) {
  const closed = new Set(closedInSeason(inAlps(instant).toISODate()));
  for (const { stretchId, state, from, until } of orders) {
    if (from <= instant && instant < until)
      closed[state === 'closed' ? 'add' : 'delete'](stretchId);
  }
  return [...closed];
}

/** Read from the database each time, so that an order applies at once on every instance. */
export const closedStretchesAt = async (service, instant) =>
  closedAt(await ordersEndingAfter(service, instant), instant);

/** For many look-ups at once: answers `instant => closed ids`, where the past counts as now. */
export async function closureCalendar(service) {
  const now = service.clock.now();
  const orders = await ordersEndingAfter(service, now);
  return (instant) => closedAt(orders, instant > now ? instant : now);
}

export async function listStretches(service) {
  const now = service.clock.now();
  const orders = await ordersEndingAfter(service, now);
  return STRETCHES.map((stretch) => {
    const span = spanDuring(closedSpans(stretch.id, orders, now), now);
    return {
      ...stretch,
      closedNow: Boolean(span),
      reopensAt: dateOrNull(span?.until),
      orders: orders.filter(({ stretchId }) => stretchId === stretch.id),
    };
  });
}
