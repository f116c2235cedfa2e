/** Opens a pool of PostgreSQL connections. */
import { userInfo } from 'node:os';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import type { Tables } from './tables';

/** A pool, or a transaction on one. */
export type Database = Kysely<Tables>;

const CONNECT_TIMEOUT_MS = 4000;

export function connect(url: string): Database {
  // Like psql, use the system user's name. pg looks only at $USER, which containers leave unset.
  if (!new pg.Client(url).user) pg.defaults.user = userInfo().username;

  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  });
  // A lost connection fails its query and leaves the pool. Unheard, its event would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));

  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool, cursor: Cursor }) });
}
