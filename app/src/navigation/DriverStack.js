import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CarFront from 'lucide-react-native/icons/car-front';
import Route from 'lucide-react-native/icons/route';
import Wallet from 'lucide-react-native/icons/wallet';
import { useProposedCount } from '../hooks/driver/useAgenda';
import { ReceiptScreen } from '../screens/account/ReceiptScreen';
import { RiddenTripsScreen } from '../screens/account/RiddenTripsScreen';
import { accountMenu, accountScreens } from './accountScreens';
import { DriverOverlay, driverScreens } from './driverScreens';
import { liveScreens } from './liveScreens';
import { shiftScreens } from './shiftScreens';
import { SignedInStack } from './SignedInStack';
import { supportMenu, supportScreens } from './supportScreens';

const SCREENS = [
  ...driverScreens,
  ...shiftScreens('shifts'),
  ...liveScreens.filter(({ name }) => name === 'Chat'),
  ...supportScreens,
  { name: 'Trips', component: RiddenTripsScreen, path: 'trips' },
  { name: 'Receipt', component: ReceiptScreen, path: 'receipt/:tripId' },
  ...accountScreens,
];

const MENU = [
  { name: 'DriverHome', icon: CarFront },
  { name: 'Days', icon: CalendarCheck, title: 'days.title', useCount: useProposedCount },
  { name: 'Shifts', icon: CalendarClock, title: 'shifts.title' },
  { name: 'Earnings', icon: Wallet },
  ...supportMenu,
  { name: 'Trips', icon: Route, title: 'trips.ridden.title' },
  ...accountMenu,
];

export const DriverStack = () => (
  <SignedInStack screens={SCREENS} menu={MENU} Overlay={DriverOverlay} />
);
