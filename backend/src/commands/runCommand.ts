/** What every command shares: opening the database, and failing with one clear line. */
import type { Command } from 'commander';
import { connect, type Database } from '../db/connection';
import { explainConnectionFailure } from '../db/failures';
import { assertMigrated } from '../db/migrate';
import { readDatabaseUrl } from '../settings';
import { terminalText } from './terminalText';

/** Runs the program. Whatever its action throws becomes one line and exit code 1. */
export async function runCommand(program: Command): Promise<void> {
  for (const command of [program, ...program.commands]) {
    command.configureOutput({ outputError: printFailure });
  }
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    // The reader, such as `head`, has all that it wants.
    if (error.code === 'EPIPE') process.exit();
    printFailure(`Could not write the output: ${error.message}`);
    process.exit(1);
  });

  try {
    await program.parseAsync();
  } catch (error) {
    const advice = explainConnectionFailure(error, process.env.DATABASE_URL ?? '');
    printFailure(advice ?? (error instanceof Error ? error.message : String(error)));
    process.exitCode = 1;
  }
}

/** Opens the migrated database at DATABASE_URL for as long as the work takes. */
export async function withDatabase<Result>(
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const db = connect(readDatabaseUrl(process.env));
  try {
    await assertMigrated(db);
    return await work(db);
  } finally {
    await db.destroy();
  }
}

function printFailure(message: string): void {
  console.error(terminalText(message.trim().replaceAll('\n', ' ')));
}
