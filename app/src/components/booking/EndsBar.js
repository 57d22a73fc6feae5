import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, shadows, sizes, spacing } from '../../constants';
import { updateDraft } from '../../store/bookingDraft';
import { shortName, swapped } from '../../utils/draft';
import { column, IconButton, Row, Stack, Text, Touchable } from '../common';
import { EndDot } from './EndDot';

function End({ end, place, stops = [], onEdit }) {
  const { t } = useTranslation();
  const label = t(`search.${end}`);
  return (
    <Touchable
      label={place ? `${label}, ${place.address}` : label}
      onPress={() => onEdit(end)}
      style={styles.end}
    >
      <EndDot end={end} />
      <Stack gap="none" grow>
        <Text variant="smallStrong" color={place ? 'text' : 'textFaint'} numberOfLines={2}>
          {place ? shortName(place) : label}
        </Text>
        {stops.length > 0 && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {t('stops.via', { places: stops.map(shortName).join(', ') })}
          </Text>
        )}
      </Stack>
    </Touchable>
  );
}

/** The two ends over the map, each a way back to the search. */
export function EndsBar({ booking, onEdit }) {
  const { t } = useTranslation();
  return (
    <Row gap="none" style={styles.bar}>
      <End end="pickup" place={booking.pickup} onEdit={onEdit} />
      <IconButton
        icon={ArrowLeftRight}
        variant="plain"
        label={t('search.swap')}
        disabled={!booking.pickup || !booking.drop}
        onPress={() => updateDraft(swapped(booking))}
      />
      <End end="drop" place={booking.drop} stops={booking.stops} onEdit={onEdit} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...column,
    marginHorizontal: 'auto',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
    backgroundColor: colors.ground,
    ...shadows.lg,
  },
  end: {
    flex: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
