/** Opens a pool of PostgreSQL connections. */
import { userInfo } from 'node:os';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Tables } from './tables';

/** A pool, or a transaction on one. */
export type Database = Kysely<Tables>;

const CONNECT_TIMEOUT_MS = 4000;

/** With `answerWithinMs`, both ends give up on a query that takes longer. */
export function connect(url: string, answerWithinMs?: number): Database {
  // Like psql, use the system user's name. pg looks only at $USER, which containers leave unset.
  if (!new pg.Client(url).user) pg.defaults.user = userInfo().username;

  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    statement_timeout: answerWithinMs,
    keepAlive: true,
  });
  // A lost connection fails its query and leaves the pool. Unheard, its event would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  if (answerWithinMs) dropSilentConnections(pool, answerWithinMs);

  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

/** pg's own query_timeout would hand the stuck connection to the next query. */
function dropSilentConnections(pool: pg.Pool, limitMs: number): void {
  const timers = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  pool.on('acquire', client => {
    const timer = setTimeout(() => void client.end(), limitMs);
    timers.set(client, timer);
  });
  pool.on('release', (_error, client) => clearTimeout(timers.get(client)));
}
