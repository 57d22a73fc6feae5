import { closeSession } from '../services/account';
import { keychain } from './keychain';
import { readToken } from './token';

const KEY = 'sessionToClose';

/** Tells the server of a sign-out that it has not heard of yet, if there is one. */
export async function finishSignOut() {
  const token = await keychain.get(KEY);
  if (!token) return;
  await closeSession(token).catch((error) => {
    if (error.code !== 'signed_out') throw error;
  });
  await keychain.remove(KEY);
}

/** The token is set aside first, since without it the session could never be closed. */
export async function signOutOnServer() {
  await keychain.set(KEY, await readToken());
  await finishSignOut();
}
