import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { VEHICLE_CLASSES } from '#rules/limits.js';
import { ENDED, NOT_ENDED } from '#rules/tripStates.js';
import { spacing } from '../../constants';
import { useWide } from '../../hooks/common/useWide';
import { dotted } from '../../utils/desk';
import { Chip, ChipRow, Segmented } from '../common';
import { DayPicker } from './DayPicker';

const STATUSES_OF = { live: NOT_ENDED, ended: ENDED, all: [] };

/** A chip that is tapped again is cleared. */
export function BoardFilters({ filters, counts, today, onChange }) {
  const { t } = useTranslation();
  const toggle = (name, value) => ({
    role: 'checkbox',
    selected: filters[name] === value,
    onPress: () => onChange({ [name]: filters[name] === value ? undefined : value }),
  });
  // A status that no trip has would only lead to an empty list.
  const statuses = STATUSES_OF[filters.group].filter(
    (status) => filters.group === 'ended' || counts?.[status] > 0 || status === filters.status,
  );

  return (
    <View style={styles.bar}>
      <ChipRow wrap={useWide()}>
        <Segmented
          label={t('board.group')}
          options={Object.keys(STATUSES_OF).map((value) => ({ value, label: t(`board.${value}`) }))}
          value={filters.group}
          onChange={(group) => onChange({ group, status: undefined })}
          style={styles.tabs}
        />
        <Chip
          icon={CalendarDays}
          label={t('board.oneDay')}
          {...toggle('date', filters.date ?? today)}
        />
        {filters.date && (
          <DayPicker
            date={filters.date}
            onChange={(date) => onChange({ date })}
            style={styles.day}
          />
        )}
        <Chip icon={UserX} label={t('board.withoutDriver')} {...toggle('noDriver', 'true')} />
        <Chip icon={BellRing} label={t('board.flagged')} {...toggle('flagged', 'true')} />
        {VEHICLE_CLASSES.map((name) => (
          <Chip key={name} label={t(`vehicleClass.${name}`)} {...toggle('vehicleClass', name)} />
        ))}
        {statuses.map((status) => (
          <Chip
            key={status}
            label={dotted(t(`status.${status}`), counts?.[status])}
            {...toggle('status', status)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  tabs: { minWidth: 288, padding: 0 },
  day: { minWidth: 248 },
});
