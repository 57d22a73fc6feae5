// `npm start`: installs and builds whatever is missing, then runs the service in local mode.
import { buildWebIfNeeded } from './buildWeb.js';

buildWebIfNeeded();
await import('./run.js');
