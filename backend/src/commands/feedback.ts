/** `npm run feedback`: the publisher's inbox. */
import { pipeline } from 'node:stream/promises';
import { FEEDBACK_CATEGORIES, feedbackReceiptSchema } from '@nearlands/contract';
import { Command, InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';
import { markDone, readInbox, type InboxFilter } from '../modules/feedback/inbox';
import {
  asCsv,
  asJson,
  asListing,
  itemCount,
  type InboxFormat,
} from '../modules/feedback/inboxFormats';
import { runCommand, withDatabase } from './runCommand';

const EXPORT_FORMATS = { csv: asCsv, json: asJson };

function print(filter: InboxFilter, format: InboxFormat): Promise<void> {
  return withDatabase(db =>
    pipeline(format(readInbox(db, filter)), process.stdout, { end: false }),
  );
}

function parseDay(text: string): string {
  if (z.iso.date().safeParse(text).success) return text;
  throw new InvalidArgumentError('Write a day as YYYY-MM-DD.');
}

function collectId(text: string, ids: string[] = []): string[] {
  if (!feedbackReceiptSchema.safeParse({ id: text }).success) {
    throw new InvalidArgumentError('Give a whole id, as `list` shows it.');
  }
  ids.push(text);
  return ids;
}

const program = new Command('feedback').description('Read what visitors have sent.');

program
  .command('list')
  .description('Show the open items, oldest first.')
  .addOption(new Option('--category <category>', 'only this kind').choices(FEEDBACK_CATEGORIES))
  .option('--place <place>', 'only about this place: its id, or part of its name')
  .option('--since <day>', 'received on or after this day (YYYY-MM-DD, UTC)', parseDay)
  .option('--until <day>', 'received on or before this day', parseDay)
  .option('--all', 'show the items that are done too')
  .action(({ all, ...filter }: InboxFilter & { all?: true }) =>
    print({ ...filter, onlyOpen: !all }, asListing),
  );

program
  .command('done')
  .description('Take items off the list. They stay in exports.')
  .argument('<id...>', 'the ids that `list` shows', collectId)
  .action(async (ids: string[]) => {
    const count = await withDatabase(db => markDone(db, ids));
    console.log(`${itemCount(count)} marked done.`);
  });

program
  .command('export')
  .description('Print every item, open or done, oldest first.')
  .addOption(
    new Option('--format <format>', 'for a spreadsheet or a program')
      .choices(Object.keys(EXPORT_FORMATS))
      .default('csv'),
  )
  .action(({ format }: { format: keyof typeof EXPORT_FORMATS }) =>
    print({}, EXPORT_FORMATS[format]),
  );

await runCommand(program);
