import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants';
import { ApiError, REQUEST_TIMEOUT_MS } from '../../lib/api';
import { Button } from './Button';
import { IconDisc } from './IconButton';
import { Stack } from './Layout';
import { describeError, ErrorNotice } from './Notice';
import { Text } from './Text';

export function EmptyState({ icon, tone, title, body, action }) {
  return (
    <Stack gap="lg" style={styles.centre}>
      {icon && <IconDisc icon={icon} tone={tone} size={72} />}
      <Stack gap="xs" style={styles.words}>
        <Text role="heading" aria-level={2} variant="heading" center>
          {title}
        </Text>
        {body ? (
          <Text color="textMuted" center>
            {body}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} style={styles.action} />}
    </Stack>
  );
}

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudOff}
      tone="neutral"
      title={t('errors.notLoaded')}
      body={describeError(error, t)}
      action={onRetry && { label: t('controls.retry'), variant: 'outline', onPress: onRetry }}
    />
  );
}

/** A skeleton or a spinner, joined by a retry once the wait grows long. */
export function LoadingState({ onRetry, skeleton }) {
  const { t } = useTranslation();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), REQUEST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Stack style={!skeleton && styles.centre}>
      {skeleton ?? (
        <ActivityIndicator size="large" color={colors.brand} aria-label={t('controls.loading')} />
      )}
      {slow && onRetry && (
        <ErrorNotice error={new ApiError({ message: t('errors.timeout') })} onRetry={onRetry} />
      )}
    </Stack>
  );
}

/** Draws a query's data when there is any, even an old copy, and otherwise why there is none. */
export function QueryState({ query, skeleton, children }) {
  const retry = () => query.refetch();
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ErrorState error={query.error} onRetry={retry} />;
  return <LoadingState skeleton={skeleton} onRetry={retry} />;
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xxxl,
    paddingHorizontal: spacing.lg,
  },
  words: { width: '100%', maxWidth: 320 },
  action: { minWidth: 200, maxWidth: '100%' },
});
