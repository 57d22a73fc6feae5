import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { NewThreadScreen } from '../screens/account/NewThreadScreen';
import { ThreadScreen } from '../screens/account/ThreadScreen';
import { ThreadsScreen } from '../screens/account/ThreadsScreen';

/** Riders and drivers alike write to support. */
export const supportScreens = [
  { name: 'Support', component: ThreadsScreen, path: 'support' },
  { name: 'NewThread', component: NewThreadScreen, path: 'write' },
  { name: 'Thread', component: ThreadScreen, path: 'support/:threadId' },
];

export const supportMenu = [{ name: 'Support', icon: LifeBuoy }];
