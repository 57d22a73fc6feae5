import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { sort } from 'd3-array';
import { deleteRowsWith } from '../db/rows.js';
import { inTransaction } from '../db/transaction.js';
import { lockBooks } from '../payments/ledger.js';
import { findTrip } from '../trips/access.js';
import { issue } from './issue.js';
import { uninvoiced } from './tables.js';

const TRIPS_PER_RUN = 50;

/** Issues, without mailing them, the papers that a trip from before there were any still lacks. */
export const catchUpOnInvoices = (service, trip) =>
  inTransaction(service, async (tx) => {
    await lockBooks(tx, trip.id);
    const missing = await deleteRowsWith(tx, uninvoiced.tripId, trip.id).returning();
    for (const paper of sort(missing, ({ ledgerNumber }) => ledgerNumber))
      await issue(tx, trip, paper);
  });

/** The `invoice_backlog` job, which an upgrade leaves: it does so for every such trip, oldest first. */
export async function clearInvoiceBacklog(service) {
  const waiting = await service.db
    .select()
    .from(uninvoiced)
    .orderBy(uninvoiced.ledgerNumber)
    .limit(TRIPS_PER_RUN);
  for (const { tripId } of waiting) {
    await catchUpOnInvoices(service, await findTrip(service, tripId));
    await yieldToRequests();
  }
  if (waiting.length === TRIPS_PER_RUN) return service.clock.now();
}
