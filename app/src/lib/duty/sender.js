import { metresBetween } from '#rules/geo.js';
import { meKey } from '../../hooks/account/useAccount';
import { refreshTimesToLeave } from '../../hooks/driver/useDays';
import { offersKey } from '../../hooks/driver/useOffers';
import { postFixes, postOffline, postTap } from '../../services/driving';
import { useDuty } from '../../store/duty';
import { queryClient, refetch } from '../queryClient';
import { announceOffers, armSilenceAlarm } from './alerts';
import { rememberAssigned } from './assigned';
import { clockGap, isOtherGap } from './clock';
import { createRefusalLog } from './refusals';

/** An ended session, a timeout or a rate limit: none is a verdict on what was sent. */
const TRY_AGAIN_STATUSES = [401, 408, 429];

/** A car that has moved this far has another time to leave. */
const MOVED_M = 2000;

const idsOf = (offers) => offers?.map(({ id }) => id).join();

/**
 * Carries the outbox's entries to the server. It resolves on any final answer, a refusal included,
 * so that the queue moves on, and rejects when the entries must be sent again.
 */
export function createSender({ save, onBarred }) {
  const noteRefusedTap = createRefusalLog(save);
  let timedFrom = null;

  function retime(fix) {
    if (timedFrom && metresBetween(timedFrom, fix) < MOVED_M) return;
    timedFrom = fix;
    refreshTimesToLeave();
  }

  async function sendFixes(entries) {
    const fixes = entries.map(({ fix }) => fix);
    const offers = await postFixes(fixes, useDuty.getState().online);
    if (!useDuty.getState().online) return;
    useDuty.setState({ heardAt: Date.now() });
    armSilenceAlarm();
    retime(fixes.at(-1));
    announceOffers(offers);
    // The reply may be older than what the socket has said, so it only prompts a fresh read.
    if (idsOf(offers) !== idsOf(queryClient.getQueryData(offersKey))) refetch(offersKey);
  }

  const senders = {
    fix: sendFixes,
    async tap([tap]) {
      rememberAssigned(await postTap(tap));
      const isAboard = tap.status === 'in_progress' || tap.status === 'completed';
      if (isAboard && useDuty.getState().ride?.id === tap.tripId) await save({ ride: null });
    },
    // Going online again since then has overruled it.
    offline: () => useDuty.getState().online || postOffline(),
  };

  return async (entries) => {
    const [first] = entries;
    try {
      await senders[first.kind](entries);
      if (isOtherGap(useDuty.getState().clockGapMs)) save({ clockGapMs: clockGap() });
    } catch (error) {
      // A 4xx without our own code comes from something in between, such as a hotel's Wi-Fi.
      const final = error.refused && error.body?.code && !TRY_AGAIN_STATUSES.includes(error.status);
      if (!final) throw error;
      if (first.kind === 'tap') await noteRefusedTap(first, error);
      else if (error.status === 403) await Promise.all([onBarred(), refetch(meKey)]);
    }
  };
}
