import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import Navigation from 'lucide-react-native/icons/navigation-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FIX_INTERVAL, STALE_AFTER } from '#rules/limits.js';
import { colors, radius, shadows, sizes, spacing, tones } from '../../constants';
import { useNow } from '../../hooks/common/useNow';
import { useWide } from '../../hooks/common/useWide';
import { useFleet } from '../../hooks/operator/useFleet';
import { agoText, dotted, driverName, routeText } from '../../utils/desk';
import { Badge, Button, EmptyState, Row, Text, Touchable } from '../common';
import { MapView } from '../map';
import { PagedList } from '../ui/PagedList';
import { CallButton } from './Contact';

/** In the order of the list. */
const STATE_TONES = { silent: 'danger', busy: 'success', free: 'brand', offline: 'neutral' };
const STATES = Object.keys(STATE_TONES);

/** More names than this would hide the map, so only the silent cars and the chosen one keep theirs. */
const MAX_NAMED = 30;
const DISC = 24;

function stateOf({ online, trip, heardAt }, now) {
  if (!online && !trip) return 'offline';
  if (now - new Date(heardAt) > STALE_AFTER) return 'silent';
  return trip ? 'busy' : 'free';
}

function CarMarker({ car: { state, heard, position, ...car }, named }) {
  const ink = tones[STATE_TONES[state]].text;
  return (
    <View style={styles.marker}>
      <View
        style={[
          styles.disc,
          { backgroundColor: colors[ink], transform: [{ rotate: `${position.heading ?? 0}deg` }] },
        ]}
      >
        <Navigation size={DISC / 2} color={colors.onBrand} fill={colors.onBrand} />
      </View>
      {named && (
        <View style={styles.tag}>
          <Text variant="captionStrong" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {dotted(driverName(car).split(' ')[0], state === 'silent' && heard)}
          </Text>
        </View>
      )}
    </View>
  );
}

function CarRow({ car, chosen, onChoose, onOpen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state, trip, heard, driverId } = car;
  return (
    <View style={[styles.row, chosen && styles.chosen]}>
      <Touchable aria-expanded={chosen} onPress={onChoose} style={styles.summary}>
        <Row spread gap="sm">
          <Text variant="smallStrong" numberOfLines={1}>
            {driverName(car)}
          </Text>
          <Badge
            tone={STATE_TONES[state]}
            label={state === 'busy' ? t(`status.${trip.status}`) : t(`fleet.state.${state}`)}
          />
        </Row>
        {trip && (
          <Text variant="caption" numberOfLines={1}>
            {routeText(trip)}
          </Text>
        )}
        <Text variant="caption" color="textMuted">
          {dotted(car.plate, heard ? t('fleet.heard', { when: heard }) : t('fleet.neverHeard'))}
        </Text>
      </Touchable>
      {chosen && (
        <Row wrap gap="sm">
          <CallButton person={car} />
          <Button
            small
            variant="outline"
            label={t('role.driver')}
            onPress={() => navigation.navigate('DriverFile', { driverId })}
          />
          {trip && (
            <Button
              small
              variant="outline"
              label={t('tripFile.title')}
              onPress={() => onOpen(trip.id)}
            />
          )}
        </Row>
      )}
    </View>
  );
}

export function FleetMap({ onOpen }) {
  const { t } = useTranslation();
  const wide = useWide();
  const now = useNow(FIX_INTERVAL);
  const query = useFleet();
  const [chosenId, setChosenId] = useState(null);
  const cars = (query.data ?? [])
    .map((car) => ({
      ...car,
      id: car.driverId,
      state: stateOf(car, now),
      heard: car.heardAt && agoText(car.heardAt, now),
    }))
    .sort((a, b) => STATES.indexOf(a.state) - STATES.indexOf(b.state));
  const located = cars.filter(({ position }) => position);
  const isNamed = ({ id, state }) =>
    located.length <= MAX_NAMED || state === 'silent' || id === chosenId;
  // The last is drawn on top.
  const markers = located
    .map((car) => ({
      id: car.id,
      lat: car.position.lat,
      lng: car.position.lng,
      node: <CarMarker car={car} named={isNamed(car)} />,
    }))
    .reverse();
  const chosen = markers.find(({ id }) => id === chosenId);

  return (
    <View style={[styles.fill, wide && styles.beside]}>
      <View style={styles.fill}>
        <MapView markers={markers} focus={chosen ? [chosen] : markers} focusKey={chosenId} />
      </View>
      <View style={wide ? styles.side : styles.fill}>
        <PagedList
          dense
          query={query}
          items={cars}
          renderItem={(car) => (
            <CarRow
              car={car}
              chosen={car.id === chosenId}
              onChoose={() => setChosenId(car.id === chosenId ? null : car.id)}
              onOpen={onOpen}
            />
          )}
          empty={
            <EmptyState
              icon={CarFront}
              title={t('approvals.none.approved')}
              body={t('approvals.noneBody')}
            />
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexDirection: 'row-reverse' },
  side: { width: sizes.drawer, borderRightWidth: 1, borderRightColor: colors.hairline },
  row: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  summary: { minHeight: sizes.touch, justifyContent: 'center' },
  chosen: { backgroundColor: colors.brandTint },
  marker: { width: 180, height: 3 * DISC, alignItems: 'center', paddingTop: DISC },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.ground,
    ...shadows.md,
  },
  tag: {
    marginTop: 2,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.sm,
    backgroundColor: colors.ground,
    ...shadows.md,
  },
});
