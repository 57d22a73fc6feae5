import { isDeepStrictEqual } from 'node:util';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { ALERT_KINDS, URGENCIES, urgencyOf, URGENT_WITHIN } from '#rules/alerts.js';
import { after } from '#rules/time.js';
import { found } from '../base/refusal.js';
import { rowsWith } from '../db/rows.js';
import { inTransaction } from '../db/transaction.js';
import { schedule } from '../jobs/queue.js';
import { announceAlerts, announceClosing, notifyOperators } from './announce.js';
import { alertIsOpen, alerts, causeLasts } from './tables.js';

/**
 * @typedef {object} Cause An alert is about its thread, or else its trip, or else its driver.
 * @property {string} [threadId]
 * @property {string} [tripId]
 * @property {string} [driverId]
 * @property {string} [key] Tells apart several causes of one kind, or names one that is about none of these.
 * @property {Date} [dueAt] When it starts to hurt, such as the pickup. By default, when it is raised.
 * @property {object} [data] Ids, times and amounts.
 */

const rankOf = (tx, alert) => URGENCIES.indexOf(urgencyOf(alert, tx.clock.now()));

const isYetToTurnUrgent = ({ kind, rank, closedAt }) =>
  !closedAt && ALERT_KINDS[kind].urgency !== URGENCIES[rank];

async function publish(tx, alert, formerRank = Infinity) {
  if (alert.closedAt) return;
  announceAlerts(tx);
  if (alert.rank < formerRank) await notifyOperators(tx, alert);
  if (isYetToTurnUrgent(alert))
    await schedule(tx, 'alert', alert.id, after(alert.dueAt, -URGENT_WITHIN));
}

async function revise(
  tx,
  alert,
  { driverId = alert.driverId, dueAt = alert.dueAt, data = alert.data },
) {
  const changes = { driverId, dueAt, data, rank: rankOf(tx, { ...alert, dueAt }) };
  // As JSON, since that is how the dates in `data` are stored.
  const [stored, revised] = JSON.parse(JSON.stringify([alert, { ...alert, ...changes }]));
  if (isDeepStrictEqual(stored, revised)) return alert;
  const [saved] = await tx.db
    .update(alerts)
    .set(changes)
    .where(eq(alerts.id, alert.id))
    .returning();
  await publish(tx, saved, alert.rank);
  return saved;
}

/**
 * Tells the operators. While the cause lasts, raising it again only brings its details up to date.
 * @param {Cause} cause
 * @returns {Promise<boolean>} Whether it is new.
 */
export const raiseAlert = (service, kind, cause) =>
  inTransaction(service, async (tx) => {
    if (!ALERT_KINDS[kind]) throw new Error(`The alert ${kind} is not in rules/alerts.js`);
    const subject = [cause.threadId ?? cause.tripId ?? cause.driverId, cause.key].join('/');
    const [known] = await tx.db
      .select()
      .from(alerts)
      .where(and(eq(alerts.kind, kind), eq(alerts.subject, subject), causeLasts));
    if (known) return revise(tx, known, cause).then(() => false);
    const raisedAt = tx.clock.now();
    const alert = { ...cause, kind, subject, raisedAt, dueAt: cause.dueAt ?? raisedAt };
    const [raised] = await tx.db
      .insert(alerts)
      .values({ ...alert, rank: rankOf(tx, alert) })
      .onConflictDoNothing()
      .returning();
    if (raised) await publish(tx, raised);
    return Boolean(raised);
  });

/** The cause is gone, for the alerts of these kinds that match every field of `about`. */
export const clearAlerts = (service, kinds, about) =>
  inTransaction(service, async (tx) => {
    const now = tx.clock.now();
    const matches = Object.entries({ ...about, kind: kinds }).map(([field, value]) =>
      inArray(alerts[field], [value].flat()),
    );
    const cleared = await tx.db
      .update(alerts)
      .set({ causeGoneAt: now, closedAt: sql`coalesce(${alerts.closedAt}, ${now.toISOString()})` })
      .where(and(causeLasts, ...matches))
      .returning();
    await announceClosing(tx, cleared);
  });

/** An alert that has closed meanwhile is left as it is. */
export const closeAlert = (service, operator, id, note) =>
  inTransaction(service, async (tx) => {
    found(await rowsWith(tx, alerts.id, id));
    const closed = await tx.db
      .update(alerts)
      .set({ closedAt: tx.clock.now(), closedBy: operator.id, note })
      .where(and(eq(alerts.id, id), alertIsOpen))
      .returning();
    await announceClosing(tx, closed);
  });

/** The job that makes an alert urgent as its time comes near. */
export const escalateAlert = (service, id) =>
  inTransaction(service, async (tx) => {
    const [alert] = await rowsWith(tx, alerts.id, id).for('no key update');
    if (alert && isYetToTurnUrgent(await revise(tx, alert, {})))
      return after(alert.dueAt, -URGENT_WITHIN);
  });
