import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { i18n, restoreLanguage, setLanguage } from '../i18n';
import { onRejectedToken } from '../lib/api';
import { clearCache } from '../lib/queryClient';
import { forgetToken, readToken, saveToken } from '../lib/token';
import { showBanner } from './banner';

const USER_KEY = 'user';

/** The user is kept on the phone, so that the app opens on the right screens with no signal. */
export const useSession = create(() => ({ restored: false, user: null, choosingRole: false }));
export const useUser = () => useSession((session) => session.user);

const signOutHandlers = new Set();

/** Registers a clean-up that runs at sign-out, before the token is forgotten. */
export const onSignOut = (handler) => void signOutHandlers.add(handler);

async function savedUser() {
  const [token, saved] = await Promise.all([
    readToken(),
    AsyncStorage.getItem(USER_KEY),
    restoreLanguage(),
  ]);
  return token && saved ? JSON.parse(saved) : null;
}

/** What cannot be read leads to sign-in, never to a splash with no end. */
export async function restoreSession() {
  useSession.setState({ restored: true, user: await savedUser().catch(() => null) });
}

async function keepUser(user, extra) {
  useSession.setState({ user, ...extra });
  await Promise.all([
    setLanguage(user.language),
    AsyncStorage.setItem(USER_KEY, JSON.stringify(user)),
  ]);
}

export async function startSession({ token, user, isNew }) {
  await saveToken(token);
  await keepUser(user, { choosingRole: Boolean(isNew) });
}

/** An answer that arrives after sign-out must not sign the user back in. */
export async function updateSessionUser(user) {
  if (useSession.getState().user?.id === user.id) await keepUser(user);
}

export const finishRoleChoice = () => useSession.setState({ choosingRole: false });

let ending = null;

async function forgetAccount(user, tellServer) {
  await Promise.allSettled([...signOutHandlers].map(async (handler) => handler()));
  // The phone forgets the account even when the server cannot be told.
  await tellServer?.().catch(() => {});
  await Promise.all([forgetToken(), AsyncStorage.removeItem(USER_KEY)]);
  useSession.setState({ user: null, choosingRole: false });
  await clearCache(user.id);
}

/** Removes every trace of the account from the phone. */
export async function endSession(tellServer) {
  const { user } = useSession.getState();
  if (!user) return;
  ending ??= forgetAccount(user, tellServer).finally(() => (ending = null));
  await ending;
}

onRejectedToken(() => {
  if (ending || !useSession.getState().user) return;
  showBanner({ title: i18n.t('errors.sessionEnded'), tone: 'warning' });
  endSession();
});
