import Lock from 'lucide-react-native/icons/lock';
import Power from 'lucide-react-native/icons/power';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, radius, shadows, sizes, spacing } from '../../constants';
import { goOffline, goOnline } from '../../hooks/driver/useDutyControls';
import { serverNow } from '../../lib/serverClock';
import { useDuty } from '../../store/duty';
import { needsOnline } from '../../utils/agenda';
import { formatClock } from '../../utils/format';
import { ConfirmDialog, Stack, Text, Touchable } from '../common';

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

function OfflineDialog({ leg, onClose }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      visible
      danger
      title={t('duty.leaving.title', { time: formatClock(leg.pickupAt) })}
      body={t('duty.leaving.body', { time: formatClock(leg.onlineBy) })}
      confirmLabel={t('duty.leaving.confirm')}
      cancelLabel={t('duty.leaving.stay')}
      onConfirm={() => goOffline().then(onClose)}
      onClose={onClose}
    />
  );
}

/** The home screen's main control. A rider is following the car, so a trip holds it on. */
export function DutySwitch({ driverStatus, onTrip, next }) {
  const { t } = useTranslation();
  const online = useDuty((duty) => duty.online) && driverStatus === 'approved';
  const [atStake, setAtStake] = useState(null);
  const state = stateOf({ driverStatus, online, onTrip });
  const { track, ink, thumb, Icon } = LOOKS[state] ?? LOCKED;

  function toggle() {
    if (!online) goOnline();
    else if (needsOnline(next, serverNow())) setAtStake(next);
    else goOffline();
  }

  return (
    <>
      <Touchable
        role="switch"
        label={t('duty.online')}
        aria-checked={online}
        disabled={!LOOKS[state]}
        haptic="strong"
        onPress={toggle}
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
      {atStake && <OfflineDialog leg={atStake} onClose={() => setAtStake(null)} />}
    </>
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
