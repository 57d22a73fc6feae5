import { mkdir, mkdtemp, rmdir } from 'node:fs/promises';
import path from 'node:path';
import { RegionError } from './regionError.js';

/** Runs `work`, and blames the cache's `folder` for whatever goes wrong in it. */
export async function usingCache(folder, work) {
  try {
    return await work();
  } catch (cause) {
    throw new RegionError(
      `The compiled map cannot be kept in ${folder} (${cause.code ?? cause.message}). ` +
        'Make that folder writable, with room to spare, or name another in CACHE_DIR.',
      { cause },
    );
  }
}

/** Writes something, since permissions tell nothing of a full disk or of a network share's rules. */
export const ensureWritable = (folder) =>
  usingCache(folder, async () => {
    await mkdir(folder, { recursive: true });
    await rmdir(await mkdtemp(path.join(folder, 'probe-')));
  });
