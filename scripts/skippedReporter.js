/** Ends a run with the tests that were skipped for want of something, such as the street-level region. */
export default async function* listSkipped(events) {
  const skipped = new Map();
  for await (const { type, data } of events) {
    if (type === 'test:pass' && /^needs/.test(data.skip))
      skipped.set(data.skip, [...(skipped.get(data.skip) ?? []), data.name]);
  }
  for (const [reason, names] of skipped)
    yield `\n${names.length} skipped, as each ${reason}:\n${names.map((name) => `  ${name}\n`).join('')}`;
}
