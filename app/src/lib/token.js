import { secureStorage } from './secureStorage';

const KEY = 'sessionToken';
let token;

/** Also works in a background task, where no screen has restored the session. */
export async function readToken() {
  token ??= await secureStorage.get(KEY);
  return token;
}

export async function saveToken(value) {
  await secureStorage.set(KEY, value);
  token = value;
}

export async function forgetToken() {
  await secureStorage.remove(KEY);
  token = null;
}
