import { NavigationContext } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../constants';
import { useBottomInset } from '../../hooks/common/useBottomInset';
import { IconButton } from './IconButton';
import { KeyboardFrame } from './KeyboardFrame';
import { column, Row, Stack } from './Layout';
import { MenuButton } from './MenuButton';
import { Text } from './Text';

function LeadingButton({ kind, onBack }) {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  if (kind === 'menu') return <MenuButton variant="quiet" />;
  return (
    <IconButton
      variant="quiet"
      icon={kind === 'close' ? X : ArrowLeft}
      label={kind === 'close' ? t('controls.close') : t('controls.back')}
      onPress={onBack ?? navigation.goBack}
    />
  );
}

/** The frame of every screen without a map: header, safe areas, scrolling and keyboard. */
export function Screen({
  title,
  subtitle,
  leading = 'back',
  onBack,
  right,
  footer,
  scroll = true,
  quiet,
  children,
}) {
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  return (
    <KeyboardFrame style={{ backgroundColor: quiet ? colors.groundQuiet : colors.ground }}>
      <Row style={[column, styles.header, { marginTop: top }]}>
        {leading && <LeadingButton kind={leading} onBack={onBack} />}
        <Stack gap="none" grow>
          {title ? (
            <Text role="heading" variant="screenTitle" numberOfLines={2}>
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text variant="small" color="textMuted" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {right}
      </Row>
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            column,
            styles.content,
            { paddingBottom: spacing.lg + (footer ? 0 : bottom) },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[column, styles.fill]}>{children}</View>
      )}
      {footer}
    </KeyboardFrame>
  );
}

export function BottomBar({ onBack, above, children }) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <Stack gap="sm" style={[column, styles.barContent]}>
        {above}
        <Row>
          {onBack && (
            <IconButton
              icon={ArrowLeft}
              variant="quiet"
              label={t('controls.back')}
              onPress={onBack}
              style={styles.barBack}
            />
          )}
          <Stack gap="sm" grow>
            {children}
          </Stack>
        </Row>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 68, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  fill: { flex: 1 },
  bar: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.ground },
  barContent: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  barBack: { width: sizes.button, height: sizes.button },
});
