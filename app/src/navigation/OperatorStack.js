import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Inbox from 'lucide-react-native/icons/inbox';
import Route from 'lucide-react-native/icons/route';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import { ThreadScreen } from '../screens/account/ThreadScreen';
import { ApprovalsScreen } from '../screens/operator/ApprovalsScreen';
import { BoardScreen } from '../screens/operator/BoardScreen';
import { BoardTripScreen } from '../screens/operator/BoardTripScreen';
import { ClosuresScreen } from '../screens/operator/ClosuresScreen';
import { InboxScreen } from '../screens/operator/InboxScreen';
import { accountMenu, accountScreens } from './accountScreens';
import { SignedInStack } from './SignedInStack';

const SCREENS = [
  { name: 'Board', component: BoardScreen },
  { name: 'BoardTrip', component: BoardTripScreen, path: 'board/:tripId' },
  { name: 'Inbox', component: InboxScreen, path: 'inbox' },
  { name: 'Thread', component: ThreadScreen, path: 'inbox/:threadId' },
  { name: 'Approvals', component: ApprovalsScreen, path: 'approvals' },
  { name: 'Closures', component: ClosuresScreen, path: 'closures' },
  ...accountScreens,
];

const MENU = [
  { name: 'Board', icon: Route },
  { name: 'Inbox', icon: Inbox },
  { name: 'Approvals', icon: BadgeCheck },
  { name: 'Closures', icon: TrafficCone },
  ...accountMenu,
];

export const OperatorStack = () => <SignedInStack pinMenu screens={SCREENS} menu={MENU} />;
