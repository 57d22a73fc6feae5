import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Navigation from 'lucide-react-native/icons/navigation';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { useTranslation } from 'react-i18next';
import { isAtPickup } from '#rules/arrival.js';
import { dropOf } from '#rules/stops.js';
import { useMapInsets } from '../../hooks/map/useMapInsets';
import { shortName } from '../../utils/draft';
import { trueStatus } from '../../utils/headline';
import { givenName } from '../../utils/liveTrip';
import { IconButton } from '../common';
import { MapView } from '../map';
import { MapTopBar } from '../ui/MapTopBar';
import { StatusPill } from '../ui/StatusPill';

/** The car's way to its goal or, during a stay, the whole outing. */
function drawingOf(trip, goal, position) {
  if (position?.stayUntil) {
    const car = { ...position, alongM: null };
    return { stops: trip.stops, drop: dropOf(trip), route: trip.routePolyline, car };
  }
  const pin = { ...goal, label: shortName(goal) };
  return {
    ...(goal.kind === 'stop' ? { stops: [pin] } : { [goal.kind]: pin }),
    route: isAtPickup(trip) ? null : position?.routePolyline,
    car: position,
  };
}

function statusKey(trip, position) {
  // The reader is not the one in the car, or may not be.
  if (trip.passenger || trip.awayAtStart) return `status.${trueStatus(trip)}`;
  return `live.status.${position?.stayUntil ? 'arrived' : trueStatus(trip)}`;
}

/** The live trip's map and the bar over it. A sheet hides `bottom` pixels of it. */
export function LiveMap({ trip, goal, position, bottom }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { insets, onTopLayout } = useMapInsets();
  const name = givenName(trip.driver.name);
  return (
    <>
      <MapView {...drawingOf(trip, goal, position)} insets={{ ...insets, bottom }} />
      <MapTopBar onLayout={onTopLayout}>
        <IconButton icon={ChevronDown} label={t('live.minimise')} onPress={navigation.popToTop} />
        {position?.stale ? (
          <StatusPill icon={SatelliteDish} label={t('live.stale')} />
        ) : (
          <StatusPill icon={Navigation} label={t(statusKey(trip, position), { name })} />
        )}
      </MapTopBar>
    </>
  );
}
