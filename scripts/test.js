// `npm test` runs the tests that need Node alone. `npm test -- server` runs one folder of test/, and
// `npm test -- app` the app's own. Those that play days or thousands of calls take minutes, and run
// only with `npm test -- long`, which words after it narrow down.
import { APP, installIfNeeded, ROOT, runOrExit } from './install.js';
import { runNodeTests, testsIn } from './nodeTests.js';

const [part = '', ...words] = process.argv.slice(2);

const isLong = (file) => file.endsWith('.long.test.js');
const isNamed = (file) => words.length === 0 || words.some((word) => file.includes(word));

if (part !== 'app') {
  installIfNeeded(ROOT);
  runNodeTests(
    part === 'long'
      ? testsIn('test').filter(isLong).filter(isNamed)
      : testsIn(`test/${part}`).filter((file) => !isLong(file)),
  );
}
if (!part || part === 'app') {
  installIfNeeded(APP);
  runOrExit('npm', ['test'], { cwd: APP });
}
