import { TransitionPresets } from '@react-navigation/stack';
import { BookedScreen } from '../screens/booking/BookedScreen';
import { ChangeTripScreen } from '../screens/booking/ChangeTripScreen';
import { ConfirmScreen } from '../screens/booking/ConfirmScreen';
import { RiderHomeScreen } from '../screens/booking/RiderHomeScreen';
import { PinScreen } from '../screens/booking/PinScreen';
import { PlaceSearchScreen } from '../screens/booking/PlaceSearchScreen';
import { TripOptionsScreen } from '../screens/booking/TripOptionsScreen';
import { WaitingScreen } from '../screens/booking/WaitingScreen';

const OVER_THE_MAP = {
  ...TransitionPresets.BottomSheetAndroid,
  presentation: 'transparentModal',
  cardOverlayEnabled: true,
};

export const bookingScreens = [
  { name: 'Home', component: RiderHomeScreen },
  { name: 'Search', component: PlaceSearchScreen, options: OVER_THE_MAP },
  { name: 'Pin', component: PinScreen },
  { name: 'TripOptions', component: TripOptionsScreen },
  { name: 'Confirm', component: ConfirmScreen },
  { name: 'Waiting', component: WaitingScreen, path: 'waiting/:tripId' },
  { name: 'Booked', component: BookedScreen, path: 'booked/:tripId' },
  { name: 'ChangeTrip', component: ChangeTripScreen, path: 'change/:tripId' },
];
