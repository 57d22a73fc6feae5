import { email as emailSchema } from '#rules/schemas/signIn.js';
import { FolderInUse } from '../db/folderLock.js';
import { createService } from '../wiring/service.js';
import { readSettings } from '../base/settings.js';
import { SetupError } from '../base/setupError.js';
import { askRunningService, changeOperator } from './operatorRequests.js';

async function send(settings, request) {
  try {
    const service = await createService(settings, {});
    return await changeOperator(service, request).finally(service.close);
  } catch (error) {
    if (!(error instanceof FolderInUse)) throw error;
    return askRunningService(settings.dataDir, request);
  }
}

/** Gives or removes the role, and answers the address as it is stored. */
export async function setOperator(typed, { remove }) {
  const { data: email } = emailSchema.safeParse(typed);
  if (!email) throw new SetupError('Give the operator’s e-mail address, such as name@example.com');
  const refusal = await send(readSettings('local'), { email, remove });
  if (refusal) throw new SetupError(refusal);
  return email;
}

export async function run([typed]) {
  const email = await setOperator(typed, { remove: false });
  console.log(`${email} is an operator. Sign in with that address, or reopen the app.`);
}
