/** What an import did, and what it wants an editor to look at. */

/** Something said about one record; `where` gives its file and row. */
export interface Remark {
  where: string;
  id?: string;
  name: string;
  reason: string;
}

export interface Report {
  added: number;
  changed: number;
  unchanged: number;
  /** Places that the files did not name, whose nearby places changed. */
  neighborsUpdated: number;
  /** New records that turned out to describe the same place as another. */
  matched: number;
  skipped: Remark[];
  /** Published places that their source no longer lists. */
  missing: { id: string; name: string }[];
  unmappedWords: Map<string, number>;
  linksLeftOut: number;
  notes: string[];
}

export function emptyReport(): Report {
  return {
    added: 0,
    changed: 0,
    unchanged: 0,
    neighborsUpdated: 0,
    matched: 0,
    skipped: [],
    missing: [],
    unmappedWords: new Map(),
    linksLeftOut: 0,
    notes: [],
  };
}

export type OnProgress = (step: string, done: number, total?: number) => void;
