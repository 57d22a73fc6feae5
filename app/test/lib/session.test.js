import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError } from 'axios';
import * as SecureStore from 'expo-secure-store';
import { api } from '../../src/lib/api';
import { isOnline, setOnline } from '../../src/lib/connection';
import { serverNow } from '../../src/lib/serverClock';
import { readToken } from '../../src/lib/token';
import {
  endSession,
  onSignOut,
  updateSessionUser,
  startSession,
  useSession,
} from '../../src/store/session';

const USER = { id: 'u1', role: 'rider', language: 'fr' };

/** Has the next calls end as axios ends them, and gives the list of what was sent. */
function answerWith({ status, data, headers = {}, code }) {
  const sent = [];
  api.defaults.adapter = async (config) => {
    sent.push(config);
    const response = status && { status, data, headers, config };
    if (status < 400) return response;
    throw new AxiosError('failed', code, config, {}, response);
  };
  return sent;
}

beforeEach(async () => {
  setOnline(true);
  await startSession({ token: 'secret', user: USER });
});

test('the token stays readable on a locked iPhone', () => {
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
  });
});

test("a call carries the token and the language, and learns the server's time", async () => {
  const time = Date.parse('2031-02-01T00:00:00Z');
  const sent = answerWith({
    status: 200,
    data: { ok: 1 },
    headers: { 'x-server-time': `${time}` },
  });
  expect(await api.get('/me')).toEqual({ ok: 1 });
  expect(sent[0].headers).toMatchObject({
    Authorization: 'Bearer secret',
    'Accept-Language': 'fr',
  });
  expect(Math.abs(serverNow() - time)).toBeLessThan(5000);
});

test("a refusal carries the server's code, message and fields", async () => {
  const data = { code: 'too_soon', message: 'Trop tôt', fields: { scheduledFor: 'Trop tôt' } };
  answerWith({ status: 422, data });
  await expect(api.post('/quotes', {})).rejects.toMatchObject({ ...data, refused: true });
});

test('only a server out of reach means offline', async () => {
  const outcomes = [
    [{ code: 'ERR_NETWORK' }, false],
    [{ status: 500, data: { code: 'server_error' } }, true],
    [{ code: 'ETIMEDOUT' }, true],
    [{ status: 502, data: '<html>Bad gateway</html>' }, false],
    [{ status: 503, data: { code: 'payment_unavailable', message: 'La banque…' } }, true],
  ];
  for (const [outcome, online] of outcomes) {
    answerWith(outcome);
    await expect(api.get('/trips')).rejects.toMatchObject({ refused: false });
    expect([outcome, isOnline()]).toEqual([outcome, online]);
  }
});

test('the bank being down is told in the words of the server', async () => {
  answerWith({ status: 503, data: { code: 'payment_unavailable', message: 'La banque…' } });
  await expect(api.post('/trips', {})).rejects.toThrow('La banque…');
});

test('signing out with no signal still forgets the account, after the clean-ups have run', async () => {
  let tokenAtCleanUp;
  onSignOut(async () => (tokenAtCleanUp = await readToken()));
  await AsyncStorage.setItem('cache:u1', 'trips');
  await endSession(() => Promise.reject(new Error('offline')));

  expect(tokenAtCleanUp).toBe('secret');
  expect(await readToken()).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual(['language']);
  await updateSessionUser(USER);
  expect(useSession.getState().user).toBeNull();
});

test('a rejected token ends the session', async () => {
  answerWith({ status: 401, data: { code: 'signed_out', message: 'Reconnectez-vous' } });
  const signedOut = new Promise((resolve) => useSession.subscribe(({ user }) => user || resolve()));
  await expect(api.get('/me')).rejects.toMatchObject({ code: 'signed_out' });
  await signedOut;
  expect(await readToken()).toBeNull();
});
