import { z } from 'zod';
import { billingDetails } from '#rules/schemas/billing.js';
import { byId } from '#rules/schemas/fields.js';
import { MINUTE } from '#rules/time.js';
import { ANYONE, route } from '../http/route.js';
import { readBilling, removeBilling, saveBilling } from '../invoices/billing.js';
import { findInvoice, findTripInvoice } from '../invoices/download.js';
import { printInvoice } from '../invoices/pdf/printer.js';
import { fileNameOf } from '../invoices/records.js';

const PRINT_LIMIT = { max: 60, timeWindow: MINUTE };

const billingReply = z.object({
  billing: z
    .object({
      company: z.string(),
      address: z.string(),
      vatNumber: z.string().nullable(),
      siren: z.string().nullable(),
    })
    .nullable(),
});

export default async function invoiceRoutes(app, { service }) {
  const access = ['rider'];

  const pdf = (summary, find) => ({
    ...route({ access: ANYONE, summary, params: byId, raw: true, rateLimit: PRINT_LIMIT }),
    async handler({ user, params }, reply) {
      const invoice = await find(service, user, params.id);
      const bytes = await printInvoice(invoice);
      return reply
        .type('application/pdf')
        .header('content-disposition', `attachment; filename="${fileNameOf(invoice)}"`)
        .send(bytes);
    },
  });

  app.get('/trips/:id/invoice', pdf('A trip’s first invoice, as a PDF', findTripInvoice));
  app.get('/invoices/:id', pdf('One of a trip’s `invoices`, as a PDF', findInvoice));

  app.get(
    '/me/billing',
    route({ access, summary: 'The company that invoices are made out to', reply: billingReply }),
    async ({ user }) => ({ billing: await readBilling(service, user.id) }),
  );

  app.put(
    '/me/billing',
    route({
      access,
      summary: 'Have later invoices made out to a company',
      body: billingDetails,
      reply: billingReply,
    }),
    async ({ user, body }) => ({ billing: await saveBilling(service, user.id, body) }),
  );

  app.delete(
    '/me/billing',
    route({ access, summary: 'Have later invoices made out to the rider' }),
    ({ user }) => removeBilling(service, user.id),
  );
}
