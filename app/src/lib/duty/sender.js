import { meKey } from '../../hooks/account/useAccount';
import { offersKey } from '../../hooks/driver/useOffers';
import { tripKey, tripListsKey } from '../../hooks/trip/useTrips';
import { postFixes, postOffline, postStatus } from '../../services/driving';
import { useDuty } from '../../store/duty';
import { queryClient, refetch } from '../queryClient';
import { announceOffers, announceRefusal, armSilenceAlarm } from './alerts';
import { rememberAssigned } from './assigned';
import { clockGap, isOtherGap } from './clock';

/** An ended session, a timeout or a rate limit: none is a verdict on what was sent. */
const TRY_AGAIN_STATUSES = [401, 408, 429];

const idsOf = (offers) => offers?.map(({ id }) => id).join();

/**
 * Carries the outbox's entries to the server. It resolves on any final answer, a refusal included,
 * so that the queue moves on, and rejects when the entries must be sent again.
 */
export function createSender({ save, onBarred }) {
  // The trip that the driver was last told is gone, even if they have since closed that notice.
  let lostTripId = null;

  async function sendFixes(entries) {
    const fixes = entries.map(({ fix }) => fix);
    const offers = await postFixes(fixes, useDuty.getState().online);
    if (!useDuty.getState().online) return;
    useDuty.setState({ heardAt: Date.now() });
    armSilenceAlarm();
    announceOffers(offers);
    // The reply may be older than what the socket has said, so it only prompts a fresh read.
    if (idsOf(offers) !== idsOf(queryClient.getQueryData(offersKey))) refetch(offersKey);
  }

  const senders = {
    fix: sendFixes,
    async tap([tap]) {
      const trip = await postStatus(tap);
      lostTripId = null;
      return rememberAssigned(trip);
    },
    // Going online again since then has overruled it.
    offline: () => useDuty.getState().online || postOffline(),
  };

  async function noteRefusedTap({ tripId }, { code, status, message }) {
    [tripKey(tripId), tripListsKey].forEach(refetch);
    const { refusals } = useDuty.getState();
    // The trip's later taps are still sent, for the operator to see, but one telling is enough.
    if (tripId === lostTripId || refusals.some((refusal) => refusal.tripId === tripId)) return;
    if (status === 404 || code === 'trip_cancelled') lostTripId = tripId;
    const refusal = { tripId, code: status === 404 ? 'reassigned' : code, message };
    await save({ refusals: [...refusals, refusal] });
    announceRefusal(refusal);
  }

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
