import { and, eq, gt, isNull } from 'drizzle-orm';
import { alertTitle, URGENCIES } from '#rules/alerts.js';
import { after, MINUTE } from '#rules/time.js';
import { users } from '../accounts/tables.js';
import { notify } from '../notifications/notify.js';
import { markTripNewsSeen } from '../notifications/seen.js';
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
  const details = (language) => ({ title: alertTitle(kind, language) });
  for (const { id } of operators) await notify(tx, id, type, { trip, threadId, details });
}

/** Nobody is e-mailed at night about a trip that has been mended meanwhile. */
export async function announceClosing(tx, closed) {
  if (closed.length > 0) announceAlerts(tx);
  for (const tripId of new Set(closed.map((alert) => alert.tripId).filter(Boolean))) {
    const left = await tx.db.$count(alerts, and(eq(alerts.tripId, tripId), alertIsOpen));
    if (left === 0) await markTripNewsSeen(tx, tripId, ['alert', 'urgent_alert']);
  }
}
