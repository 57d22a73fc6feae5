import { Screen } from '../components/common';

export const driverScreens = [{ name: 'DriverHome', component: () => <Screen leading="menu" /> }];
export const DriverOverlay = () => null;
