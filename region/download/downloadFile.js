import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { RegionError } from '../pack/regionError.js';

const TRIES = 3;
const FIRST_PAUSE_MS = 500;
const SILENCE_MS = 60_000;

async function tryOnce(url, draft, onProgress) {
  const aborter = new AbortController();
  const watchdog = setTimeout(() => aborter.abort(new Error('the server went silent')), SILENCE_MS);
  try {
    // The files are compressed already, and their size tells the progress.
    const headers = { 'accept-encoding': 'identity' };
    const response = await fetch(url, { headers, signal: aborter.signal });
    if (!response.ok) {
      await response.body?.cancel();
      const isFinal = response.status < 500 && response.status !== 429;
      throw Object.assign(new Error(`the server answered ${response.status}`), { isFinal });
    }
    const size = Number(response.headers.get('content-length')) || Infinity;
    let received = 0;
    async function* counted(chunks) {
      for await (const chunk of chunks) {
        watchdog.refresh();
        onProgress(Math.min(1, (received += chunk.length) / size));
        yield chunk;
      }
    }
    await pipeline(response.body, counted, createWriteStream(draft));
  } finally {
    clearTimeout(watchdog);
  }
}

/** Streams `url` to disk. `file` appears only once it is whole. */
export async function downloadFile(url, file, onProgress) {
  const draft = `${file}.part`;
  for (let attempt = 1; ; attempt++) {
    try {
      await tryOnce(url, draft, onProgress);
      return await rename(draft, file);
    } catch (cause) {
      await rm(draft, { force: true });
      if (cause.isFinal || cause.code === 'ENOSPC' || attempt === TRIES) {
        const reason = cause.cause?.message || cause.message;
        throw new RegionError(`${url} could not be downloaded: ${reason}.`, { cause });
      }
      await sleep(FIRST_PAUSE_MS * attempt);
    }
  }
}
