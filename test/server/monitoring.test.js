import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLog } from '#server/base/log.js';
import { createClient } from '../support/people.js';
import { refused, useWorld } from '../support/sharedWorld.js';
import { COMBLOUX, MEGEVE } from '../support/spots.js';

const metricsToken = 'a-token-for-the-scraper';
const world = useWorld({
  settings: { metricsToken, minAppVersion: '0.9.0' },
  log: createLog('silent'),
});

async function metric(name) {
  const { body } = await world.app.inject({
    url: '/metrics',
    headers: { authorization: `Bearer ${metricsToken}` },
  });
  return Number(
    body
      .split('\n')
      .find((line) => line.startsWith(`${name} `))
      .split(' ')
      .at(-1),
  );
}

const alertKinds = async (operator) =>
  (await operator.get('/alerts')).alerts.map(({ kind }) => kind);

test('metrics count calls, trips without a driver and pickups on time, for the scraper alone', async () => {
  await refused(createClient(world.send, 'a-guess').get('/metrics'), 'signed_out');
  const [rider, operator, driver] = [
    await world.rider(),
    await world.operator(),
    await world.driver({ at: COMBLOUX }),
  ];
  const trip = await world.book(rider, { scheduledFor: world.in(7200) });
  assert.equal(await metric('mountain_ride_trips_without_driver'), 1);
  await operator.post(`/trips/${trip.id}/assign`, { driverId: driver.id });
  await driver.ping(MEGEVE);
  await driver.driveTo(trip);

  assert.equal(await metric('mountain_ride_trips_without_driver'), 0);
  assert.deepEqual(
    [await metric('mountain_ride_pickups'), await metric('mountain_ride_pickups_on_time')],
    [1, 1],
  );
  const taps = '{method="POST",route="/trips/:id/status",status="200"}';
  assert.equal(await metric(`mountain_ride_http_request_duration_seconds_count${taps}`), 4);
  assert.ok((await metric('nodejs_eventloop_lag_p99_seconds')) > 0);
});

test('a job that keeps failing is an alert until it succeeds', async (t) => {
  const [rider, operator] = [await world.rider(), await world.operator()];
  const send = t.mock.method(world.service.mailer, 'send', () => Promise.reject(new Error('down')));
  for (const hours of [90, 95]) await world.book(rider, { scheduledFor: world.in(hours * 3600) });
  await world.advance(10);
  assert.ok(!(await alertKinds(operator)).includes('job_failing'));
  await world.advance(110);
  assert.equal(await metric('mountain_ride_open_alerts{kind="job_failing"}'), 1);
  assert.equal(await metric('mountain_ride_oldest_job_age_seconds'), 120);

  send.mock.restore();
  await world.advance(600);
  assert.ok(!(await alertKinds(operator)).includes('job_failing'));
  assert.equal(await metric('mountain_ride_oldest_job_age_seconds'), 0);
});

test('a crash is logged with its frames, and with nobody’s text', async (t) => {
  const logged = [];
  const log = {
    ...Object.fromEntries(['info', 'error', 'debug', 'trace'].map((level) => [level, () => {}])),
    warn: (line) => logged.push(line),
  };
  t.mock.method(world.app.log, 'child', () => log);
  await world.guest.post('/crashes', {
    name: 'TypeError',
    stack:
      'No card for ana@example.com\n    at pay (https://rides.example/share/secret/index.js:12:7)\nbook@main.jsbundle:3:9',
    screen: 'Ana’s chalet',
    platform: 'web',
    version: '0.9.0',
  });
  assert.deepEqual(logged[0].crash, {
    name: 'TypeError',
    stack: ['pay index.js:12:7', 'book main.jsbundle:3:9'],
    screen: 'unknown',
    platform: 'web',
    version: '0.9.0',
  });
  assert.equal(await metric('mountain_ride_app_crashes_total{platform="web"}'), 1);
});

test('an app that is too old is asked to update', async () => {
  const rider = await world.rider();
  const call = (version) => rider.get('/me', undefined, { 'x-app-version': version });
  assert.equal((await refused(call('0.8.12'), 'update_required')).status, 426);
  for (const version of ['0.9.0', '0.10.0', '1.0.0'])
    assert.equal((await call(version)).id, rider.id);
});
