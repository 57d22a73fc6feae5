import { Readable } from 'node:stream';
import { z } from 'zod';
import { period } from '#rules/schemas/period.js';
import { listOf, route } from '../http/route.js';
import { FIGURE_NAMES, listDebts, totalsFor } from '../reports/totals.js';
import { tripsCsv } from '../reports/tripsCsv.js';

const figures = z.object(Object.fromEntries(FIGURE_NAMES.map((name) => [name, z.number()])));
const papers = z.object({ count: z.number(), amount: z.number(), vat: z.number() });

const totalsReply = figures.extend({
  drivers: z.array(figures.extend({ id: z.string(), name: z.string() })),
  invoices: papers,
  creditNotes: papers,
});

const debtReply = z.object({
  tripId: z.string(),
  endedAt: z.date(),
  owed: z.number(),
  charging: z.number(),
  riderName: z.string(),
  riderDeleted: z.boolean(),
});

export default async function reportRoutes(app, { service }) {
  const access = ['operator'];

  app.get(
    '/reports/totals',
    route({ access, summary: 'Totals of a period', query: period, reply: totalsReply }),
    ({ query }) => totalsFor(service, query),
  );

  app.get(
    '/reports/trips.csv',
    route({
      access,
      summary: 'A row for each trip that ended in a period',
      query: period,
      raw: true,
    }),
    ({ query, language }, reply) =>
      reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="trips-${query.from}-${query.to}.csv"`)
        .send(Readable.from(tripsCsv(service, query, language), { objectMode: false })),
  );

  app.get(
    '/reports/debts',
    route({
      access,
      summary: 'Trips with a sum owed, largest first',
      reply: listOf('debts', debtReply),
    }),
    async () => ({ debts: await listDebts(service) }),
  );
}
