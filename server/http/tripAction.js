import { byId } from '#rules/schemas/fields.js';
import { answeringTrip } from '../views/answering.js';
import { tripReply } from '../views/trips.js';
import { route } from './route.js';

/** Makes the options and handler of a call that does `act(service, user, id, body)` to one trip. */
export const tripActions = (service) => (access, summary, body, act) => ({
  ...route({ access, summary, params: byId, ...(body && { body }), reply: tripReply }),
  handler: answeringTrip(service, (request) =>
    act(service, request.user, request.params.id, request.body),
  ),
});
