/** The editors' tools, as the `places` command and the dev launcher call them. */
import type { Database } from '../../db/connection';
import { mappedReader } from './readers/mapped';
import { readMapping } from './readers/mapping';
import { npsReader } from './readers/nps';
import { editorReader, starterReader } from './readers/placeJson';
import { ridbReader } from './readers/ridb';
import type { Report } from './report';
import { runImport, type RunOptions } from './runImport';

export { exportPlaces, findPlaces, measureCoverage } from './editing/queries';
export { removePlaces, revertPlaces } from './editing/removal';
export type { Report } from './report';

export const FORMATS = { nps: npsReader, ridb: ridbReader };

export interface ImportOptions extends RunOptions {
  format?: keyof typeof FORMATS;
  /** The path of a mapping file. */
  mapping?: string;
}

/** Imports files or folders. With no format or mapping they hold an editor's Place records. */
export async function importPlaces(
  db: Database,
  paths: string[],
  { format, mapping, ...options }: ImportOptions = {},
): Promise<Report> {
  const builtIn = format ? FORMATS[format] : editorReader;
  const reader = mapping ? mappedReader(await readMapping(mapping)) : builtIn;
  return runImport(db, paths, reader, options);
}

/** Imports Place records at the lowest rank, so that any agency's data wins over them. */
export function importStarterPlaces(db: Database, paths: string[]): Promise<Report> {
  return runImport(db, paths, starterReader);
}
