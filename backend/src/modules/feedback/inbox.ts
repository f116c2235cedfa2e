/** The publisher's side of feedback: reading it, and marking it done. */
import type { FeedbackCategory } from '@nearlands/contract';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../db/connection';

export interface InboxItem {
  id: string;
  receivedAt: Date;
  doneAt: Date | null;
  category: FeedbackCategory;
  placeId: string | null;
  /** Null too when the place is not listed. */
  placeName: string | null;
  message: string;
}

export interface InboxFilter {
  onlyOpen?: boolean;
  category?: FeedbackCategory;
  /** A place's id, or part of its name. */
  place?: string;
  /** The first and last days, as YYYY-MM-DD in UTC. */
  since?: string;
  until?: string;
}

const ITEMS_PER_QUERY = 500;

/**
 * Oldest first, a batch at a time. Each batch is a query of its own: a cursor would hold a
 * transaction open while a pager waits.
 */
export async function* readInbox(db: Database, filter: InboxFilter): AsyncGenerator<InboxItem> {
  const { onlyOpen, category, place, since, until } = filter;
  const day = sql<string>`(received_at at time zone 'UTC')::date`;
  let query = db
    .selectFrom('feedback')
    .leftJoin('places', 'places.id', 'place_id')
    .select(['feedback.id', 'received_at as receivedAt', 'done_at as doneAt', 'category'])
    .select(['place_id as placeId', 'name as placeName', 'message'])
    .select(sql<string>`received_at::text`.as('exactTime'))
    .orderBy('received_at')
    .orderBy('feedback.id')
    .limit(ITEMS_PER_QUERY);
  if (onlyOpen) query = query.where('done_at', 'is', null);
  if (category) query = query.where('category', '=', category);
  if (since) query = query.where(day, '>=', since);
  if (until) query = query.where(day, '<=', until);
  if (place) {
    query = query.where(
      sql<SqlBool>`(place_id = ${place} or strpos(lower(name), lower(${place})) > 0)`,
    );
  }

  let batch = await query.execute();
  for (;;) {
    for (const { exactTime, ...item } of batch) yield item;
    const last = batch[ITEMS_PER_QUERY - 1];
    if (!last) return;
    batch = await query
      .where(sql<SqlBool>`(received_at, feedback.id) > (${last.exactTime}, ${last.id})`)
      .execute();
  }
}

/** Marks all of them or, if one is unknown, none. Returns how many items the ids name. */
export function markDone(db: Database, ids: string[]): Promise<number> {
  return db.transaction().execute(async trx => {
    const marked = await trx
      .updateTable('feedback')
      .set({ done_at: sql`coalesce(done_at, now())` })
      .where('id', '=', sql<string>`any(${ids})`)
      .returning('id')
      .execute();
    const known = new Set(marked.map(row => row.id));
    const unknown = ids.filter(id => !known.has(id.toLowerCase()));
    if (unknown.length > 0) {
      throw new Error(`No feedback has the id ${unknown.join(' or ')}. Nothing was marked done.`);
    }
    return known.size;
  });
}
