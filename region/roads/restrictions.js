import { canDrive, movesLeaving } from './network.js';

const idsOf = (members, role, type) =>
  members.filter((member) => member.role === role && member.type === type).map(({ id }) => id);

/** Follows OSM's turn restrictions (`{ members, value: 'no' | 'only' }`) over a network. */
class RestrictionReader {
  constructor(network, relations, { wayIdOf, nodeOf }) {
    this.network = network;
    this.wayIdOf = wayIdOf;
    this.nodeOf = nodeOf;
    this.leaving = movesLeaving(network);
    const fromWays = relations.flatMap(({ members }) => idsOf(members, 'from', 'way'));
    this.movesOfWay = new Map(fromWays.map((id) => [id, []]));
    for (let move = 0; move < network.ends.length; move++) {
      if (canDrive(network, move)) this.movesOfWay.get(wayIdOf(move >> 1))?.push(move);
    }
  }

  movesAfter(move) {
    const moves = [...this.leaving(this.network.ends[move ^ 1])];
    return moves.filter((next) => canDrive(this.network, next));
  }

  /** Every way to go on from `path` through all of `viaWays`, in any order, and on to a `toWays`. */
  complete(path, viaWays, toWays) {
    const used = new Set(path.slice(1).map((move) => this.wayIdOf(move >> 1)));
    return this.movesAfter(path.at(-1)).flatMap((move) => {
      const way = this.wayIdOf(move >> 1);
      if (toWays.includes(way) && used.size === viaWays.length) return [[...path, move]];
      if (!viaWays.includes(way) || path.some((earlier) => earlier >> 1 === move >> 1)) return [];
      return this.complete([...path, move], viaWays, toWays);
    });
  }

  /** The sequences of moves that a relation describes: none when it is broken or off the map. */
  pathsOf(members) {
    const [viaNode] = idsOf(members, 'via', 'node');
    const viaWays = [...new Set(idsOf(members, 'via', 'way'))];
    const toWays = idsOf(members, 'to', 'way');
    const reachesVia = (move) =>
      viaWays.length > 0 || this.network.ends[move ^ 1] === this.nodeOf(viaNode);
    // From a way on to itself means turning back, not carrying on along it.
    const carriesOn = ([from, to]) =>
      this.wayIdOf(from >> 1) === this.wayIdOf(to >> 1) && to !== (from ^ 1);
    return idsOf(members, 'from', 'way')
      .flatMap((way) => this.movesOfWay.get(way).filter(reachesVia))
      .flatMap((move) => this.complete([move], viaWays, toWays))
      .filter((path) => !carriesOn(path));
  }

  /** Every way to leave the `paths` once on one of them. */
  departuresFrom(paths) {
    const isAllowed = (start) => paths.some((path) => start.every((move, i) => path[i] === move));
    return paths
      .flatMap((path) => path.slice(1).map((_, i) => path.slice(0, i + 1)))
      .flatMap((start) => this.movesAfter(start.at(-1)).map((move) => [...start, move]))
      .filter((sequence) => !isAllowed(sequence));
  }
}

/** The sequences of moves that the restrictions forbid. */
export function bannedTurnsOf(network, relations, osmIds) {
  if (relations.length === 0) return [];
  const reader = new RestrictionReader(network, relations, osmIds);
  return relations.flatMap(({ members, value }) => {
    const paths = reader.pathsOf(members);
    return value === 'only' ? reader.departuresFrom(paths) : paths;
  });
}
