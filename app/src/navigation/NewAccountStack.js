import { DriverApplicationScreen } from '../screens/account/DriverApplicationScreen';
import { RoleScreen } from '../screens/auth/RoleScreen';
import { ScreenStack } from './ScreenStack';

const SCREENS = [
  { name: 'Role', component: RoleScreen },
  { name: 'DriverApplication', component: DriverApplicationScreen },
];

export const NewAccountStack = () => <ScreenStack screens={SCREENS} />;
