import { sum } from 'd3-array';
import { sql } from 'drizzle-orm';
import { VAT_PERCENT, vatIncludedIn } from '#rules/fares.js';
import { grossPriceOf } from '#rules/payments.js';
import { waypointsOf } from '#rules/stops.js';
import { tripFacts } from '#rules/tripFacts.js';
import { users } from '../accounts/tables.js';
import { rowsWith } from '../db/rows.js';
import { schedule } from '../jobs/queue.js';
import { readBilling } from './billing.js';
import { listInvoices, numberOf } from './records.js';
import { invoiceCounters, invoices } from './tables.js';

/**
 * What was sold. It names communes and airports, never an address: an invoice outlives the account.
 * @typedef {object} Sale
 * @property {'ride' | 'cancellation' | 'no_show'} nature
 * @property {number} price The trip's whole price, of which one invoice may be a part.
 * @property {string[]} places
 * @property {Date | string} at
 * @property {number | null} distanceKm
 * @property {number | null} durationMin
 * @property {string} vehicleClass
 * @property {string} [plate]
 */

/** @returns {Sale} */
export function saleOf({ area, places }, trip, language) {
  const placeName = (point) =>
    area.airportAt(point)?.name[language] ?? places.communeAt(point).name;
  const feeNature = trip.noShow ? 'no_show' : 'cancellation';
  return {
    nature: trip.status === 'completed' ? 'ride' : feeNature,
    price: grossPriceOf(trip),
    places: waypointsOf(trip).map(placeName),
    ...tripFacts(trip),
    vehicleClass: trip.vehicleClass,
    plate: trip.vehicle?.plate,
  };
}

/** The counter's row stays locked until the commit, so numbers and dates rise together. */
async function takeSerial({ db }, kind) {
  const [{ serial }] = await db
    .insert(invoiceCounters)
    .values({ kind, serial: 1 })
    .onConflictDoUpdate({
      target: invoiceCounters.kind,
      set: { serial: sql`${invoiceCounters.serial} + 1` },
    })
    .returning();
  return serial;
}

const netOf = (papers) =>
  sum(papers, ({ kind, amount }) => (kind === 'invoice' ? amount : -amount));

/** Rounded on the trip's running total, so that a fare refunded in parts leaves no cent of VAT. */
function vatOf(paper, earlier, vatPercent) {
  const netVatOf = (papers) => vatIncludedIn(netOf(papers), vatPercent);
  return Math.abs(netVatOf([...earlier, paper]) - netVatOf(earlier));
}

/** Issues an invoice or a credit note for money that has moved. The trip's books are locked. */
export async function issue(tx, trip, { kind, amount, paidAt }) {
  // A deletion under way either comes first, or waits and then removes this buyer too.
  const [rider] = await rowsWith(tx, users.id, trip.riderId).for('share');
  const { language, name, email, deletedAt } = rider;
  const buyer = deletedAt ? null : { name, email, ...(await readBilling(tx, rider.id)) };
  const earlier = await listInvoices(tx, [trip.id]);
  const vatPercent = trip.vatPercent ?? VAT_PERCENT;
  const vat = vatOf({ kind, amount }, earlier, vatPercent);
  const content = {
    language,
    seller: trip.company ?? tx.settings.company,
    sale: saleOf(tx.region, trip, language),
    vatPercent,
    paidAt,
    earlierInvoices: earlier.filter((paper) => paper.kind === 'invoice').map(numberOf),
  };
  const serial = await takeSerial(tx, kind);
  const [issued] = await tx.db
    .insert(invoices)
    .values({
      kind,
      serial,
      tripId: trip.id,
      amount,
      vat,
      content,
      buyer,
      issuedAt: tx.clock.now(),
    })
    .returning();
  return issued;
}

/** Makes the reaction that issues and mails the paper for a charge or a refund. */
export const issueAndMail =
  (kind) =>
  async (tx, trip, { at, data }) => {
    const { id } = await issue(tx, trip, { kind, amount: data.amount, paidAt: at });
    await schedule(tx, 'invoice_mail', id);
  };
