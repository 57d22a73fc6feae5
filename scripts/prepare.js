// npm runs this before packing, and when installing from git, so that the package has its web app.
import { buildWebIfNeeded } from './buildWeb.js';

buildWebIfNeeded();
