// Runs a command of the server from a checkout, installing its packages first if they are missing.
import { installIfNeeded, ROOT } from './install.js';

installIfNeeded(ROOT);
await import('../server/cli.js');
