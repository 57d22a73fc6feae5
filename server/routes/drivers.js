import { z } from 'zod';
import { approval, driverApplication, papers } from '#rules/schemas/account.js';
import { driverChange, suspension } from '#rules/schemas/desk.js';
import { byId, cursor } from '#rules/schemas/fields.js';
import { applicantReply, userReply } from '../accounts/replies.js';
import { DRIVER_STATUSES } from '../accounts/tables.js';
import { pageOf, route } from '../http/route.js';
import { readDriverFile } from '../operator/driverFile.js';
import { driverFileReply } from '../operator/replies.js';
import {
  applyToDrive,
  changeDriver,
  decideApplication,
  givePapers,
  listDrivers,
  setSuspension,
  withdrawApplication,
} from '../people/drivers.js';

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

  app.patch(
    '/me/papers',
    route({
      reply: userReply,
      access: ['driver'],
      summary: 'Give the dates on which papers expire',
      body: papers.partial(),
    }),
    ({ user, body }) => givePapers(service, user.id, body),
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

  const oneDriver = { access: ['operator'], params: byId, reply: applicantReply };

  app.get(
    '/drivers/:id',
    route({
      ...oneDriver,
      summary: 'A driver, with their rating and punctuality',
      reply: driverFileReply,
    }),
    ({ params }) => readDriverFile(service, params.id),
  );

  app.patch(
    '/drivers/:id',
    route({
      ...oneDriver,
      summary: 'Change a driver’s car, licence or papers',
      body: driverChange,
    }),
    ({ user, params, body }) => changeDriver(service, params.id, body, user),
  );

  app.post(
    '/drivers/:id/approval',
    route({ ...oneDriver, summary: 'Approve or reject a driver', body: approval }),
    ({ user, params, body }) => decideApplication(service, params.id, body.approved, user),
  );

  app.post(
    '/drivers/:id/suspension',
    route({ ...oneDriver, summary: 'Suspend or reinstate a driver', body: suspension }),
    ({ user, params, body }) => setSuspension(service, params.id, body.suspended, user),
  );
}
