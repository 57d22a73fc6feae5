import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { QUICK_REPLIES } from '#rules/schemas/messages.js';
import { WITH_DRIVER } from '#rules/tripStates.js';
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
import { chatText, vehicleName } from '../../utils/liveTrip';

function Reply({ tripId, role }) {
  const typed = useSendChat(tripId);
  const quick = useSendChat(tripId);
  const quickReplies = (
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
  const other = role === 'driver' ? trip.rider : trip.driver;
  const isOpen = WITH_DRIVER.includes(trip.status);
  const closed = (
    <BottomBar>
      <Notice tone="neutral">{t('chat.closed')}</Notice>
    </BottomBar>
  );
  const empty = isOpen && (
    <EmptyState icon={MessageCircle} title={t('chat.empty')} body={t(`chat.hint.${role}`)} />
  );
  const shown = (message) => ({
    ...message,
    body: chatText(message),
    mine: message.senderId === id,
  });

  return (
    <Screen
      scroll={false}
      title={other?.name || t('chat.title')}
      subtitle={other?.vehicle && `${vehicleName(other.vehicle)} · ${other.vehicle.plate}`}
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
