import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadows, sizes, spacing, tones } from '../../constants';
import { useOnline } from '../../lib/connection';
import { hideBanner, useBanner } from '../../store/banner';
import { column, Row, Text } from '../common';
import { TONE_ICONS } from '../common/Notice';
import { NewsRow } from './NewsRow';

const SHOWN_MS = 6000;

export function OfflineBanner() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  if (useOnline()) return null;
  return (
    <Row gap="sm" role="alert" style={[styles.offline, { paddingTop: top + spacing.sm }]}>
      <WifiOff size={sizes.iconSmall} color={colors.warningText} />
      <Text variant="smallStrong" color="warningText">
        {t('errors.offline')}
      </Text>
    </Row>
  );
}

export function InAppBanner() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const banner = useBanner();

  useEffect(() => {
    if (!banner) return undefined;
    AccessibilityInfo.announceForAccessibility(banner.title);
    const timer = setTimeout(hideBanner, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [banner]);

  if (!banner) return null;
  const { title, body, tone = 'brand', icon = TONE_ICONS[tone], onPress, onDismiss } = banner;
  const hideAnd = (action) => () => {
    hideBanner();
    action?.();
  };
  return (
    <View pointerEvents="box-none" style={[styles.layer, { top: top + spacing.sm }]}>
      <NewsRow
        role="status"
        testID="banner"
        icon={icon}
        tone={tone}
        title={title}
        body={body}
        dismissLabel={t('controls.dismiss')}
        onPress={hideAnd(onPress)}
        onDismiss={hideAnd(onDismiss)}
        style={styles.banner}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  offline: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    backgroundColor: tones.warning.ground,
  },
  layer: { position: 'absolute', left: spacing.md, right: spacing.md },
  banner: {
    ...column,
    borderRadius: radius.xl,
    backgroundColor: colors.ground,
    ...shadows.lg,
  },
});
