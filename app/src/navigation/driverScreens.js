import { DriverHomeScreen } from '../screens/driver/DriverHomeScreen';
import { DriverTripScreen } from '../screens/driver/DriverTripScreen';
import { EarningsScreen } from '../screens/driver/EarningsScreen';

export { DriverOverlay } from '../components/driver/DriverOverlay';

export const driverScreens = [
  { name: 'DriverHome', component: DriverHomeScreen },
  { name: 'DriverTrip', component: DriverTripScreen, path: 'drive/:tripId' },
  { name: 'Earnings', component: EarningsScreen, path: 'earnings' },
];
