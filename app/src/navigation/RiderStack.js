import CarFront from 'lucide-react-native/icons/car-front';
import Route from 'lucide-react-native/icons/route';
import Star from 'lucide-react-native/icons/star';
import { KeptMap } from '../components/map';
import { BankDialog } from '../components/payment/BankDialog';
import { useTripReminders } from '../hooks/trip/useTripReminders';
import { ReceiptScreen } from '../screens/account/ReceiptScreen';
import { SavedPlacesScreen } from '../screens/account/SavedPlacesScreen';
import { TripOutlineScreen } from '../screens/account/TripOutlineScreen';
import { TripsScreen } from '../screens/account/TripsScreen';
import { accountMenu, accountScreens } from './accountScreens';
import { bookingScreens } from './bookingScreens';
import { liveScreens } from './liveScreens';
import { SignedInStack } from './SignedInStack';
import { supportMenu, supportScreens } from './supportScreens';

const SCREENS = [
  ...bookingScreens,
  ...liveScreens,
  { name: 'Trips', component: TripsScreen, path: 'trips' },
  { name: 'Receipt', component: ReceiptScreen, path: 'receipt/:tripId' },
  { name: 'TripOutline', component: TripOutlineScreen },
  { name: 'SavedPlaces', component: SavedPlacesScreen, path: 'places' },
  ...supportScreens,
  ...accountScreens,
];

const MENU = [
  { name: 'Home', icon: CarFront },
  { name: 'Trips', icon: Route },
  { name: 'SavedPlaces', icon: Star },
  ...supportMenu,
  ...accountMenu,
];

function RiderOverlay() {
  useTripReminders();
  return <BankDialog />;
}

export const RiderStack = () => (
  <KeptMap>
    <SignedInStack screens={SCREENS} menu={MENU} Overlay={RiderOverlay} />
  </KeptMap>
);
