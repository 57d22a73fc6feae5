import { nextDeadline } from './queue.js';

/** Moves a stopped clock to `target`, halting at each deadline on the way to do what falls due. */
export async function travelTo(service, target) {
  const { clock, jobs } = service;
  clock.stopAt(target < clock.now() ? target : clock.now());
  await jobs.drain();
  while (clock.now() < target) {
    const deadline = await nextDeadline(service);
    if (!deadline || deadline > clock.now())
      clock.stopAt(deadline && deadline < target ? deadline : target);
    await jobs.drain();
  }
  await jobs.runChores();
}
