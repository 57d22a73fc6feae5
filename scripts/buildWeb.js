import { readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { APP, installIfNeeded, modifiedAt, prepareWithNpm, ROOT } from './install.js';

const WEB = path.join(ROOT, 'web');
const SOURCE_FOLDERS = ['app/src', 'rules'];
const SOURCE_FILES = [
  'app/index.js',
  'app/app.config.js',
  'app/package-lock.json',
  'app/public/index.html',
  'app/public/notification-worker.js',
  'app/scripts/buildSharedPage.js',
];
const COMPRESSIBLE = /\.(m?js|css|html|ttf|json|svg)$/;
const EXPO_OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const filesIn = (folder) =>
  readdirSync(folder, { recursive: true }).map((name) => path.join(folder, name));

function isStale() {
  const builtAt = modifiedAt(path.join(WEB, 'index.html'));
  return [
    ...SOURCE_FOLDERS.flatMap((folder) => filesIn(path.join(ROOT, folder))),
    ...SOURCE_FILES.map((file) => path.join(ROOT, file)),
  ].some((file) => modifiedAt(file) > builtAt);
}

/** Compressed once here, so that the server only has to send them. */
function compress(folder) {
  for (const file of filesIn(folder).filter((name) => COMPRESSIBLE.test(name))) {
    const content = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
    writeFileSync(`${file}.br`, brotliCompressSync(content));
  }
}

/** Exports the app to web/ when its sources are newer. An interrupted build leaves web/ as it was. */
export function buildWebIfNeeded() {
  if (!isStale()) return;
  installIfNeeded(APP);
  console.error('Building the web app…');
  prepareWithNpm(APP, ['run', 'export:web'], EXPO_OFFLINE);
  const exported = path.join(APP, 'dist', 'web');
  compress(exported);
  rmSync(WEB, { recursive: true, force: true });
  renameSync(exported, WEB);
}
