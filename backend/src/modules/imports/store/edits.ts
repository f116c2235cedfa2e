/** Reads and writes editors' changes, and the versions against which their files are read. */
import type { Place } from '@nearlands/contract';
import { sql } from 'kysely';
import type { Database } from '../../../db/connection';
import { editableOf, fingerprintsOf, type Edit, type Fingerprints } from '../records';
import { anyOf } from './transaction';

/** Of every place, or of those given. */
export async function loadEdits(trx: Database, placeIds?: string[]): Promise<Map<string, Edit>> {
  const all = trx.selectFrom('place_edits').selectAll();
  const rows = await (placeIds ? all.where('place_id', '=', anyOf(placeIds)) : all).execute();
  return new Map(rows.map(({ place_id, ...edit }) => [place_id, edit]));
}

export function hasCorrections(edit: Edit | undefined): boolean {
  return Object.keys(edit?.fields ?? {}).length > 0;
}

/** An edit that neither corrects nor removes its place is forgotten. */
export async function saveEdits(trx: Database, edits: ReadonlyMap<string, Edit>): Promise<void> {
  if (edits.size === 0) return;
  await trx
    .deleteFrom('place_edits')
    .where('place_id', '=', anyOf([...edits.keys()]))
    .execute();
  const rows = [...edits]
    .filter(([, edit]) => edit.removed || hasCorrections(edit))
    .map(([place_id, edit]) => ({ place_id, ...edit }));
  await sql`
    insert into place_edits
    select * from json_populate_recordset(null::place_edits, ${JSON.stringify(rows)})
  `.execute(trx);
}

/** Call this with published places that are about to be replaced or withdrawn. */
export async function saveVersions(trx: Database, places: readonly Place[]): Promise<void> {
  if (places.length === 0) return;
  const rows = places.map(place => ({
    place_id: place.id,
    updated_at: place.updatedAt,
    fingerprints: fingerprintsOf(editableOf(place)),
  }));
  await sql`
    insert into place_versions
    select * from json_populate_recordset(null::place_versions, ${JSON.stringify(rows)})
    on conflict do nothing
  `.execute(trx);
}

export function versionKey(placeId: string, updatedAt: string | undefined): string {
  return `${placeId} ${updatedAt}`;
}

export async function loadVersions(
  trx: Database,
  placeIds: string[],
): Promise<Map<string, Fingerprints>> {
  const rows = await trx
    .selectFrom('place_versions')
    .selectAll()
    .where('place_id', '=', anyOf(placeIds))
    .execute();
  return new Map(rows.map(row => [versionKey(row.place_id, row.updated_at), row.fingerprints]));
}
