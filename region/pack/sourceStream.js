import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { readingSource } from './regionError.js';

/** Streams a source file, gzipped or not, through `stages`, and names it if that fails. */
export function streamSource(file, ...stages) {
  const unzip = /\.gz$/i.test(file) ? [createGunzip({ chunkSize: 1 << 16 })] : [];
  return readingSource(file, () => pipeline(createReadStream(file), ...unzip, ...stages));
}
