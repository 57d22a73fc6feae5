import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';

const MEMBER_TYPES = ['node', 'way', 'relation'];

const deltas = (values) => values.map((value, i) => value - (values[i - 1] ?? 0));
const toE7 = (degrees) => Math.round(degrees * 1e7);

function message(write) {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function blob(type, bytes) {
  const body = message((pbf) => {
    pbf.writeVarintField(2, bytes.length);
    pbf.writeBytesField(3, deflateSync(bytes));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, body.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, body]);
}

/** One block whose group has `items` in `field`, each written by `write(pbf, item, indexOfText)`. */
function dataBlob(field, items, write) {
  const texts = [''];
  const indexOf = (text) => (texts.includes(text) ? texts.indexOf(text) : texts.push(text) - 1);
  const group = message((pbf) => {
    for (const item of items)
      pbf.writeBytesField(
        field,
        message((inner) => write(inner, item, indexOf)),
      );
  });
  const table = message((pbf) => texts.forEach((text) => pbf.writeStringField(1, text)));
  const block = message((pbf) => {
    pbf.writeBytesField(1, table);
    pbf.writeBytesField(2, group);
  });
  return blob('OSMData', block);
}

function writeTags(pbf, { tags = {} }, indexOf) {
  pbf.writePackedVarint(2, Object.keys(tags).map(indexOf));
  pbf.writePackedVarint(3, Object.values(tags).map(indexOf));
}

function writePlainNode(pbf, node, indexOf) {
  pbf.writeSVarintField(1, node.id);
  writeTags(pbf, node, indexOf);
  pbf.writeSVarintField(8, toE7(node.lat));
  pbf.writeSVarintField(9, toE7(node.lng));
}

function writeDenseNodes(pbf, nodes, indexOf) {
  const pairs = nodes.flatMap(({ tags = {} }) => [...Object.entries(tags).flat().map(indexOf), 0]);
  pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
  pbf.writePackedSVarint(8, deltas(nodes.map(({ lat }) => toE7(lat))));
  pbf.writePackedSVarint(9, deltas(nodes.map(({ lng }) => toE7(lng))));
  pbf.writePackedVarint(10, pairs);
}

function writeWay(pbf, way, indexOf) {
  pbf.writeVarintField(1, way.id);
  writeTags(pbf, way, indexOf);
  pbf.writePackedSVarint(8, deltas(way.nodeIds));
}

function writeRelation(pbf, relation, indexOf) {
  const { id, members } = relation;
  pbf.writeVarintField(1, id);
  writeTags(pbf, relation, indexOf);
  pbf.writePackedVarint(
    8,
    members.map(({ role }) => indexOf(role)),
  );
  pbf.writePackedSVarint(9, deltas(members.map((member) => member.id)));
  pbf.writePackedVarint(
    10,
    members.map(({ type = 'way' }) => MEMBER_TYPES.indexOf(type)),
  );
}

/**
 * Writes `nodes` (`{ id, lat, lng, tags? }`), `ways` (`{ id, nodeIds, tags? }`) and `relations`
 * (`{ id, members: [{ type = 'way', id, role }], tags }`) as OSM PBF.
 */
export function writeOsmFile(file, { nodes = [], ways = [], relations = [], dense = true }) {
  const blobs = [
    blob(
      'OSMHeader',
      message((pbf) => pbf.writeStringField(4, 'OsmSchema-V0.6')),
    ),
    dense ? dataBlob(2, [nodes], writeDenseNodes) : dataBlob(1, nodes, writePlainNode),
    dataBlob(3, ways, writeWay),
    dataBlob(4, relations, writeRelation),
  ];
  writeFileSync(file, Buffer.concat(blobs));
}

let scratch;
let written = 0;

/** The same, to a file that is removed when the process ends. Returns its path. */
export function temporaryOsmFile(elements) {
  if (!scratch) {
    scratch = mkdtempSync(path.join(tmpdir(), 'osm-'));
    process.on('exit', () => rmSync(scratch, { recursive: true }));
  }
  const file = path.join(scratch, `map-${++written}.osm.pbf`);
  writeOsmFile(file, elements);
  return file;
}
