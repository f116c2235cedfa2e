/** Gets the dev database ready: created, migrated, and filled with the starter places if it has none. */
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { connect, type Database } from '../backend/src/db/connection';
import { explainConnectionFailure } from '../backend/src/db/failures';
import { migrate } from '../backend/src/db/migrate';
import { importStarterPlaces } from '../backend/src/modules/imports';
import { readDatabaseUrl } from '../backend/src/settings';
import { createDatabase, databaseExists, databaseUrl, serverUrl } from './database';

const INSUFFICIENT_PRIVILEGE = '42501';

/** Returns the database's address. An error's message is one line that says what to do. */
export async function prepareDatabase(name: string): Promise<string> {
  const server = readDatabaseUrl({ DATABASE_URL: serverUrl() });
  const url = databaseUrl(name);
  const db = connect(url);
  try {
    if (!(await databaseExists(name))) await createDatabase(name).catch(explainMissingRight);
    await migrate(db);
    // An import is one transaction, so a fill that was cut short leaves no place and is done again.
    const anyPlace = await db.selectFrom('places').select('id').limit(1).executeTakeFirst();
    if (!anyPlace) await fillWithStarterPlaces(db);
    return url;
  } catch (error) {
    const advice = explainConnectionFailure(error, server);
    throw advice ? new Error(advice) : error;
  } finally {
    await db.destroy();
  }
}

export async function fillWithStarterPlaces(db: Database): Promise<void> {
  await importStarterPlaces(db, [fileURLToPath(new URL('starter', import.meta.url))]);
}

function explainMissingRight(error: unknown): never {
  if (!(error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE)) throw error;
  const { user } = new pg.Client(serverUrl());
  throw new Error(
    `The role "${user}" may not create databases. Have a superuser run \`ALTER ROLE "${user}" CREATEDB\`, or name another role in DATABASE_URL.`,
  );
}
