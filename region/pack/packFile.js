/**
 * A pack holds named sections, each a typed array or a JSON value:
 *
 *   magic | CRC-32 of the rest | header length | header JSON | arrays, each aligned on 8 bytes
 *
 * The arrays are used where they lie in the file's buffer, so loading costs one read.
 */
import { open, rename, rm, writeFile } from 'node:fs/promises';
import { crc32 } from 'node:zlib';

const MAGIC = 0x4b50524d;
const CHECKSUM_AT = 4;
const HEADER_LENGTH_AT = 8;
const HEADER_AT = 12;

const aligned = (length) => Math.ceil(length / 8) * 8;
const padded = (bytes, start = 0) => [
  bytes,
  Buffer.alloc(aligned(start + bytes.length) - start - bytes.length),
];

/** Writes the pack under another name first, so that a reader never sees half of one. */
export async function writePack(file, key, sections) {
  const header = { key, values: {}, arrays: {} };
  const body = [];
  let offset = 0;
  for (const [name, section] of Object.entries(sections)) {
    if (!ArrayBuffer.isView(section)) {
      header.values[name] = section;
      continue;
    }
    header.arrays[name] = { type: section.constructor.name, offset, length: section.length };
    body.push(...padded(Buffer.from(section.buffer, section.byteOffset, section.byteLength)));
    offset += aligned(section.byteLength);
  }

  const headerBytes = Buffer.from(JSON.stringify(header));
  const start = Buffer.alloc(HEADER_AT);
  start.writeUInt32LE(MAGIC);
  start.writeUInt32LE(headerBytes.length, HEADER_LENGTH_AT);
  const chunks = [...padded(headerBytes, HEADER_AT), ...body].filter((chunk) => chunk.length > 0);
  const checksum = chunks.reduce(
    (sum, chunk) => crc32(chunk, sum),
    crc32(start.subarray(HEADER_LENGTH_AT)),
  );
  start.writeUInt32LE(checksum, CHECKSUM_AT);

  const draft = `${file}.${process.pid}.tmp`;
  try {
    await writeFile(draft, [start, ...chunks]);
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

/** The pack's sections, or null when it is absent, damaged or made for another `key`. */
export async function readPack(file, key) {
  const bytes = await readWhole(file);
  if (!bytes || bytes.length < HEADER_AT || bytes.readUInt32LE() !== MAGIC) return null;
  if (bytes.readUInt32LE(CHECKSUM_AT) !== crc32(bytes.subarray(HEADER_LENGTH_AT))) return null;

  const headerEnd = HEADER_AT + bytes.readUInt32LE(HEADER_LENGTH_AT);
  const header = JSON.parse(bytes.toString('utf8', HEADER_AT, headerEnd));
  if (header.key !== key) return null;

  const sections = header.values;
  for (const [name, { type, offset, length }] of Object.entries(header.arrays)) {
    const at = aligned(headerEnd) + offset;
    sections[name] =
      type === 'Buffer'
        ? bytes.subarray(at, at + length)
        : new globalThis[type](bytes.buffer, at, length);
  }
  return sections;
}

/** Reads into a buffer of its own: `readFile` makes no promise about alignment. */
async function readWhole(file) {
  let handle;
  try {
    handle = await open(file);
    const bytes = Buffer.allocUnsafeSlow((await handle.stat()).size);
    const { bytesRead } = await handle.read(bytes, 0, bytes.length, 0);
    return bytes.subarray(0, bytesRead);
  } catch (error) {
    if (error.code === 'ENOENT') return null;
    throw error;
  } finally {
    await handle?.close();
  }
}
