import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SideMenu } from '../components/ui/SideMenu';
import { useFreshUser } from '../hooks/useAccount';
import { socket, usePollInterval } from '../services/socket';
import { ScreenStack } from './ScreenStack';

/** What every role has round its screens: the socket, notifications and the drawer. */
export function SignedInStack({ screens, menu, Overlay }) {
  useFreshUser(usePollInterval());
  useEffect(() => {
    socket.connect();
    return () => void socket.disconnect();
  }, []);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <ScreenStack
        screens={screens}
        layout={({ children, state }) => (
          <SideMenu items={menu} routes={state.routes}>
            {children}
          </SideMenu>
        )}
      >
        {Overlay && <Overlay />}
      </ScreenStack>
    </GestureHandlerRootView>
  );
}
