/** Reads the published places. */
import type { ActivityCode, Place } from '@nearlands/contract';
import { sql } from 'kysely';
import type { Database } from '../../db/connection';

/** What the indexes need of a place. */
export type PlaceSummary = Pick<Place, 'id' | 'name' | 'landType' | 'state' | 'lat' | 'lng'> & {
  activities: ActivityCode[];
};

const SUMMARIES_PER_QUERY = 5000;

export async function readRevision(db: Database): Promise<string> {
  const row = await db.selectFrom('places_revision').selectAll().executeTakeFirstOrThrow();
  return row.revision;
}

/** In batches, between which the server goes on answering requests. */
export async function* readSummaries(db: Database): AsyncGenerator<PlaceSummary[]> {
  let lastId: string | undefined = '';
  while (lastId !== undefined) {
    const batch: PlaceSummary[] = await db
      .selectFrom('places')
      .select(['id', 'name', 'land_type as landType', 'state', 'lat', 'lng'])
      .select(sql<ActivityCode[]>`to_json(activities)`.as('activities'))
      .where('id', '>', lastId)
      .orderBy('id')
      .limit(SUMMARIES_PER_QUERY)
      .execute();
    yield batch;
    lastId = batch[SUMMARIES_PER_QUERY - 1]?.id;
  }
}

/** The stored JSON of each place that is still published, in the order of the ids. */
export async function readBodies(db: Database, ids: string[]): Promise<string[]> {
  const { rows } = await sql<{ id: string; body: string }>`
    select id, body::text from places where id = any(${ids})
  `.execute(db);
  const bodies = new Map(rows.map(row => [row.id, row.body]));
  return ids.flatMap(id => bodies.get(id) ?? []);
}

export async function readPublishedIds(db: Database, ids: string[]): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from places where id = any(${ids})
  `.execute(db);
  return rows.map(row => row.id);
}
