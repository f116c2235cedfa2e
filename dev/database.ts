/** Makes and drops databases for development and tests, on the developer's own PostgreSQL. */
import { userInfo } from 'node:os';
import pg from 'pg';

/** DATABASE_URL, or the local server. The user is named because pg relies on $USER being set. */
export function serverUrl(): string {
  return (
    process.env.DATABASE_URL ||
    `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/postgres`
  );
}

/** The address of another database on the same server. */
export function databaseUrl(name: string): string {
  const url = new URL(serverUrl());
  url.pathname = `/${name}`;
  return url.href;
}

export async function databaseExists(name: string): Promise<boolean> {
  const { rowCount } = await askServer('select from pg_database where datname = $1', [name]);
  return rowCount === 1;
}

export async function createDatabase(name: string): Promise<void> {
  await askServer(
    `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
  );
}

/** Ends the database's connections first. A database that is not there is no error. */
export async function dropDatabase(name: string): Promise<void> {
  await askServer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}

/** Like `createdb`, it connects to `postgres`: the database in DATABASE_URL need not exist yet. */
async function askServer(statement: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: databaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}
