import { z } from 'zod';
import { approval, driverApplication } from '#rules/schemas/account.js';
import { byId, cursor } from '#rules/schemas/fields.js';
import { applicantReply, userReply } from '../accounts/replies.js';
import { DRIVER_STATUSES } from '../accounts/tables.js';
import { pageOf, route } from '../http/route.js';
import {
  applyToDrive,
  decideApplication,
  listDrivers,
  withdrawApplication,
} from '../people/roles.js';

export default async function driverRoutes(app, { service }) {
  app.post(
    '/me/driver-application',
    route({
      reply: userReply,
      access: ['rider', 'driver'],
      summary: 'Apply to drive',
      body: driverApplication,
    }),
    ({ user, body }) => applyToDrive(service, user.id, body),
  );

  app.delete(
    '/me/driver-application',
    route({
      reply: userReply,
      access: ['driver'],
      summary: 'Withdraw a pending or rejected application',
    }),
    ({ user }) => withdrawApplication(service, user.id),
  );

  app.get(
    '/drivers',
    route({
      access: ['operator'],
      summary: 'Drivers by approval status, oldest first',
      query: z.object({ status: z.enum(DRIVER_STATUSES).default('pending'), cursor }),
      reply: pageOf('drivers', applicantReply),
    }),
    ({ query }) => listDrivers(service, query),
  );

  app.post(
    '/drivers/:id/approval',
    route({
      access: ['operator'],
      summary: 'Approve or reject a driver',
      params: byId,
      body: approval,
      reply: applicantReply,
    }),
    ({ params, body }) => decideApplication(service, params.id, body.approved),
  );
}
