import { presencePost } from '#rules/schemas/tracking.js';
import { createPhone, OFFER, TRIP } from './phone';

const START = Date.parse('2027-02-10T09:00:00Z');
const secondsOf = (at) => (Date.parse(at) - START) / 1000;

let phone;
let server;
beforeEach(() => {
  jest.useFakeTimers({ now: START, doNotFake: ['nextTick', 'setImmediate'] });
  phone = createPhone();
  server = phone.server;
});
afterEach(() => jest.useRealTimers());

async function online() {
  const app = await phone.launch();
  const duty = await app.open();
  expect(await duty.goOnline()).toBe(true);
  return { app, duty };
}

const shownBy = (app) =>
  app.notifications.scheduleNotificationAsync.mock.calls
    .map(([request]) => request)
    .filter(({ trigger }) => trigger === null);

/** Each request as its step or its fixes, with their times. */
const heard = () =>
  server.requests.map(({ status, at, earlier = [], online: isOnline }) => {
    if (status) return `${status} ${secondsOf(at)}`;
    if (!at) return `online ${isOnline}`;
    return `fixes ${[...earlier, { at }].map((fix) => secondsOf(fix.at))}`;
  });

test('going online starts a task that reports parked or moving, and never pauses', async () => {
  const { app } = await online();
  expect(app.location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    app.taskName,
    expect.objectContaining({
      timeInterval: 5000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.objectContaining({ notificationTitle: 'Vous êtes en ligne' }),
    }),
  );
});

test.each([
  ['only while in use', 'getBackgroundPermissionsAsync', { granted: false }],
  [
    'approximate on iOS',
    'getForegroundPermissionsAsync',
    { granted: true, ios: { accuracy: 'reduced' } },
  ],
  [
    'approximate on Android',
    'getForegroundPermissionsAsync',
    { granted: true, android: { accuracy: 'coarse' } },
  ],
  ['switched off', 'hasServicesEnabledAsync', false],
])(
  'a driver stays offline when location is %s, and is not asked unwarned',
  async (_, call, answer) => {
    const app = await phone.launch();
    app.location[call].mockResolvedValue(answer);
    expect(await (await app.open()).goOnline()).toBe(false);
    expect(app.state().online).toBe(false);
    expect(app.location.startLocationUpdatesAsync).not.toHaveBeenCalled();
    expect(app.location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  },
);

test('woken with no screen, the task posts with the token and raises an offer once', async () => {
  await online();
  const app = await phone.launch('background');
  server.offers = [OFFER];
  await app.locate(45.9);
  await app.locate(45.901);

  expect(heard()).toEqual(['fixes 5', 'fixes 10']);
  expect(server.requests[0].token).toBe('Bearer secret');
  expect(presencePost.parse(server.requests[0])).toMatchObject({
    online: true,
    lat: 45.9,
    heading: null,
  });
  expect(shownBy(app)).toEqual([
    expect.objectContaining({
      identifier: OFFER.id,
      content: expect.objectContaining({
        title: expect.stringMatching(/^Nouvelle offre\s: 221\s€$/),
      }),
    }),
  ]);

  server.offers = [];
  await app.locate(45.902);
  expect(app.notifications.dismissNotificationAsync).toHaveBeenCalledWith(OFFER.id);
});

test('the task is restarted at launch, or the driver put offline if location was withdrawn', async () => {
  await online();
  const again = await phone.launch();
  expect(await (await again.open()).resume()).toBe(true);
  expect(again.location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);

  const last = await phone.launch();
  last.location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: false });
  const duty = await last.open();
  expect(await duty.resume()).toBe(false);
  await duty.flush();
  expect(heard()).toEqual(['online false']);
});

test('taps and fixes made without signal survive a kill, and keep their order and times', async () => {
  const { app, duty } = await online();
  server.reachable = false;
  await app.locate(45.9);
  await app.locate(45.901);
  await Promise.all([duty.tap(TRIP, { status: 'in_progress' }), app.locate(45.902)]);
  await duty.tap(TRIP, { status: 'completed' });
  await duty.flush();
  expect(app.state().taps.map(({ status }) => status)).toEqual(['in_progress', 'completed']);

  const woken = await phone.launch('background');
  server.reachable = true;
  await woken.locate(45.903);
  expect(heard()).toEqual(['fixes 5,10', 'in_progress 10', 'fixes 15', 'completed 15', 'fixes 20']);
  expect([...phone.disk.keys()].filter((key) => key.startsWith('outbox'))).toEqual([]);
});

test('a phone an hour slow dates its taps by the server’s clock, even restarted without signal', async () => {
  server.aheadMs = 3_600_000;
  const { app } = await online();
  await app.locate(45.9);
  server.reachable = false;
  const duty = await (await phone.launch()).open();
  await duty.tap(TRIP, { status: 'arrived' });
  await duty.flush();

  server.reachable = true;
  await duty.flush();
  expect(heard().at(-1)).toBe('arrived 3605');
});

