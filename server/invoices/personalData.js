import { inArray } from 'drizzle-orm';
import { tripsRiddenBy } from '../trips/access.js';
import { readBilling, removeBilling } from './billing.js';
import { listInvoices, numberOf } from './records.js';
import { invoices } from './tables.js';

export const collect = async (service, { id }) => ({
  billing: await readBilling(service, id),
  invoices: (await listInvoices(service, tripsRiddenBy(service, id))).map((invoice) => ({
    number: numberOf(invoice),
    ...invoice,
  })),
});

export async function erase(tx, { id }) {
  await removeBilling(tx, id);
  await tx.db
    .update(invoices)
    .set({ buyer: null })
    .where(inArray(invoices.tripId, tripsRiddenBy(tx, id)));
}
