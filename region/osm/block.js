import { PbfReader } from 'pbf';

const GROUP = { node: 1, denseNodes: 2, way: 3, relation: 4 };
const MEMBER_TYPES = ['node', 'way', 'relation'];

function readDeltas(pbf) {
  const values = pbf.readPackedSVarint();
  for (let i = 1; i < values.length; i++) values[i] += values[i - 1];
  return values;
}

/** One PrimitiveBlock. Strings and elements are decoded only when a filter asks for them. */
export class Block {
  #pbf;
  #stringPbf;
  #stringPositions = [];
  #strings = [];
  #groups = [];
  #granularity = 100;
  #latOffset = 0;
  #lngOffset = 0;

  constructor(bytes) {
    const pbf = (this.#pbf = new PbfReader(bytes));
    this.#stringPbf = new PbfReader(bytes);
    for (let field; (field = pbf.nextField());) {
      if (field === 1) {
        const end = pbf.readVarint() + pbf.pos;
        while (pbf.nextField(end)) this.#stringPositions.push(pbf.pos);
      } else if (field === 2) {
        const end = pbf.readVarint() + pbf.pos;
        // A group holds one kind of element, so its first field tells which.
        this.#groups.push({ start: pbf.pos, end, kind: bytes[pbf.pos] >> 3 });
        pbf.pos = end;
      } else if (field === 17) this.#granularity = pbf.readVarint();
      else if (field === 19) this.#latOffset = pbf.readVarint(true);
      else if (field === 20) this.#lngOffset = pbf.readVarint(true);
    }
  }

  get hasNodes() {
    return this.#groups.some(({ kind }) => kind === GROUP.node || kind === GROUP.denseNodes);
  }

  get hasWays() {
    return this.#groups.some(({ kind }) => kind === GROUP.way);
  }

  #string(index) {
    if (this.#strings[index] === undefined) {
      this.#stringPbf.pos = this.#stringPositions[index];
      this.#strings[index] = this.#stringPbf.readString();
    }
    return this.#strings[index];
  }

  #tags(keys, values) {
    const tags = {};
    for (let i = 0; i < keys.length; i++) tags[this.#string(keys[i])] = this.#string(values[i]);
    return tags;
  }

  #degreesE7(value, offset) {
    return Math.round((offset + this.#granularity * value) / 100);
  }

  /** Calls `read(end)` with the reader at the start of each element of one kind. */
  #forEach(kind, read) {
    const pbf = this.#pbf;
    for (const group of this.#groups) {
      if (group.kind !== kind) continue;
      pbf.pos = group.start;
      while (pbf.nextField(group.end)) {
        const end = pbf.readVarint() + pbf.pos;
        read(end);
        pbf.pos = end;
      }
    }
  }

  /** Calls `onWay(id, tags, nodeIds)` for ways with one of `keys`, or with an id in `ids`. */
  ways(keys, ids, onWay) {
    const pbf = this.#pbf;
    const isWanted = (key) => keys.has(this.#string(key));
    this.#forEach(GROUP.way, (end) => {
      let id;
      let tagKeys = [];
      let tagValues = [];
      for (let field; (field = pbf.nextField(end));) {
        if (field === 1) id = pbf.readVarint(true);
        else if (field === 2) tagKeys = pbf.readPackedVarint();
        else if (field === 3) tagValues = pbf.readPackedVarint();
        else if (field === 8 && (tagKeys.some(isWanted) || ids?.has(id))) {
          onWay(id, this.#tags(tagKeys, tagValues), readDeltas(pbf));
        }
      }
    });
  }

  /** Calls `onRelation(id, tags, members)` for relations with one of `keys`. */
  relations(keys, onRelation) {
    const pbf = this.#pbf;
    this.#forEach(GROUP.relation, (end) => {
      let id;
      const lists = { 2: [], 3: [], 8: [], 9: [], 10: [] };
      for (let field; (field = pbf.nextField(end));) {
        if (field === 1) id = pbf.readVarint(true);
        else if (field === 9) lists[field] = readDeltas(pbf);
        else if (field in lists) lists[field] = pbf.readPackedVarint();
      }
      const { 2: tagKeys, 3: tagValues, 8: roles, 9: memberIds, 10: types } = lists;
      if (!tagKeys.some((key) => keys.has(this.#string(key)))) return;
      const members = memberIds.map((memberId, i) => ({
        type: MEMBER_TYPES[types[i]],
        id: memberId,
        role: this.#string(roles[i]),
      }));
      onRelation(id, this.#tags(tagKeys, tagValues), members);
    });
  }

  /** Calls `onNode(id, latE7, lngE7, tags)` for every node; `tags` is null without one of `keys`. */
  nodes(keys, onNode) {
    const pbf = this.#pbf;
    const emit = (id, lat, lng, tags) =>
      onNode(
        id,
        this.#degreesE7(lat, this.#latOffset),
        this.#degreesE7(lng, this.#lngOffset),
        tags,
      );

    this.#forEach(GROUP.node, (end) => {
      const node = { 2: [], 3: [] };
      for (let field; (field = pbf.nextField(end));) {
        if (field === 2 || field === 3) node[field] = pbf.readPackedVarint();
        else if (field === 1 || field === 8 || field === 9) node[field] = pbf.readSVarint();
      }
      const wanted = node[2].some((key) => keys.has(this.#string(key)));
      emit(node[1], node[8], node[9], wanted ? this.#tags(node[2], node[3]) : null);
    });

    this.#forEach(GROUP.denseNodes, (end) => {
      const dense = { 1: [], 8: [], 9: [], 10: [] };
      for (let field; (field = pbf.nextField(end));) {
        if (field === 10) dense[field] = pbf.readPackedVarint();
        else if (field in dense) dense[field] = readDeltas(pbf);
      }
      const { 1: ids, 8: lats, 9: lngs, 10: pairs } = dense;
      for (let i = 0, at = 0; i < ids.length; i++, at++) {
        const first = at;
        let wanted = false;
        for (; at < pairs.length && pairs[at] !== 0; at += 2) {
          wanted ||= keys.has(this.#string(pairs[at]));
        }
        const tags = wanted ? {} : null;
        for (let pair = first; wanted && pair < at; pair += 2) {
          tags[this.#string(pairs[pair])] = this.#string(pairs[pair + 1]);
        }
        emit(ids[i], lats[i], lngs[i], tags);
      }
    });
  }
}
