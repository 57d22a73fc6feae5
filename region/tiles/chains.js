/**
 * Joins lines, each an array of node numbers, wherever two of them end at the same node. OSM cuts
 * a street at every junction; whole again, it takes less room and can carry its name.
 */
export function joinLines(lines) {
  if (lines.length === 1) return lines;
  const endingAt = new Map();
  for (const line of lines) {
    for (const node of [line[0], line.at(-1)]) {
      if (endingAt.has(node)) endingAt.get(node).push(line);
      else endingAt.set(node, [line]);
    }
  }

  const used = new Set();
  function extend(chain) {
    while (chain[0] !== chain.at(-1)) {
      const next = endingAt.get(chain.at(-1)).find((line) => !used.has(line));
      if (!next) break;
      used.add(next);
      const nodes = next[0] === chain.at(-1) ? next : next.toReversed();
      for (let i = 1; i < nodes.length; i++) chain.push(nodes[i]);
    }
    return chain;
  }

  const chains = [];
  for (const line of lines) {
    if (used.has(line)) continue;
    used.add(line);
    chains.push(extend(extend([...line]).reverse()));
  }
  return chains;
}
