import { found, Refusal } from '../base/refusal.js';
import { rowsWith } from '../db/rows.js';
import { asCustomer, findTrip } from '../trips/access.js';
import { catchUpOnInvoices } from './backlog.js';
import { listInvoices } from './records.js';
import { invoices } from './tables.js';

export async function findInvoice(service, user, id) {
  const invoice = found(await rowsWith(service, invoices.id, id));
  await findTrip(service, invoice.tripId, asCustomer(user));
  return invoice;
}

/** The invoice of a trip's first charge, which is nearly always its only one. */
export async function findTripInvoice(service, user, tripId) {
  await catchUpOnInvoices(service, await findTrip(service, tripId, asCustomer(user)));
  const [first] = await listInvoices(service, [tripId]);
  if (!first) throw new Refusal('no_invoice');
  return first;
}
