import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient, refetch } from '../../lib/queryClient';
import { staleOn } from '../../lib/staleness';
import { fetchChat, markChatRead, sendChatMessage } from '../../services/chat';
import { usePollInterval } from '../../services/socket';
import { dropSent } from '../../store/unsent';
import { useWrite } from '../common/useWrite';
import { tripKey } from '../trip/useTrips';

const chatKey = (tripId) => ['tripMessages', tripId];
staleOn(['message'], ({ tripId }) => chatKey(tripId));

export const useChat = (tripId) =>
  useQuery({
    queryKey: chatKey(tripId),
    queryFn: () => fetchChat(tripId),
    staleTime: 0,
    refetchInterval: usePollInterval(),
    meta: { persist: true },
  });

/** Sends `{ body }` or `{ quickReply }`, and lists it as soon as the server has it. */
export const useSendChat = (tripId) =>
  useWrite((message) => sendChatMessage(tripId, message), {
    onSuccess(sent, { body }) {
      if (body) dropSent(tripId, body);
      queryClient.setQueryData(chatKey(tripId), (messages = []) =>
        messages.some(({ id }) => id === sent.id) ? messages : [...messages, sent],
      );
    },
  });

/** Clears the unread mark while the chat is on show, each time that it has read its messages. */
export function useMarkChatRead(trip, chat) {
  const { mutate } = useMutation({
    mutationFn: markChatRead,
    onSuccess: () => refetch(tripKey(trip.id)),
  });
  const isDue = useIsFocused() && trip.unreadMessages > 0 && chat.isFetchedAfterMount;
  const readAt = chat.dataUpdatedAt;
  useEffect(() => {
    if (isDue) mutate(trip.id);
  }, [isDue, mutate, readAt, trip.id]);
}
