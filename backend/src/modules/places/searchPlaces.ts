/** One page of a search: the index gives the ids, and PostgreSQL the places. */
import { PAGE_SIZE, type SearchQuery } from '@nearlands/contract';
import type { Database } from '../../db/connection';
import { readBodies } from './queries';
import type { SearchIndex } from './searchIndex';

export interface FoundPage {
  /** Each place's stored JSON. */
  bodies: string[];
  total: number;
  nextOffset: number | null;
}

/** A place removed since the index was built has no row, so its page is one short till the next. */
export async function searchPlaces(
  db: Database,
  index: SearchIndex,
  query: SearchQuery,
): Promise<FoundPage> {
  const end = query.offset + PAGE_SIZE;
  const { ids, total } = index.find(query, end);
  const pageIds = ids.slice(query.offset);
  const bodies = await readBodies(db, pageIds);
  return {
    bodies,
    total: total - (pageIds.length - bodies.length),
    nextOffset: end < total ? end : null,
  };
}
