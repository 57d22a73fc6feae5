import { useEffect } from 'react';
import { useService } from '../../hooks/account/useAccount';
import { useDepartureAlarms } from '../../hooks/driver/useAlarms';
import { useAssignedTrips } from '../../hooks/driver/useDriving';
import { useDutyKeeper } from '../../hooks/driver/useDutyControls';
import { useOffer } from '../../hooks/driver/useOffers';
import { rootNavigation } from '../../navigation/ScreenStack';
import { closeDrawer } from '../../store/drawer';
import { LocationDialog } from './LocationDialog';
import { OfferCard } from './OfferCard';
import { RefusalDialog } from './RefusalDialog';

/** Lays a trip over the home screen, unless its screen or its chat is already on show. */
function showTrip(tripId) {
  if (rootNavigation.getCurrentRoute()?.params?.tripId === tripId) return;
  closeDrawer();
  const [home] = rootNavigation.getRootState().routes;
  rootNavigation.reset({ index: 1, routes: [home, { name: 'DriverTrip', params: { tripId } }] });
}

/** What reaches a driver on any screen: an offer, a trip to resume, a question or a refusal. */
export function DriverOverlay() {
  useDutyKeeper();
  useDepartureAlarms();
  // Read ahead, so that the proof of booking has the company's details where there is no signal.
  useService();
  const offer = useOffer();
  const underWayId = useAssignedTrips().underWay?.id;

  useEffect(() => {
    if (!underWayId) return undefined;
    if (rootNavigation.isReady()) return void showTrip(underWayId);
    return rootNavigation.addListener('ready', () => showTrip(underWayId));
  }, [underWayId]);

  return (
    <>
      {offer && <OfferCard key={offer.id} offer={offer} onAccepted={({ id }) => showTrip(id)} />}
      <LocationDialog />
      <RefusalDialog />
    </>
  );
}
