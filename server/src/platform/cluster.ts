import { type PostgresAdapter, createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { Server } from 'socket.io';
import { CONNECTION_LIMITS, SERVING_LIMITS, createPool } from './database/postgres';
import type { Log } from './log';

// By then every other process has sent at least one heartbeat.
const INTRODUCTIONS_MS = 6000;

/** A process that runs alone saves a trip to the database for every event. */
function keepEventsLocalWhen(adapter: PostgresAdapter, mayBeAlone: () => boolean): void {
  const broadcast = adapter.broadcast.bind(adapter);
  adapter.broadcast = async (packet, options) => {
    const local = mayBeAlone() && (await adapter.serverCount()) === 1;
    return broadcast(packet, local ? { ...options, flags: { local } } : options);
  };
}

/** Carries live events between all the server processes on one PostgreSQL. Resolves with the way to leave. */
export async function joinCluster(io: Server, databaseUrl: string, log: Log): Promise<() => Promise<void>> {
  // One connection keeps the events in order.
  const publisher = createPool(databaseUrl, log, { ...SERVING_LIMITS, max: 1 });
  let listener: pg.Client | undefined;
  let connectedAtMs = Infinity;
  let hasLeft = false;

  // The adapter never gives a lost connection back, so a real pool would run out after a few restarts.
  const connect = async (): Promise<unknown> => {
    if (hasLeft) return new Promise(() => undefined);
    const isReconnecting = listener !== undefined;
    // A connection lost during LISTEN is replaced twice, and two listeners would deliver each event twice.
    void listener?.removeAllListeners('end').end();
    connectedAtMs = Infinity;
    const client = new pg.Client({ connectionString: databaseUrl, ...CONNECTION_LIMITS });
    listener = client.on('error', () => (connectedAtMs = Infinity));
    await client.connect();
    connectedAtMs = performance.now();
    // Events may have been missed meanwhile, and an app catches up whenever it connects.
    if (isReconnecting) client.once('drain', () => io.sockets.sockets.forEach(({ conn }) => conn.close()));
    return Object.assign(client, { release: () => undefined });
  };

  const pool = { connect, query: publisher.query.bind(publisher) } as pg.Pool;
  io.adapter(createAdapter(pool, { errorHandler: (err) => log.warn({ err }, 'Could not pass on an event') }));
  const adapter = io.sockets.adapter as PostgresAdapter;
  keepEventsLocalWhen(adapter, () => performance.now() - connectedAtMs > INTRODUCTIONS_MS);
  await new Promise((listening) =>
    listener?.once('drain', () => listening(null)).once('end', () => listening(null)),
  );

  return async () => {
    if (hasLeft) return;
    hasLeft = true;
    adapter.close();
    await listener?.end();
    // Queued behind the goodbye that closing has just sent.
    await publisher.query('select').catch(() => undefined);
    await publisher.end();
  };
}
