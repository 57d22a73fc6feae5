/** Builds one part of the region. It has a process of its own, which takes its garbage with it. */
import path from 'node:path';
import { usingCache } from './cacheFolder.js';
import { writePack } from './packFile.js';
import { RegionError } from './regionError.js';

process.once('disconnect', () => process.exit());

process.once('message', async ({ moduleUrl, sources, file, key }) => {
  let lastPercent = 0;
  const onProgress = (fraction, aside) => {
    const percent = Math.floor(fraction * 100);
    if (percent > lastPercent || aside) process.send({ fraction, aside });
    lastPercent = Math.max(percent, lastPercent);
  };
  try {
    const part = await import(moduleUrl);
    const sections = await part.build(sources, { onProgress });
    await usingCache(path.dirname(file), () => writePack(file, key, sections));
    process.disconnect();
  } catch (error) {
    const failure = { message: error.message, stack: error.stack };
    process.send({ failure, mendable: error instanceof RegionError }, () => process.exit(1));
  }
});
