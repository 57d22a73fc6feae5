import { setTimeout as sleep } from 'node:timers/promises';

/** The first truthy answer of `read`, which may also throw until then. For real processes only. */
export async function eventually(read, seconds = 30) {
  const deadline = Date.now() + seconds * 1000;
  for (;;) {
    const late = Date.now() > deadline;
    try {
      const value = await read();
      if (value) return value;
    } catch (error) {
      if (late) throw error;
    }
    if (late) throw new Error(`It did not happen within ${seconds} s`);
    await sleep(50);
  }
}
