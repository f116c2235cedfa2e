/** Reads and writes each source's records. */
import { sql } from 'kysely';
import type { Database } from '../../../db/connection';
import { groupBy } from '../lists';
import {
  fingerprint,
  RANK,
  type Content,
  type Heading,
  type Identity,
  type SourceRecord,
} from '../records';
import { anyOf } from './transaction';

type RankedContent = Pick<Heading, 'id' | 'rank' | 'source' | 'arrival'> & { content: Content };

const IDENTITY_COLUMNS = ['name', 'land_type as landType', 'state', 'lat', 'lng'] as const;

export function recordKey({ source, id }: Pick<SourceRecord, 'source' | 'id'>): string {
  return `${source} ${id}`;
}

/** Of every record, or of those that belong to the given places. */
export function loadHeadings(trx: Database, placeIds?: string[]): Promise<Heading[]> {
  const all = trx
    .selectFrom('source_records')
    .select(['source', 'id', 'place_id as placeId', 'arrival', 'rank', 'same_as as sameAs'])
    .select(IDENTITY_COLUMNS);
  return (placeIds ? all.where('place_id', '=', anyOf(placeIds)) : all).execute();
}

export async function lastArrival(trx: Database): Promise<number> {
  const { last } = await trx
    .selectFrom('source_records')
    .select(sql<number>`coalesce(max(arrival), 0)`.as('last'))
    .executeTakeFirstOrThrow();
  return last;
}

export async function loadSource(trx: Database, source: string): Promise<Map<string, Content>> {
  const rows = await trx
    .selectFrom('source_records')
    .select(['id', 'content'])
    .where('source', '=', source)
    .execute();
  return new Map(rows.map(row => [row.id, row.content]));
}

/** The places that editors added under ids of this source. */
export async function loadEditorIdentities(
  trx: Database,
  source: string,
): Promise<Map<string, Identity>> {
  const rows = await trx
    .selectFrom('source_records')
    .select(['id', ...IDENTITY_COLUMNS])
    .where('source', '=', 'editor')
    .where('id', 'like', `${source}-%`)
    .execute();
  return new Map(rows.map(({ id, ...identity }) => [id, identity]));
}

export async function loadRecordsOfPlaces(
  trx: Database,
  placeIds: string[],
): Promise<Map<string, RankedContent[]>> {
  const rows = await trx
    .selectFrom('source_records')
    .select(['place_id', 'id', 'rank', 'source', 'arrival', 'content'])
    .where('place_id', '=', anyOf(placeIds))
    .where('rank', '!=', RANK.superseded)
    .execute();
  return groupBy(rows, row => row.place_id);
}

/** A place answers to the id of each of its records. Ids that name no place are left out. */
export async function resolveIds(trx: Database, ids: string[]): Promise<Map<string, string>> {
  const rows = await trx
    .selectFrom('source_records')
    .select(['id', 'place_id'])
    .where('id', '=', anyOf(ids))
    .execute();
  return new Map(rows.map(row => [row.id, row.place_id]));
}

/**
 * Stores the records that are new or differ, and returns those. A new record joins the place that
 * already has its id, or else starts as a place of its own.
 */
export async function saveRecords<Saved extends SourceRecord>(
  trx: Database,
  records: Saved[],
): Promise<Saved[]> {
  const stored = await trx
    .selectFrom('source_records')
    .select(['source', 'id', 'place_id', 'fingerprint'])
    .where('id', '=', anyOf(records.map(record => record.id)))
    .execute();
  const placeIds = new Map(stored.map(row => [row.id, row.place_id]));
  const fingerprints = new Map(stored.map(row => [recordKey(row), row.fingerprint]));

  const fresh = records
    .map(record => ({ record, print: fingerprint([record.rank, record.sameAs, record.content]) }))
    .filter(({ record, print }) => print !== fingerprints.get(recordKey(record)));
  if (fresh.length === 0) return [];

  const rows = fresh.map(({ record: { source, id, rank, sameAs, content }, print }) => ({
    source,
    id,
    place_id: placeIds.get(id) ?? id,
    rank,
    same_as: sameAs,
    name: content.name,
    land_type: content.landType,
    state: content.state,
    lat: content.lat,
    lng: content.lng,
    fingerprint: print,
    content,
  }));
  const replaced = [
    'rank',
    'same_as',
    'name',
    'land_type',
    'state',
    'lat',
    'lng',
    'fingerprint',
    'content',
  ];
  const columns = sql.raw(['source', 'id', 'place_id', ...replaced].join());
  await sql`
    insert into source_records (${columns})
    select ${columns} from json_populate_recordset(null::source_records, ${JSON.stringify(rows)})
    on conflict (id, source) do update
    set ${sql.raw(replaced.map(name => `${name} = excluded.${name}`).join())}
  `.execute(trx);
  return fresh.map(({ record }) => record);
}

/** Moves the records of each place in the map to the place that it maps to. */
export async function moveRecords(trx: Database, moves: Map<string, string>): Promise<void> {
  if (moves.size === 0) return;
  await sql`
    update source_records set place_id = moves.kept
    from unnest(${[...moves.keys()]}::text[], ${[...moves.values()]}::text[]) as moves (given_up, kept)
    where place_id = moves.given_up
  `.execute(trx);
}

/** The records stay, since a place may be known by their ids, but they no longer shape it. */
export async function demoteRecords(trx: Database, headings: Heading[]): Promise<void> {
  for (const [source, own] of groupBy(headings, heading => heading.source)) {
    await trx
      .updateTable('source_records')
      .set({ rank: RANK.superseded, fingerprint: '' })
      .where('source', '=', source)
      .where('id', '=', anyOf(own.map(heading => heading.id)))
      .execute();
  }
}
