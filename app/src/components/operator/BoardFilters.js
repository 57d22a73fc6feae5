import Flag from 'lucide-react-native/icons/flag';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { VEHICLE_CLASSES } from '#rules/limits.js';
import { ENDED, NOT_ENDED } from '#rules/tripStates.js';
import { useWide } from '../../hooks/common/useWide';
import { Chip, ChipRow, Input, Segmented, Stack } from '../common';

const GROUPS = { live: NOT_ENDED, ended: ENDED };
const MAX_SEARCH_LENGTH = 254;

/** `filters` is `{ group, status, vehicleClass, flagged, q }`. A chip tapped again is cleared. */
export function BoardFilters({ filters, counts, onChange }) {
  const { t } = useTranslation();
  const wide = useWide();
  const toggle = (name, value) => ({
    role: 'checkbox',
    selected: filters[name] === value,
    onPress: () => onChange({ [name]: filters[name] === value ? undefined : value }),
  });
  // A status that no trip has would only lead to an empty list.
  const statuses = GROUPS[filters.group].filter(
    (status) => filters.group === 'ended' || counts?.[status] > 0 || status === filters.status,
  );
  const withCount = (status) =>
    [t(`status.${status}`), counts?.[status]].filter(Boolean).join(' · ');

  return (
    <Stack gap="sm">
      <Segmented
        label={t('menu.Board')}
        options={Object.keys(GROUPS).map((value) => ({ value, label: t(`board.${value}`) }))}
        value={filters.group}
        onChange={(group) => onChange({ group, status: undefined })}
      />
      <Input
        hideLabel
        icon={Search}
        label={t('board.search')}
        placeholder={t('board.searchHint')}
        maxLength={MAX_SEARCH_LENGTH}
        value={filters.q}
        onChangeText={(q) => onChange({ q })}
      />
      <ChipRow wrap={wide}>
        <Chip icon={Flag} label={t('board.flagged')} {...toggle('flagged', true)} />
        {VEHICLE_CLASSES.map((name) => (
          <Chip key={name} label={t(`vehicleClass.${name}`)} {...toggle('vehicleClass', name)} />
        ))}
        {statuses.map((status) => (
          <Chip key={status} label={withCount(status)} {...toggle('status', status)} />
        ))}
      </ChipRow>
    </Stack>
  );
}
