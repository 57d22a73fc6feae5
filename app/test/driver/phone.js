/** A phone whose disk, keychain and server outlive the app, which `launch` starts from nothing. */
export const DRIVER = { id: 'luc', role: 'driver', driverStatus: 'approved', language: 'fr' };

export const OFFER = {
  id: 'offer-1',
  tripId: 'trip-1',
  etaMin: 6,
  fare: 22100,
  pickupAddress: 'Megève',
  dropAddress: 'Aéroport de Genève',
};

export const TRIP = { id: 'trip-1', status: 'arrived', driverId: DRIVER.id, stops: [] };

const ALLOWED = { granted: true, ios: { scope: 'always', accuracy: 'full' } };

function storageOn(disk) {
  return {
    getItem: async (key) => disk.get(key) ?? null,
    setItem: async (key, value) => void disk.set(key, value),
    removeItem: async (key) => void disk.delete(key),
    getAllKeys: async () => [...disk.keys()],
    multiGet: async (keys) => keys.map((key) => [key, disk.get(key)]),
    multiRemove: async (keys) => keys.forEach((key) => disk.delete(key)),
  };
}

/** Stands where axios meets the network, so that the app's own client runs. */
const adapterFor = (server) => async (config) => {
  if (!server.reachable) throw { isAxiosError: true, code: 'ERR_NETWORK', config };
  const request = {
    url: config.url,
    token: config.headers.Authorization,
    ...JSON.parse(config.data ?? '{}'),
  };
  server.requests.push(request);
  const usual = { offers: server.offers, id: config.url.split('/')[2], status: request.status };
  const { status = 200, data = usual } = (await server.answer(request)) ?? {};
  const response = { status, data, headers: { 'x-server-time': Date.now() + server.aheadMs } };
  if (status >= 400) throw { isAxiosError: true, response, config };
  return response;
};

export function createPhone() {
  const disk = new Map([
    ['user', JSON.stringify(DRIVER)],
    ['language', 'fr'],
  ]);
  const server = { reachable: true, requests: [], offers: [], aheadMs: 0, answer: () => null };

  async function launch(appState = 'active') {
    const now = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(now);
    jest.resetModules();
    jest.doMock('@react-native-async-storage/async-storage', () => storageOn(disk));
    jest.doMock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
    jest.doMock('expo-task-manager', () => ({ defineTask: jest.fn() }));
    let openJobs = 0;
    require('react-native').AppState.currentState = appState;
    await require('expo-secure-store').setItemAsync('sessionToken', 'secret');
    require('../../src/lib/api').api.defaults.adapter = adapterFor(server);

    // expo-location's own JavaScript runs, and checks our calls, over its native module's mock.
    const location = require('expo-location/build/ExpoLocation').default;
    for (const question of ['get', 'request']) {
      location[`${question}ForegroundPermissionsAsync`] = jest.fn(async () => ALLOWED);
      location[`${question}BackgroundPermissionsAsync`] = jest.fn(async () => ALLOWED);
    }
    location.hasServicesEnabledAsync = jest.fn(async () => true);
    location.hasStartedLocationUpdatesAsync = jest.fn(async () => true);
    location.startLocationUpdatesAsync = jest.fn(async () => {});
    location.stopLocationUpdatesAsync = jest.fn(async () => {});

    require('../../src/lib/duty/positionTask');
    const [taskName, task] = require('expo-task-manager').defineTask.mock.calls[0];
    const session = require('../../src/store/session');
    return {
      location,
      taskName,
      openJobs: () => openJobs,
      session,
      notifications: require('expo-notifications'),
      state: require('../../src/store/duty').useDuty.getState,

      /** What the screens do at launch. */
      async open() {
        await session.restoreSession();
        return require('../../src/lib/duty/session').dutyOf(DRIVER.id);
      },

      /**
       * Five seconds on, the system hands the task a position. Android's job stays open until the
       * task resolves: LocationTaskConsumer.didExecuteJob, and TaskManager's listener.
       */
      async locate(latitude) {
        jest.setSystemTime(Date.now() + 5000);
        const coords = { latitude, longitude: 6.6, heading: -1, speed: 14, accuracy: 8 };
        openJobs += 1;
        await task({ data: { locations: [{ coords, timestamp: Date.now() }] }, error: null });
        openJobs -= 1;
      },
    };
  }
  return { disk, server, launch };
}
