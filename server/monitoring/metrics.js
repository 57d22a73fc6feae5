import { and, count, gt, isNotNull, isNull, lt, sql } from 'drizzle-orm';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import { ALERT_KINDS } from '#rules/alerts.js';
import { after, DAY, SECOND } from '#rules/time.js';
import { alertIsOpen, alerts } from '../alerts/tables.js';
import { jobs } from '../jobs/tables.js';
import { tripIsOpen } from '../trips/open.js';
import { wasOnTime } from '../trips/punctuality.js';
import { trips } from '../trips/tables.js';

const pickups = ({ db, clock }, condition) =>
  db.$count(
    trips,
    and(
      gt(trips.endedAt, after(clock.now(), -DAY)),
      isNotNull(trips.scheduledFor),
      isNotNull(trips.arrivedAt),
      condition,
    ),
  );

/** Read from the database at each scrape, so every instance gives the same. Each sets its `gauge`. */
const GAUGES = {
  oldest_job_age_seconds: {
    help: 'How long the job that is most overdue, or has failed for longest, has waited',
    async read({ db, clock }, gauge) {
      const since = sql`min(least(${jobs.runAt}, ${jobs.failingSince}))`.mapWith(jobs.runAt);
      const [oldest] = await db.select({ since }).from(jobs);
      gauge.set(Math.max(0, (clock.now() - (oldest.since ?? Infinity)) / SECOND));
    },
  },
  open_alerts: {
    help: 'Alerts that wait for an operator',
    labelNames: ['kind'],
    async read({ db }, gauge) {
      const open = await db
        .select({ kind: alerts.kind, total: count() })
        .from(alerts)
        .where(alertIsOpen)
        .groupBy(alerts.kind);
      for (const kind of Object.keys(ALERT_KINDS)) gauge.set({ kind }, 0);
      for (const { kind, total } of open) gauge.set({ kind }, total);
    },
  },
  trips_without_driver: {
    help: 'Trips due within 24 hours that no driver has confirmed',
    async read({ db, clock }, gauge) {
      const isDue = lt(trips.pickupAt, after(clock.now(), DAY));
      gauge.set(await db.$count(trips, and(tripIsOpen, isNull(trips.driverId), isDue)));
    },
  },
  pickups: {
    help: 'Scheduled pickups among the trips that ended in the last 24 hours',
    read: async (service, gauge) => gauge.set(await pickups(service)),
  },
  pickups_on_time: {
    help: 'Those of them that were at most 5 minutes late',
    read: async (service, gauge) => gauge.set(await pickups(service, wasOnTime)),
  },
};

/** Prometheus metrics: the process and its event loop, calls, the app's crashes and the day's work. */
export function createMetrics(service) {
  const registry = new Registry();
  const named = (name, rest) => ({ name: `mountain_ride_${name}`, registers: [registry], ...rest });
  collectDefaultMetrics({ register: registry });
  for (const [name, { read, ...description }] of Object.entries(GAUGES)) {
    // With the database down, the other metrics matter all the more.
    const collect = () => read(service, gauge).catch(() => gauge.set(NaN));
    const gauge = new Gauge(named(name, { ...description, collect }));
  }
  return {
    registry,
    calls: new Histogram(
      named('http_request_duration_seconds', {
        help: 'Calls and their times',
        labelNames: ['method', 'route', 'status'],
      }),
    ),
    crashes: new Counter(
      named('app_crashes_total', {
        help: 'Crashes that the app reported',
        labelNames: ['platform'],
      }),
    ),
  };
}
