import { desc, inArray } from 'drizzle-orm';
import { invoices } from './tables.js';

const SERIES = { invoice: 'F', credit_note: 'A' };

export const numberOf = ({ kind, serial }) => `${SERIES[kind]}-${String(serial).padStart(6, '0')}`;

export const fileNameOf = (invoice) => `${numberOf(invoice)}.pdf`;

/** These trips' invoices, oldest first, and then their credit notes. */
export const listInvoices = ({ db }, tripIds) =>
  db
    .select()
    .from(invoices)
    .where(inArray(invoices.tripId, tripIds))
    .orderBy(desc(invoices.kind), invoices.serial);
