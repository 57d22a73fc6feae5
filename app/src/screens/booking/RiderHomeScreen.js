import { useFocusEffect } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { inAlps, MINUTE } from '#rules/time.js';
import { NextTrip, PickupCard, WhereTo } from '../../components/booking/HomeCards';
import { HomeShortcuts } from '../../components/booking/HomeShortcuts';
import { LocationNotice } from '../../components/booking/LocationNotice';
import { PlaceSection } from '../../components/booking/PlaceShortcuts';
import { column, MenuButton, Row, Stack } from '../../components/common';
import { MapView } from '../../components/map';
import { MapSheet } from '../../components/ui/MapSheet';
import { MapTopBar } from '../../components/ui/MapTopBar';
import { StatusPill } from '../../components/ui/StatusPill';
import { UnreadNews } from '../../components/ui/UnreadNews';
import { shadows } from '../../constants';
import { useBooking, useHere } from '../../hooks/booking/useBooking';
import { useBottomInset } from '../../hooks/common/useBottomInset';
import { useHeight } from '../../hooks/common/useHeight';
import { useMapInsets } from '../../hooks/map/useMapInsets';
import { useNow } from '../../hooks/common/useNow';
import { tripUnderWay, useResumeTrip } from '../../hooks/booking/useResumeTrip';
import { useLocateOnFocus, useRiderPosition } from '../../hooks/booking/useRiderPosition';
import { useNearbyResorts, useSuggestions } from '../../hooks/booking/useSuggestions';
import { useTrips } from '../../hooks/trip/useTrips';
import { serverNow } from '../../lib/serverClock';
import { tripRoute } from '../../navigation/tripRoute';
import { leaveDraft, startDraft, updateDraft, useDraft } from '../../store/bookingDraft';
import { useUser } from '../../store/session';
import { scheduledSoon } from '../../utils/draftTime';

const HEIGHTS = { frame: 36, shortcuts: 192, twoRecents: 148 };
const RESTING_SHARE = 0.55;

/** The sheet rests just high enough for its shortcuts, and rises for the rest of the recents. */
function useSnapPoints(shortcutsHeight, hasRecents) {
  const { height } = useWindowDimensions();
  const wanted = HEIGHTS.frame + shortcutsHeight + (hasRecents ? HEIGHTS.twoRecents : 0);
  const resting = Math.min(wanted + useBottomInset(), height * RESTING_SHARE);
  return useMemo(() => [resting, '88%'], [resting]);
}

function Greeting() {
  const { t } = useTranslation();
  const { hour } = inAlps(useNow(MINUTE));
  const greeting = t(hour >= 5 && hour < 18 ? 'home.hello' : 'home.goodEvening');
  const [givenName] = useUser().name.split(' ');
  return <StatusPill label={givenName ? `${greeting}, ${givenName}` : greeting} />;
}

export function RiderHomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { insets, onTopLayout, onSheetHeight } = useMapInsets(1 / 3);
  const { pickup } = useBooking();
  const chosenPickup = useDraft((draft) => draft.pickup);
  const { position } = useRiderPosition();
  const { status } = useHere();
  const upcoming = useTrips('upcoming');
  const resorts = useNearbyResorts(pickup);
  const recents = useSuggestions().data?.recents ?? [];
  const [shortcutsHeight, measureShortcuts] = useHeight(HEIGHTS.shortcuts);
  useFocusEffect(leaveDraft);
  useLocateOnFocus();
  useResumeTrip(upcoming);

  const trips = upcoming.data ?? [];
  const next = tripUnderWay(trips) ?? trips.find((trip) => trip.needsCard) ?? trips[0];
  const snapPoints = useSnapPoints(shortcutsHeight, recents.length > 0);
  const centre = chosenPickup ?? (status === 'outside' ? pickup : (position ?? pickup));

  function goTo(place) {
    startDraft(place);
    if (pickup || status === 'locating') navigation.navigate('TripOptions');
    else navigation.navigate('Search', { end: 'pickup' });
  }

  function search(timing) {
    startDraft(null);
    updateDraft(timing);
    navigation.navigate('Search', { end: 'drop' });
  }

  return (
    <View style={styles.screen}>
      <MapView
        user={position}
        pickup={centre === position ? null : pickup}
        focus={centre ? [centre] : resorts}
        insets={insets}
      />
      <MapTopBar onLayout={onTopLayout}>
        <Stack pointerEvents="box-none" style={styles.top}>
          <Row spread pointerEvents="box-none">
            <MenuButton />
            <Greeting />
          </Row>
          <PickupCard
            pickup={pickup}
            locating={status === 'locating'}
            onPress={() => navigation.navigate('Search', { end: 'pickup', only: 'yes' })}
          />
          <LocationNotice style={shadows.md} />
        </Stack>
      </MapTopBar>
      <MapSheet snapPoints={snapPoints} onHeight={onSheetHeight}>
        <Stack gap="lg" onLayout={measureShortcuts}>
          <WhereTo
            onPress={() => search({})}
            onSchedule={() => search(scheduledSoon(serverNow()))}
          />
          <UnreadNews />
          {next && (
            <NextTrip
              trip={next}
              onPress={() => navigation.navigate(...tripRoute(next, 'rider'))}
            />
          )}
          <HomeShortcuts resorts={resorts} onPick={goTo} />
        </Stack>
        <PlaceSection title={t('search.lastPlaces')} places={recents} kind="recent" onPick={goTo} />
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  top: { ...column, marginHorizontal: 'auto' },
});
