import { tripKey } from '../hooks/trip/useTrips';
import { queryClient } from '../lib/queryClient';
import { fetchTrip } from '../services/trips';
import { closeDrawer } from '../store/drawer';
import { useSession } from '../store/session';
import { rootNavigation } from './ScreenStack';
import { tripRoute } from './tripRoute';

/** These are about a trip that the driver cannot open, or need not. */
const WITHOUT_TRIP = ['offer', 'unassigned', 'reservation_proposed', 'go_online'];

/** The types that open a screen of their own, and not their trip's. */
const SCREEN_OF_TYPE = {
  alert: 'Alerts',
  urgent_alert: 'Alerts',
  chat_message: 'Chat',
  reservation_proposed: 'Days',
  go_online: 'DriverHome',
  application_approved: 'DriverHome',
  application_rejected: 'DriverHome',
  suspended: 'DriverHome',
  reinstated: 'DriverHome',
  papers_expiring: 'DriverHome',
  papers_expired: 'DriverHome',
};

/** Whether this screen tells what the notification says. */
export function isToldBy({ name, params }, { type, tripId, threadId }) {
  const sameTrip = Boolean(tripId) && params?.tripId === tripId;
  const ownScreen = SCREEN_OF_TYPE[type];
  if (ownScreen) return name === ownScreen && (sameTrip || !params?.tripId);
  return threadId ? params?.threadId === threadId : sameTrip;
}

function show(name, params) {
  const offered =
    rootNavigation.isReady() && rootNavigation.getRootState().routeNames.includes(name);
  if (!offered) return;
  closeDrawer();
  // A home screen is gone back to, and never stacked on itself.
  rootNavigation.navigate(name, params, {
    pop: name === rootNavigation.getRootState().routes[0].name,
  });
}

/** Opens the thread or the trip that a notification is about, as the trip stands by now. */
export async function openNotification({ type, tripId, threadId }) {
  if (SCREEN_OF_TYPE[type])
    return show(
      SCREEN_OF_TYPE[type],
      tripId && !WITHOUT_TRIP.includes(type) ? { tripId } : undefined,
    );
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
