import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { HOUR } from '#rules/time.js';
import { UnreadNews } from '../../src/components/ui/UnreadNews';
import { notificationsKey } from '../../src/hooks/account/useNews';
import { useNotifications } from '../../src/hooks/account/useNotifications';
import { useTripReminders } from '../../src/hooks/trip/useTripReminders';
import { announceOffers } from '../../src/lib/duty/alerts';
import { syncScheduled } from '../../src/lib/notifications';
import { queryClient } from '../../src/lib/queryClient';
import { noteServerTime } from '../../src/lib/serverClock';
import { rootNavigation } from '../../src/navigation/ScreenStack';
import { socket } from '../../src/services/socket';
import { hideBanner, useBanner } from '../../src/store/banner';
import { setCurrentRoute } from '../../src/store/currentRoute';
import { endSession, startSession } from '../../src/store/session';
import { fakeServer, wrapper } from '../support/fakeServer';
import { phone } from '../support/notificationCentre';

jest.mock('../../src/navigation/ScreenStack', () => ({
  rootNavigation: {
    isReady: () => true,
    getRootState: () => ({
      routes: [{ name: 'Home' }],
      routeNames: ['Thread', 'Receipt', 'LiveTrip'],
    }),
    navigate: jest.fn(),
  },
}));

const news = (id, type, title, about) => ({ id, type, title, seen: false, ...about });
const ARRIVED = news('n1', 'driver_arrived', 'Arrived', { tripId: 't1' });
const CANCELLED = news('n2', 'trip_cancelled', 'Trip cancelled', { tripId: 't1' });
const REPLY = news('n3', 'support_reply', 'Support has replied', { threadId: 'h1' });
const LOST = news('n4', 'unassigned', 'No longer yours', { tripId: 't2' });

let server;
let answers;

const sent = (path) => server.calls.filter(({ url }) => url === path).map(({ body }) => body);
const settle = () => act(() => jest.advanceTimersByTimeAsync(100));

async function reread() {
  await act(() => queryClient.invalidateQueries());
  await settle();
}

function Home() {
  useNotifications();
  useTripReminders();
  return <UnreadNews />;
}

async function openApp(OS = 'ios') {
  jest.replaceProperty(Platform, 'OS', OS);
  render(<Home />, { wrapper });
  // The list and the token, then the token's saving, then whether the server sends pushes.
  for (let round = 0; round < 3; round += 1) await settle();
}

async function arrives(notification) {
  answers['/notifications'] = { notifications: [notification] };
  act(() => socket.listeners('notification').forEach((listener) => listener(notification)));
  await settle();
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  phone.reset();
  hideBanner();
  setCurrentRoute({ name: 'Home' });
  AppState.currentState = 'active';
  answers = {
    '/notifications': { notifications: [] },
    '/service': { sendsPushes: false },
    '/trips': { trips: [], next: null },
    '/trips/t1': { id: 't1', status: 'completed' },
  };
  server = fakeServer(({ url }) => answers[url]);
  await startSession({ token: 'secret', user: { id: 'u1', role: 'rider', language: 'en' } });
});
afterEach(() => act(() => endSession()));

describe('the push token', () => {
  test('is saved once with its platform, and again when it changes, even with no signal', async () => {
    await openApp('android');
    server.link = 'down';
    act(() => phone.issueToken('token-2'));
    await settle();
    act(server.comeBack);
    await settle();
    expect(sent('/me')).toEqual([
      { pushToken: 'token-1', pushPlatform: 'android' },
      { pushToken: 'token-2', pushPlatform: 'android' },
    ]);
  });

  test('is not saved without permission', async () => {
    phone.allowed = false;
    await openApp();
    expect(sent('/me')).toEqual([]);
  });
});

