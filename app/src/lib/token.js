import { keychain } from './keychain';

const KEY = 'sessionToken';
let token;

/** Also works in a background task, where no screen has restored the session. */
export async function readToken() {
  token ??= await keychain.get(KEY);
  return token;
}

export async function saveToken(value) {
  // Where the keychain refuses, the session lasts until the app is closed.
  await keychain.set(KEY, value).catch(() => {});
  token = value;
}

export async function forgetToken() {
  await keychain.remove(KEY);
  token = null;
}
