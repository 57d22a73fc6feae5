// Installs the package outside the checkout, both ways that an owner might, and books a trip on it.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { startInstance } from '../test/support/instance.js';
import { ROOT } from './install.js';

const npm = (cwd, ...args) =>
  execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

const SOURCES = {
  'npm pack': (folder) =>
    path.join(folder, npm(ROOT, 'pack', '--silent', '--pack-destination', folder).trim()),
  'a git URL': () => `git+${pathToFileURL(ROOT)}`,
};

for (const [name, source] of Object.entries(SOURCES)) {
  test(`installed from ${name}, the command serves the web app and takes a booking`, async (t) => {
    const folder = mkdtempSync(path.join(tmpdir(), 'mountain-ride-install-'));
    const [project, home] = [path.join(folder, 'project'), path.join(folder, 'home')];
    mkdirSync(project);
    writeFileSync(path.join(project, 'package.json'), '{}');
    npm(project, 'install', source(folder));
    const installed = path.join(project, 'node_modules', 'mountain-ride-hailing');
    const files = readdirSync(installed, { recursive: true });

    const env = { HOME: home, XDG_DATA_HOME: '', XDG_CACHE_HOME: '', REGION_DIR: '' };
    const server = await startInstance(
      env,
      [],
      path.join(project, 'node_modules', '.bin', 'mountain-ride'),
    );
    t.after(() => server.stop().then(() => rmSync(folder, { recursive: true })));

    for (const page of ['/', '/share/any']) {
      const [, bundle] = /src="([^"]+\.js)"/.exec(await (await fetch(server.url + page)).text());
      assert.equal((await fetch(new URL(bundle, server.url))).status, 200);
    }
    const trip = await server.book(await server.rider());
    assert.equal(trip.payment.held, trip.quotedFare);
    assert.ok(existsSync(home));
    assert.deepEqual(readdirSync(installed, { recursive: true }), files);
  });
}
