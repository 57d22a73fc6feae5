import { keychain } from './keychain';

const KEY = 'sessionToken';
let token;

/** Also works in a background task, where no screen has restored the session. */
export async function readToken() {
  token ??= await keychain.get(KEY);
  return token;
}

export async function saveToken(value) {
  await keychain.set(KEY, value);
  token = value;
}

export async function forgetToken() {
  await keychain.remove(KEY);
  token = null;
}
