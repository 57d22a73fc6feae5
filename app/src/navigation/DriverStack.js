import CarFront from 'lucide-react-native/icons/car-front';
import Wallet from 'lucide-react-native/icons/wallet';
import { accountMenu, accountScreens } from './accountScreens';
import { DriverOverlay, driverScreens } from './driverScreens';
import { liveScreens } from './liveScreens';
import { SignedInStack } from './SignedInStack';

const SCREENS = [
  ...driverScreens,
  ...liveScreens.filter(({ name }) => name === 'Chat'),
  ...accountScreens,
];

const MENU = [
  { name: 'DriverHome', icon: CarFront },
  { name: 'Earnings', icon: Wallet },
  ...accountMenu,
];

export const DriverStack = () => (
  <SignedInStack screens={SCREENS} menu={MENU} Overlay={DriverOverlay} />
);
