/** GET /geocode/suggest. */
import { MAX_SUGGEST_LENGTH, suggestionsSchema } from '@nearlands/contract';
import { z } from 'zod';
import type { Database } from '../../db/connection';
import type { Api } from '../../http/api';
import { REFUSALS } from '../../http/errors';
import { readPublishedIds } from '../places/queries';
import { labelOf, type Directory } from './directory';
import { suggest } from './suggest';

const schema = {
  summary: 'Suggest US towns, ZIP codes and listed places',
  querystring: z.object({ q: z.string().max(MAX_SUGGEST_LENGTH).describe('The text so far.') }),
  response: { 200: suggestionsSchema.describe('Best first.'), ...REFUSALS },
};

export function addGeocodeRoutes(api: Api, db: Database, directories: () => Directory[]): void {
  api.get('/geocode/suggest', { schema }, async ({ query }) => {
    const locations = suggest(directories(), query.q);
    // The index may still hold a place that was removed a moment ago.
    const placeIds = locations.flatMap(({ id }) => id ?? []);
    const published = await readPublishedIds(db, placeIds);
    return locations
      .filter(({ id }) => !id || published.includes(id))
      .map(location => ({ label: labelOf(location), lat: location.lat, lng: location.lng }));
  });
}
