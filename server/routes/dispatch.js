import { byId } from '#rules/schemas/fields.js';
import { assignment, unassignment } from '#rules/schemas/shift.js';
import { listOf, route } from '../http/route.js';
import { answeringTrip } from '../views/answering.js';
import { tripReply } from '../views/trips.js';
import { acceptOffer, declineOffer } from '../dispatch/answer.js';
import { assignDriver } from '../dispatch/assign.js';
import { unassignDriver } from '../dispatch/handBack.js';
import { pendingOffersOf } from '../dispatch/offers.js';
import { offerReply } from '../dispatch/replies.js';
import { tripActions } from '../http/tripAction.js';
import { listCandidates } from '../plan/candidates.js';
import { candidatesReply } from '../plan/replies.js';

export default async function dispatchRoutes(app, { service }) {
  const driver = { access: ['driver'], params: byId };
  const action = tripActions(service);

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
      access: ['operator'],
      params: byId,
      summary: 'How a trip would fit each driver',
      reply: candidatesReply,
    }),
    ({ user, params }) => listCandidates(service, user, params.id),
  );

  app.post(
    '/trips/:id/assign',
    action(['operator'], 'Assign or reassign', assignment, assignDriver),
  );
  app.post(
    '/trips/:id/unassign',
    action(['operator'], 'Give a scheduled trip back to the plan', unassignment, unassignDriver),
  );
}
