import { writeFile } from 'node:fs/promises';
import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';

function message(write) {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function blobOf(type, data) {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, data.length);
    pbf.writeBytesField(3, deflateSync(data));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return [length, header, blob];
}

const deltas = (values) => values.map((value, i) => value - (values[i - 1] ?? 0));

/**
 * Writes `nodes` (`{ id, lat, lng, tags? }`) and `ways` (`{ id, nodeIds, tags }`) as OSM PBF, and
 * `relations` of ways (`{ id, members: [{ id, role }], tags }`).
 */
export async function writeOsmFile(file, { nodes, ways, relations = [] }) {
  const strings = [''];
  const stringId = (text) =>
    strings.includes(text) ? strings.indexOf(text) : strings.push(text) - 1;
  const groupOf = (field, elements, write) =>
    message((group) => {
      for (const element of elements) {
        const { tags = {} } = element;
        const bytes = message((pbf) => {
          pbf.writePackedVarint(2, Object.keys(tags).map(stringId));
          pbf.writePackedVarint(3, Object.values(tags).map(stringId));
          write(pbf, element);
        });
        group.writeBytesField(field, bytes);
      }
    });

  const groups = [
    groupOf(1, nodes, (pbf, { id, lat, lng }) => {
      pbf.writeSVarintField(1, id);
      pbf.writeSVarintField(8, Math.round(lat * 1e7));
      pbf.writeSVarintField(9, Math.round(lng * 1e7));
    }),
    groupOf(3, ways, (pbf, { id, nodeIds }) => {
      pbf.writeVarintField(1, id);
      pbf.writePackedSVarint(8, deltas(nodeIds));
    }),
    groupOf(4, relations, (pbf, { id, members }) => {
      pbf.writeVarintField(1, id);
      pbf.writePackedVarint(
        8,
        members.map(({ role }) => stringId(role)),
      );
      pbf.writePackedSVarint(9, deltas(members.map((member) => member.id)));
      pbf.writePackedVarint(
        10,
        members.map(() => 1),
      );
    }),
  ];
  const block = message((pbf) => {
    pbf.writeBytesField(
      1,
      message((table) => strings.forEach((text) => table.writeStringField(1, text))),
    );
    for (const group of groups) pbf.writeBytesField(2, group);
  });
  const header = message((pbf) => pbf.writeStringField(4, 'OsmSchema-V0.6'));
  await writeFile(file, [...blobOf('OSMHeader', header), ...blobOf('OSMData', block)]);
}
