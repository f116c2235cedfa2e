/** The cache's index of sizes and times, which keeps it to its byte budget and its 7 days. */
import { z } from 'zod';
import { DAY_MS } from '../config';
import type { KeyValueStore } from '../types/services';
import { createRecordStore } from './recordStore';

const MAX_AGE_MS = 7 * DAY_MS;
/** Leaves room under 20 MB for the keys and the index. */
const BUDGET_BYTES = 18_000_000;
/** Charging each record at least this much caps their number, and so the index's size. */
const MIN_CHARGE_BYTES = 4_000;
const INDEX_ID = 'all';

const indexSchema = z.array(z.tuple([z.string(), z.number(), z.number()]));

type Line = [key: string, bytes: number, savedAt: number];

export interface CacheLedger {
  /** When each record that is still fresh was saved, oldest first. */
  freshTimes: () => Map<string, number>;
  /** Writes the records as the newest, in their order, and drops what no longer fits. */
  add: (records: [key: string, text: string][]) => Promise<void>;
  drop: (keys: string[]) => Promise<void>;
  /** False when there was nothing to drop. */
  dropHalf: () => Promise<boolean>;
}

/** Records under `keptLast` keys are dropped only after all others. Calls must not overlap. */
export async function openCacheLedger(
  storage: KeyValueStore,
  keptLast: () => string[],
): Promise<CacheLedger> {
  const index = createRecordStore<Line[]>(storage, 'index', indexSchema);
  const { values, unreadableIds } = await index.read([INDEX_ID]);
  // Without the index nothing would ever find or drop the records.
  if (unreadableIds.length > 0) await storage.clear();
  let lines = values[0] ?? [];

  function keysToDrop(candidates: Line[], budgetBytes: number): string[] {
    const kept = new Set(keptLast());
    const inDropOrder = [
      ...candidates.filter(line => !isFresh(line)),
      ...candidates.filter(line => isFresh(line) && !kept.has(line[0])),
      ...candidates.filter(line => isFresh(line) && kept.has(line[0])),
    ];
    let excessBytes = totalBytes(candidates) - budgetBytes;
    const keys: string[] = [];
    for (const line of inDropOrder) {
      if (excessBytes <= 0 && isFresh(line)) break;
      keys.push(line[0]);
      excessBytes -= line[1];
    }
    return keys;
  }

  // Removal comes first: a line without its record is a miss, a record without a line is a leak.
  async function commit(
    candidates: Line[],
    dropped: string[],
    added: [string, string][] = [],
  ): Promise<void> {
    if (dropped.length > 0) await storage.removeMany(dropped);
    lines = without(lines, dropped);
    const next = without(candidates, dropped);
    await storage.setMany({
      ...Object.fromEntries(without(added, dropped)),
      [index.keyOf(INDEX_ID)]: index.textOf(next),
    });
    lines = next;
  }

  return {
    freshTimes: () => new Map(lines.filter(isFresh).map(([key, , savedAt]) => [key, savedAt])),

    add(records) {
      const encoder = new TextEncoder();
      const newest = records.map(([key, text]): Line => [
        key,
        Math.max(MIN_CHARGE_BYTES, encoder.encode(text).length),
        Date.now(),
      ]);
      const candidates = [
        ...without(
          lines,
          records.map(([key]) => key),
        ),
        ...newest,
      ];
      return commit(candidates, keysToDrop(candidates, BUDGET_BYTES), records);
    },

    drop: keys => commit(lines, keys),

    async dropHalf() {
      const dropped = keysToDrop(lines, totalBytes(lines) / 2);
      // The disk may be full, so the stored index catches up at the next write.
      await storage.removeMany(dropped);
      lines = without(lines, dropped);
      return dropped.length > 0;
    },
  };
}

function isFresh([, , savedAt]: Line): boolean {
  return Math.abs(Date.now() - savedAt) <= MAX_AGE_MS;
}

function totalBytes(lines: Line[]): number {
  return lines.reduce((sum, [, bytes]) => sum + bytes, 0);
}

function without<Row extends [string, ...unknown[]]>(rows: Row[], keys: string[]): Row[] {
  const gone = new Set(keys);
  return rows.filter(row => !gone.has(row[0]));
}
