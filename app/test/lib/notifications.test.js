import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { notificationsKey, useNotifications } from '../../src/hooks/account/useNotifications';
import { queryClient } from '../../src/lib/queryClient';
import { rootNavigation } from '../../src/navigation/ScreenStack';
import { registerDevice, fetchNotifications } from '../../src/services/account';
import { fetchTrip } from '../../src/services/trips';
import { socket } from '../../src/services/socket';
import { hideBanner, useBanner } from '../../src/store/banner';
import { useSession } from '../../src/store/session';

jest.mock('../../src/services/account');
jest.mock('../../src/services/trips');
jest.mock('../../src/navigation/ScreenStack', () => ({
  rootNavigation: {
    isReady: () => true,
    getRootState: () => ({ routeNames: ['Thread', 'Receipt', 'LiveTrip'] }),
    navigate: jest.fn(),
  },
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'ios', data: 'apns-token' })),
  scheduleNotificationAsync: jest.fn(async () => 'id'),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: () => {} })),
}));

const OLD = { id: 'n1', type: 'reminder', title: 'In an hour', tripId: 't1' };
const ARRIVED = {
  id: 'n2',
  type: 'driver_arrived',
  title: 'Arrived',
  body: 'Outside',
  tripId: 't1',
};

const tapOn = (data) => ({ notification: { request: { content: { data } } } });
const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);

const nextTick = () => new Promise((resolve) => setTimeout(resolve));

async function openApp() {
  renderHook(useNotifications, { wrapper });
  await waitFor(() => expect(queryClient.getQueryData(notificationsKey)).toBeDefined());
  await act(nextTick);
}

beforeEach(() => {
  jest.clearAllMocks();
  hideBanner();
  useSession.setState({ user: { id: 'u1', role: 'rider' } });
  fetchNotifications.mockResolvedValue([OLD]);
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
});
afterEach(() => queryClient.clear());

test("the phone's own token is saved, unless permission is refused", async () => {
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await openApp();
  expect(registerDevice).not.toHaveBeenCalled();
  await openApp();
  expect(registerDevice).toHaveBeenCalledWith({ pushToken: 'apns-token' });
});

test('a new notification shows once, though socket and list both bring it, and an old one never', async () => {
  await openApp();
  expect(useBanner.getState()).toBeNull();

  socket.listeners('notification').forEach((listener) => listener(ARRIVED));
  fetchNotifications.mockResolvedValue([ARRIVED, OLD]);
  await act(() => queryClient.refetchQueries({ queryKey: notificationsKey }).then(nextTick));

  expect(useBanner.getState()).toMatchObject({ title: 'Arrived', body: 'Outside' });
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'n2', content: { title: 'Arrived', data: { tripId: 't1' } } }],
  ]);
});

test('a tap opens the trip as it stands by now', async () => {
  fetchTrip.mockResolvedValue({ id: 't1', status: 'completed' });
  await openApp();
  const [[onTap]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  onTap(tapOn({ type: 'driver_arrived', tripId: 't1' }));
  await waitFor(() =>
    expect(rootNavigation.navigate).toHaveBeenCalledWith('Receipt', { tripId: 't1' }),
  );
});

test('the tap that launched the app opens its thread', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn({ threadId: 'h1' }));
  await openApp();
  expect(rootNavigation.navigate).toHaveBeenCalledWith('Thread', { threadId: 'h1' });
});
