/** Lists of numbers laid end to end: list `i` is `values[starts[i]]` up to `values[starts[i + 1]]`. */
export function packLists(lists, Type = Uint32Array) {
  const starts = new Uint32Array(lists.length + 1);
  lists.forEach((list, i) => (starts[i + 1] = starts[i] + list.length));
  const values = new Type(starts.at(-1));
  lists.forEach((list, i) => values.set(list, starts[i]));
  return { starts, values };
}

export const listAt = ({ starts, values }, i) => values.subarray(starts[i], starts[i + 1]);

export const listLength = ({ starts }, i) => starts[i + 1] - starts[i];

/** A pack's sections are flat, so `{ a: { b } }` is stored as `a.b`. Arrays stay whole. */
export function flatten(tree, prefix = '') {
  const sections = {};
  for (const [name, value] of Object.entries(tree)) {
    if (value?.constructor === Object) Object.assign(sections, flatten(value, `${prefix}${name}.`));
    else sections[prefix + name] = value;
  }
  return sections;
}

export function unflatten(sections) {
  const tree = {};
  for (const [path, value] of Object.entries(sections)) {
    const names = path.split('.');
    const last = names.pop();
    names.reduce((branch, name) => (branch[name] ??= {}), tree)[last] = value;
  }
  return tree;
}
