import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { appVersion } from '../../src/config/env';
import { useOutdated } from '../../src/lib/connection';
import { reportCrash } from '../../src/lib/crashes';
import { Root } from '../../src/navigation/Root';
import { rootNavigation } from '../../src/navigation/ScreenStack';
import { tripRoute } from '../../src/navigation/tripRoute';
import { endSession, restoreSession } from '../../src/store/session';
import { fakeServer, wrapper } from '../support/fakeServer';
// What the first release's app stored for a rider and a driver, during a trip with no signal.
import firstRelease from '../support/firstRelease.json';

jest.mock('../../src/lib/crashes');
jest.mock('../../src/navigation/loadAreas', () => ({
  lazyArea: (name) => require('../../src/navigation/areas')[name],
}));
jest.mock('../../src/services/socket', () => ({
  ...jest.requireActual('../../src/services/socket'),
  keepSocketOpen: () => {},
  usePollInterval: () => false,
}));
jest.mock('../../src/lib/duty/locator', () => ({
  mayLocate: async () => true,
  startLocating: async () => {},
  stopLocating: async () => {},
}));

const outbox = Object.keys(firstRelease.driver).filter((key) => key.startsWith('outbox:'));
const { tripId } = JSON.parse(firstRelease.driver[outbox[0]]);
const STORED_AT = Number(outbox[0].split(':').pop());

async function see(text) {
  await act(() => jest.advanceTimersByTimeAsync(1500));
  // A sheet draws nothing until it has been measured.
  const layout = { width: 390, height: 780, x: 0, y: 0 };
  const views = screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  for (const view of views) fireEvent(view, 'layout', { nativeEvent: { layout }, persist() {} });
  return screen.findAllByText(text);
}
const go = (...route) => act(() => rootNavigation.navigate(...route));

/** Starts today's app, with no signal, on what was stored. `edit` changes the stored text. */
async function openStored(role, { edit = (text) => text, answer = () => ({}) } = {}) {
  const stored = Object.entries(firstRelease[role]).map(([key, text]) => [key, edit(text)]);
  await AsyncStorage.multiSet(stored);
  await SecureStore.setItemAsync('sessionToken', 'old-token');
  const server = Object.assign(fakeServer(answer), { link: 'down' });
  await restoreSession();
  render(<Root />, { wrapper });
  return server;
}

beforeEach(() => jest.useFakeTimers({ now: STORED_AT + 60_000 }));
afterEach(async () => {
  await endSession();
  await AsyncStorage.clear();
  useOutdated.setState(false, true);
  expect(reportCrash.mock.calls.splice(0).map(([error]) => error.stack)).toEqual([]);
});

test("a rider's session, trips and places of the first release open with no signal", async () => {
  await openStored('rider');
  await see('Marc is on the way');
  await see(/AB-123-CD/);
  go('SavedPlaces');
  await see('Chalet');
  const cache = Object.entries(firstRelease.rider).find(([key]) => key.startsWith('cache:'))[1];
  const trips = JSON.parse(cache)
    .clientState.queries.flatMap(({ state }) => state.data.pages ?? [])
    .flatMap((page) => page.trips);
  expect(trips.map(({ status }) => status)).toEqual(['driver_en_route', 'scheduled', 'cancelled']);
  for (const route of [['Trips'], ...trips.map((trip) => tripRoute(trip, 'rider'))]) {
    go(...route);
    await see(/Chamonix/);
  }
});

test("a driver's unsent taps of the first release show, and are sent in order", async () => {
  const server = await openStored('driver', {
    answer: ({ method, url }) =>
      method === 'post' && url === '/presence' ? { offers: [] } : { httpStatus: 409, code: 'no' },
  });
  await see('Complete');
  act(server.comeBack);
  const taps = () => server.calls.filter(({ url }) => url === `/trips/${tripId}/status`);
  await waitFor(() => expect(taps()).toHaveLength(2));
  expect(taps()).toMatchObject([
    { body: { status: 'arrived', at: '2027-02-10T09:00:04.148Z' } },
    { body: { status: 'in_progress' }, headers: { Authorization: 'Bearer old-token' } },
  ]);
});

test('an app that is too old asks to be updated, and keeps its unsent taps', async () => {
  const answer = () => ({ httpStatus: 426, code: 'update_required' });
  const server = await openStored('driver', { answer });
  await see('Complete');
  act(server.comeBack);
  await see('Please update the app');
  await act(() => jest.advanceTimersByTimeAsync(6000));
  expect(server.calls.map(({ url }) => url)).toContain(`/trips/${tripId}/status`);
  expect(server.calls[0].headers['X-App-Version']).toBe(appVersion);
  expect(await AsyncStorage.getAllKeys()).toEqual(expect.arrayContaining([...outbox, 'user']));
});

describe.each(['status', 'vehicleClass|class|purpose|kind|cancelledBy|brand|language'])(
  'a newer server’s %s',
  (fields) => {
    const edit = (text) =>
      text.replace(
        new RegExp(`"(${fields})":"(?!success|error|tap|fix)\\w+"`, 'g'),
        '"$1":"newer"',
      );

    test.each([
      ['rider', 'Trips', 'Receipt'],
      ['driver', 'DriverHome', 'DriverTrip'],
    ])('breaks no screen of the %s', async (role, ...names) => {
      await openStored(role, { edit });
      for (const name of names) {
        await act(() => jest.advanceTimersByTimeAsync(1500));
        go(name, { tripId });
        await see(/Chamonix/);
        expect(screen.queryAllByText(/\w\.newer/)).toEqual([]);
      }
    });
  },
);

test('a role that this version does not know asks for an update', async () => {
  await openStored('rider', { edit: (text) => text.replace('"role":"rider"', '"role":"newer"') });
  await see('Please update the app');
});
