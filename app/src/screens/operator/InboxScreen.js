import Inbox from 'lucide-react-native/icons/inbox';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ThreadCard } from '../../components/account/ThreadCard';
import { EmptyState, Screen } from '../../components/common';
import { SplitView, useSelection } from '../../components/operator/SplitView';
import { ListTabs } from '../../components/ui/ListTabs';
import { PagedList } from '../../components/ui/PagedList';
import { useThreads } from '../../hooks/support/useSupport';
import { ThreadView } from '../account/ThreadScreen';

export function InboxScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState('open');
  const [threadId, select] = useSelection((id) => ['Thread', { threadId: id }]);
  return (
    <SplitView
      detail={
        threadId ? (
          <ThreadView key={threadId} threadId={threadId} leading={null} />
        ) : (
          <EmptyState
            icon={MessagesSquare}
            tone="neutral"
            title={t('inbox.choose')}
            body={t('inbox.chooseBody')}
          />
        )
      }
    >
      <Screen quiet scroll={false} leading="menu" title={t('menu.Inbox')}>
        <ListTabs tabs={['open', 'closed']} texts="inbox" value={status} onChange={setStatus} />
        <PagedList
          query={useThreads(status)}
          renderItem={(thread) => (
            <ThreadCard
              showRider
              thread={thread}
              selected={thread.id === threadId}
              onPress={() => select(thread.id)}
            />
          )}
          empty={
            <EmptyState icon={Inbox} title={t('inbox.none')} body={t(`inbox.noneBody.${status}`)} />
          }
        />
      </Screen>
    </SplitView>
  );
}
