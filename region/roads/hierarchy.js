import { Growable } from '../osm/growable.js';
import { ENTRY } from './arcLists.js';
import { AWAY, TOWARD } from './layout.js';
import { groupBy } from './network.js';

const ROW = { size: 6, other: 0, cost: 1, time: 2, label: 3, near: 4, far: 5 };

/** Lists each vertex's arcs, lowest vertex first, with a two-way road as one row. */
function collectRows(contraction, order, coreCount) {
  const { time, first, second } = contraction.arcs;
  const rows = new Growable(Int32Array);
  const [owners, directions] = [new Growable(Int32Array), new Growable(Uint8Array)];
  const rowOfArc = new Int32Array(time.length);
  const row = new Int32Array(ROW.size);

  function findRow(from) {
    for (let candidate = from; candidate < owners.length; candidate++) {
      let field = 0;
      while (field < ROW.size && rows.values[candidate * ROW.size + field] === row[field]) field++;
      if (field === ROW.size) return candidate;
    }
    return -1;
  }

  function addRows(vertex, { entries, starts, ends }, direction, firstRow) {
    for (let at = starts[vertex]; at < ends[vertex]; at += ENTRY.size) {
      const arc = entries[at + ENTRY.arc];
      row[ROW.other] = entries[at];
      row[ROW.cost] = entries[at + ENTRY.cost];
      row[ROW.time] = time.values[arc];
      row[ROW.label] = entries[at + ENTRY.label];
      if (first.values[arc] < 0) {
        row[ROW.near] = row[ROW.far] =
          direction === AWAY ? first.values[arc] : first.values[arc] ^ 1;
      } else {
        row[direction === AWAY ? ROW.near : ROW.far] = rowOfArc[first.values[arc]];
        row[direction === AWAY ? ROW.far : ROW.near] = rowOfArc[second.values[arc]];
      }
      rowOfArc[arc] = findRow(firstRow);
      if (rowOfArc[arc] < 0) {
        rowOfArc[arc] = owners.length;
        for (const value of row) rows.push(value);
        owners.push(vertex);
        directions.push(0);
      }
      directions.values[rowOfArc[arc]] |= direction;
    }
  }

  order.forEach((vertex, rank) => {
    const firstRow = owners.length;
    addRows(vertex, contraction.in, TOWARD, firstRow);
    // The core is only ever searched backwards.
    if (rank < order.length - coreCount) addRows(vertex, contraction.out, AWAY, firstRow);
  });
  return { rows: rows.values, owners: owners.toArray(), directions: directions.values };
}

/** New numbers: the core, then tiers of falling rank, each in map order, to suit the CPU's cache. */
function renumber(order, coreCount) {
  const tiers = new Uint8Array(order.length);
  order.forEach((vertex, rank) => {
    const fromTop = order.length - rank;
    tiers[vertex] = fromTop <= coreCount ? 0 : 1 + (Math.log2(fromTop) >> 2);
  });
  return inverse(groupBy(tiers, 256).items);
}

function inverse(permutation) {
  const positions = new Int32Array(permutation.length);
  permutation.forEach((item, position) => (positions[item] = position));
  return positions;
}

/** Runs a Contraction and lays the result out as in layout.js. `numberOf` maps the old vertices. */
export function buildHierarchy(contraction, onProgress) {
  const { order, coreCount } = contraction.run(onProgress);
  const { rows, owners, directions } = collectRows(contraction, order, coreCount);
  const numberOf = renumber(order, coreCount);
  const { starts: firstArc, items: rowOfArc } = groupBy(
    owners.map((vertex) => numberOf[vertex]),
    order.length,
  );
  const arcOfRow = inverse(rowOfArc);
  const arcs = new Int32Array(3 * owners.length);
  const halves = new Int32Array(2 * owners.length);
  const arcLabels = new Uint8Array(owners.length);
  const half = (value) => (value < 0 ? value : arcOfRow[value]);
  rowOfArc.forEach((row, arc) => {
    const at = row * ROW.size;
    arcs[3 * arc] = (numberOf[rows[at + ROW.other]] << 2) | directions[row];
    arcs[3 * arc + 1] = rows[at + ROW.cost];
    arcs[3 * arc + 2] = rows[at + ROW.time];
    halves[2 * arc] = half(rows[at + ROW.near]);
    halves[2 * arc + 1] = half(rows[at + ROW.far]);
    arcLabels[arc] = rows[at + ROW.label];
  });
  return { numberOf, sections: { coreCount, firstArc, arcs, halves, arcLabels } };
}
