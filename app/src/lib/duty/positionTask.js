import * as TaskManager from 'expo-task-manager';
import { restoreSession, useSession } from '../../store/session';
import { POSITION_TASK, stopLocating } from './locator';
import { toReading } from './readings';
import { dutyOf } from './session';

// The system may start the app for this task alone, with no screen, so it is defined on import.
TaskManager.defineTask(POSITION_TASK, async ({ data, error }) => {
  // Errors here are passing ones, as in a tunnel. A lasting silence has its own warning.
  if (error) return;
  if (!useSession.getState().restored) await restoreSession();
  const { user } = useSession.getState();
  if (user?.role !== 'driver') return stopLocating();
  await (await dutyOf(user.id)).report(data.locations.map(toReading));
});
