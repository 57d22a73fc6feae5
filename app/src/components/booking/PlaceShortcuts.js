import { useTranslation } from 'react-i18next';
import { usePlaces } from '../../hooks/account/usePlaces';
import { useSuggestions } from '../../hooks/booking/useSuggestions';
import { QueryState, Stack, Text } from '../common';
import { PlaceRow, PlaceRowSkeletons } from './PlaceRow';

export function PlaceSection({ title, places, kind, onPick }) {
  if (places.length === 0) return null;
  return (
    <Stack gap="xs">
      <Text role="heading" aria-level={2} variant="label" color="textMuted">
        {title}
      </Text>
      {places.map((place) => (
        <PlaceRow key={place.id ?? place.address} place={place} kind={kind} onPress={onPick} />
      ))}
    </Stack>
  );
}

function recentsFor(end, { recents, last }) {
  if (end === 'drop' || !last) return recents;
  return [last.pickup, ...recents.filter(({ address }) => address !== last.pickup.address)];
}

/** What the search offers before anything is typed. */
export function PlaceShortcuts({ end, onPick }) {
  const { t } = useTranslation();
  const saved = usePlaces().data ?? [];
  return (
    <>
      <PlaceSection title={t('search.saved')} places={saved} kind="saved" onPick={onPick} />
      <QueryState query={useSuggestions()} skeleton={<PlaceRowSkeletons />}>
        {(suggestions) => (
          <>
            <PlaceSection
              title={t('search.lastPlaces')}
              places={recentsFor(end, suggestions)}
              kind="recent"
              onPick={onPick}
            />
            <PlaceSection
              title={t('search.airports')}
              places={suggestions.airports}
              onPick={onPick}
            />
          </>
        )}
      </QueryState>
    </>
  );
}
