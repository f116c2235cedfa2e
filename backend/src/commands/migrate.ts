/** Brings the database at DATABASE_URL up to date. */
import { Command } from 'commander';
import { connect } from '../db/connection';
import { migrate } from '../db/migrate';
import { readDatabaseUrl } from '../settings';
import { runCommand } from './runCommand';

async function migrateDatabase(): Promise<void> {
  const db = connect(readDatabaseUrl(process.env));
  const names = await migrate(db).finally(() => db.destroy());
  console.log(names.length > 0 ? `Ran ${names.join(', ')}.` : 'The database is up to date.');
}

await runCommand(
  new Command('migrate')
    .description('Bring the database at DATABASE_URL up to date.')
    .action(migrateDatabase),
);
