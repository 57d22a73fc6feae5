import { byId } from '#rules/schemas/fields.js';
import { assignment } from '#rules/schemas/trip.js';
import { listOf, route } from '../http/route.js';
import { answeringTrip } from '../views/answering.js';
import { tripReply } from '../views/trips.js';
import { acceptOffer, declineOffer } from '../dispatch/answer.js';
import { assignDriver, listCandidates } from '../dispatch/assign.js';
import { pendingOffersOf } from '../dispatch/offers.js';
import { candidateReply, offerReply } from '../dispatch/replies.js';

export default async function dispatchRoutes(app, { service }) {
  const driver = { access: ['driver'], params: byId };
  const operator = { access: ['operator'], params: byId };

  app.get(
    '/offers',
    route({ access: ['driver'], summary: 'Open offers', reply: listOf('offers', offerReply) }),
    async ({ user }) => ({ offers: await pendingOffersOf(service, [user.id]) }),
  );

  app.post(
    '/offers/:id/accept',
    route({ ...driver, summary: 'Accept an offer', reply: tripReply }),
    answeringTrip(service, ({ user, params }) => acceptOffer(service, user, params.id)),
  );

  app.post(
    '/offers/:id/decline',
    route({ ...driver, summary: 'Decline an offer' }),
    ({ user, params }) => declineOffer(service, user, params.id),
  );

  app.get(
    '/trips/:id/candidates',
    route({
      ...operator,
      summary: 'Drivers by road time',
      reply: listOf('drivers', candidateReply),
    }),
    async ({ user, params }) => ({ drivers: await listCandidates(service, user, params.id) }),
  );

  app.post(
    '/trips/:id/assign',
    route({ ...operator, summary: 'Assign or reassign', body: assignment, reply: tripReply }),
    answeringTrip(service, ({ user, params, body }) =>
      assignDriver(service, user, params.id, body),
    ),
  );
}
