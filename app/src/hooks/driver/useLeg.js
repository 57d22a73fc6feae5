import { useTranslation } from 'react-i18next';
import { WITH_DRIVER } from '#rules/tripStates.js';
import { useOnline } from '../../lib/connection';
import { openNavigationApp } from '../../lib/navigationApp';
import { showBanner } from '../../store/banner';
import { useDuty } from '../../store/duty';
import { endsOf, shortName } from '../../utils/draft';
import { legOf } from '../../utils/liveTrip';
import { useDriverPosition } from '../live/useDriverPosition';

/**
 * The part of a trip that the driver is on: what its `map` shows, its `goal` and the time to it.
 * With signal the car is the server's, which keeps to the road. Without, it is the phone's own.
 */
export function useLeg(trip) {
  const { t } = useTranslation();
  const connected = useOnline();
  const ownCar = useDuty((duty) => duty.car);
  const underWay = WITH_DRIVER.includes(trip.status);
  const { data } = useDriverPosition(underWay ? trip.id : null);
  const ends = endsOf(trip);
  const leg = legOf(trip.status);
  const goal = ends[leg];

  if (!underWay) return { goal, map: { ...ends, route: trip.routePolyline } };
  if (trip.status === 'arrived') return { goal, map: { pickup: goal, car: ownCar } };

  const known = data?.leg === leg ? data : null;
  const live = connected && known?.updatedAt && !known.stale ? known : null;
  const route = known?.routePolyline ?? (leg === 'drop' ? trip.routePolyline : null);
  const car = live ?? ownCar;
  return {
    goal,
    etaMin: live?.etaMin,
    map: { [leg]: { ...goal, label: shortName(goal) }, route, car },
    navigate: () =>
      openNavigationApp({ trip, goal, route, car }).catch(() =>
        showBanner({ title: t('driverTrip.noNavigationApp'), tone: 'warning' }),
      ),
  };
}
