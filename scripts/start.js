// Installs and builds whatever is missing, the web app included, then runs a command of the server.
import { buildWebIfNeeded } from './buildWeb.js';

buildWebIfNeeded();
await import('./run.js');
