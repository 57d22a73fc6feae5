import Lock from 'lucide-react-native/icons/lock';
import Power from 'lucide-react-native/icons/power';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, radius, shadows, sizes, spacing } from '../../constants';
import { goOffline, goOnline } from '../../hooks/driver/useDutyControls';
import { useDuty } from '../../store/duty';
import { Stack, Text, Touchable } from '../common';

const LOOKS = {
  off: { track: colors.brand, ink: 'onBrand', thumb: colors.brand, Icon: Power },
  on: { track: colors.successText, ink: 'onBrand', thumb: colors.successText, Icon: Power },
};
const LOCKED = { track: colors.fill, ink: 'textMuted', thumb: colors.textMuted, Icon: Lock };

function stateOf({ driverStatus, online, onTrip }) {
  if (driverStatus !== 'approved') return driverStatus;
  if (!online) return 'off';
  return onTrip ? 'busy' : 'on';
}

/** The home screen's main control. A rider is following the car, so a trip holds it on. */
export function DutySwitch({ driverStatus, onTrip }) {
  const { t } = useTranslation();
  const online = useDuty((duty) => duty.online);
  const state = stateOf({ driverStatus, online, onTrip });
  const { track, ink, thumb, Icon } = LOOKS[state] ?? LOCKED;
  return (
    <Touchable
      role="switch"
      label={t('duty.online')}
      aria-checked={online}
      disabled={!LOOKS[state]}
      haptic="strong"
      onPress={() => (online ? goOffline() : goOnline())}
      style={[styles.track, { backgroundColor: track }, online && styles.on]}
    >
      <View style={styles.thumb}>
        <Icon size={sizes.iconLarge} color={thumb} strokeWidth={2.5} />
      </View>
      <Stack gap="none" grow style={styles.words}>
        <Text variant={LOOKS[state] ? 'button' : 'strong'} color={ink}>
          {t(`duty.switch.${state}.title`)}
        </Text>
        <Text variant="caption" color={ink}>
          {t(`duty.switch.${state}.hint`, { context: Platform.OS })}
        </Text>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', alignItems: 'center', padding: 6, borderRadius: radius.drawer },
  on: { flexDirection: 'row-reverse' },
  thumb: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.ground,
    ...shadows.md,
  },
  words: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
