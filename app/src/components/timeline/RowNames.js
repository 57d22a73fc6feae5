import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../constants';
import { useWide } from '../../hooks/common/useWide';
import { dotted, driverName } from '../../utils/desk';
import { Text, Touchable } from '../common';

const PRESENCE = { online: colors.success, absent: colors.danger, offline: colors.border };

function presenceOf({ online, absent }) {
  if (online) return 'online';
  return absent ? 'absent' : 'offline';
}

export const DriverName = memo(function DriverName({ driver, height }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wide = useWide();
  const presence = presenceOf(driver);
  const car = driver.vehicleClass && `${t(`vehicleClass.${driver.vehicleClass}`)} ${driver.seats}`;
  return (
    <Touchable
      label={dotted(driverName(driver), car, t(`operate.${presence}`))}
      onPress={() => navigation.navigate('DriverFile', { driverId: driver.id })}
      style={[styles.cell, styles.driver, { height }, wide && styles.roomy]}
    >
      <View style={[styles.dot, { backgroundColor: PRESENCE[presence] }]} />
      <View style={[styles.words, wide && styles.inLine]}>
        <Text variant={wide ? 'smallStrong' : 'captionStrong'} numberOfLines={1}>
          {driverName(driver)}
        </Text>
        <Text
          variant="caption"
          color={presence === 'absent' ? 'dangerText' : 'textMuted'}
          numberOfLines={1}
          style={styles.whole}
        >
          {presence === 'absent' ? t('operate.absent') : car}
        </Text>
      </View>
    </Touchable>
  );
});

export function UnplannedName({ count, height, unfolded, onToggle }) {
  const { t } = useTranslation();
  const wide = useWide();
  const Frame = onToggle ? Touchable : View;
  return (
    <Frame
      style={[styles.cell, styles.unplanned, { height }, wide && styles.roomy]}
      {...(onToggle && { onPress: onToggle })}
    >
      <Text variant={wide ? 'smallStrong' : 'captionStrong'} color="dangerText">
        {t('timeline.count.unplanned', { count })}
      </Text>
      {onToggle && (
        <Text variant="caption" color="dangerText" style={styles.link}>
          {unfolded ? t('timeline.fold') : t('timeline.unfold')}
        </Text>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: spacing.sm, borderBottomWidth: 1, borderBottomColor: colors.fill },
  roomy: { paddingLeft: spacing.lg },
  driver: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  unplanned: { justifyContent: 'center', backgroundColor: colors.dangerTint },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.pill },
  words: { flex: 1, minWidth: 0 },
  inLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  whole: { flexShrink: 0 },
  link: { textDecorationLine: 'underline' },
});
