import { Growable } from '../osm/growable.js';
import { canDrive, movesLeaving } from './network.js';

export const U_TURN = { timeMs: 30_000, costMs: 90_000 };

/** Turning back is charged for this many junctions round a restriction, or it would undo it. */
const GUARDED_DEPTH = 2;

/** The nodes at which the next move depends on the last ones. */
function guardedNodes(network, leaving) {
  const { ends, bannedTurns } = network;
  const guarded = new Set(bannedTurns.flatMap((turn) => turn.slice(1).map((move) => ends[move])));
  for (let depth = 0; depth < GUARDED_DEPTH; depth++) {
    for (const node of [...guarded]) {
      for (const move of leaving(node)) if (canDrive(network, move)) guarded.add(ends[move ^ 1]);
    }
  }
  return guarded;
}

/**
 * The directed graph that routes are searched on. Most nodes are one vertex, with the node's number.
 * Near a turn restriction a node has one vertex for each history of moves that matters there, so
 * the graph stays almost as small as the map. Arc a drives `moves[a]` from `tails[a]` to `heads[a]`.
 */
export function buildTurnGraph(network) {
  const { ends, nodeCount, bannedTurns } = network;
  const leaving = movesLeaving(network);
  const guarded = guardedNodes(network, leaving);
  const banned = new Set(bannedTurns.map(String));
  const beginnings = new Set(
    bannedTurns.flatMap((turn) => turn.slice(1).map((_, i) => String(turn.slice(0, i + 1)))),
  );
  const endingsOf = (history) => history.map((_, i) => history.slice(i));

  const histories = [];
  const vertexOfHistory = new Map();
  function vertexAfter(moves) {
    const node = ends[moves.at(-1) ^ 1];
    if (!guarded.has(node)) return node;
    const history = endingsOf(moves).find((end) => end.length === 1 || beginnings.has(String(end)));
    const key = String(history);
    if (!vertexOfHistory.has(key))
      vertexOfHistory.set(key, nodeCount + histories.push(history) - 1);
    return vertexOfHistory.get(key);
  }

  const [tails, heads, moves] = [0, 1, 2].map(() => new Growable(Int32Array));
  const uTurns = new Set();
  function addArc(tail, head, move) {
    tails.push(tail);
    heads.push(head);
    moves.push(move);
  }

  // Where a car is at the end of a move that it started part of the way along.
  const vertexAfterMove = ends.map((_, move) =>
    canDrive(network, move) ? vertexAfter([move]) : -1,
  );
  vertexAfterMove.forEach((head, move) => {
    if (head >= 0 && !guarded.has(ends[move])) addArc(ends[move], head, move);
  });
  for (let i = 0; i < histories.length; i++) {
    const lastMove = histories[i].at(-1);
    for (const move of leaving(ends[lastMove ^ 1])) {
      const driven = [...histories[i], move];
      if (!canDrive(network, move) || endingsOf(driven).some((end) => banned.has(String(end)))) {
        continue;
      }
      if (move === (lastMove ^ 1)) uTurns.add(moves.length);
      addArc(nodeCount + i, vertexAfter(driven), move);
    }
  }
  return {
    vertexCount: nodeCount + histories.length,
    tails: tails.toArray(),
    heads: heads.toArray(),
    moves: moves.toArray(),
    uTurns,
    guarded,
    vertexAfterMove,
  };
}
