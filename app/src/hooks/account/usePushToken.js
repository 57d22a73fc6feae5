import { useEffect } from 'react';
import { create } from 'zustand';
import { useOnline } from '../../lib/connection';
import { watchDeviceToken } from '../../lib/notifications';
import { registerDevice } from '../../services/account';
import { onSignOut } from '../../store/session';
import { useService } from './useAccount';

const NO_TOKEN = { pushToken: null, pushPlatform: null, savedToken: null };
const useDevice = create(() => NO_TOKEN);
onSignOut(() => useDevice.setState(NO_TOKEN));

/** Gives the server this phone's token whenever it changes, or as soon as there is signal. */
export function usePushRegistration() {
  const { pushToken, pushPlatform, savedToken } = useDevice();
  const isDue = useOnline() && pushToken !== savedToken;
  useEffect(() => watchDeviceToken((device) => useDevice.setState(device)), []);
  useEffect(() => {
    if (!isDue) return;
    registerDevice({ pushToken, pushPlatform }).then(
      () => useDevice.setState({ savedToken: pushToken }),
      () => {},
    );
  }, [isDue, pushPlatform, pushToken]);
}

/** Whether the server has a real push sender, and this phone's token to give it. */
export function usePushesArrive() {
  const enabled = useDevice(({ savedToken }) => Boolean(savedToken));
  return Boolean(useService({ enabled }).data?.sendsPushes) && enabled;
}
