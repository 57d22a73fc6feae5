import { stopTap } from '#rules/schemas/incidents.js';
import { createPhone, TRIP } from './phone';

const OUTING = { ...TRIP, stops: [{ address: 'Les Gets', lat: 46.16, lng: 6.67, stayMin: 60 }] };
const AT_STOP = { stop: { index: 0, step: 'arrived' } };

let phone;
let server;
beforeEach(() => {
  jest.useFakeTimers({
    now: Date.parse('2027-02-10T09:00:00Z'),
    doNotFake: ['nextTick', 'setImmediate'],
  });
  phone = createPhone();
  server = phone.server;
});
afterEach(() => jest.useRealTimers());

async function online() {
  const app = await phone.launch();
  const duty = await app.open();
  await duty.goOnline();
  await duty.resume();
  return { app, duty };
}

const settle = () => new Promise((resolve) => setImmediate(resolve));

/** Keeps every answer back. Gives the way to let them go. */
function hang() {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  server.answer = () => released;
  return () => release(null);
}

/** As the server answers for a trip that is no longer this driver's. */
function loseTrip(code) {
  server.answer = ({ url, status }) =>
    url.startsWith('/trips/')
      ? { status: 409, data: { code, kept: ['in_progress', 'completed'].includes(status) } }
      : null;
}

async function tapAll(duty, trip, steps) {
  for (const step of steps)
    await duty.tap(trip, typeof step === 'string' ? { status: step } : step);
  await duty.flush();
}

test('the position task ends its job once the fix is saved, while the upload hangs', async () => {
  const { app, duty } = await online();
  const release = hang();
  app.locate(45.9);
  await settle();
  expect(server.requests).toHaveLength(1);
  expect(app.openJobs()).toBe(0);
  expect(app.state().waitingSince).toBe(Date.now());

  release();
  await duty.flush();
  expect(app.state().waitingSince).toBeNull();
});

test('started with no screen, which Android shuts after the job, it waits for the upload', async () => {
  await online();
  const woken = await phone.launch('background');
  const release = hang();
  const job = woken.locate(45.9);
  await settle();
  expect(woken.openJobs()).toBe(1);
  release();
  await job;
  expect(woken.state().waitingSince).toBeNull();
});

test('stops and answers made without signal survive a kill, and go out in order', async () => {
  const { duty } = await online();
  server.reachable = false;
  const left = { stop: { index: 0, step: 'left' } };
  const end = { status: 'completed', answer: 'got_out_here' };
  await tapAll(duty, OUTING, ['in_progress', AT_STOP, left, end]);

  const again = await phone.launch();
  server.reachable = true;
  await (await again.open()).flush();
  expect(server.requests).toMatchObject([
    { url: '/trips/trip-1/status', status: 'in_progress' },
    { url: '/trips/trip-1/stops', ...AT_STOP.stop },
    { url: '/trips/trip-1/stops', ...left.stop },
    { url: '/trips/trip-1/status', ...end },
  ]);
  expect(stopTap.parse(server.requests[1]).at).toEqual(new Date('2027-02-10T09:00:00Z'));
  expect(again.state()).toMatchObject({ taps: [], ride: null });
});

test.each([
  ['trip_ended', 'trip_ended'],
  ['trip_reassigned', 'reassigned'],
])('a whole ride that meets %s is all sent, and told once as reported', async (code, told) => {
  const { app, duty } = await online();
  server.reachable = false;
  const steps = ['driver_en_route', 'arrived', 'in_progress', 'completed'];
  await tapAll(duty, TRIP, steps);
  server.reachable = true;
  loseTrip(code);
  await duty.flush();
  expect(server.requests.map(({ status }) => status)).toEqual(steps);
  expect(app.state()).toMatchObject({
    refusals: [{ code: told, kept: true }],
    reportedTripId: TRIP.id,
    ride: null,
  });
});

test('nobody is said to have been told unless the server says so', async () => {
  const { app, duty } = await online();
  const { describeRefusal } = require('../../src/lib/duty/alerts');
  const words = () => app.state().refusals.map((refusal) => describeRefusal(refusal).body);
  loseTrip('trip_cancelled');
  await tapAll(duty, TRIP, ['arrived']);
  expect(words()).toEqual([expect.not.stringMatching(/équipe/)]);
  await tapAll(duty, TRIP, ['in_progress']);
  expect(words()).toEqual([expect.stringMatching(/notre équipe est prévenue/)]);
});

test('a ride that is lost with its rider aboard stays on the phone until it is completed', async () => {
  const { duty } = await online();
  loseTrip('trip_reassigned');
  await tapAll(duty, OUTING, ['in_progress', AT_STOP]);

  const again = await phone.launch();
  const resumed = await again.open();
  expect(again.state().ride).toMatchObject({
    status: 'in_progress',
    stray: true,
    stops: [{ arrivedAt: expect.any(String) }],
  });
  await tapAll(resumed, again.state().ride, ['completed']);
  expect(again.state().ride).toBeNull();
});
