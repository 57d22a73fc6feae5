import Info from 'lucide-react-native/icons/info';
import User from 'lucide-react-native/icons/user';
import { AboutScreen } from '../screens/account/AboutScreen';
import { DriverApplicationScreen } from '../screens/account/DriverApplicationScreen';
import { OwnProfileScreen } from '../screens/account/OwnProfileScreen';
import { PrivacyScreen } from '../screens/account/PrivacyScreen';

/** Every role has these. */
export const accountScreens = [
  { name: 'Profile', component: OwnProfileScreen, path: 'profile' },
  { name: 'DriverApplication', component: DriverApplicationScreen },
  { name: 'About', component: AboutScreen, path: 'about' },
  { name: 'Privacy', component: PrivacyScreen, path: 'privacy' },
];

export const accountMenu = [
  { name: 'Profile', icon: User },
  { name: 'About', icon: Info },
];
