import CarFront from 'lucide-react-native/icons/car-front';
import Wallet from 'lucide-react-native/icons/wallet';
import { accountMenu, accountScreens } from './accountScreens';
import { DriverOverlay, driverScreens } from './driverScreens';
import { liveScreens } from './liveScreens';
import { SignedInStack } from './SignedInStack';
import { supportMenu, supportScreens } from './supportScreens';

const SCREENS = [
  ...driverScreens,
  ...liveScreens.filter(({ name }) => name === 'Chat'),
  ...supportScreens,
  ...accountScreens,
];

const MENU = [
  { name: 'DriverHome', icon: CarFront },
  { name: 'Earnings', icon: Wallet },
  ...supportMenu,
  ...accountMenu,
];

export const DriverStack = () => (
  <SignedInStack screens={SCREENS} menu={MENU} Overlay={DriverOverlay} />
);
