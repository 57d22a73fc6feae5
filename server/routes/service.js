import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { route } from '../http/route.js';

const region = z.enum(['starter', 'streets']);

const serviceReply = z.object({
  region,
  local: z.boolean(),
  testCards: z.boolean(),
  sendsPushes: z.boolean(),
  company: z.object({
    name: z.string(),
    contact: z.string(),
    registerNumber: z.string(),
    siren: z.string(),
  }),
});

export default async function serviceRoutes(app, { service }) {
  const { db, settings } = service;

  app.get(
    '/health',
    route({
      access: 'public',
      summary: 'Ready: the database answers',
      reply: z.object({ region }),
    }),
    async () => {
      await db.execute(sql`select 1`);
      return { region: service.region.kind };
    },
  );

  app.get(
    '/health/live',
    route({ access: 'public', summary: 'The process is up' }),
    async () => {},
  );

  app.get(
    '/service',
    route({
      access: 'public',
      summary: 'The company, and how this server runs',
      reply: serviceReply,
    }),
    async () => ({
      region: service.region.kind,
      local: settings.mode !== 'production',
      testCards: settings.paymentGateway === 'local',
      sendsPushes: settings.pushSender !== 'local',
      company: settings.company,
    }),
  );

  app.get(
    '/openapi.json',
    route({ access: 'public', summary: 'This document', raw: true }),
    async () => app.swagger(),
  );
}
