import { open } from 'node:fs/promises';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { PbfReader } from 'pbf';

const inflate = promisify(zlib.inflate);

// Both limits come from the format's specification.
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOB_BYTES = 32 * 1024 * 1024;
const BLOBS_READ_AHEAD = 4;

async function readExactly(handle, position, length) {
  const { buffer, bytesRead } = await handle.read(Buffer.allocUnsafe(length), 0, length, position);
  if (bytesRead < length) throw new Error('it is cut short');
  return buffer;
}

function readHeaderField(field, header, pbf) {
  if (field === 1) header.type = pbf.readString();
  else if (field === 3) header.length = pbf.readVarint();
}

function readBlobField(field, blob, pbf) {
  if (field === 1) blob.raw = pbf.readBytes();
  else if (field === 2) blob.rawSize = pbf.readVarint();
  else if (field === 3) blob.deflated = pbf.readBytes();
}

/** Where each data blob of a PBF file lies: `[{ position, length }]`. */
export async function listBlobs(file) {
  const handle = await open(file);
  try {
    const { size } = await handle.stat();
    const blobs = [];
    let position = 0;
    do {
      const headerLength = (await readExactly(handle, position, 4)).readUInt32BE(0);
      if (headerLength > MAX_HEADER_BYTES) throw new Error('it is not in the OSM PBF format');
      const bytes = await readExactly(handle, position + 4, headerLength);
      const { type, length } = new PbfReader(bytes).readFields(readHeaderField, {});
      if (!(length <= MAX_BLOB_BYTES) || (position === 0 && type !== 'OSMHeader')) {
        throw new Error('it is not in the OSM PBF format');
      }
      position += 4 + headerLength;
      if (type === 'OSMData') blobs.push({ position, length });
      position += length;
    } while (position < size);
    if (position > size) throw new Error('it is cut short');
    return blobs;
  } finally {
    await handle.close();
  }
}

async function readBlob(handle, { position, length }) {
  const bytes = await readExactly(handle, position, length);
  const { raw, rawSize = 0, deflated } = new PbfReader(bytes).readFields(readBlobField, {});
  if (raw) return raw;
  if (!deflated) throw new Error('it is compressed with something other than zlib');
  const chunkSize = Math.min(Math.max(rawSize + 1, 1024), MAX_BLOB_BYTES);
  return inflate(deflated, { chunkSize, maxOutputLength: MAX_BLOB_BYTES });
}

/** Calls `onBlock(bytes, blob)` for each blob in order, inflating the next few on other threads. */
export async function forEachBlock(file, blobs, onBlock) {
  const handle = await open(file);
  const pending = [];
  try {
    let next = 0;
    for (const blob of blobs) {
      while (next < blobs.length && pending.length < BLOBS_READ_AHEAD) {
        const reading = readBlob(handle, blobs[next++]);
        reading.catch(() => {}); // Reported when its turn comes.
        pending.push(reading);
      }
      onBlock(await pending.shift(), blob);
    }
  } finally {
    await Promise.allSettled(pending);
    await handle.close();
  }
}
