import { z } from 'zod';
import { idsOf } from '../db/rows.js';
import { listInvoices, numberOf } from './records.js';
import { INVOICE_KINDS } from './tables.js';

export const fields = {
  invoices: z.array(
    z.object({
      id: z.string(),
      kind: z.enum(INVOICE_KINDS),
      number: z.string(),
      amount: z.number(),
      issuedAt: z.date(),
    }),
  ),
};

export async function read(service, user, trips) {
  const ended = user.role === 'driver' ? [] : trips.filter(({ endedAt }) => endedAt);
  const issued = ended.length > 0 ? await listInvoices(service, idsOf(ended)) : [];
  return (trip) => ({
    invoices: issued
      .filter(({ tripId }) => tripId === trip.id)
      .map((invoice) => ({ ...invoice, number: numberOf(invoice) })),
  });
}
