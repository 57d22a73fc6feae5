import { groupBy } from './network.js';

/** Marks with 1 the vertices of the largest set that can all reach each other (Tarjan's method). */
export function mainComponent({ vertexCount, tails, heads }) {
  const { starts, items: arcs } = groupBy(tails, vertexCount);
  const nextArc = starts.slice();
  const [order, low, component, path, open] = [0, 1, 2, 3, 4].map(
    () => new Int32Array(vertexCount),
  );
  let [visited, depth, openCount] = [0, 0, 0];
  let largest = { name: -1, size: 0 };

  function enter(vertex) {
    order[vertex] = low[vertex] = ++visited;
    path[depth++] = open[openCount++] = vertex;
  }
  function closeComponent(root) {
    const before = openCount;
    do component[open[--openCount]] = order[root];
    while (open[openCount] !== root);
    if (before - openCount > largest.size)
      largest = { name: order[root], size: before - openCount };
  }

  for (let root = 0; root < vertexCount; root++) {
    if (order[root] === 0) enter(root);
    while (depth > 0) {
      const vertex = path[depth - 1];
      if (nextArc[vertex] < starts[vertex + 1]) {
        const head = heads[arcs[nextArc[vertex]++]];
        if (order[head] === 0) enter(head);
        else if (component[head] === 0) low[vertex] = Math.min(low[vertex], order[head]);
        continue;
      }
      if (low[vertex] === order[vertex]) closeComponent(vertex);
      if (--depth > 0) low[path[depth - 1]] = Math.min(low[path[depth - 1]], low[vertex]);
    }
  }
  return Uint8Array.from(component, (name) => name === largest.name);
}
