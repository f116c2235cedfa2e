/** What editors look up: places by name, places in full, and coverage. */
import { ACTIVITY_CODES, LAND_TYPES, STATE_NAMES } from '@nearlands/contract';
import { sql } from 'kysely';
import type { Database } from '../../../db/connection';
import { readPlaceBatches } from '../../places/queries';
import { plainWords } from '../cleaning/text';
import { groupBy } from '../lists';
import { mergeIdentity } from '../publishing/merge';
import type { Identity } from '../records';
import { hasCorrections, loadEdits } from '../store/edits';
import { loadPlaces } from '../store/places';
import { loadHeadings } from '../store/sourceRecords';
import { removedReason } from './corrections';
import { requirePlaceIds } from './removal';

const EXPORT_BATCH_SIZE = 500;

export interface FoundPlace extends Identity {
  id: string;
  sources: string[];
  correctedFields: string[];
  removed: boolean;
}

export interface Coverage {
  published: number;
  withoutActivities: number;
  corrected: number;
  removed: number;
  byLandType: Map<string, number>;
  byState: Map<string, number>;
  byActivity: Map<string, number>;
}

/** Places, removed ones too, with every word of the text in any of their names. Closest first. */
export async function findPlaces(db: Database, text: string): Promise<FoundPlace[]> {
  const words = plainWords(text);
  const matches = (name = ''): boolean => {
    const plain = plainWords(name).join('');
    return words.length > 0 && words.every(word => plain.includes(word));
  };
  const edits = await loadEdits(db);
  const found: FoundPlace[] = [];
  for (const [id, records] of groupBy(await loadHeadings(db), heading => heading.placeId)) {
    const { fields = {}, removed = false } = edits.get(id) ?? {};
    if (!records.some(each => each.id === text || matches(each.name)) && !matches(fields.name)) {
      continue;
    }

    const sources = [...new Set(records.map(record => record.source))];
    const correctedFields = Object.keys(fields);
    found.push({ id, ...mergeIdentity(records, fields), sources, correctedFields, removed });
  }
  return found.sort((a, b) => a.name.length - b.name.length || (a.id < b.id ? -1 : 1));
}

/** One line of JSON for each of the places named, or for every place. */
export async function* exportPlaces(db: Database, ids: string[]): AsyncGenerator<string> {
  if (ids.length === 0) {
    const query = db.selectFrom('places').select(['id', sql<string>`body::text`.as('json')]);
    for await (const batch of readPlaceBatches(query, EXPORT_BATCH_SIZE)) {
      yield* batch.map(row => row.json);
    }
    return;
  }
  const placeIds = await requirePlaceIds(db, ids);
  const places = await loadPlaces(db, placeIds);
  const removed = placeIds.find(id => !places.has(id));
  if (removed) throw new Error(`${removed} is not published: ${removedReason(removed)}.`);
  yield* placeIds.map(id => JSON.stringify(places.get(id)));
}

export async function measureCoverage(db: Database): Promise<Coverage> {
  const countBy = async (term: string, keys: readonly string[]): Promise<Map<string, number>> => {
    const { rows } = await sql<{ key: string; count: number }>`
      select key, count(*)::integer as count
      from (select ${sql.raw(term)} as key from places) as keys group by key
    `.execute(db);
    const counts = new Map(keys.map(key => [key, 0]));
    for (const { key, count } of rows) counts.set(key, count);
    return counts;
  };
  const byLandType = await countBy('land_type', LAND_TYPES);
  const edits = [...(await loadEdits(db)).values()];
  return {
    published: [...byLandType.values()].reduce((sum, count) => sum + count),
    withoutActivities: (await countBy('cardinality(activities)::text', [])).get('0') ?? 0,
    corrected: edits.filter(edit => !edit.removed && hasCorrections(edit)).length,
    removed: edits.filter(edit => edit.removed).length,
    byLandType,
    byState: await countBy('state', Object.keys(STATE_NAMES).sort()),
    byActivity: await countBy('unnest(activities)', ACTIVITY_CODES),
  };
}
