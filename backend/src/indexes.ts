/** What a server keeps in memory: the towns, and two indexes from one reading of the places. */
import type { Database } from './db/connection';
import { Directory } from './modules/geocode/directory';
import { readGazetteer } from './modules/geocode/gazetteer';
import { filePlace } from './modules/geocode/placeNames';
import { readSummaries } from './modules/places/queries';
import { SearchIndex } from './modules/places/searchIndex';

export function indexTowns(): Directory {
  const towns = new Directory();
  for (const { location, keys, size } of readGazetteer()) towns.add(location, keys, size);
  return towns;
}

export async function indexPlaces(
  db: Database,
): Promise<{ search: SearchIndex; names: Directory }> {
  const search = new SearchIndex();
  const names = new Directory();
  for await (const batch of readSummaries(db)) {
    for (const place of batch) {
      search.add(place);
      filePlace(names, place);
    }
  }
  search.finish();
  return { search, names };
}
