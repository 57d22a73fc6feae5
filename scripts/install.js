import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const APP = path.join(ROOT, 'app');

/** Runs a command with its output shown, and ends this process if it fails. */
export function runOrExit(command, args, { cwd = ROOT, env, stdio = 'inherit' } = {}) {
  const { status } = spawnSync(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio,
    // npm and npx are batch files on Windows.
    shell: process.platform === 'win32' && command !== process.execPath,
  });
  if (status !== 0) process.exit(status ?? 1);
}

/**
 * A step on the way to something else, such as `npm pack` or `npm install -g`: it prints to stderr,
 * and does not take on that outer command's flags.
 */
export const prepareWithNpm = (folder, args, env) =>
  runOrExit('npm', [...args, '--global=false', '--dry-run=false', '--json=false'], {
    cwd: folder,
    env,
    stdio: ['ignore', 2, 2],
  });

export const modifiedAt = (file) => statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;

/** Installs a folder's packages when they are missing. */
export function installIfNeeded(folder) {
  if (modifiedAt(path.join(folder, 'node_modules', '.package-lock.json')) > 0) return;
  console.error(`Installing the ${folder === APP ? 'app' : 'server'}'s packages…`);
  prepareWithNpm(folder, ['ci', '--include=dev', '--ignore-scripts']);
}