test('an answer that took 8 s does not date the next fix before the last', async () => {
  const { app } = await online();
  server.aheadMs = -8000;
  for (let fix = 0; fix < 3; fix++) await app.locate(45.9);
  expect(heard()).toEqual(['fixes 5', 'fixes 5.001', 'fixes 7']);
});

test('after a cancellation every tap is still reported, the driver is told once, and the queue moves on', async () => {
  const { duty } = await online();
  server.reachable = false;
  await duty.tap(TRIP, { status: 'in_progress' });
  await duty.tap(TRIP, { status: 'completed' });
  await duty.flush();

  const woken = await phone.launch('background');
  server.reachable = true;
  server.answer = ({ status }) => status && { status: 409, data: { code: 'trip_cancelled' } };
  await woken.locate(45.9);
  expect(heard()).toEqual(['in_progress 0', 'completed 0', 'fixes 5']);
  expect(shownBy(woken).map(({ content }) => content.title)).toEqual([
    'Cette course a été annulée',
  ]);

  const opened = await phone.launch();
  await opened.open();
  expect(opened.state().refusals).toMatchObject([{ tripId: 'trip-1', code: 'trip_cancelled' }]);
});

test('a cancellation that the driver has read is not told again for the next queued tap', async () => {
  const { app, duty } = await online();
  server.answer = ({ status }) => status && { status: 409, data: { code: 'trip_cancelled' } };
  await duty.tap(TRIP, { status: 'arrived' });
  await duty.flush();
  expect(app.state().refusals).toHaveLength(1);
  await duty.dismissRefusal(app.state().refusals[0]);

  await duty.tap(TRIP, { status: 'in_progress' });
  await duty.flush();
  expect(app.state()).toMatchObject({ taps: [], refusals: [] });
});

test.each([
  ['a failing server', { status: 500, data: { code: 'server_error' } }],
  ['a rate limit', { status: 429, data: { code: 'rate_limited' } }],
  ['a hotel’s Wi-Fi', { status: 403, data: '<html>Log in</html>' }],
])('%s does not make the queue give up a tap', async (_, answer) => {
  const { app, duty } = await online();
  server.answer = () => answer;
  await duty.tap(TRIP, { status: 'arrived' });
  await duty.flush();
  expect(app.state()).toMatchObject({ taps: [{ status: 'arrived' }], refusals: [] });

  server.answer = () => null;
  await duty.flush();
  expect(app.state().taps).toEqual([]);
});

test('a driver whose approval is withdrawn goes offline, and the task stops', async () => {
  const { app } = await online();
  server.answer = () => ({ status: 403, data: { code: 'awaiting_approval' } });
  await app.locate(45.9);
  expect(app.state().online).toBe(false);
  expect(app.location.stopLocationUpdatesAsync).toHaveBeenCalledWith(app.taskName);
});

test('the alarm for silence is put off only while positions get through', async () => {
  const { app, duty } = await online();
  const armings = () =>
    app.notifications.scheduleNotificationAsync.mock.calls.filter(
      ([{ trigger }]) => trigger?.seconds === 180,
    ).length;
  const driveAMinute = async () => {
    for (let fix = 0; fix < 12; fix++) await app.locate(45.9);
  };
  await driveAMinute();
  expect(armings()).toBe(3);
  server.reachable = false;
  await driveAMinute();
  expect(armings()).toBe(3);

  await duty.goOffline();
  expect(app.notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
    'position-silence',
  );
});

test('sign-out stops the task, tells the server and leaves no position on the phone', async () => {
  const { app } = await online();
  await app.locate(45.9);
  await app.session.endSession();
  expect(heard()).toEqual(['fixes 5', 'online false']);
  expect([...phone.disk.keys()]).toEqual(['language']);

  app.location.stopLocationUpdatesAsync.mockClear();
  await app.locate(45.901);
  expect(app.location.stopLocationUpdatesAsync).toHaveBeenCalled();
  expect(server.requests).toHaveLength(2);
});

test('a tap outlives a session that the server has ended, and goes out at the next sign-in', async () => {
  const { app, duty } = await online();
  const user = phone.disk.get('user');
  server.answer = () => ({ status: 401, data: { code: 'unauthorized' } });
  await duty.tap(TRIP, { status: 'completed' });
  await duty.flush();
  await app.session.endSession();

  phone.disk.set('user', user);
  Object.assign(server, { answer: () => null, requests: [] });
  await (await (await phone.launch()).open()).flush();
  expect(heard()[0]).toBe('completed 0');
});
