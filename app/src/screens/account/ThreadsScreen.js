import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import { ThreadCard } from '../../components/account/ThreadCard';
import { BottomBar, Button, EmptyState, Screen } from '../../components/common';
import { PagedList } from '../../components/ui/PagedList';
import { useThreads } from '../../hooks/support/useSupport';

export function ThreadsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen
      quiet
      scroll={false}
      title={t('menu.Support')}
      leading="close"
      footer={
        <BottomBar>
          <Button label={t('support.write')} onPress={() => navigation.navigate('NewThread')} />
        </BottomBar>
      }
    >
      <PagedList
        query={useThreads()}
        renderItem={(thread) => (
          <ThreadCard
            thread={thread}
            onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
          />
        )}
        empty={
          <EmptyState icon={LifeBuoy} title={t('support.none')} body={t('support.noneBody')} />
        }
      />
    </Screen>
  );
}
