import { and, eq, gt, isNull } from 'drizzle-orm';
import { URGENCIES } from '#rules/alerts.js';
import { after, MINUTE } from '#rules/time.js';
import { users } from '../accounts/tables.js';
import { notify } from '../notifications/notify.js';
import { alertIsOpen, alerts } from './tables.js';

/** A closed road can raise fifty alerts at once. The first few bring somebody to the list. */
const BURST = { size: 3, within: 5 * MINUTE };

export const announceAlerts = (tx) =>
  tx.afterCommit(({ live }) => live.toOperators('alerts'), 'announce alerts');

export async function notifyOperators(tx, { kind, rank, tripId, threadId, dueAt }) {
  const { db, clock } = tx;
  const isRecent = gt(alerts.raisedAt, after(clock.now(), -BURST.within));
  const isAlike = and(alertIsOpen, eq(alerts.rank, rank), eq(alerts.kind, kind), isRecent);
  if ((await db.$count(alerts, isAlike)) > BURST.size) return;
  const operators = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.role, 'operator'), isNull(users.deletedAt)));
  const type = URGENCIES[rank] === 'urgent' ? 'urgent_alert' : 'alert';
  const trip = tripId ? { id: tripId, pickupAt: dueAt } : undefined;
  for (const { id } of operators) await notify(tx, id, type, { trip, threadId });
}
