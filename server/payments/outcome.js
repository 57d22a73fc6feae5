// What a round of settlement leaves behind: events for what the bank has decided, and alerts for
// what it has refused or left unanswered.
import { group } from 'd3-array';
import { inArray } from 'drizzle-orm';
import { after, DAY, MINUTE } from '#rules/time.js';
import { clearAlerts, raiseAlert } from '../alerts/alerts.js';
import { idsOf, rowsWith } from '../db/rows.js';
import { announceTrip } from '../trips/announce.js';
import { recordEvent } from '../trips/events.js';
import { trips } from '../trips/tables.js';
import { entriesOf, isCharge, sumOf, totalsOf, unreleasedHolds } from './books.js';
import { saveTotals } from './ledger.js';
import { ledger } from './tables.js';

/** When a pending call needs a person: soon if it gets no answer, later if a verdict is promised. */
export const stuckTime = ({ createdAt, deferred }) => after(createdAt, deferred ? DAY : 5 * MINUTE);

/** The sum behind each kind of alert, or zero. */
function troublesOf(books, now) {
  const stuck = books.entries.filter(
    (entry) => entry.status === 'pending' && stuckTime(entry) <= now,
  );
  const stuckOf = (kind) => stuck.filter((entry) => entry.kind === kind && !isCharge(books, entry));
  const { owed, charging } = totalsOf(books, now);
  // A hold with no answer may weigh on the card. While it is a renewal, it has an alert of its own.
  const strayHolds = books.payment.holdProblem ? [] : stuckOf('hold');
  return {
    capture_stuck: sumOf(stuck.filter((entry) => isCharge(books, entry))),
    release_stuck: sumOf([...stuckOf('release'), ...strayHolds, ...unreleasedHolds(books, now)]),
    refund_stuck: sumOf(stuckOf('refund')),
    owed: charging > 0 ? 0 : owed,
  };
}

async function updateAlerts(tx, books) {
  const { tripId } = books.payment;
  const troubles = troublesOf(books, tx.clock.now());
  const gone = Object.keys(troubles).filter((kind) => troubles[kind] === 0);
  await clearAlerts(tx, gone, { tripId });
  for (const [kind, amount] of Object.entries(troubles)) {
    if (amount > 0) await raiseAlert(tx, kind, { tripId, data: { amount } });
  }
}

/** Verdicts are told together, so that a fare taken in two captures is one charge, with one invoice. */
function eventsFor(books, entries, now) {
  const sum = (among, kind, status) => sumOf(entriesOf({ entries: among }, kind, status));
  const { owed, charging } = totalsOf(books, now);
  const wasRefused = entries.some((entry) => entry.status === 'failed' && isCharge(books, entry));
  return [
    ['charged', { amount: sum(entries, 'capture', 'succeeded') }],
    ['charge_failed', { amount: wasRefused && charging === 0 ? owed : 0 }],
    ...[...group(entries, ({ refundId }) => refundId)].flatMap(([refundId, parts]) => [
      ['refunded', { refundId, amount: sum(parts, 'refund', 'succeeded') }],
      ['refund_failed', { refundId, amount: sum(parts, 'refund', 'failed') }],
    ]),
  ].filter(([, { amount }]) => amount > 0);
}

export async function reportOutcome(tx, books) {
  const totalsChanged = await saveTotals(tx, books);
  await updateAlerts(tx, books);
  const verdicts = books.entries.filter(({ unreported }) => unreported);
  const events = eventsFor(books, verdicts, tx.clock.now());
  if (!totalsChanged && events.length === 0) return;

  const [trip] = await rowsWith(tx, trips.id, books.payment.tripId);
  if (!trip) return;
  announceTrip(tx, trip);
  await tx.db
    .update(ledger)
    .set({ unreported: false })
    .where(inArray(ledger.id, idsOf(verdicts)));
  for (const [type, data] of events) await recordEvent(tx, trip, type, { data });
}
