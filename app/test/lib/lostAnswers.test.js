import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useWrite } from '../../src/hooks/common/useWrite';
import { api } from '../../src/lib/api';
import { watchUnansweredCalls } from '../../src/lib/unansweredCalls';
import { bookTrip, changeTrip } from '../../src/services/booking';
import { sendChatMessage } from '../../src/services/chat';
import { addCard, refundTrip } from '../../src/services/payments';
import { giveRoadOrder } from '../../src/services/roads';
import { addPlace } from '../../src/services/savedPlaces';
import { replyToThread, startThread } from '../../src/services/support';
import { rateTrip } from '../../src/services/trips';
import { hideBanner, useBanner } from '../../src/store/banner';
import { endSession, startSession } from '../../src/store/session';
import { fakeServer, wrapper } from '../support/fakeServer';

jest.mock('expo-crypto', () => ({
  getRandomValues: (array) => require('node:crypto').randomFillSync(array),
}));

const SESSION = { token: 'secret', user: { id: 'u1', role: 'rider', language: 'en' } };
const CARD = { number: '4242424242424242', expMonth: 12, expYear: 2040, cvc: '123' };
const refund = (body) => refundTrip('t', body);

let server;
let stopWatching;

beforeEach(async () => {
  server = fakeServer(({ body }) =>
    body?.amount > 5000 ? { httpStatus: 422, code: 'too_much' } : { id: 'new', ...body },
  );
  hideBanner();
  await startSession(SESSION);
  stopWatching = watchUnansweredCalls();
});
afterEach(async () => {
  stopWatching();
  await endSession();
});

/** A screen with one write. `send` taps its button, and waits for the outcome. */
function screenWith(useIt) {
  const { result } = renderHook(useIt, { wrapper });
  const onSuccess = jest.fn();
  const send = (body) =>
    act(async () => {
      await result.current.mutateAsync(body, { onSuccess }).catch(() => {});
      await new Promise((resolve) => setTimeout(resolve));
    });
  return { result, onSuccess, send };
}

async function sendOver(link, call, body) {
  const screen = screenWith(() => useWrite(call));
  server.link = link;
  await screen.send(body);
  expect(screen.result.current.error.code).toBe('unreachable');
  return screen;
}

describe.each([
  ['a chat message', (body) => sendChatMessage('t', body), { body: 'By the church' }],
  ['a thread', startThread, { subject: 'Gloves', body: 'On the seat' }],
  ['a reply', (body) => replyToThread('h', body), { body: 'Thank you' }],
  ['a saved place', addPlace, { label: 'Chalet' }],
  ['a card', addCard, CARD],
  ['a road order', giveRoadOrder, { state: 'closed' }],
  ['a refund', refund, { amount: 1000 }],
  ['a booking', bookTrip, { quoteId: 'q' }],
  ['a change to a trip', (body) => changeTrip('t', body), { note: 'Two dogs' }],
  ['a rating', (body) => rateTrip('t', body), { stars: 5 }],
])('%s whose answer is lost', (_, call, body) => {
  test('is not doubled by sending it again', async () => {
    const { send, result } = await sendOver('losing', call, body);
    server.link = 'up';
    await send(body);
    expect([result.current.status, server.done.length]).toEqual(['success', 1]);
  });

  test('succeeds by itself when the link returns, and says so', async () => {
    const { result, onSuccess } = await sendOver('losing', call, body);
    act(server.comeBack);
    await waitFor(() => expect(result.current.data).toEqual({ id: 'new', ...body }));
    expect(result.current.error).toBeNull();
    expect(onSuccess).toHaveBeenCalledTimes(1);
    expect(useBanner.getState().body).toMatch(/went through/);
    expect(server.done).toHaveLength(1);
  });
});

test('the same message can be sent twice on purpose', async () => {
  await sendChatMessage('t', { body: 'OK' });
  await sendChatMessage('t', { body: 'OK' });
  expect(server.done).toHaveLength(2);
});

