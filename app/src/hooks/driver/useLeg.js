import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { isAtPickup, isTowards } from '#rules/arrival.js';
import { nextGoal } from '#rules/stops.js';
import { WITH_DRIVER } from '#rules/tripStates.js';
import { useOnline } from '../../lib/connection';
import { openNavigationApp } from '../../lib/navigationApp';
import { showBanner } from '../../store/banner';
import { useDuty } from '../../store/duty';
import { endsOf, shortName } from '../../utils/draft';
import { legLine } from '../../utils/legLine';
import { useDriverPosition } from '../live/useDriverPosition';

function pinOf(goal) {
  const pin = { ...goal, label: shortName(goal) };
  return goal.kind === 'stop' ? { stops: [pin] } : { [goal.kind]: pin };
}

function useBookedLine({ routePolyline, stops }, { kind, index = Infinity }) {
  return useMemo(
    () => (kind === 'pickup' ? null : legLine(routePolyline, stops ?? [], index)),
    [index, kind, routePolyline, stops],
  );
}

/**
 * The part of a trip that the driver is on: what its `map` shows, its `goal` and the time to it.
 * With signal the car is the server's, which keeps to the road. Without, it is the phone's own.
 */
export function useLeg(trip) {
  const { t } = useTranslation();
  const connected = useOnline();
  const ownCar = useDuty((duty) => duty.car);
  const underWay = WITH_DRIVER.includes(trip.status);
  const { data } = useDriverPosition(underWay && !trip.stray ? trip.id : null);
  const goal = nextGoal(trip);
  const bookedLine = useBookedLine(trip, goal);

  if (!underWay)
    return { goal, map: { ...endsOf(trip), stops: trip.stops, route: trip.routePolyline } };
  if (isAtPickup(trip) || goal.staying) return { goal, map: { ...pinOf(goal), car: ownCar } };

  const known = isTowards(data, goal) ? data : null;
  const live = connected && known?.updatedAt && !known.stale ? known : null;
  const route = known?.routePolyline ?? bookedLine;
  const car = live ?? ownCar;
  return {
    goal,
    etaMin: live?.etaMin,
    map: { ...pinOf(goal), route, car },
    navigate: () =>
      openNavigationApp({ trip, goal, route, car }).catch(() =>
        showBanner({ title: t('driverTrip.noNavigationApp'), tone: 'warning' }),
      ),
  };
}
