/** A migrated database of a test's own. */
import { randomBytes } from 'node:crypto';
import { connect, type Database } from '../../backend/src/db/connection';
import { migrate } from '../../backend/src/db/migrate';
import { createDatabase, databaseUrl, dropDatabase } from '../../dev/database';

export interface TestDatabase {
  url: string;
  db: Database;
  drop: () => Promise<void>;
}

export async function createTestDatabase({ migrated = true } = {}): Promise<TestDatabase> {
  const name = `nearlands_test_${randomBytes(8).toString('hex')}`;
  await createDatabase(name);
  const url = databaseUrl(name);
  const db = connect(url);
  if (migrated) await migrate(db);
  return {
    url,
    db,
    async drop() {
      await db.destroy();
      await dropDatabase(name);
    },
  };
}
