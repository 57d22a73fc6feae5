import Plane from 'lucide-react-native/icons/plane';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes, spacing } from '../../constants';
import { usePlaces } from '../../hooks/account/usePlaces';
import { useSuggestions } from '../../hooks/booking/useSuggestions';
import { shortName } from '../../utils/draft';
import { Chip, ChipRow, QueryState, Row, Skeleton, Stack, Text, Touchable } from '../common';
import { PLACE_ICONS } from './PlaceRow';

const TILE_HEIGHT = 60;

function AirportTile({ airport, onPick }) {
  const { t } = useTranslation();
  return (
    <Touchable
      label={`${airport.name}, ${airport.code}`}
      onPress={() => onPick(airport)}
      style={styles.tile}
    >
      <Row gap="xs">
        <Plane size={sizes.iconSmall} color={colors.brand} />
        <Text variant="buttonSmall" color="brandDark">
          {airport.code}
        </Text>
      </Row>
      <Text variant="captionStrong">{t(`home.city.${airport.code}`)}</Text>
    </Touchable>
  );
}

function Pending() {
  const { t } = useTranslation();
  return (
    <Stack role="progressbar" aria-label={t('controls.loading')}>
      <Skeleton height={TILE_HEIGHT} />
      <Skeleton round width="75%" height={sizes.touch} />
    </Stack>
  );
}

/** One tap to an airport, a saved place or one of `resorts`. */
export function HomeShortcuts({ resorts, onPick }) {
  const saved = usePlaces().data ?? [];
  return (
    <QueryState query={useSuggestions()} skeleton={<Pending />}>
      {({ airports }) => (
        <Stack>
          {/* In pairs, so that large text makes two even rows. */}
          <Row gap="sm" wrap>
            {[airports.slice(0, 2), airports.slice(2)].map((pair) => (
              <Row key={pair[0].code} gap="sm" style={styles.pair}>
                {pair.map((airport) => (
                  <AirportTile key={airport.code} airport={airport} onPick={onPick} />
                ))}
              </Row>
            ))}
          </Row>
          <ChipRow>
            {[...saved, ...resorts].map((place) => (
              <Chip
                key={place.id ?? place.address}
                icon={place.id ? PLACE_ICONS.saved : PLACE_ICONS.resort}
                label={shortName(place)}
                onPress={() => onPick(place)}
              />
            ))}
          </ChipRow>
        </Stack>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  pair: { flexGrow: 1, minWidth: '48%' },
  tile: {
    flexGrow: 1,
    minWidth: '46%',
    minHeight: TILE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.brandTint,
  },
});
