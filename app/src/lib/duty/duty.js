import AsyncStorage from '@react-native-async-storage/async-storage';
import { bearingBetween } from '#rules/geo.js';
import { FIX_INTERVAL } from '#rules/limits.js';
import { NO_DUTY, SAVED_DUTY, useDuty } from '../../store/duty';
import { prepareUrgentNotifications } from '../notifications';
import { announceOffers, armSilenceAlarm, disarmSilenceAlarm } from './alerts';
import { createTimestamper, restoreClockGap } from './clock';
import { createSender } from './sender';
import { mayLocate, REST_LIFE_MS, startLocating, stopLocating } from './locator';
import { openOutbox } from './outbox';
import { createSampler } from './sampler';

const { getState, setState } = useDuty;

const isTap = ({ kind }) => kind === 'tap';

function showQueue(entries) {
  const taps = entries.filter(isTap);
  const { taps: shown, waitingSince } = getState();
  setState({
    taps: taps.length === shown.length ? shown : taps,
    waitingSince: entries.length > 0 ? (waitingSince ?? Date.now()) : null,
  });
}

/** A driver's working state on this phone: online or not, the position, and what waits to be sent. */
export async function openDuty(accountId) {
  const savedKey = `duty:${accountId}`;
  const sampler = createSampler(REST_LIFE_MS);
  const [stampFix, stampTap] = [createTimestamper(), createTimestamper()];
  let heartbeat = null;
  let closed = false;

  function save(change) {
    setState(change);
    const saved = Object.keys(SAVED_DUTY).map((name) => [name, getState()[name]]);
    // A full disk must not keep a driver from working.
    return AsyncStorage.setItem(savedKey, JSON.stringify(Object.fromEntries(saved))).catch(
      () => {},
    );
  }

  setState({ ...NO_DUTY, ...JSON.parse(await AsyncStorage.getItem(savedKey)) });
  restoreClockGap(getState().clockGapMs);
  const outbox = await openOutbox({
    accountId,
    storage: AsyncStorage,
    deliver: createSender({ save, onBarred: stop }),
    onChange: showQueue,
  });
  setState({ accountId, car: getState().placed });

  /** Resolves once they are saved, without waiting for the server. */
  async function send(readings) {
    for (const { time, speed, ...fix } of readings) {
      await outbox.add({ kind: 'fix', fix: { ...fix, at: stampFix(time) } });
    }
    outbox.flush();
  }

  /** Takes the device's new readings. Android counts the time until it resolves against a quota. */
  async function report(readings) {
    const { online, placed } = getState();
    if (!online || placed) return stopLocating();
    setState({ car: readings.at(-1) });
    await send(sampler.take(readings));
    // An app that the system started with no screen is shut 2 s later, which would cut the upload.
    const hasScreens = heartbeat !== null;
    if (!hasScreens) await outbox.flush();
  }

  function beat() {
    const { online, placed } = getState();
    if (!online) return outbox.flush();
    const time = Date.now();
    return send(placed ? [{ ...placed, accuracy: 0, time }] : sampler.repeat(time));
  }

  async function start() {
    prepareUrgentNotifications();
    if (getState().placed) await stopLocating();
    else await startLocating({ onReadings: report, onLost: sampler.forget });
    setState(({ heardAt }) => ({ heardAt: heardAt ?? Date.now() }));
    armSilenceAlarm();
    beat();
  }

  async function stop() {
    await save({ online: false, heardAt: null });
    sampler.forget();
    disarmSilenceAlarm();
    announceOffers([]);
    await stopLocating();
  }

  async function goOffline() {
    await stop();
    await outbox.add({ kind: 'offline' });
    outbox.flush();
  }

  /** Resolves to false, and stays offline, when the position cannot be had. */
  async function goOnline(placed = getState().placed) {
    if (!placed && !(await mayLocate().catch(() => false))) return false;
    await save({ online: true, placed, ...(placed && { car: placed }) });
    try {
      await start();
      return true;
    } catch {
      await goOffline();
      return false;
    }
  }

  return {
    report,
    goOnline,
    goOffline,
    flush: outbox.flush,

    /** At launch and on each return to the app. False when location was withdrawn meanwhile. */
    async resume() {
      if (closed) return true;
      // The task brings no position while the driver is offline, so this also retries the queue.
      heartbeat ??= setInterval(beat, FIX_INTERVAL);
      outbox.flush();
      if (!getState().online || (await goOnline())) return true;
      await goOffline();
      return false;
    },

    /** Puts the car at a point, pointing the way that it went. */
    async place({ lat, lng }) {
      const { car, online } = getState();
      const placed = { lat, lng, heading: car ? bearingBetween(car, { lat, lng }) : 0 };
      await (online ? goOnline(placed) : save({ placed, car: placed }));
    },

    /** Resolves once the tap is saved, without waiting for the server. */
    async tap(trip, step) {
      const at = stampTap(Date.now());
      if (step.status === 'in_progress') save({ ride: { ...trip, unsent: false } });
      await outbox.add({ kind: 'tap', tripId: trip.id, ...step, at });
      outbox.flush();
    },

    dismissRefusal: (refusal) =>
      save({ refusals: getState().refusals.filter((other) => other !== refusal) }),

    /** Positions are not left behind, unless unsent taps need them when this account returns. */
    async close() {
      closed = true;
      clearInterval(heartbeat);
      if (getState().online) await goOffline();
      await outbox.flush();
      await outbox.close((left) => left.some(isTap));
      await AsyncStorage.removeItem(savedKey);
      setState(NO_DUTY);
    },
  };
}
