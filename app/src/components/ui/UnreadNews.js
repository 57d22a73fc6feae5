import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes } from '../../constants';
import { markSeen, useUnreadNews } from '../../hooks/account/useNews';
import { openNotification } from '../../navigation/openNotification';
import { toneOfNews } from '../../utils/news';
import { Button, Dialog } from '../common';
import { NewsRow } from './NewsRow';

function Item({ news, onOpen, style }) {
  const { t } = useTranslation();
  function open() {
    onOpen?.();
    markSeen(news.ids);
    openNotification(news);
  }
  return (
    <NewsRow
      icon={Bell}
      tone={toneOfNews(news.type)}
      title={news.title}
      body={news.body}
      dismissLabel={t('news.markRead')}
      onPress={open}
      onDismiss={() => markSeen(news.ids)}
      style={style}
    />
  );
}

function MoreNews({ unread }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const markAll = () => markSeen(unread.flatMap(({ ids }) => ids));
  return (
    <>
      <Button
        small
        variant="ghost"
        label={t('news.more', { count: unread.length - 1 })}
        onPress={() => setOpen(true)}
        style={styles.more}
      />
      <Dialog
        visible={open}
        title={t('news.title')}
        onClose={close}
        footer={<Button variant="outline" label={t('news.markAllRead')} onPress={markAll} />}
      >
        {unread.map((news) => (
          <Item key={news.id} news={news} onOpen={close} style={styles.card} />
        ))}
      </Dialog>
    </>
  );
}

/** For a home screen: the latest of what has not been seen yet, and the way to the rest. */
export function UnreadNews({ except = [] }) {
  const unread = useUnreadNews().filter(({ type }) => !except.includes(type));
  if (unread.length === 0) return null;
  return (
    <View testID="news" style={styles.card}>
      <Item key={unread[0].id} news={unread[0]} />
      {unread.length > 1 && <MoreNews unread={unread} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.lg,
    borderWidth: sizes.outline,
    borderColor: colors.hairline,
    backgroundColor: colors.ground,
  },
  more: { borderTopWidth: 1, borderTopColor: colors.hairline, borderRadius: 0 },
});
