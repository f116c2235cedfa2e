/** The editors' command: imports, finds, exports, removes and counts places. */
import { once } from 'node:events';
import { Command, Option } from 'commander';
import {
  exportPlaces,
  findPlaces,
  FORMATS,
  importPlaces,
  measureCoverage,
  removePlaces,
  revertPlaces,
  type ImportOptions,
} from '../modules/imports';
import { coverageLines, foundLines, outcomeLines, reportLines } from '../modules/imports/output';
import type { OnProgress } from '../modules/imports/report';
import { runCommand, withDatabase } from './runCommand';
import { terminalText } from './terminalText';

const PROGRESS_INTERVAL_MS = 2000;

const program = new Command('places').description('Keep the database of places at DATABASE_URL.');

program
  .command('import')
  .description(
    'load files or folders, all or nothing; Place records unless an option says otherwise',
  )
  .argument('<path...>', 'files, or folders of them')
  .addOption(
    new Option('--format <format>', 'National Park Service API pages, or the Recreation.gov export')
      .choices(Object.keys(FORMATS))
      .conflicts('mapping'),
  )
  .option('--mapping <file>', "a JSON file that describes a state's or city's CSV or GeoJSON")
  .option('--dry-run', 'report what would happen, and save nothing')
  .action(async (paths: string[], options: ImportOptions) => {
    const report = await withDatabase(db =>
      importPlaces(db, paths, { ...options, onWait, onProgress: progressPrinter() }),
    );
    await print(reportLines(report, options.dryRun ?? false));
  });

program
  .command('find')
  .description('list the places that have these words in their name, with their ids')
  .argument('<name...>')
  .action(async (words: string[]) => {
    const name = words.join(' ');
    const found = await withDatabase(db => findPlaces(db, name));
    await print(found.length > 0 ? foundLines(found) : [`No place has "${name}" in its name.`]);
  });

program
  .command('export')
  .description('print places as JSON Lines, to correct and import again')
  .argument('[id...]', 'every place when none is given')
  .action((ids: string[]) => withDatabase(db => print(exportPlaces(db, ids))));

program
  .command('remove')
  .description('take places out of the app, whatever later imports say')
  .argument('<id...>')
  .action(async (ids: string[]) => {
    await print(outcomeLines(await withDatabase(db => removePlaces(db, ids, onWait))));
  });

program
  .command('revert')
  .description("bring back a removed place, or drop the editors' corrections to a published one")
  .argument('<id...>')
  .action(async (ids: string[]) => {
    await print(outcomeLines(await withDatabase(db => revertPlaces(db, ids, onWait))));
  });

program
  .command('stats')
  .description('count the places by land type, state and activity')
  .action(async () => print(coverageLines(await withDatabase(measureCoverage))));

await runCommand(program);

async function print(lines: Iterable<string> | AsyncIterable<string>): Promise<void> {
  for await (const line of lines) {
    if (!process.stdout.write(`${terminalText(line)}\n`)) await once(process.stdout, 'drain');
  }
}

function onWait(): void {
  console.error('Waiting for another import or edit to finish.');
}

function progressPrinter(): OnProgress {
  let last = { step: '', at: 0 };
  return (step, done, total) => {
    if (step === last.step && done !== total && Date.now() - last.at < PROGRESS_INTERVAL_MS) return;
    last = { step, at: Date.now() };
    console.error(total ? `${step}: ${done} of ${total}` : `${step}: ${done} so far`);
  };
}
