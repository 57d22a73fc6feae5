import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { lazy, Suspense, useMemo } from 'react';
import { Platform } from 'react-native';
import { LoadingState } from '../components/common';
import { Recovery } from '../components/ui/Recovery';
import { persistOptionsFor, queryClient } from '../lib/queryClient';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { useSession } from '../store/session';
import { ScreenStack } from './ScreenStack';

const SIGN_IN_SCREENS = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'Code', component: CodeScreen },
];

const named = (name, load) => lazy(async () => ({ default: (await load())[name] }));

// Each part is fetched on the web only by those who need it, so that sign-in loads quickly.
const SharedTrip = named('SharedTripScreen', () => import('../screens/live/SharedTripScreen'));
const NewAccountStack = named('NewAccountStack', () => import('./NewAccountStack'));
const STACKS = {
  rider: named('RiderStack', () => import('./RiderStack')),
  driver: named('DriverStack', () => import('./DriverStack')),
  operator: named('OperatorStack', () => import('./OperatorStack')),
};

const shareToken =
  Platform.OS === 'web' && window.location.pathname.match(/^\/share\/([^/]+)/)?.[1];

function Account({ id, role }) {
  const persistOptions = useMemo(() => persistOptionsFor(id), [id]);
  const RoleStack = STACKS[role];
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <RoleStack />
    </PersistQueryClientProvider>
  );
}

function Area() {
  const { user, choosingRole } = useSession();
  if (shareToken) return <SharedTrip token={shareToken} />;
  if (!user) return <ScreenStack screens={SIGN_IN_SCREENS} />;
  if (choosingRole) return <NewAccountStack />;
  return <Account key={user.id} id={user.id} role={user.role} />;
}

export const Root = () => (
  <Recovery>
    <Suspense fallback={<LoadingState />}>
      <Area />
    </Suspense>
  </Recovery>
);
