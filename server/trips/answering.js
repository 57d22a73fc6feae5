import { findVisibleTrip } from './access.js';
import { viewTrips } from './view.js';

export const readTrip = async (service, user, id) =>
  (await viewTrips(service, user, [await findVisibleTrip(service, user, id)]))[0];

/** A route handler that acts, then answers the trip as it stands after the work that this caused. */
export const answeringTrip = (service, act) => async (request) =>
  readTrip(service, request.user, (await act(request)).id);
