import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { lazy, Suspense, useMemo } from 'react';
import { Platform } from 'react-native';
import { LoadingState } from '../components/common';
import { persistOptionsFor, queryClient } from '../lib/queryClient';
import { useSession } from '../store/session';

const named = (name, load) => lazy(async () => ({ default: (await load())[name] }));

// Each part is fetched on the web only by those who need it, so that sign-in loads quickly.
const SharedTrip = named('SharedTripScreen', () => import('../screens/live/SharedTripScreen'));
const STACKS = {
  rider: named('RiderStack', () => import('./RiderStack')),
  driver: named('DriverStack', () => import('./DriverStack')),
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
  const { user } = useSession();
  if (shareToken) return <SharedTrip token={shareToken} />;
  if (!user) return null;
  return <Account key={user.id} id={user.id} role={user.role} />;
}

export const Root = () => (
  <Suspense fallback={<LoadingState />}>
    <Area />
  </Suspense>
);
