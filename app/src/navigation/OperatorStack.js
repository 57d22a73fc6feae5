import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Euro from 'lucide-react-native/icons/euro';
import Inbox from 'lucide-react-native/icons/inbox';
import Route from 'lucide-react-native/icons/route';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import Users from 'lucide-react-native/icons/users';
import { useAlertCount, useAlertSound } from '../hooks/operator/useAlerts';
import { useApplicationCount } from '../hooks/operator/useFleet';
import { useWaitingCount } from '../hooks/support/useSupport';
import { NewThreadScreen } from '../screens/account/NewThreadScreen';
import { ThreadScreen } from '../screens/account/ThreadScreen';
import { ChatScreen } from '../screens/live/ChatScreen';
import { AlertsScreen } from '../screens/operator/AlertsScreen';
import { ApprovalsScreen } from '../screens/operator/ApprovalsScreen';
import { BoardScreen } from '../screens/operator/BoardScreen';
import { BoardTripScreen } from '../screens/operator/BoardTripScreen';
import { ClosuresScreen } from '../screens/operator/ClosuresScreen';
import { DriverFileScreen, DriversScreen } from '../screens/operator/DriversScreen';
import { InboxScreen } from '../screens/operator/InboxScreen';
import { ReportsScreen } from '../screens/operator/ReportsScreen';
import { accountMenu, accountScreens } from './accountScreens';
import { bookingScreens } from './bookingScreens';
import { shiftScreens } from './shiftScreens';
import { SignedInStack } from './SignedInStack';

const SCREENS = [
  { name: 'Board', component: BoardScreen },
  { name: 'BoardTrip', component: BoardTripScreen, path: 'board/:tripId' },
  ...bookingScreens.filter(({ name }) => ['ChangeTrip', 'Search', 'Pin'].includes(name)),
  { name: 'Chat', component: ChatScreen, path: 'chat/:tripId' },
  { name: 'Alerts', component: AlertsScreen, path: 'alerts' },
  { name: 'Inbox', component: InboxScreen, path: 'inbox' },
  { name: 'Thread', component: ThreadScreen, path: 'inbox/:threadId' },
  { name: 'NewThread', component: NewThreadScreen },
  { name: 'Drivers', component: DriversScreen, path: 'drivers' },
  { name: 'DriverFile', component: DriverFileScreen, path: 'drivers/:driverId' },
  ...shiftScreens('drivers/:driverId/shifts'),
  { name: 'Approvals', component: ApprovalsScreen, path: 'approvals' },
  { name: 'Closures', component: ClosuresScreen, path: 'closures' },
  { name: 'Reports', component: ReportsScreen, path: 'takings' },
  ...accountScreens,
];

const MENU = [
  // Its unread news would count the alerts a second time.
  { name: 'Board', icon: Route, useCount: null },
  { name: 'Alerts', icon: BellRing, useCount: useAlertCount },
  { name: 'Inbox', icon: Inbox, useCount: useWaitingCount },
  { name: 'Drivers', icon: Users },
  { name: 'Approvals', icon: BadgeCheck, useCount: useApplicationCount },
  { name: 'Closures', icon: TrafficCone },
  { name: 'Reports', icon: Euro, title: 'reports.title' },
  ...accountMenu,
];

function AlertSound() {
  useAlertSound();
  return null;
}

export const OperatorStack = () => (
  <SignedInStack pinMenu screens={SCREENS} menu={MENU} Overlay={AlertSound} />
);
