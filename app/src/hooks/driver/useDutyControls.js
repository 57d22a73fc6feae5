import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { useOnline } from '../../lib/connection';
import { dutyOf } from '../../lib/duty/session';
import { useDuty } from '../../store/duty';
import { onSignOut, useSession, useUser } from '../../store/session';

const AWAKE_TAG = 'on-duty';

/** Where the question about location stands: null, `explain`, `refused`, or `place` by hand. */
export const useLocationStep = create(() => null);
export const setLocationStep = (step) => useLocationStep.setState(step, true);
onSignOut(() => setLocationStep(null));

const duty = () => dutyOf(useSession.getState().user.id);

/** Location is explained before the system asks for it. */
export async function goOnline(placed) {
  const done = await (await duty()).goOnline(placed);
  setLocationStep(done ? null : useLocationStep.getState() ? 'refused' : 'explain');
}

export async function placeCar(point) {
  await (await duty()).place(point);
  if (useLocationStep.getState() === 'place') await goOnline();
}

export const goOffline = async () => (await duty()).goOffline();
export const dismissRefusal = async (refusal) => (await duty()).dismissRefusal(refusal);

export async function takeStep(trip, step) {
  await (await duty()).tap(trip, step);
  if (step.status === 'driver_en_route' && !useDuty.getState().online) await goOnline();
}

export async function resumeDuty() {
  if (!(await (await duty()).resume())) setLocationStep('refused');
}

/** Keeps the position and the queue going for as long as a driver is signed in. */
export function useDutyKeeper() {
  const accountId = useUser()?.id;
  const connected = useOnline();
  const online = useDuty((state) => state.online);

  useEffect(() => {
    if (!accountId) return undefined;
    resumeDuty();
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') resumeDuty();
    });
    return () => listener.remove();
  }, [accountId]);

  useEffect(() => {
    if (accountId && connected) dutyOf(accountId).then(({ flush }) => flush());
  }, [accountId, connected]);

  // The phone is on the dashboard. A browser may refuse, as when its page is hidden.
  useEffect(() => {
    if (!online) return undefined;
    const awake = activateKeepAwakeAsync(AWAKE_TAG);
    awake.catch(() => {});
    return () => void awake.then(() => deactivateKeepAwake(AWAKE_TAG)).catch(() => {});
  }, [online]);
}
