import { Socket } from 'node:net';
import pg from 'pg';
import { SECOND } from '#rules/time.js';

// A connection whose far end has vanished, as in a failover, reports nothing for many minutes.

const SILENCE = 3 * SECOND;
const PROBE_TIMEOUT = 3 * SECOND;

/** Asks over a new connection whether the server is still at work on that connection's query. */
async function isAtWork(connectionString, processId) {
  const probe = new pg.Client({
    connectionString,
    connectionTimeoutMillis: PROBE_TIMEOUT,
    query_timeout: PROBE_TIMEOUT,
  });
  probe.on('error', () => {});
  try {
    await probe.connect();
    const { rowCount } = await probe.query(
      `select from pg_stat_activity where pid = $1 and (state_change > now() - interval '1 second'
        or state = 'active' and wait_event_type is distinct from 'Client')`,
      [processId],
    );
    return rowCount > 0;
  } catch {
    return false;
  } finally {
    probe.end();
  }
}

/** Emits `silent` when it waits for an answer that will not come. A slow query is left to run. */
class WatchedClient extends pg.Client {
  #watch = null;
  #connectionString;
  heardAt = performance.now();

  constructor(config) {
    const socket = new Socket();
    super({ ...config, stream: () => socket });
    this.socket = socket;
    this.#connectionString = config.connectionString;
    for (const event of ['drain', 'end']) this.on(event, () => this.#rest());
    // A dropped connection fails its query. Unheard, it would also end the process.
    this.on('error', () => {});
  }

  query(...args) {
    if (!this.socket.destroyed) this.#watch ??= setTimeout(() => this.#check(), SILENCE).unref();
    return super.query(...args);
  }

  #rest() {
    clearTimeout(this.#watch);
    this.#watch = null;
    this.heardAt = performance.now();
  }

  async #check() {
    const [watch, { bytesRead }, since] = [this.#watch, this.socket, performance.now() - SILENCE];
    const atWork = await isAtWork(this.#connectionString, this.processID);
    if (this.#watch !== watch) return;
    if (atWork || this.socket.bytesRead > bytesRead) watch.refresh();
    else this.emit('silent', since);
  }
}

/** A pool that drops the connections that have died, whoever holds them. */
export class Pool extends pg.Pool {
  #clients = new Set();

  constructor(config) {
    super({ ...config, Client: WatchedClient });
    this.on('connect', (client) => {
      this.#clients.add(client);
      client.on('end', () => this.#clients.delete(client));
      client.on('silent', (since) => this.#dropSilent(client, since));
    });
  }

  /** Those not heard from since are likely dead too, and would each cost a wait to find out. */
  #dropSilent(silent, since) {
    for (const client of this.#clients) {
      if (client === silent || client.heardAt < since)
        client.socket.destroy(new Error('The database went silent'));
    }
  }

  /** Neither the socket adapter, nor Drizzle when its `begin` fails, gives a broken connection back. */
  connect(callback) {
    if (callback) return super.connect(callback);
    return super.connect().then((client) => {
      const giveBack = client.release;
      let released = false;
      const release = (error) => {
        client.off('error', release);
        if (!released) giveBack(error);
        released = true;
      };
      return Object.assign(client.once('error', release), { release });
    });
  }
}
