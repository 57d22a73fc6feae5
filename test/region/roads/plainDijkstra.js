import { BACKWARD, FORWARD } from '#region/roads/layout.js';
import { movesLeaving } from '#region/roads/network.js';
import { buildTurnGraph, U_TURN } from '#region/roads/turnGraph.js';

/**
 * Dijkstra's algorithm on the uncompiled network, written for clarity alone. A state is the last
 * few moves. Returns a function from a node and some closed stretches to a Map of each node reached
 * to its `{ timeMs, metres }`.
 */
export function plainDijkstra(network, { edgeFlags, costMs }) {
  const { ends, timeMs, lengthM, stretchesOf, bannedTurns } = network;
  const leaving = movesLeaving(network);
  const { guarded } = buildTurnGraph(network);
  const memory = Math.max(2, ...bannedTurns.map((turn) => turn.length)) - 1;
  const isBanned = (moves) =>
    bannedTurns.some((turn) => turn.every((move, i) => moves.at(i - turn.length) === move));

  return (source, closed) => {
    const isOpen = (move) =>
      edgeFlags[move >> 1] & (move & 1 ? BACKWARD : FORWARD) &&
      !stretchesOf.get(move >> 1)?.some((id) => closed.includes(id));
    const reached = new Map();
    const settled = new Set();
    const queue = [{ node: source, history: [], cost: 0, timeMs: 0, metres: 0 }];
    while (queue.length > 0) {
      const state = queue.pop();
      if (settled.has(String(state.history))) continue;
      settled.add(String(state.history));
      if (!reached.has(state.node)) reached.set(state.node, state);
      for (const move of leaving(state.node)) {
        const moves = [...state.history, move];
        if (!isOpen(move) || isBanned(moves)) continue;
        const turnsBack = guarded.has(state.node) && state.history.at(-1) === (move ^ 1);
        const cost = state.cost + costMs[move >> 1] + (turnsBack ? U_TURN.costMs : 0);
        queue.splice(queue.findLastIndex((other) => other.cost > cost) + 1, 0, {
          node: ends[move ^ 1],
          history: moves.slice(-memory),
          cost,
          timeMs: state.timeMs + timeMs[move >> 1] + (turnsBack ? U_TURN.timeMs : 0),
          metres: state.metres + lengthM[move >> 1],
        });
      }
    }
    return reached;
  };
}

/** Where a move starts. */
export function startOf({ refs, first, last, latE7, lngE7 }, move) {
  const point = refs[(move & 1 ? last : first)[move >> 1]];
  return { lat: Math.round(latE7[point] / 100) / 1e5, lng: Math.round(lngE7[point] / 100) / 1e5 };
}
