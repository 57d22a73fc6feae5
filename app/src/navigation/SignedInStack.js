import { useEffect, useLayoutEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SideMenu } from '../components/ui/SideMenu';
import { useFreshUser } from '../hooks/account/useAccount';
import { useUnreadCount } from '../hooks/account/useNews';
import { useNotifications } from '../hooks/account/useNotifications';
import { watchUnansweredCalls } from '../lib/unansweredCalls';
import { keepSocketOpen, usePollInterval } from '../services/socket';
import { rootNavigation, ScreenStack } from './ScreenStack';

function ServerLink() {
  useEffect(() => watchUnansweredCalls(), []);
  useFreshUser(usePollInterval());
  useNotifications();
  return null;
}

/** A screen chosen in the drawer lies directly on the home screen, so that Back leads there. */
function showOverHome(name) {
  const [home] = rootNavigation.getRootState().routes;
  const routes = name === home.name ? [home] : [home, { name }];
  rootNavigation.reset({ routes, index: routes.length - 1 });
}

/** What every role has round its screens: the socket, notifications and the drawer. */
export function SignedInStack({ screens, menu: [home, ...others], pinMenu, Overlay }) {
  const menu = [{ useCount: useUnreadCount, ...home }, ...others];
  // Before the screens' own effects, which start their reads.
  useLayoutEffect(() => keepSocketOpen(), []);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <ScreenStack
        screens={screens}
        layout={({ children, state }) => (
          <SideMenu items={menu} routes={state.routes} pinnable={pinMenu} onChoose={showOverHome}>
            {children}
          </SideMenu>
        )}
      >
        <ServerLink />
        {Overlay && <Overlay />}
      </ScreenStack>
    </GestureHandlerRootView>
  );
}
