import { z } from 'zod';
import { profileChange } from '#rules/schemas/account.js';
import { codeCheck, codeRequest } from '#rules/schemas/signIn.js';
import { inTransaction } from '../db/transaction.js';
import { bearerToken } from '../http/authenticate.js';
import { EXPORT_LIMIT, networkOf, SIGN_IN_LIMIT } from '../http/rateLimits.js';
import { ANYONE, route } from '../http/route.js';
import { goOffline } from '../dispatch/offline.js';
import { savePushToken } from '../notifications/push.js';
import { deleteAccount } from '../people/deletion.js';
import { userReply } from '../accounts/replies.js';
import { exportPersonalData } from '../people/export.js';
import { closeSession } from '../accounts/sessions.js';
import { sendCode, signIn } from '../accounts/signIn.js';
import { readUser, updateProfile } from '../accounts/users.js';

const attemptOf = (request) => ({
  ...request.body,
  language: request.language,
  network: networkOf(request),
});

export default async function accountRoutes(app, { service }) {
  const signInStep = { access: 'public', rateLimit: SIGN_IN_LIMIT };
  const ownAccount = { access: ANYONE, reply: userReply };

  app.post(
    '/auth/code',
    route({ ...signInStep, summary: 'Mail a sign-in code', body: codeRequest }),
    (request) => sendCode(service, attemptOf(request)),
  );

  app.post(
    '/auth/verify',
    route({
      ...signInStep,
      summary: 'Trade the code for a session, creating the account on first use',
      body: codeCheck,
      reply: z.object({ token: z.string(), user: userReply, isNew: z.boolean() }),
    }),
    (request) => signIn(service, attemptOf(request)),
  );

  app.post(
    '/auth/sign-out',
    route({ access: ANYONE, summary: 'End this session, and forget its push token' }),
    (request) =>
      inTransaction(service, async (tx) => {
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
    async (request) => {
      const { pushToken, pushPlatform, ...profile } = request.body;
      if (pushToken !== undefined)
        await savePushToken(service, bearerToken(request), { pushToken, pushPlatform });
      return updateProfile(service, request.user.id, profile);
    },
  );

  app.delete('/me', route({ ...ownAccount, summary: 'Delete the account' }), ({ user }) =>
    deleteAccount(service, user.id),
  );

  app.get(
    '/me/export',
    route({
      access: ANYONE,
      summary: 'All that we hold on the user, as JSON',
      raw: true,
      rateLimit: EXPORT_LIMIT,
    }),
    ({ user }, reply) => {
      reply.header('content-disposition', 'attachment; filename="mountain-ride-data.json"');
      return exportPersonalData(service, user);
    },
  );
}
