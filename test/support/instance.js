import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createPeople, overHttp } from './people.js';
import { QUICK_WASM } from './quickWasm.js';

const CLI = fileURLToPath(new URL('../../server/cli.js', import.meta.url));

const environment = (env) => ({ ...process.env, PORT: '0', REGION_DIR: 'starter', ...env });

export const runCommand = (args, env) =>
  promisify(execFile)(process.execPath, [QUICK_WASM, CLI, ...args], { env: environment(env) });

/** A real server process, in local mode by default. `lines` is all that it has printed. */
export async function startInstance(env, args = ['start', '--no-simulated-drivers'], cli = CLI) {
  const child = spawn(process.execPath, [QUICK_WASM, cli, ...args], { env: environment(env) });
  const lines = [];
  const output = createInterface({ input: child.stdout }).on('line', (line) => lines.push(line));
  createInterface({ input: child.stderr }).on('line', (line) => lines.push(line));
  const exited = once(child, 'close');

  /** The first group of the latest line that matches, waiting for one if need be. */
  async function printed(pattern) {
    for (;;) {
      const match = lines.findLast((line) => pattern.test(line));
      if (match) return pattern.exec(match)[1];
      if (child.exitCode !== null || child.signalCode)
        throw new Error(`The server ended:\n${lines.join('\n')}`);
      await Promise.race([once(output, 'line'), exited]);
    }
  }

  const url = await printed(/(http:\/\/127\.0\.0\.1:\d+)/);
  const send = overHttp(url);
  return {
    url,
    lines,
    send,
    ...createPeople(send, {
      codeFor: (email) => printed(new RegExp(`for ${email}: (\\d{6})`)),
      grantOperator: (email) => runCommand(['operator', email], env),
    }),
    /** Answers the exit code, which is null after SIGKILL. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

/** The path of a test module that stands for the owner's own gateway or sender. */
export const plugIn = (name) => fileURLToPath(new URL(`./plugIns/${name}.js`, import.meta.url));