test('a refund of €10 changed to €30 says that €10 was refunded, and sends no more', async () => {
  const { send, result, onSuccess } = await sendOver('losing', refund, { amount: 1000 });
  await send({ amount: 2000 });
  server.link = 'up';
  await send({ amount: 3000 });
  expect(result.current.error.message).toMatch(/^Refund of €10.00: your earlier try had gone/);
  expect(onSuccess).not.toHaveBeenCalled();
  expect(server.done.map(({ body }) => body.amount)).toEqual([1000]);
});

test('a changed refund replaces one that had not arrived, even if that arrives later', async () => {
  const { send, result } = await sendOver('down', refund, { amount: 1000 });
  server.link = 'up';
  await send({ amount: 3000 });
  server.deliverLate();
  expect(result.current.data.amount).toBe(3000);
  expect(server.done.map(({ body }) => body.amount)).toEqual([3000]);
});

test('a second change is laid over one that had gone through', async () => {
  const { send, result } = await sendOver('losing', (body) => changeTrip('t', body), { note: 'A' });
  server.link = 'up';
  await send({ note: 'B' });
  expect(result.current.data.note).toBe('B');
});

test('a call that never arrived says so, and is not sent without the user', async () => {
  const { result } = await sendOver('down', bookTrip, { quoteId: 'q' });
  act(server.comeBack);
  await waitFor(() => expect(result.current.error.message).toMatch(/did not go through/));
  expect(server.done).toEqual([]);
});

test('a call during which the server died is not said to have failed', async () => {
  await sendOver('down', refund, { amount: 1000 });
  const lookUp = jest.spyOn(api, 'get').mockResolvedValue({ state: 'interrupted' });
  await expect(refund({ amount: 3000 })).rejects.toMatchObject({ code: 'earlier_in_doubt' });
  expect(useBanner.getState().body).toMatch(/cannot tell/);
  lookUp.mockRestore();
});

test('a refusal is final, and leaves nothing to look up', async () => {
  await expect(refund({ amount: 9000 })).rejects.toMatchObject({ code: 'too_much' });
  await refund({ amount: 1000 });
  expect(server.calls.map(({ method }) => method)).toEqual(['post', 'post']);
});

test('after the bank has failed, another card can be tried at once', async () => {
  server = fakeServer(({ body }) =>
    body.cardId === 'a' ? { httpStatus: 503, code: 'bank' } : body,
  );
  await expect(bookTrip({ cardId: 'a' })).rejects.toMatchObject({ code: 'bank' });
  expect(await bookTrip({ cardId: 'b' })).toEqual({ cardId: 'b' });
});

test('a first step that went through is not followed by the second without the user', async () => {
  const { send, result } = screenWith(function useCardThenBook() {
    const card = useWrite(addCard);
    return useWrite(async () => bookTrip({ cardId: (await card.mutateAsync(CARD)).id }));
  });
  server.link = 'losing';
  await send();
  act(server.comeBack);
  await waitFor(() => expect(result.current.status).toBe('idle'));
  expect(server.done.map(({ url }) => url)).toEqual(['/cards']);
});

test.each([
  ['losing', /went through/],
  ['down', /did not go through/],
])('after a restart the next day, a call over a %s link is told of', async (link, verdict) => {
  await sendOver(link, addCard, CARD);
  const disk = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(disk)).not.toContain(CARD.number);

  // Signing out empties the memory, as a restart does.
  stopWatching();
  await endSession();
  await AsyncStorage.multiSet(disk);
  await startSession(SESSION);
  const tomorrow = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 20 * 3600_000);
  server.comeBack();
  stopWatching = watchUnansweredCalls();
  await waitFor(() => expect(useBanner.getState()?.body).toMatch(verdict));
  expect(useBanner.getState().title).toBe('Your new card');
  tomorrow.mockRestore();
});
