/** Reads the published places for an import or an edit. */
import type { Place } from '@nearlands/contract';
import type { Database } from '../../../db/connection';
import type { Pins } from '../publishing/neighbors';
import { anyOf } from './transaction';

export async function loadPins(trx: Database): Promise<Pins> {
  const pins = await trx.selectFrom('places').select(['id', 'name', 'lat', 'lng']).execute();
  return new Map(pins.map(pin => [pin.id, pin]));
}

export async function loadPlaces(trx: Database, ids: string[]): Promise<Map<string, Place>> {
  if (ids.length === 0) return new Map();
  const rows = await trx.selectFrom('places').select('body').where('id', '=', anyOf(ids)).execute();
  return new Map(rows.map(({ body }) => [body.id, body]));
}
