import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { QUICK_WASM } from '../test/support/quickWasm.js';
import { ROOT, runOrExit } from './install.js';

const REPORTERS = ['spec', './scripts/skippedReporter.js'];

/** Every `*.test.js` under the folder. Node 20 has no globs, and would also run the fixtures. */
export const testsIn = (folder) =>
  readdirSync(path.join(ROOT, folder), { recursive: true })
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => path.join(folder, name));

export function runNodeTests(files, concurrency = availableParallelism()) {
  runOrExit(process.execPath, [
    QUICK_WASM,
    '--test',
    `--test-concurrency=${concurrency}`,
    ...REPORTERS.flatMap((name) => [
      `--test-reporter=${name}`,
      '--test-reporter-destination=stdout',
    ]),
    ...files,
  ]);
}
