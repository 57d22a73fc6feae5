import { fork } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import lockfile from 'proper-lockfile';
import { ensureWritable, usingCache } from './cacheFolder.js';
import { readPack } from './packFile.js';
import { RegionError } from './regionError.js';

const LOCK = {
  realpath: false,
  stale: 20_000,
  retries: { retries: 14_400, factor: 1, minTimeout: 250 },
  // The lock only saves work: packs are written atomically, so losing it harms nothing.
  onCompromised: () => {},
};

/** Loads a part from its pack, which is built first when it is absent, stale or damaged. */
export async function openPart({ name, moduleUrl, sources, folder, onProgress }) {
  const part = await import(moduleUrl);
  const file = path.join(folder, `${name}.pack`);
  const key = await cacheKey(part, sources);

  let sections = await usingCache(folder, () => readPack(file, key));
  if (!sections) {
    // The lock would take a folder that refuses it for one where somebody else is building.
    await ensureWritable(folder);
    onProgress(0);
    const release = await lockfile.lock(file, LOCK);
    try {
      // Another process may have built it while we waited for the lock.
      sections = await readPack(file, key);
      if (!sections) {
        await buildApart(name, { moduleUrl, sources, file, key }, onProgress);
        sections = await readPack(file, key);
      }
    } finally {
      await release().catch(() => {});
    }
    onProgress(1);
  }
  return part.load(sections);
}

/** Leaves folders out, so that a region keeps its packs when it is moved. */
async function cacheKey(part, sources) {
  const hash = createHash('sha256').update(String(part.FORMAT));
  for (const table of part.TABLES) hash.update(await readFile(table));
  const { osmFiles, addressFiles, departmentsFile, communesFile } = sources;
  for (const file of [...osmFiles, ...addressFiles, departmentsFile, communesFile]) {
    if (!file) continue;
    const { size, mtimeMs } = await stat(file);
    hash.update(`${path.basename(file)}:${size}:${Math.floor(mtimeMs)}`);
  }
  return hash.digest('hex');
}

async function buildApart(name, job, onProgress) {
  const child = fork(new URL('./buildProcess.js', import.meta.url), { execArgv: [] });
  let error;
  child.on('message', ({ fraction, aside, failure, mendable }) => {
    if (!failure) onProgress(Math.min(fraction, 0.99), aside);
    else if (mendable) error = new RegionError(failure.message);
    else error = Object.assign(new Error(), failure);
  });
  child.send(job);
  const [code, signal] = await once(child, 'close');
  if (error) throw error;
  if (code !== 0) {
    throw new RegionError(
      `Building the region's ${name} stopped (${signal ?? `exit code ${code}`}). ` +
        'Check that the machine has memory and disk space to spare, then start again.',
    );
  }
}
