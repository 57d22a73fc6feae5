import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { keys, queryClient } from '../lib/queryClient';
import { fetchChat, markChatRead, sendChatMessage } from '../services/chat';
import { usePollInterval } from '../services/socket';
import { useChange } from './useChange';

export const useChat = (tripId) =>
  useQuery({
    queryKey: keys.tripMessages(tripId),
    queryFn: () => fetchChat(tripId),
    staleTime: 0,
    refetchInterval: usePollInterval(),
    meta: { persist: true },
  });

/** Sends `{ body }` or `{ quickReply }`, and lists it as soon as the server has it. */
export const useSendChat = (tripId) =>
  useMutation({
    mutationFn: (message) => sendChatMessage(tripId, message),
    onSuccess: (sent) =>
      queryClient.setQueryData(keys.tripMessages(tripId), (messages = []) =>
        messages.some(({ id }) => id === sent.id) ? messages : [...messages, sent],
      ),
  });

/** Clears the unread mark while the chat is on show, each time that it has read its messages. */
export function useMarkChatRead(trip, chat) {
  const { mutate } = useChange(markChatRead, keys.trip(trip.id));
  const isDue = useIsFocused() && trip.unreadMessages > 0 && chat.isFetchedAfterMount;
  const readAt = chat.dataUpdatedAt;
  useEffect(() => {
    if (isDue) mutate(trip.id);
  }, [isDue, mutate, readAt, trip.id]);
}
