/** One import from start to finish: read, store, match and publish, in one transaction. */
import type { Database } from '../../db/connection';
import { removedReason } from './editing/corrections';
import { listFiles } from './files/listFiles';
import { inBatches, uniqueBy } from './lists';
import { joinDoubles } from './matching/joinDoubles';
import { publish } from './publishing/publish';
import type { ReadContext, Reader } from './readers/reader';
import { assertFitsOnPhone, RANK, type Heading, type ReadRecord } from './records';
import { emptyReport, type OnProgress, type Report } from './report';
import { loadEdits } from './store/edits';
import {
  demoteRecords,
  lastArrival,
  loadHeadings,
  recordKey,
  saveRecords,
} from './store/sourceRecords';
import { changePlaces } from './store/transaction';

export interface RunOptions {
  dryRun?: boolean;
  onProgress?: OnProgress;
  /** Called when another import or edit has to finish first. */
  onWait?: () => void;
}

interface Intake {
  /** The file and row of each record read, by its key. */
  seen: Map<string, string>;
  /** The sources whose places the files list, and the keys of records that they only add to. */
  sources: Set<string>;
  unlisted: Set<string>;
  /** The keys of the records that are new or differ. */
  fresh: Set<string>;
  /** The places that the files speak of, and those that must be merged again. */
  named: Set<string>;
  due: Set<string>;
}

export async function runImport(
  db: Database,
  paths: readonly string[],
  reader: Reader,
  options: RunOptions = {},
): Promise<Report> {
  const report = emptyReport();
  const files = await listFiles(paths, reader.extensions, report);

  return changePlaces(db, options, async trx => {
    const earlier = await lastArrival(trx);
    const intake = await takeIn(files, reader, { trx, report }, options.onProgress);
    const { seen, fresh, named, due } = intake;

    const headings = await loadHeadings(trx, seen.size > 0 ? undefined : [...due]);
    const isFresh = (heading: Heading): boolean => fresh.has(recordKey(heading));
    const isNew = (heading: Heading): boolean => heading.arrival > earlier;
    if (fresh.size > 0) {
      const keptIds = await joinDoubles(trx, headings, { isFresh, isNew }, report);
      for (const [givenUp, kept] of keptIds) {
        due.add(givenUp).add(kept);
        if (named.delete(givenUp)) named.add(kept);
      }
    }

    const edits = await loadEdits(trx);
    const isRemoved = (placeId: string): boolean => edits.get(placeId)?.removed ?? false;
    for (const heading of headings) {
      const { placeId, name } = heading;
      const where = seen.get(recordKey(heading));
      if (!where) continue;
      if (isRemoved(placeId)) report.skipped.push({ where, name, reason: removedReason(placeId) });
      else named.add(placeId);
      if (isFresh(heading)) due.add(placeId);
    }
    if (reader.listsWholeSource) {
      const missing = await settleAbsentRecords(trx, headings, intake);
      report.missing = missing.filter(place => !isRemoved(place.id));
    }

    const { added, changed } = await publish(trx, due, headings, options.onProgress);
    report.added = added.length;
    report.changed = changed.filter(id => named.has(id)).length;
    report.unchanged = named.size - report.added - report.changed;
    report.neighborsUpdated = changed.length - report.changed;
    return report;
  });
}

/** Stores the records a batch at a time, so that a large file is never held whole. */
async function takeIn(
  files: string[],
  reader: Reader,
  context: ReadContext,
  onProgress?: OnProgress,
): Promise<Intake> {
  const intake: Intake = {
    seen: new Map(),
    sources: new Set(),
    unlisted: new Set(),
    fresh: new Set(),
    named: new Set(),
    due: new Set(),
  };
  let done = 0;
  for await (const batch of inBatches(reader.read(files, context))) {
    const records: ReadRecord[] = [];
    for (const item of batch) {
      if ('placeId' in item) {
        intake.named.add(item.placeId);
        if (item.changed) intake.due.add(item.placeId);
        continue;
      }
      const { where, content } = item;
      assertFitsOnPhone(content, where);
      const first = intake.seen.get(recordKey(item));
      if (first) {
        context.report.skipped.push({ where, name: content.name, reason: `it repeats ${first}` });
        continue;
      }
      intake.seen.set(recordKey(item), where);
      if (item.unlisted) intake.unlisted.add(recordKey(item));
      else intake.sources.add(item.source);
      records.push(item);
    }
    for (const record of await saveRecords(context.trx, records)) {
      intake.fresh.add(recordKey(record));
    }
    onProgress?.('Reading', (done += batch.length));
  }
  return intake;
}

/**
 * A record that the files no longer hold was either replaced, when its place came under a new key,
 * or is missing. The first kind gives way, and the second is returned and stays published.
 */
async function settleAbsentRecords(
  trx: Database,
  headings: Heading[],
  { seen, sources, unlisted, due }: Intake,
): Promise<Report['missing']> {
  const listing = ({ source, placeId }: Heading): string => `${source} ${placeId}`;
  const wasSeen = (heading: Heading): boolean =>
    seen.has(recordKey(heading)) && !unlisted.has(recordKey(heading));

  const absent = headings.filter(
    each => sources.has(each.source) && each.rank !== RANK.superseded && !wasSeen(each),
  );

  if (absent.length === 0) return [];

  const listed = new Set(headings.filter(wasSeen).map(listing));
  const replaced = absent.filter(heading => listed.has(listing(heading)));
  await demoteRecords(trx, replaced);
  for (const heading of replaced) {
    heading.rank = RANK.superseded;
    due.add(heading.placeId);
  }
  const missing = absent.filter(heading => !listed.has(listing(heading)));
  return uniqueBy(missing, each => each.placeId)
    .sort((a, b) => a.arrival - b.arrival)
    .map(({ placeId, name }) => ({ id: placeId, name }));
}