describe.each(['ios', 'android'])('on %s', (OS) => {
  test('in front, only our banner shows, though socket, list and push all bring the news', async () => {
    answers['/service'] = { sendsPushes: true };
    await openApp(OS);
    await arrives(ARRIVED);
    expect(useBanner.getState()).toMatchObject({ title: 'Arrived' });
    hideBanner();
    await phone.push('Arrived', ARRIVED);
    await reread();
    expect([useBanner.getState(), phone.banners]).toEqual([null, []]);
    expect(phone.tray.size).toBe(OS === 'ios' ? 1 : 0);
  });

  test.each([true, false])('behind, news shows once (a real sender: %s)', async (sendsPushes) => {
    answers['/service'] = { sendsPushes };
    await openApp(OS);
    AppState.currentState = 'background';
    await arrives(ARRIVED);
    if (sendsPushes) await phone.push('Arrived', ARRIVED);
    expect(phone.banners).toEqual(['Arrived']);
  });

  test('a tap on a push opens the trip as it stands by now', async () => {
    await openApp(OS);
    AppState.currentState = 'background';
    await phone.push('Arrived', ARRIVED);
    act(() => phone.tap('push-Arrived'));
    await settle();
    expect(rootNavigation.navigate).toHaveBeenCalledWith(
      'Receipt',
      { tripId: 't1' },
      { pop: false },
    );
  });

  test('a pushed offer is withdrawn once it has gone', async () => {
    await openApp(OS);
    AppState.currentState = 'background';
    await phone.push('Offer', { type: 'offer' });
    await phone.push('Arrived', ARRIVED);
    announceOffers([{ id: 'o1', fare: 9000, etaMin: 5 }]);
    await settle();
    announceOffers([]);
    await settle();
    expect([...phone.tray.keys()]).toEqual(['push-Arrived']);
  });
});

test('the tap that launched the app opens its thread', async () => {
  AppState.currentState = 'background';
  jest.replaceProperty(Platform, 'OS', 'ios');
  await phone.push('Reply', { body: REPLY });
  phone.tap('push-Reply');
  await openApp();
  expect(rootNavigation.navigate).toHaveBeenCalledWith(
    'Thread',
    { threadId: 'h1' },
    { pop: false },
  );
});

describe('scheduled notifications', () => {
  const leave = (id, at) => ({ id, at, title: `Leave ${id}`, timeSensitive: true });

  test('a set follows its latest list by the server’s clock, and leaves other sets alone', async () => {
    const now = Date.now();
    noteServerTime(now + HOUR);
    syncScheduled('other', [leave('a', now + 5 * HOUR)]);
    syncScheduled('leave', [leave('a', now + 2 * HOUR), leave('b', now + 2 * HOUR)]);
    await syncScheduled('leave', [leave('b', now + 3 * HOUR), leave('past', now + HOUR / 2)]);
    noteServerTime(now);
    expect([...phone.scheduled.keys()]).toEqual(['other:a', 'leave:b']);
    expect(phone.scheduled.get('leave:b')).toMatchObject({
      trigger: { type: 'date', date: now + 2 * HOUR },
      content: { interruptionLevel: 'timeSensitive' },
    });
    await phone.ring('leave:b');
    expect(phone.banners).toEqual(['Leave b']);
    await endSession();
    await waitFor(() => expect(phone.scheduled.size).toBe(0));
  });

  test('the rider’s reminder is set for an hour before, and goes with its trip', async () => {
    const pickup = Date.now() + 30 * HOUR;
    answers['/trips'] = { trips: [{ id: 't1', scheduledFor: new Date(pickup).toISOString() }] };
    await openApp();
    expect(phone.scheduled.get('reminders:t1').trigger.date).toBe(pickup - HOUR);
    answers['/trips'] = { trips: [] };
    await reread();
    expect(phone.scheduled.size).toBe(0);
  });
});

describe('unread news', () => {
  test.each([CANCELLED, REPLY, LOST])('"$title" waits on Home until it is seen', async (one) => {
    answers['/notifications'] = { notifications: [one] };
    await openApp();
    expect([useBanner.getState(), sent('/notifications/seen')]).toEqual([null, []]);
    fireEvent.press(screen.getByText(one.title));
    await settle();
    expect(screen.queryByText(one.title)).toBeNull();
    expect(sent('/notifications/seen')).toEqual([{ ids: [one.id] }]);
  });

  test('a trip shows its latest news alone, and opening the trip clears all of it', async () => {
    answers['/notifications'] = { notifications: [CANCELLED, REPLY, ARRIVED] };
    await openApp();
    expect(screen.getByText('1 more unread')).toBeOnTheScreen();
    act(() => setCurrentRoute({ name: 'Receipt', params: { tripId: 't1' } }));
    await settle();
    expect(screen.getByText(REPLY.title)).toBeOnTheScreen();
    expect(sent('/notifications/seen')).toEqual([{ ids: ['n2', 'n1'] }]);
  });

  test('what was read with no signal stays read, and the server is told later', async () => {
    answers['/notifications'] = { notifications: [REPLY] };
    await openApp();
    server.link = 'down';
    fireEvent.press(screen.getByLabelText('Mark as read'));
    await settle();
    act(server.comeBack);
    await reread();
    expect(screen.queryByText(REPLY.title)).toBeNull();
    expect(queryClient.getQueryData(notificationsKey)).toMatchObject([{ seen: true }]);
  });
});
