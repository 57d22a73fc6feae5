import { z } from 'zod';
import { approval, driverApplication, profileChange } from '#rules/schemas/account.js';
import { byId, cursor } from '#rules/schemas/fields.js';
import { codeCheck, codeRequest } from '#rules/schemas/signIn.js';
import { inTransaction } from '../db/transaction.js';
import { bearerToken } from '../http/authenticate.js';
import { SIGN_IN_LIMIT } from '../http/rateLimits.js';
import { ANYONE, pageOf, route } from '../http/route.js';
import { goOffline } from '../tracking/offline.js';
import { deleteAccount } from './deletion.js';
import { applicantReply, userReply } from './replies.js';
import { applyToDrive, decideApplication, listDrivers, withdrawApplication } from './roles.js';
import { closeSession } from './sessions.js';
import { sendCode, signIn } from './signIn.js';
import { driverStatus } from './tables.js';
import { readUser, updateProfile } from './users.js';

export async function accountRoutes(app, { service }) {
  const signInStep = { access: 'public', rateLimit: SIGN_IN_LIMIT };
  const ownAccount = { access: ANYONE, reply: userReply };

  app.post(
    '/auth/code',
    route({ ...signInStep, summary: 'Mail a sign-in code', body: codeRequest }),
    ({ body, language }) => sendCode(service, { ...body, language }),
  );

  app.post(
    '/auth/verify',
    route({
      ...signInStep,
      summary: 'Trade the code for a session, creating the account on first use',
      body: codeCheck,
      reply: z.object({ token: z.string(), user: userReply, isNew: z.boolean() }),
    }),
    ({ body, language }) => signIn(service, { ...body, language }),
  );

  app.post(
    '/auth/sign-out',
    route({ access: ANYONE, summary: 'End this session, and forget the push token' }),
    (request) =>
      inTransaction(service, async (tx) => {
        await updateProfile(tx, request.user.id, { pushToken: null });
        await goOffline(tx, request.user.id);
        await closeSession(tx, bearerToken(request));
      }),
  );

  app.get('/me', route({ ...ownAccount, summary: 'The signed-in user' }), ({ user }) =>
    readUser(service, user.id),
  );

  app.patch(
    '/me',
    route({ ...ownAccount, summary: 'Change the profile', body: profileChange }),
    ({ user, body }) => updateProfile(service, user.id, body),
  );

  app.delete('/me', route({ ...ownAccount, summary: 'Delete the account' }), ({ user }) =>
    deleteAccount(service, user.id),
  );

  app.post(
    '/me/driver-application',
    route({
      ...ownAccount,
      access: ['rider', 'driver'],
      summary: 'Apply to drive',
      body: driverApplication,
    }),
    ({ user, body }) => applyToDrive(service, user.id, body),
  );

  app.delete(
    '/me/driver-application',
    route({
      ...ownAccount,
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
      query: z.object({ status: z.enum(driverStatus.enumValues).default('pending'), cursor }),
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
