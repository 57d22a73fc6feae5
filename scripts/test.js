// `npm test` runs every test that needs Node alone. `npm test -- server` runs one folder of test/,
// and `npm test -- app` the app's own.
import { APP, installIfNeeded, ROOT, runOrExit } from './install.js';
import { runNodeTests } from './nodeTests.js';

const [part] = process.argv.slice(2);

if (part !== 'app') {
  installIfNeeded(ROOT);
  runNodeTests([part ? `test/${part}` : 'test']);
}
if (!part || part === 'app') {
  installIfNeeded(APP);
  runOrExit('npm', ['test'], { cwd: APP });
}
