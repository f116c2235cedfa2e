/** Reads the published places. */
import type { ActivityCode, Place } from '@nearlands/contract';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../db/connection';
import type { Tables } from '../../db/tables';

/** What the indexes need of a place. */
export type PlaceSummary = Pick<Place, 'id' | 'name' | 'landType' | 'state' | 'lat' | 'lng'> & {
  activities: ActivityCode[];
};

const SUMMARIES_PER_QUERY = 5000;

export async function readRevision(db: Database): Promise<string> {
  const row = await db.selectFrom('places_revision').selectAll().executeTakeFirstOrThrow();
  return row.revision;
}

/** Yields the rows of `query` in id order. Each batch is a separate query, so no connection is held. */
export async function* readPlaceBatches<Row extends { id: string }>(
  query: SelectQueryBuilder<Tables, 'places', Row>,
  batchSize: number,
): AsyncGenerator<Row[]> {
  let lastId: string | undefined = '';
  while (lastId !== undefined) {
    const batch: Row[] = await query
      .where('id', '>', lastId)
      .orderBy('id')
      .limit(batchSize)
      .execute();
    yield batch;
    lastId = batch[batchSize - 1]?.id;
  }
}

/** In batches, between which the server goes on answering requests. */
export function readSummaries(db: Database): AsyncGenerator<PlaceSummary[]> {
  const query = db
    .selectFrom('places')
    .select(['id', 'name', 'land_type as landType', 'state', 'lat', 'lng'])
    .select(sql<ActivityCode[]>`to_json(activities)`.as('activities'));
  return readPlaceBatches(query, SUMMARIES_PER_QUERY);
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
