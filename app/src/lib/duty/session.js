import { onSignOut } from '../../store/session';
import { openDuty } from './duty';

let current = null;

/** The screens and the background task share one duty, and so one queue with one sender. */
export function dutyOf(accountId) {
  if (current?.accountId !== accountId) current = { accountId, duty: openDuty(accountId) };
  return current.duty;
}

onSignOut(async () => {
  await (await current?.duty)?.close();
  current = null;
});
