import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants';
import { wordProblem } from '../../hooks/common/useZodForm';
import { Notice, QueryState, Stack } from '../common';
import { PlaceRow, PlaceRowSkeletons } from './PlaceRow';

export function OutsideAreaNotice() {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" icon={MapPinOff} title={wordProblem('outside_area')}>
      {t('search.whereWeDrive')}
    </Notice>
  );
}

/** Lies over the first row's corner, so that nothing moves under a finger. */
function Searching() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('controls.loading')}
      color={colors.brand}
      style={styles.searching}
    />
  );
}

/** The answer of a `useAddressSearch`, in each of its states. */
export function SearchResults({ search, onPick }) {
  const { t } = useTranslation();
  return (
    <QueryState query={search} skeleton={<PlaceRowSkeletons />}>
      {({ results, outsideArea, hint }) => (
        <Stack gap="xs" aria-busy={!search.current}>
          {!search.current && <Searching />}
          {outsideArea && <OutsideAreaNotice />}
          {hint && <Notice icon={ClipboardPaste}>{hint}</Notice>}
          {results.length === 0 && !outsideArea && !hint && (
            <Notice tone="neutral" title={t('search.nothing')}>
              {t('search.nothingHint')}
            </Notice>
          )}
          {results.map((place) => (
            <PlaceRow
              key={`${place.address} ${place.lat} ${place.lng}`}
              place={place}
              onPress={onPick}
            />
          ))}
        </Stack>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  searching: { position: 'absolute', top: spacing.lg, right: 0, pointerEvents: 'none' },
});
