/** The two indexes that a server keeps in memory, built from one reading of the places. */
import type { Database } from './db/connection';
import { leadsToPlace, type Lead } from './modules/geocode/locations';
import { buildSuggestIndex, type SuggestIndex } from './modules/geocode/suggestIndex';
import { readSummaries } from './modules/places/queries';
import { buildSearchIndex, type SearchIndex } from './modules/places/searchIndex';

export interface Indexes {
  search: SearchIndex;
  suggest: SuggestIndex;
}

export async function buildIndexes(db: Database, gazetteer: Lead[]): Promise<Indexes> {
  const places = await readSummaries(db);
  return {
    search: buildSearchIndex(places),
    suggest: await buildSuggestIndex(gazetteer.concat(places.flatMap(leadsToPlace))),
  };
}
