import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { Suspense, useMemo } from 'react';
import { LoadingState } from '../components/common';
import { Recovery } from '../components/ui/Recovery';
import { useLateSignOut } from '../hooks/account/useAccount';
import { useOutdated } from '../lib/connection';
import { distrustSavedCopy, persistOptionsFor, queryClient } from '../lib/queryClient';
import { PrivacyScreen } from '../screens/account/PrivacyScreen';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { OutdatedScreen } from '../screens/auth/OutdatedScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { useSession } from '../store/session';
import { lazyArea } from './loadAreas';
import { ScreenStack } from './ScreenStack';

const SIGN_IN_SCREENS = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'Code', component: CodeScreen },
  { name: 'Privacy', component: PrivacyScreen, path: 'privacy' },
];

const NewAccountStack = lazyArea('NewAccountStack');
const STACKS = {
  rider: lazyArea('RiderStack'),
  driver: lazyArea('DriverStack'),
  operator: lazyArea('OperatorStack'),
};

function SignedOut() {
  useLateSignOut();
  return <ScreenStack screens={SIGN_IN_SCREENS} />;
}

function Account({ id, role }) {
  const persistOptions = useMemo(() => persistOptionsFor(id), [id]);
  const RoleStack = STACKS[role];
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={distrustSavedCopy}
    >
      <RoleStack />
    </PersistQueryClientProvider>
  );
}

function Area() {
  const { user, choosingRole } = useSession();
  const outdated = useOutdated();
  if (outdated || (user && !STACKS[user.role])) return <OutdatedScreen />;
  if (!user) return <SignedOut />;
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
