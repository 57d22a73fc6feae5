import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes, spacing, tones } from '../../constants';
import { ApiError } from '../../lib/api';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const TONE_ICONS = {
  neutral: Info,
  brand: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export function Notice({ tone = 'brand', title, icon, action, children, style }) {
  const Icon = icon ?? TONE_ICONS[tone] ?? Info;
  const { ground, text } = tones[tone] ?? tones.neutral;
  return (
    <Row
      top
      gap="sm"
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: ground }, style]}
    >
      <Icon size={sizes.icon} color={colors[text]} />
      <Stack gap="none" grow>
        {title ? (
          <Text variant="buttonSmall" color={text}>
            {title}
          </Text>
        ) : null}
        {children ? (
          <Text variant="small" color={text}>
            {children}
          </Text>
        ) : null}
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="buttonSmall" color={text} style={styles.link}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Stack>
    </Row>
  );
}

/** Only the API's errors are worded for users. Any other is a fault of ours. */
export const describeError = (error, t) =>
  error instanceof ApiError ? error.message : t('errors.server');

export function ErrorNotice({ error, onRetry, style }) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice
      tone="danger"
      style={style}
      action={onRetry && { label: t('controls.retry'), onPress: onRetry }}
    >
      {describeError(error, t)}
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radius.lg },
  action: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  link: { textDecorationLine: 'underline' },
});
