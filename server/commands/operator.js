import { email as emailSchema } from '#rules/schemas/signIn.js';
import { FolderInUse } from '../db/folderLock.js';
import { createService } from '../wiring/service.js';
import { readSettings } from '../base/settings.js';
import { SetupError } from '../base/setupError.js';
import { askRunningService, grantOperator } from './operatorRequests.js';

async function grant(settings, email) {
  try {
    const service = await createService(settings, {});
    return await grantOperator(service, email).finally(service.close);
  } catch (error) {
    if (!(error instanceof FolderInUse)) throw error;
    return askRunningService(settings.dataDir, email);
  }
}

export async function run([typed]) {
  const { data: email } = emailSchema.safeParse(typed);
  if (!email) throw new SetupError('Give the operator’s e-mail address: operator name@example.com');
  const refusal = await grant(readSettings('local'), email);
  if (refusal) throw new SetupError(refusal);
  console.log(`${email} is an operator. Sign in with that address, or reopen the app.`);
}
