import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, readdir, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const DEBIAN_HOME = '/usr/lib/postgresql';

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Debian keeps PostgreSQL's programs off the PATH. */
async function programFolder() {
  const versions = await readdir(DEBIAN_HOME).catch(() => []);
  return versions.length > 0 ? path.join(DEBIAN_HOME, String(Math.max(...versions)), 'bin') : '';
}

/** PostgreSQL refuses to run as root. */
function owner() {
  if (process.getuid?.() !== 0) return {};
  const id = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

/** A throwaway PostgreSQL server on loopback. `settings` are lines such as `fsync=off`. */
export async function startPostgres(settings = []) {
  const [programs, port, user] = [await programFolder(), await freePort(), owner()];
  const folder = await mkdtemp(path.join(tmpdir(), 'mountain-ride-pg-'));
  if (user.uid) await chown(folder, user.uid, user.gid);
  const run = (program, args) =>
    promisify(execFile)(path.join(programs, program), args, { ...user, cwd: folder });

  const data = path.join(folder, 'data');
  const options = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    `unix_socket_directories=${folder}`,
    'max_connections=300',
    ...settings,
  ];
  const control = (...args) =>
    run('pg_ctl', [
      '-D',
      data,
      '-w',
      '-l',
      path.join(folder, 'log'),
      '-o',
      options.map((option) => `-c ${option}`).join(' '),
      ...args,
    ]);

  await run('initdb', [
    '-D',
    data,
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  ]);
  await control('start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    run,
    /** `immediate` is a crash: the server recovers from its log. */
    restart: (mode = 'fast') => control('-m', mode, 'restart'),
    async stop() {
      await control('-m', 'immediate', 'stop');
      await rm(folder, { recursive: true });
    },
  };
}
