import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, sizes, spacing } from '../../constants';
import { IconButton, IconDisc } from './IconButton';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Caption({ icon: Icon, label, hint }) {
  return (
    <>
      {Icon && <Icon size={sizes.icon} color={colors.textMuted} />}
      <Stack gap="none" grow>
        <Text variant="strong">{label}</Text>
        {hint ? (
          <Text variant="small" color="textMuted">
            {hint}
          </Text>
        ) : null}
      </Stack>
    </>
  );
}

export function ListRow({ icon, tone, title, subtitle, right, chevron, onPress, style, ...props }) {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame style={[styles.row, style]} {...(onPress && { onPress })} {...props}>
      {icon && <IconDisc icon={icon} tone={tone} />}
      <Caption label={title} hint={subtitle} />
      {right}
      {chevron && <ChevronRight size={sizes.icon} color={colors.textMuted} />}
    </Frame>
  );
}

export function Stepper({ label, hint, icon, value, min, max, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Caption icon={icon} label={label} hint={hint} />
      <Row gap="xs">
        <IconButton
          icon={Minus}
          variant="quiet"
          label={t('controls.fewer', { label })}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="heading" center aria-live="polite" style={styles.count}>
          {value}
        </Text>
        <IconButton
          icon={Plus}
          variant="quiet"
          label={t('controls.more', { label })}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </Row>
    </View>
  );
}

/** The whole row is the switch, since the platform's own is too small a target on the web. */
export function SwitchRow({ label, hint, icon, value, onChange, disabled }) {
  return (
    <Touchable
      role="switch"
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Caption icon={icon} label={label} hint={hint} />
      <View style={[styles.track, value && styles.trackOn, disabled && styles.disabled]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

/** A line of a label and value table. */
export function ValueRow({ label, value, strong, color }) {
  return (
    <Row spread top>
      <Text variant={strong ? 'strong' : 'body'} color={strong ? 'text' : 'textMuted'}>
        {label}
      </Text>
      <Text variant={strong ? 'heading' : 'body'} color={color} style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

export function Stat({ label, value, center, style }) {
  return (
    <View style={[styles.stat, style]}>
      <Text variant="label" color="textMuted" center={center}>
        {label}
      </Text>
      <Text variant="strong" center={center}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  count: { minWidth: spacing.xxxl },
  track: {
    width: 52,
    padding: 3,
    borderRadius: radius.pill,
    alignItems: 'flex-start',
    backgroundColor: colors.border,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.brand },
  disabled: { opacity: 0.5 },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radius.pill,
    backgroundColor: colors.ground,
    ...shadows.md,
  },
  value: { flexShrink: 0, maxWidth: '62%', textAlign: 'right' },
  stat: { flexShrink: 1, gap: 2 },
});
