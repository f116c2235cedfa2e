/** Brings a database up to date, or checks that it is. */
import { Migrator, sql } from 'kysely';
import type { Database } from './connection';
import { MIGRATIONS } from './migrations';

/** SQL_ASCII stores whatever bytes it is given, so it holds any text too. */
const ENCODINGS_FOR_ANY_TEXT = ['UTF8', 'SQL_ASCII'];

/** Returns the names of the migrations that it ran. */
export async function migrate(db: Database): Promise<string[]> {
  await assertHoldsAnyText(db);
  const { error, results = [] } = await migratorFor(db).migrateToLatest();
  if (error) throw error as Error;
  return results.map(result => result.migrationName);
}

export async function assertMigrated(db: Database): Promise<void> {
  const migrations = await migratorFor(db).getMigrations();
  if (migrations.some(migration => !migration.executedAt)) {
    throw new Error('The database is not migrated. Run `npm run backend:migrate` first.');
  }
}

function migratorFor(db: Database): Migrator {
  return new Migrator({ db, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
}

async function assertHoldsAnyText(db: Database): Promise<void> {
  const { encoding } = await db
    .selectNoFrom(sql<string>`current_setting('server_encoding')`.as('encoding'))
    .executeTakeFirstOrThrow();
  if (!ENCODINGS_FOR_ANY_TEXT.includes(encoding)) {
    throw new Error(`The database's encoding is ${encoding}. Create it with the UTF8 encoding.`);
  }
}
