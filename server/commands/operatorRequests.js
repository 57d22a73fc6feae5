import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { makeOperator, removeOperator } from '../people/roles.js';
import { Refusal } from '../base/refusal.js';
import { SetupError } from '../base/setupError.js';

// The embedded database admits one process. While the service has it, the `operator` command leaves
// its request in the data folder, which only the service's own user can write to.

const POLL_MS = 250;
const POLLS = 40;

const trayIn = (dataDir) => path.join(dataDir, 'operator-requests');

async function writeWhole(file, text) {
  await writeFile(`${file}.part`, text);
  await rename(`${file}.part`, file);
}

/** Answers why the role could not be given or removed, or '' when it was. */
export const changeOperator = (service, { email, remove }) =>
  (remove ? removeOperator : makeOperator)(service, email).then(
    () => '',
    (error) => {
      if (!(error instanceof Refusal)) throw error;
      return error.toReply('en').message;
    },
  );

export async function answerOperatorRequests(service) {
  const tray = trayIn(service.settings.dataDir);
  await rm(tray, { recursive: true, force: true });
  await mkdir(tray, { mode: 0o700 });
  async function answerAll() {
    for (const name of (await readdir(tray)).filter((file) => file.endsWith('.request'))) {
      const file = path.join(tray, name);
      const request = JSON.parse(await readFile(file, 'utf8'));
      await rm(file);
      await writeWhole(`${file}.answer`, await changeOperator(service, request));
    }
  }
  const timer = setInterval(() => answerAll().catch((err) => service.log.error({ err })), POLL_MS);
  service.onClose(() => clearInterval(timer));
}

export async function askRunningService(dataDir, request) {
  const file = path.join(trayIn(dataDir), `${randomUUID()}.request`);
  await writeWhole(file, JSON.stringify(request));
  for (let poll = 0; poll < POLLS; poll += 1) {
    await sleep(POLL_MS);
    const answer = await readFile(`${file}.answer`, 'utf8').catch(() => null);
    if (answer !== null) return rm(`${file}.answer`).then(() => answer);
  }
  await rm(file, { force: true });
  throw new SetupError('The running service did not answer. Stop it, and try again.');
}
