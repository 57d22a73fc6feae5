import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { runCommand, startInstance } from '../../support/instance.js';
import { createClient } from '../../support/people.js';
import { reread } from '../../support/sharedWorld.js';

test('the embedded database refuses a second process, takes an operator while running, and survives kill -9', async (t) => {
  const env = { DATA_DIR: await mkdtemp(path.join(tmpdir(), 'mountain-ride-')) };
  let server = await startInstance(env);
  t.after(async () => {
    await server.stop();
    await rm(env.DATA_DIR, { recursive: true });
  });

  await assert.rejects(runCommand(['start'], env), { code: 1, stderr: /is in use by process \d+/ });
  assert.equal((await (await server.operator()).get('/me')).role, 'operator');
  assert.equal(
    (await server.guest.try('POST', '/stand-in/operator', { email: 'a@example.com' })).status,
    404,
  );

  const rider = await server.rider();
  const trip = await server.book(rider, { scheduledFor: new Date(Date.now() + 86_400_000) });
  await server.stop('SIGKILL');
  server = await startInstance(env);
  assert.deepEqual(await reread(createClient(server.send, rider.token), trip), trip);
});

test('a wrong command, setting or region folder is named', async () => {
  await assert.rejects(runCommand(['fly']), { code: 2, stdout: /Usage/ });
  await assert.rejects(runCommand(['operator', 'nobody']), { code: 1, stderr: /e-mail address/ });
  await assert.rejects(runCommand(['stand-in'], { PORT: 'eighty' }), {
    code: 1,
    stderr: /PORT must be a number/,
  });
  await assert.rejects(runCommand(['stand-in'], { REGION_DIR: 'no-such-folder' }), {
    code: 1,
    stderr: /no-such-folder/,
  });
});
