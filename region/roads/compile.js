import Flatbush from 'flatbush';
import { Growable } from '../osm/growable.js';
import { RegionError } from '../pack/regionError.js';
import { Contraction } from './contraction.js';
import { buildHierarchy } from './hierarchy.js';
import { BACKWARD, CAN_STOP, FORWARD, UNITS_PER_DEGREE } from './layout.js';
import { mainComponent } from './mainComponent.js';
import { piecesOf } from './network.js';
import { buildTurnGraph, U_TURN } from './turnGraph.js';

const MAX_LABELS = 256;
const MAX_STEP = 32_000;

/** One label for each distinct set of stretches that holds an edge. Label 0 is the empty set. */
function labelEdges({ edgeCount, stretchesOf }) {
  const labels = [[]];
  const edgeLabels = new Uint8Array(edgeCount);
  for (const [edge, ids] of stretchesOf) {
    const known = labels.findIndex((label) => String(label) === String(ids));
    edgeLabels[edge] = known >= 0 ? known : labels.push(ids) - 1;
  }
  if (labels.length > MAX_LABELS) {
    throw new RegionError(
      `At most ${MAX_LABELS - 1} closable stretches and overlaps are supported.`,
    );
  }
  return { labels, edgeLabels };
}

/** A trip ends on no expressway, in no tunnel, and in no service area that only an expressway serves. */
function markStops(network, edgeFlags) {
  const { roads, ends } = network;
  const pieceOf = piecesOf(network, (edge) => !roads[edge].expressway);
  const [hasStreet, hasExpressway] = [0, 1].map(() => new Uint8Array(network.nodeCount));
  ends.forEach((node, move) => {
    const { expressway, roadClass } = roads[move >> 1];
    if (expressway) hasExpressway[pieceOf[node]] = 1;
    else if (roadClass !== 'service' && roadClass !== 'lane') hasStreet[pieceOf[node]] = 1;
  });
  roads.forEach(({ expressway, tunnel }, edge) => {
    const piece = pieceOf[ends[2 * edge]];
    const isServiceArea = hasExpressway[piece] && !hasStreet[piece];
    if (edgeFlags[edge] && !expressway && !tunnel && !isServiceArea) edgeFlags[edge] |= CAN_STOP;
  });
}

/** Each edge's first point and its steps, and a spatial index of the edges. */
function compileShapes({ edgeCount, first, last, refs, latE7, lngE7 }) {
  const toUnits = (valueE7) => Math.round(valueE7 / (1e7 / UNITS_PER_DEGREE));
  const origins = new Int32Array(2 * edgeCount);
  const firstStep = new Uint32Array(edgeCount + 1);
  const steps = new Growable(Int16Array);
  const index = new Flatbush(edgeCount, 16, Int32Array);
  for (let edge = 0; edge < edgeCount; edge++) {
    let lat = (origins[2 * edge] = toUnits(latE7[refs[first[edge]]]));
    let lng = (origins[2 * edge + 1] = toUnits(lngE7[refs[first[edge]]]));
    let [west, south, east, north] = [lng, lat, lng, lat];
    for (let i = first[edge] + 1; i <= last[edge]; i++) {
      const toLat = toUnits(latE7[refs[i]]);
      const toLng = toUnits(lngE7[refs[i]]);
      const longest = Math.max(Math.abs(toLat - lat), Math.abs(toLng - lng));
      for (let parts = Math.ceil(longest / MAX_STEP); parts > 0; parts--) {
        const latStep = Math.round((toLat - lat) / parts);
        const lngStep = Math.round((toLng - lng) / parts);
        steps.push(latStep);
        steps.push(lngStep);
        lat += latStep;
        lng += lngStep;
      }
      west = Math.min(west, lng);
      east = Math.max(east, lng);
      south = Math.min(south, lat);
      north = Math.max(north, lat);
    }
    firstStep[edge + 1] = steps.length;
    index.add(west, south, east, north);
  }
  index.finish();
  return { origins, firstStep, steps: steps.toArray(), edgeIndex: new Uint8Array(index.data) };
}

/**
 * How edges join the hierarchy. `endVertices[m]` is the vertex that move m leaves. At a node with
 * several vertices it is ~i instead, and `junctions` holds from i: the vertex that the reverse move
 * reaches, a count, and for each vertex that may start m, (vertex << 1 | is a U-turn).
 */
function compileEnds({ ends }, graph, usableArcs, numberOf) {
  const entrances = new Map();
  for (const arc of usableArcs) {
    const move = graph.moves[arc];
    if (!graph.guarded.has(ends[move])) continue;
    if (!entrances.has(move)) entrances.set(move, []);
    entrances.get(move).push((numberOf[graph.tails[arc]] << 1) | graph.uTurns.has(arc));
  }
  const junctions = [];
  const endVertices = ends.map((node, move) => {
    if (!graph.guarded.has(node)) return numberOf[node];
    const at = junctions.length;
    const vertices = entrances.get(move) ?? [];
    junctions.push(numberOf[graph.vertexAfterMove[move ^ 1]] ?? -1, vertices.length, ...vertices);
    return ~at;
  });
  return { endVertices, junctions: Int32Array.from(junctions) };
}

/** Compiles a network (see network.js) into the flat arrays that the router searches. */
export function compileNetwork(network, onProgress) {
  if (network.edgeCount === 0)
    throw new RegionError('The map files hold no road of the French Alps.');
  const { labels, edgeLabels } = labelEdges(network);
  const { costMs, timeMs, lengthM } = network;
  const graph = buildTurnGraph(network);

  // Pieces that a car cannot both reach and leave are left out, so no trip is ever snapped to one.
  const isMain = mainComponent(graph);
  const edgeFlags = new Uint8Array(network.edgeCount);
  const bitOf = (move) => (move & 1 ? BACKWARD : FORWARD);
  graph.moves.forEach((move, arc) => {
    if (isMain[graph.tails[arc]] && isMain[graph.heads[arc]]) edgeFlags[move >> 1] |= bitOf(move);
  });
  const usableArcs = graph.moves
    .map((_, arc) => arc)
    .filter((arc) => edgeFlags[graph.moves[arc] >> 1] & bitOf(graph.moves[arc]));
  const contraction = new Contraction(graph.vertexCount);
  for (const arc of usableArcs) {
    const move = graph.moves[arc];
    const edge = move >> 1;
    const turnsBack = graph.uTurns.has(arc);
    contraction.addMove(graph.tails[arc], graph.heads[arc], {
      move,
      cost: costMs[edge] + (turnsBack ? U_TURN.costMs : 0),
      time: timeMs[edge] + (turnsBack ? U_TURN.timeMs : 0),
      label: edgeLabels[edge],
    });
  }
  markStops(network, edgeFlags);

  const { numberOf, sections } = buildHierarchy(contraction, onProgress);
  return {
    ...sections,
    ...compileEnds(network, graph, usableArcs, numberOf),
    ...compileShapes(network),
    labels,
    edgeLabels,
    edgeFlags,
    costMs,
    timeMs,
    lengthM,
  };
}
