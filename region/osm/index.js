import { readingSource } from '../pack/regionError.js';
import { forEachBlock, listBlobs } from './blobs.js';
import { Block } from './block.js';
import { Growable } from './growable.js';
import { Ways } from './ways.js';

const NOTHING = { keys: [], pick: () => null };

/** A test that passes once for each id. A single file repeats none, so it needs no memory. */
function firstSighting(files) {
  const seen = new Set();
  return (id) => files.length === 1 || (!seen.has(id) && seen.add(id));
}

/**
 * Reads OSM PBF files in two passes, ways and then their nodes, so that memory grows with what is
 * chosen and not with the files. Where files overlap, the first copy of an element wins.
 *
 * `ways`, `nodes` and `relations` are optional filters, `{ keys, pick }`. An element with one of the
 * tag `keys` goes to `pick(tags, id)`, and is kept with the result as its `value` unless that is
 * null, undefined or false. `ways.ids`, a Set, offers further ways whatever their tags.
 *
 * Returns `{ ways: Ways, nodes: [{ id, lat, lng, value }], relations: [{ id, members, value }] }`.
 */
export async function readOsm(files, filters) {
  const { ways = NOTHING, nodes = NOTHING, relations = NOTHING, onProgress } = filters;
  const isKept = (value) => value != null && value !== false;

  const blobsOf = new Map();
  for (const file of files) blobsOf.set(file, await readingSource(file, () => listBlobs(file)));

  async function pass(number, isNeeded, onBlock) {
    const total = [...blobsOf.values()].flat().filter(isNeeded).length;
    let done = 0;
    for (const [file, blobs] of blobsOf) {
      await readingSource(file, () =>
        forEachBlock(file, blobs.filter(isNeeded), (bytes, blob) => {
          onBlock(new Block(bytes), blob);
          onProgress?.((number + ++done / total) / 2);
        }),
      );
    }
  }

  async function readWaysAndRelations(foundRelations) {
    const ids = new Growable(Float64Array);
    const starts = new Growable(Uint32Array);
    const refIds = new Growable(Float64Array);
    const values = [];
    const [wayKeys, relationKeys] = [new Set(ways.keys), new Set(relations.keys)];
    const [isNewWay, isNewRelation] = [firstSighting(files), firstSighting(files)];
    starts.push(0);

    function onWay(id, tags, nodeIds) {
      const value = ways.pick(tags, id);
      if (!isKept(value) || !isNewWay(id)) return;
      ids.push(id);
      values.push(value);
      for (const nodeId of nodeIds) refIds.push(nodeId);
      starts.push(refIds.length);
    }
    function onRelation(id, tags, members) {
      const value = relations.pick(tags, id);
      if (isKept(value) && isNewRelation(id)) foundRelations.push({ id, members, value });
    }
    await pass(0, Boolean, (block, blob) => {
      blob.hasNodes = block.hasNodes;
      blob.hasWays = block.hasWays;
      if (ways !== NOTHING) block.ways(wayKeys, ways.ids, onWay);
      if (relations !== NOTHING) block.relations(relationKeys, onRelation);
    });
    // The format has no end mark, but the ways follow the nodes, which fill over half of a file.
    for (const [file, blobs] of blobsOf) {
      await readingSource(file, () => {
        if (!blobs.some(({ hasWays }) => hasWays))
          throw new Error('it is cut short, before its roads');
      });
    }
    return new Ways({
      ids: ids.toArray(),
      values,
      starts: starts.toArray(),
      refIds: refIds.values.subarray(0, refIds.length),
    });
  }

  const found = { nodes: [], relations: [] };
  found.ways = await readWaysAndRelations(found.relations);

  const nodeKeys = new Set(nodes.keys);
  const isNewNode = firstSighting(files);
  function onNode(id, latE7, lngE7, tags) {
    const index = found.ways.nodeIndex(id);
    if (index >= 0) {
      found.ways.latE7[index] = latE7;
      found.ways.lngE7[index] = lngE7;
    }
    const value = tags && nodes.pick(tags, id);
    if (isKept(value) && isNewNode(id)) {
      found.nodes.push({ id, lat: latE7 / 1e7, lng: lngE7 / 1e7, value });
    }
  }
  await pass(
    1,
    (blob) => blob.hasNodes,
    (block) => block.nodes(nodeKeys, onNode),
  );
  return found;
}
