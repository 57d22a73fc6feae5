/** One request for a file, or for the rest of it. */
import { open, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';

const SILENCE_MS = 60_000;
const [PARTIAL, BAD_RANGE] = [206, 416];

/** The start of a file, kept beside a note of the `{ validator, size }` of the edition that it is of. */
export class Draft {
  constructor(file) {
    Object.assign(this, { file, bytes: `${file}.part`, note: `${file}.part.json` });
  }

  /** `{ received, validator, size }`, or just `received: 0` where there is nothing to go on from. */
  async state() {
    try {
      const edition = JSON.parse(await readFile(this.note, 'utf8'));
      return { ...edition, received: (await stat(this.bytes)).size };
    } catch {
      return { received: 0 };
    }
  }

  async discard() {
    await Promise.all([this.bytes, this.note].map((file) => rm(file, { force: true })));
  }

  async restart(headers) {
    await this.discard();
    // A weak tag does not promise the same bytes, and `If-Range` forbids it.
    const validator = headers.get('etag')?.match(/^".*/)?.[0] ?? headers.get('last-modified');
    const size = Number(headers.get('content-length')) || null;
    // What fetch has unzipped no longer lines up with the server's ranges.
    const canResume = (validator || size) && !headers.has('content-encoding');
    if (canResume) await writeFile(this.note, JSON.stringify({ validator, size }));
    return { received: 0, size };
  }

  async finish() {
    await rename(this.bytes, this.file);
    await this.discard();
  }
}

function continues({ headers }, { received, size, validator }) {
  const [, from, total] = headers.get('content-range')?.match(/^bytes (\d+)-\d+\/(\d+)$/) ?? [];
  const marks = [headers.get('etag'), headers.get('last-modified')].filter(Boolean);
  const isSameEdition = !validator || marks.length === 0 || marks.includes(validator);
  return isSameEdition && Number(from) === received && (!size || Number(total) === size);
}

/** Adds what `draft` lacks. A refusal is thrown with its `response`. */
export async function transfer(url, draft, onProgress) {
  const aborter = new AbortController();
  const watchdog = setTimeout(() => aborter.abort(new Error('the server went silent')), SILENCE_MS);
  let output;
  try {
    const before = await draft.state();
    // The files are compressed already, and their size tells the progress.
    const headers = { 'accept-encoding': 'identity' };
    if (before.received > 0) headers.range = `bytes=${before.received}-`;
    if (headers.range && before.validator) headers['if-range'] = before.validator;
    const response = await fetch(url, { headers, signal: aborter.signal });

    const isRest = [PARTIAL, BAD_RANGE].includes(response.status);
    if (isRest && !continues(response, before)) {
      await draft.discard();
      throw new Error('the file changed on the server');
    }
    if (!response.ok) {
      throw Object.assign(new Error(`the server answered ${response.status}`), { response });
    }

    const { size, received: start } = isRest ? before : await draft.restart(response.headers);
    let received = start;
    output = await open(draft.bytes, 'a');
    for await (const chunk of response.body) {
      watchdog.refresh();
      await output.appendFile(chunk);
      received += chunk.length;
      if (size) onProgress(Math.min(1, received / size));
    }
    if (received < size) throw new Error('the file came cut short');
  } finally {
    clearTimeout(watchdog);
    aborter.abort();
    await output?.close();
  }
}
