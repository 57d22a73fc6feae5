import { tripKey } from '../hooks/trip/useTrips';
import { queryClient } from '../lib/queryClient';
import { fetchTrip } from '../services/trips';
import { closeDrawer } from '../store/drawer';
import { useSession } from '../store/session';
import { rootNavigation } from './ScreenStack';
import { tripRoute } from './tripRoute';

/** These are about a trip that the driver cannot open: the home screen tells the rest. */
const WITHOUT_TRIP = ['offer', 'unassigned'];

function show(name, params) {
  const offered =
    rootNavigation.isReady() && rootNavigation.getRootState().routeNames.includes(name);
  if (!offered) return;
  closeDrawer();
  rootNavigation.navigate(name, params);
}

/** Opens the thread or the trip that a notification is about, as the trip stands by now. */
export async function openNotification({ type, tripId, threadId }) {
  if (threadId) return show('Thread', { threadId });
  if (!tripId || WITHOUT_TRIP.includes(type)) return;
  const queryKey = tripKey(tripId);
  const trip = await queryClient
    .fetchQuery({
      queryKey,
      queryFn: () => fetchTrip(tripId),
      staleTime: 0,
      meta: { persist: true },
    })
    .catch(() => queryClient.getQueryData(queryKey));
  if (trip) show(...tripRoute(trip, useSession.getState().user?.role));
}
