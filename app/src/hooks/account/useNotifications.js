import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import { onNotificationTap, showNotification, stopNotifications } from '../../lib/notifications';
import { refetch } from '../../lib/queryClient';
import { openNotification } from '../../navigation/openNotification';
import { usePollInterval, useSocketEvent } from '../../services/socket';
import { showBanner } from '../../store/banner';
import { onSignOut } from '../../store/session';
import { toneOfNews } from '../../utils/news';
import {
  addToList,
  markSeen,
  notificationsKey,
  useNotificationList,
  useSeenMarks,
} from './useNews';
import { usePushesArrive, usePushRegistration } from './usePushToken';

onSignOut(() => void stopNotifications());

function open(data) {
  if (data.id) markSeen([data.id]);
  openNotification(data);
}

function present({ id, type, title, body, tripId, threadId }, pushesArrive) {
  // An offer has its own card, with a countdown.
  if (type === 'offer') return;
  const data = { id, type, tripId, threadId };
  const [onPress, onDismiss] = [() => open(data), () => markSeen([id])];
  showBanner({ title, body, tone: toneOfNews(type), icon: Bell, onPress, onDismiss });
  // The phone has scheduled the reminder, and shows a push by itself unless the app is in front.
  const shownAnyway =
    type === 'reminder' || (pushesArrive && AppState.currentState === 'background');
  if (!shownAnyway) showNotification({ id, title, body, data });
}

/** Registers the phone, and shows each new notification once, however it arrived. */
export function useNotifications() {
  const received = useRef(new Set());
  const historyRead = useRef(false);
  const pushesArrive = usePushesArrive();
  const list = useNotificationList({ refetchInterval: usePollInterval() });
  usePushRegistration();
  useSeenMarks();
  useEffect(() => onNotificationTap(open), []);

  function receive(notification, silently) {
    if (received.current.has(notification.id)) return;
    received.current.add(notification.id);
    if (!silently && !notification.seen) present(notification, pushesArrive);
  }
  const { data, isFetching } = list;
  useSocketEvent('notification', (notification) => {
    receive(notification);
    // The answer that is on its way may predate it.
    if (isFetching) refetch(notificationsKey);
    else addToList(notification);
  });

  const catchUp = useEffectEvent((newestFirst) => {
    // What came before the app opened waits on the home screen instead.
    for (const notification of [...newestFirst].reverse())
      receive(notification, !historyRead.current);
    historyRead.current = true;
  });
  const fromServer = list.isFetchedAfterMount && list.isSuccess;
  useEffect(() => {
    if (fromServer) catchUp(data);
  }, [data, fromServer]);
}
