import Plane from 'lucide-react-native/icons/plane';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes, spacing } from '../../constants';
import { usePlaces } from '../../hooks/usePlaces';
import { useNearbyResorts, useSuggestions } from '../../hooks/useSuggestions';
import { shortName } from '../../utils/draft';
import { Chip, ChipRow, QueryState, Row, Skeleton, Stack, Text, Touchable } from '../common';
import { PLACE_ICONS } from './PlaceRow';
import { PlaceSection } from './PlaceShortcuts';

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
    <Stack role="progressbar" aria-label={t('common.loading')}>
      <Skeleton height={TILE_HEIGHT} />
      <Skeleton round width="75%" height={sizes.touch} />
    </Stack>
  );
}

/** One tap to an airport, a saved place, a resort near `pickup` or a recent destination. */
export function HomeShortcuts({ pickup, onPick }) {
  const { t } = useTranslation();
  const saved = usePlaces().data ?? [];
  const resorts = useNearbyResorts(pickup);
  return (
    <QueryState query={useSuggestions()} skeleton={<Pending />}>
      {({ airports, recents }) => (
        <>
          <Stack>
            <Row gap="sm" wrap>
              {airports.map((airport) => (
                <AirportTile key={airport.code} airport={airport} onPick={onPick} />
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
          <PlaceSection title={t('search.recent')} places={recents} kind="recent" onPick={onPick} />
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '22%',
    minHeight: TILE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.brandTint,
  },
});
