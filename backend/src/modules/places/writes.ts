/** Publishes and withdraws places. Call these in a transaction to make a change appear at once. */
import type { Place } from '@nearlands/contract';
import { CompiledQuery, sql } from 'kysely';
import type { Database } from '../../db/connection';

const BATCH_SIZE = 500;

const COLUMNS: Record<string, (place: Place) => unknown> = {
  id: place => place.id,
  name: place => place.name,
  land_type: place => place.landType,
  state: place => place.state,
  lat: place => place.lat,
  lng: place => place.lng,
  activities: place => place.activities.map(activity => activity.code),
  body: place => JSON.stringify(place),
};

/** Adds each place, or replaces the one with its id. No id may appear twice. */
export async function writePlaces(trx: Database, places: readonly Place[]): Promise<void> {
  for (let start = 0; start < places.length; start += BATCH_SIZE) {
    await trx.executeQuery(upsert(places.slice(start, start + BATCH_SIZE)));
  }
}

export async function deletePlaces(trx: Database, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  await trx
    .deleteFrom('places')
    .where('id', '=', sql<string>`any(${ids})`)
    .execute();
}

/** Plain SQL, since a query builder's tree costs more than the write at this size. */
function upsert(places: Place[]): CompiledQuery {
  const names = Object.keys(COLUMNS);
  const values: unknown[] = [];
  const rows = places.map(place => {
    const placeholders = Object.values(COLUMNS).map(read => `$${values.push(read(place))}`);
    return `(${placeholders.join()})`;
  });
  return CompiledQuery.raw(
    `insert into places (${names.join()}) values ${rows.join()}
     on conflict (id) do update set ${names.map(name => `${name} = excluded.${name}`).join()}`,
    values,
  );
}
