import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import lockfile from 'proper-lockfile';
import { openRegion } from '../index.js';
import { ensureWritable } from '../pack/cacheFolder.js';
import { RegionError } from '../pack/regionError.js';
import { downloadFile } from './downloadFile.js';
import { PUBLISHED_URLS } from './publishers.js';

/** The files of an interrupted download serve the next try for this long. */
const FRESH_MS = 24 * 60 * 60 * 1000;
const DOWNLOAD_SHARE = 0.7;
const MAP_FILE =
  /^\.DS_Store$|\.pbf$|^(adresses-.*\.csv|(communes|departements).*\.geojson)(\.gz)?$/i;

const remove = (folder) => rm(folder, { recursive: true, force: true });

/**
 * Downloads the current map files beside `targetDir` and builds from them. Only a region that
 * opens replaces the one in `targetDir`, and its packs those in `cacheDir`. `wait(ms)` makes the
 * pauses between tries.
 */
export async function downloadRegion({
  targetDir,
  cacheDir,
  onProgress,
  urls = PUBLISHED_URLS,
  wait = sleep,
}) {
  const target = path.resolve(targetDir);
  const [incoming, previous] = [`${target}.incoming`, `${target}.previous`];
  const incomingCache = path.join(cacheDir, 'incoming');
  const release = await lockAgainstOtherDownloads(target);
  try {
    // A crash between the two renames below leaves the old region under its other name.
    if (existsSync(previous) && !existsSync(target)) await rename(previous, target);
    await refuseForeignFiles(target);
    await ensureWritable(incomingCache);
    await ensureWritable(path.join(cacheDir, 'streets'));
    await downloadAll(urls, incoming, wait, (step, done, aside) =>
      onProgress?.({ step, aside, fraction: DOWNLOAD_SHARE * done }),
    );
    await openRegion({
      sourceDir: incoming,
      cacheDir: incomingCache,
      onProgress: ({ fraction, ...rest }) =>
        onProgress?.({ ...rest, fraction: DOWNLOAD_SHARE + (1 - DOWNLOAD_SHARE) * fraction }),
    }).catch(async (error) => {
      await remove(incoming);
      throw error;
    });

    await remove(previous);
    if (existsSync(target)) await rename(target, previous);
    await rename(incoming, target);
  } catch (error) {
    // In a cache that cannot be written this fails too, and must not hide the first error.
    await remove(incomingCache).catch(() => {});
    await release();
    if (!(error instanceof RegionError)) throw error;
    throw new RegionError(`${error.message} The region in use is unchanged.`, { cause: error });
  }
  await remove(previous);
  await movePacks(path.join(incomingCache, 'streets'), path.join(cacheDir, 'streets'));
  await remove(incomingCache);
  await release();
}

async function lockAgainstOtherDownloads(target) {
  try {
    await mkdir(path.dirname(target), { recursive: true });
    return await lockfile.lock(target, { realpath: false, stale: 30_000 });
  } catch (cause) {
    const message =
      cause.code === 'ELOCKED'
        ? `Another download into ${target} is under way. Wait for it to end.`
        : `Nothing can be written beside ${target} (${cause.code}). Choose another folder.`;
    throw new RegionError(message, { cause });
  }
}

/** The folder is replaced whole, so it must hold nothing of the user's. */
async function refuseForeignFiles(target) {
  const names = existsSync(target) ? await readdir(target) : [];
  const foreign = names.find((name) => !MAP_FILE.test(name));
  if (foreign) {
    throw new RegionError(
      `${target} holds ${foreign}, which is not a map file. Move it, or choose another folder.`,
    );
  }
}

async function downloadAll(urls, folder, wait, onProgress) {
  await mkdir(folder, { recursive: true });
  const names = urls.map((url) => path.posix.basename(new URL(url).pathname));
  for (const name of await readdir(folder)) {
    const file = path.join(folder, name);
    const isFresh = Date.now() - (await stat(file)).mtimeMs < FRESH_MS;
    if (!isFresh || !names.some((wanted) => name.startsWith(wanted))) await remove(file);
  }

  // An OSM extract is some thirty times the size of the other files.
  const shares = names.map((name) => (name.endsWith('.pbf') ? 30 : 1));
  const total = shares.reduce((sum, share) => sum + share);
  let done = 0;
  for (const [i, name] of names.entries()) {
    const report = (fraction, aside) =>
      onProgress(name, (done + shares[i] * fraction) / total, aside);
    const file = path.join(folder, name);
    report(0);
    if (!existsSync(file)) await downloadFile(urls[i], file, { onProgress: report, wait });
    done += shares[i];
  }
}

async function movePacks(from, to) {
  await mkdir(to, { recursive: true });
  for (const name of await readdir(from)) await rename(path.join(from, name), path.join(to, name));
}
