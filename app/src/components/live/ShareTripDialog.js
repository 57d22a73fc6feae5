import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { Platform, Share, StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../constants';
import { useShareLink, useStopSharing } from '../../hooks/live/useShareLink';
import { Button, Dialog, ErrorNotice, Notice, QueryState, Stack, Text } from '../common';

/** Many desktop browsers have no share sheet. */
const HAS_SHARE_SHEET = Platform.OS !== 'web' || Boolean(navigator.share);

function Link({ url }) {
  const { t } = useTranslation();
  const copy = useMutation({ mutationFn: () => setStringAsync(url) });
  // A browser rejects when its sheet is merely closed, so there is no failure to show.
  const send = useMutation({
    mutationFn: () => Share.share({ message: t('share.text', { url }) }),
  });
  return (
    <Stack gap="sm">
      <Text selectable variant="small" style={styles.link}>
        {url}
      </Text>
      {HAS_SHARE_SHEET && <Button icon={Share2} label={t('share.send')} onPress={send.mutate} />}
      <Button
        icon={copy.data ? Check : Copy}
        variant={HAS_SHARE_SHEET ? 'outline' : 'filled'}
        label={copy.data ? t('share.copied') : t('share.copy')}
        onPress={copy.mutate}
      />
    </Stack>
  );
}

const NewLink = ({ tripId }) => (
  <QueryState query={useShareLink(tripId)}>{(url) => <Link url={url} />}</QueryState>
);

export function ShareTripDialog({ tripId, onClose }) {
  const { t } = useTranslation();
  const stop = useStopSharing(tripId);
  return (
    <Dialog visible title={t('share.title')} onClose={onClose}>
      {stop.isSuccess ? (
        <>
          <Notice tone="success">{t('share.stopped')}</Notice>
          <Button variant="outline" icon={Share2} label={t('share.again')} onPress={stop.reset} />
        </>
      ) : (
        <>
          <Text color="textMuted">{t('share.explanation')}</Text>
          <NewLink tripId={tripId} />
          <ErrorNotice error={stop.error} />
          <Button
            variant="dangerQuiet"
            label={t('share.stop')}
            loading={stop.isPending}
            onPress={() => stop.mutate()}
          />
        </>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  link: {
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
});
