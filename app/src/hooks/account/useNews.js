import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { queryClient } from '../../lib/queryClient';
import { staleOn } from '../../lib/staleness';
import { isToldBy } from '../../navigation/openNotification';
import { fetchNotifications, postSeen } from '../../services/account';
import { useCurrentRoute } from '../../store/currentRoute';
import { onSignOut } from '../../store/session';

export const notificationsKey = ['notifications'];
// A new one comes whole over the socket. This event says that another device has seen some.
staleOn(['notifications'], notificationsKey);

/** The latest notifications, newest first. */
export const useNotificationList = (options) =>
  useQuery({
    queryKey: notificationsKey,
    queryFn: fetchNotifications,
    meta: { persist: true },
    ...options,
  });

const editList = (edit) => queryClient.setQueryData(notificationsKey, (list) => list && edit(list));

export const addToList = (notification) =>
  editList((list) => [notification, ...list.filter(({ id }) => id !== notification.id)]);

/** The ids seen on this device, which the server may not know of yet. */
const useSeenHere = create(() => ({}));
onSignOut(() => useSeenHere.setState({}, true));

export const markSeen = (ids) =>
  useSeenHere.setState(Object.fromEntries(ids.map((id) => [id, true])));

/** An offer has a card of its own, and is over within a minute. */
const isNews = ({ seen, type }) => seen === false && type !== 'offer';

function useUnseen() {
  const { data = [] } = useNotificationList({ refetchOnMount: false });
  const seenHere = useSeenHere();
  return data.filter((notification) => isNews(notification) && !seenHere[notification.id]);
}

/** The latest unseen notification of each trip or thread, with the `ids` of all that it stands for. */
export function useUnreadNews() {
  const latest = new Map();
  for (const notification of useUnseen()) {
    const subject = notification.threadId ?? notification.tripId ?? notification.type;
    if (!latest.has(subject)) latest.set(subject, { ...notification, ids: [] });
    latest.get(subject).ids.push(notification.id);
  }
  return [...latest.values()];
}

export const useUnreadCount = () => useUnreadNews().length;

const useAppInFront = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

/** Counts as seen what the screen on show tells, and has the server know of all that was seen. */
export function useSeenMarks() {
  const route = useCurrentRoute();
  const inFront = useAppInFront();
  const onShow = useUnseen().filter((notification) => inFront && isToldBy(route, notification));
  useEffect(() => {
    if (onShow.length > 0) markSeen(onShow.map(({ id }) => id));
  }, [onShow]);

  const { data = [], dataUpdatedAt } = useNotificationList({ refetchOnMount: false });
  const seenHere = useSeenHere();
  const untold = data.flatMap(({ id, seen }) => (!seen && seenHere[id] ? [id] : [])).join();
  // After a failure, the next read of the list shows that the server is back.
  useEffect(() => {
    if (!untold) return;
    const ids = untold.split(',');
    const mark = (one) => (ids.includes(one.id) ? { ...one, seen: true } : one);
    postSeen(ids).then(
      () => editList((list) => list.map(mark)),
      () => {},
    );
  }, [untold, dataUpdatedAt]);
}
