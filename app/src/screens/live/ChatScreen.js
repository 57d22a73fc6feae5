import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { mayChat } from '#rules/chat.js';
import { QUICK_REPLIES } from '#rules/schemas/messages.js';
import {
  BottomBar,
  Chip,
  ChipRow,
  EmptyState,
  ErrorNotice,
  Notice,
  QueryState,
  Screen,
} from '../../components/common';
import { Composer, MessageList } from '../../components/ui/Conversation';
import { useChat, useMarkChatRead, useSendChat } from '../../hooks/live/useChat';
import { useTrip } from '../../hooks/trip/useTrips';
import { useUser } from '../../store/session';
import { authorOf } from '../../utils/chat';
import { dotted } from '../../utils/desk';
import { chatText, vehicleName } from '../../utils/liveTrip';

function Reply({ tripId, role }) {
  const typed = useSendChat(tripId);
  const quick = useSendChat(tripId);
  const quickReplies = QUICK_REPLIES[role] && (
    <>
      <ErrorNotice error={quick.error} onRetry={() => quick.mutate(quick.variables)} />
      <ChipRow>
        {QUICK_REPLIES[role].map((quickReply) => (
          <Chip
            key={quickReply}
            label={chatText({ quickReply })}
            disabled={quick.isPending}
            onPress={() => quick.mutate({ quickReply })}
          />
        ))}
      </ChipRow>
    </>
  );
  return <Composer conversationId={tripId} above={quickReplies} send={typed} />;
}

function Chat({ trip }) {
  const { t } = useTranslation();
  const { id, role } = useUser();
  const chat = useChat(trip.id);
  useMarkChatRead(trip, chat);
  const others = [role !== 'rider' && trip.rider, role !== 'driver' && trip.driver];
  const vehicle = others[1]?.vehicle;
  const isOpen = mayChat(role, trip, chat.data ?? []);
  const closed = (
    <BottomBar>
      <Notice tone="neutral">{t('chat.closed')}</Notice>
    </BottomBar>
  );
  const empty = isOpen && (
    <EmptyState
      icon={MessageCircle}
      title={t('chat.empty')}
      body={role === 'operator' ? t('support.chatHint') : t(`chat.hint.${role}`)}
    />
  );
  const shown = (message) => ({
    ...message,
    body: chatText(message),
    mine: message.senderId === id,
    author: message.senderId !== id && authorOf(message, trip),
  });

  return (
    <Screen
      scroll={false}
      title={dotted(...others.map((other) => other?.name)) || t('chat.title')}
      subtitle={vehicle && `${vehicleName(vehicle)} · ${vehicle.plate}`}
      footer={isOpen ? <Reply tripId={trip.id} role={role} /> : closed}
    >
      <QueryState query={chat}>
        {(messages) => <MessageList messages={messages.map(shown)} empty={empty} />}
      </QueryState>
    </Screen>
  );
}

/** The chat of a trip, for its rider and its driver alike. */
export function ChatScreen({ route }) {
  const { t } = useTranslation();
  const trip = useTrip(route.params.tripId);
  if (trip.data) return <Chat trip={trip.data} />;
  return (
    <Screen title={t('chat.title')}>
      <QueryState query={trip} />
    </Screen>
  );
}
