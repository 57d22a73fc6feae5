import assert from 'node:assert/strict';
import { execFile, spawnSync } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { openDatabase } from '#server/db/open.js';

const folder = await mkdtemp(path.join(tmpdir(), 'mountain-ride-'));
after(() => rm(folder, { recursive: true }));

const needs = (program) => ({
  skip: Boolean(spawnSync(program, ['-V']).error) && `needs ${program}`,
});

/** Runs `script` in a process of its own, behind `wrapper`, with the embedded database as `db`. */
function runOnDatabase(wrapper, script) {
  const source = `const { openDatabase } = await import('${import.meta.resolve('#server/db/open.js')}');
    const { db, close } = await openDatabase({ folder: ${JSON.stringify(folder)} });
    ${script};
    await close();`;
  const [program, ...args] = [...wrapper, process.execPath, '--input-type=module', '-e', source];
  return promisify(execFile)(program, args);
}

test('a commit syncs the log, and a checkpoint the tables', needs('strace'), async () => {
  const trace = `${folder}/calls.txt`;
  await runOnDatabase(
    ['strace', '-f', '--seccomp-bpf', '-y', '-e', 'trace=fsync,write', '-o', trace],
    `await db.execute('create table synced (n int)');
    console.log('STEP');
    await db.execute('insert into synced values (1)');
    console.log('STEP');
    await db.execute('checkpoint')`,
  );
  const [creation, commit, checkpoint] = (await readFile(trace, 'utf8')).split('STEP');
  assert.match(creation, /fsync\(.*PG_VERSION>/);
  assert.match(commit, /fsync\(.*pg_wal\/\w{24}>/);
  assert.match(checkpoint, /fsync\(.*base\/\d+\/\d+>/);
  assert.match(checkpoint, /fsync\(.*pg_control>/);
});

test(
  'a write that fails stops the process with a message, and loses no commit',
  needs('prlimit'),
  async () => {
    const filling = runOnDatabase(
      [],
      `await db.execute('create table kept as select 1 as n');
    process.on('SIGXFSZ', () => {});
    (await import('node:child_process')).execSync('prlimit --fsize=1 --pid ' + process.pid);
    await db.execute('insert into kept values (2)')`,
    );
    await assert.rejects(filling, {
      code: 1,
      stderr: /^Cannot write to the database in .* Make room/,
    });
    const { stdout } = await runOnDatabase(
      [],
      `console.log((await db.execute('table kept')).rows)`,
    );
    assert.equal(stdout, '[ { n: 1 } ]\n');
  },
);

test('a data folder that cannot be written to is named', async () => {
  await writeFile(`${folder}/file`, '');
  await assert.rejects(
    openDatabase({ folder: `${folder}/file/data` }),
    /Cannot write .* set DATA_DIR/,
  );
});
