import { ChatScreen } from '../screens/live/ChatScreen';
import { LiveTripScreen } from '../screens/live/LiveTripScreen';

export const liveScreens = [
  { name: 'LiveTrip', component: LiveTripScreen, path: 'live/:tripId' },
  { name: 'Chat', component: ChatScreen, path: 'chat/:tripId' },
];
