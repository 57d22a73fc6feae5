import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import {
  BottomBar,
  Button,
  ErrorNotice,
  IconButton,
  Notice,
  QueryState,
  Screen,
} from '../../components/common';
import { Composer, MessageList } from '../../components/ui/Conversation';
import { useCloseThread, useReply, useThread } from '../../hooks/support/useSupport';
import { useTrip } from '../../hooks/trip/useTrips';
import { tripRoute } from '../../navigation/tripRoute';
import { useUser } from '../../store/session';
import { dotted, writerOf } from '../../utils/desk';
import { spacedPhone } from '../../utils/phone';

function Closing({ thread, asSupport }) {
  const { t } = useTranslation();
  const close = useCloseThread(thread.id);
  if (thread.status === 'closed') {
    return (
      <Notice tone="neutral">{asSupport ? t('support.closed') : t('support.closedReopen')}</Notice>
    );
  }
  if (!asSupport) return null;
  return (
    <>
      <ErrorNotice error={close.error} />
      <Button
        small
        variant="ghost"
        icon={Check}
        label={t('support.close')}
        loading={close.isPending}
        onPress={close.mutate}
      />
    </>
  );
}

/** One conversation, for its rider or driver, or for an operator, as a screen or beside the inbox. */
export function ThreadView({ threadId, leading }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, role } = useUser();
  const asSupport = role === 'operator';
  const query = useThread(threadId);
  const thread = query.data;
  const trip = useTrip(thread?.tripId).data;
  const reply = useReply(threadId);
  const writer = asSupport && thread && writerOf(thread);

  function shown({ fromSupport, ...message }) {
    const mine = fromSupport === asSupport;
    return { ...message, mine, author: !mine && (fromSupport ? t('controls.support') : writer) };
  }
  return (
    <Screen
      scroll={false}
      leading={leading}
      title={thread?.subject || t('controls.support')}
      subtitle={
        writer &&
        dotted(writer, spacedPhone(thread.riderPhone), thread.riderName && thread.riderEmail)
      }
      right={
        trip && (
          <IconButton
            icon={Route}
            variant="quiet"
            label={t('support.seeTrip')}
            onPress={() =>
              navigation.navigate(
                ...tripRoute(trip, trip.riderId === id && !asSupport ? 'rider' : role),
              )
            }
          />
        )
      }
      footer={
        thread?.accountDeleted ? (
          <BottomBar>
            <Notice tone="neutral">{t('inbox.deletedBody')}</Notice>
          </BottomBar>
        ) : (
          thread && (
            <Composer
              conversationId={threadId}
              send={reply}
              above={<Closing thread={thread} asSupport={asSupport} />}
            />
          )
        )
      }
    >
      <QueryState query={query}>
        {({ messages }) => (
          <MessageList messages={messages.filter(({ body }) => body).map(shown)} />
        )}
      </QueryState>
    </Screen>
  );
}

export const ThreadScreen = ({ route: { params } }) => (
  <ThreadView key={params.threadId} threadId={params.threadId} />
);
