import { readdirSync } from 'node:fs';
import path from 'node:path';
import { QUICK_WASM } from '../test/support/quickWasm.js';
import { ROOT, runOrExit } from './install.js';

/** Runs every `*.test.js` under the folders. Node 20 has no globs, and would also run the fixtures. */
export function runNodeTests(folders, flags = []) {
  const files = folders.flatMap((folder) =>
    readdirSync(path.join(ROOT, folder), { recursive: true })
      .filter((name) => name.endsWith('.test.js'))
      .map((name) => path.join(folder, name)),
  );
  runOrExit(process.execPath, [QUICK_WASM, '--test', '--test-reporter=spec', ...flags, ...files]);
}
