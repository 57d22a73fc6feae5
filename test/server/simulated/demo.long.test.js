import assert from 'node:assert/strict';
import { mkdir, mkdtemp, readdir, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { after, DAY } from '#rules/time.js';
import { readDemoSettings } from '#server/commands/demo.js';
import { dateOf } from '#server/plan/minutes.js';
import { eventually } from '../../support/eventually.js';
import { runCommand, startInstance } from '../../support/instance.js';
import { CACHE_DIR } from '../../support/region.js';

test('the demo heeds no setting that leads to real data, mail, money or phones', () => {
  const real = {
    DATA_DIR: 'ours',
    DATABASE_URL: 'postgres://database.invalid/rides',
    SMTP_URL: 'smtps://mail.invalid',
    PAYMENT_GATEWAY: 'bank.js',
    PUSH_SENDER: 'push.js',
    COMPANY_NAME: 'Our firm',
  };
  assert.deepEqual(readDemoSettings(real), readDemoSettings({}));
});

/** The day is made round the present, which must not depend on when the test is run. */
const NOW = new Date('2027-02-13T11:20:00+01:00');

/** A cache with the regions that are already built, and what is left of an earlier demo. */
async function usedCache() {
  const folder = await mkdtemp(path.join(tmpdir(), 'demo-'));
  await mkdir(CACHE_DIR, { recursive: true });
  await symlink(CACHE_DIR, path.join(folder, 'region'), 'junction');
  await mkdir(path.join(folder, 'demo/database'), { recursive: true });
  await writeFile(path.join(folder, 'demo/database/PG_VERSION'), 'half written');
  return folder;
}

test('--demo starts afresh in the middle of a busy day, which goes on by itself', async (t) => {
  const cache = await usedCache();
  const env = {
    CACHE_DIR: cache,
    DATA_DIR: path.join(cache, 'ours'),
    CLOCK_STARTS_AT: NOW.toISOString(),
    NODE_OPTIONS: `--import=${import.meta.resolve('../../support/shiftClock.js')}`,
  };
  const server = await startInstance(env, ['--demo']);
  t.after(() => server.stop().then(() => rm(cache, { recursive: true })));
  const [, email] = await eventually(() => /sign in as (\S+)/.exec(server.lines.join('\n')));
  const desk = await server.signIn(email);

  const dates = [-1, 0, 1].map((days) => dateOf(after(NOW, days * DAY)));
  const days = await Promise.all(dates.map((date) => desk.get(`/timeline?date=${date}`)));
  const rows = days.flatMap(({ drivers }) => drivers);
  const legs = rows.flatMap((row) => row.legs);
  const legsThatAre = (wanted) => legs.filter(({ status }) => status === wanted);
  assert.ok(rows.every(({ name }) => /^Simulation \d+$/.test(name)));
  assert.ok(legs.every(({ trip }) => /^Demo /.test(trip.riderName)));
  assert.ok(new Set(legs.map(({ tripId }) => tripId)).size >= 55);
  for (const status of ['done', 'under_way', 'confirmed'])
    assert.ok(legsThatAre(status).length >= 3, status);

  const kinds = (await desk.get('/alerts')).alerts.map(({ kind }) => kind);
  for (const kind of ['no_driver', 'flight_delayed', 'thread_waiting', 'low_rating'])
    assert.ok(kinds.includes(kind), `${kind} is not among ${kinds}`);
  assert.ok(!kinds.includes('missed_in_outage'));

  const carOf = async ({ tripId }) => (await desk.try('GET', `/trips/${tripId}/driver`)).body.lat;
  const readCars = () => Promise.all(legsThatAre('under_way').map(carOf));
  const before = await readCars();
  await eventually(async () => (await readCars()).some((lat, i) => lat && lat !== before[i]), 60);

  await assert.rejects(runCommand(['--demo'], env), /A demo is already running/);
  assert.ok(!(await readdir(cache)).includes('ours'));
});
