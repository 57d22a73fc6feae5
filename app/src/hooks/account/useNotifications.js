import { useQuery } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useEffectEvent, useRef } from 'react';
import {
  stopNotifications,
  getDeviceToken,
  onNotificationTap,
  showNotification,
} from '../../lib/notifications';
import { staleOn } from '../../lib/staleness';
import { openNotification } from '../../navigation/openNotification';
import { fetchNotifications, registerDevice } from '../../services/account';
import { usePollInterval, useSocketEvent } from '../../services/socket';
import { showBanner } from '../../store/banner';
import { onSignOut } from '../../store/session';

export const notificationsKey = ['notifications'];
staleOn([], notificationsKey);

const BAD_NEWS = ['no_driver', 'trip_cancelled', 'renewal_declined', 'unassigned'];

// Nothing waits on these, and the app works without them.
const ignore = () => {};

onSignOut(() => void stopNotifications().catch(ignore));

function present({ id, type, title, body, tripId, threadId }) {
  // An offer has its own card, with a countdown.
  if (type === 'offer') return;
  const data = { type, tripId, threadId };
  const tone = BAD_NEWS.includes(type) ? 'warning' : 'brand';
  showBanner({ title, body, tone, icon: Bell, onPress: () => openNotification(data) });
  showNotification({ id, title, body, data }).catch(ignore);
}

/** Registers the phone, and shows each new notification once, however it arrived. */
export function useNotifications() {
  const seen = useRef(new Set());
  const historyRead = useRef(false);

  function receive(notification, silently) {
    if (seen.current.has(notification.id)) return;
    seen.current.add(notification.id);
    if (!silently) present(notification);
  }
  useSocketEvent('notification', receive);

  const { data: listed } = useQuery({
    queryKey: notificationsKey,
    queryFn: fetchNotifications,
    refetchInterval: usePollInterval(),
  });
  const catchUp = useEffectEvent((newestFirst) => {
    // What was sent before the app opened is not news.
    for (const notification of [...newestFirst].reverse())
      receive(notification, !historyRead.current);
    historyRead.current = true;
  });
  useEffect(() => {
    if (listed) catchUp(listed);
  }, [listed]);

  useEffect(() => {
    getDeviceToken()
      .then((pushToken) => pushToken && registerDevice({ pushToken }))
      .catch(ignore);
    return onNotificationTap(openNotification);
  }, []);
}
