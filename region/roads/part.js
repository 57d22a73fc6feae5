import { STARTER_TABLES, starterWays } from '../starter/ways.js';
import { STRETCH_TABLES, STRETCHES } from '../stretches/index.js';
import { compileNetwork } from './compile.js';
import { readOsmNetwork } from './osmNetwork.js';
import { Router } from './router.js';
import { starterNetwork } from './starterNetwork.js';

export const FORMAT = 2;

export const TABLES = [...STARTER_TABLES, ...STRETCH_TABLES, new URL('speeds.js', import.meta.url)];

const READING_SHARE = 0.2;

export async function build({ kind, osmFiles }, { onProgress }) {
  const network =
    kind === 'starter'
      ? starterNetwork(starterWays())
      : await readOsmNetwork(osmFiles, STRETCHES, (done) => onProgress(done * READING_SHARE));
  const onCompiling = (done) => onProgress(READING_SHARE + done * (1 - READING_SHARE));
  return { kind, ...compileNetwork(network, onCompiling) };
}

export const load = (sections) => new Router(sections);
