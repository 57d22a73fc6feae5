import { DaysScreen } from '../screens/driver/DaysScreen';
import { DriverHomeScreen } from '../screens/driver/DriverHomeScreen';
import { DriverTripScreen } from '../screens/driver/DriverTripScreen';
import { EarningsScreen } from '../screens/driver/EarningsScreen';
import { NameSignScreen } from '../screens/driver/NameSignScreen';

export { DriverOverlay } from '../components/driver/DriverOverlay';

export const driverScreens = [
  { name: 'DriverHome', component: DriverHomeScreen },
  { name: 'DriverTrip', component: DriverTripScreen, path: 'drive/:tripId' },
  { name: 'NameSign', component: NameSignScreen, path: 'drive/:tripId/sign' },
  { name: 'Days', component: DaysScreen, path: 'days' },
  { name: 'Earnings', component: EarningsScreen, path: 'earnings' },
];
