/** What the import asks of each file format. */
import type { Database } from '../../../db/connection';
import type { ReadRecord } from '../records';
import type { Report } from '../report';

export interface ReadContext {
  trx: Database;
  report: Report;
}

/** An editor's record for a place that exists. Its changes, if any, are already stored. */
export interface Correction {
  placeId: string;
  changed: boolean;
}

export interface Reader {
  /** The files to take from a folder. */
  extensions: string[];
  /** Whether the files list all of a source's places, so that an absent one is worth reporting. */
  listsWholeSource: boolean;
  read: (files: string[], context: ReadContext) => AsyncIterable<ReadRecord | Correction>;
}
