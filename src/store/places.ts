/** Getting single places, from the server or from the cache. */
import type { Place } from '@nearlands/contract';
import pLimit from 'p-limit';
import { syncFavorite } from './favorites/thunks';
import { connectionChanged } from './lifecycle';
import { placesUnlisted } from './search/slice';
import type { AppThunk } from './types';

const REQUESTS_AT_ONCE = 4;
const CACHE_READ_BATCH = 50;

export type PlaceAnswer = Place | 'unlisted' | 'unreachable';

/** Asks the server for each place, and brings its offline copy and its favorite up to date. */
export const fetchPlaces =
  (ids: string[], signal: AbortSignal): AppThunk<Promise<PlaceAnswer[]>> =>
  async (dispatch, _getState, { backend, cache }) => {
    const answers = await pLimit(REQUESTS_AT_ONCE).map(ids, async (id): Promise<PlaceAnswer> => {
      const place = await backend.getPlace(id, signal).catch(() => undefined);
      if (place === undefined) return 'unreachable';
      dispatch(connectionChanged(true));
      void dispatch(syncFavorite(id, place));
      return place ?? 'unlisted';
    });

    const listed = answers.filter(answer => typeof answer === 'object');
    if (listed.length > 0) void cache.savePlaces(listed);
    const unlistedIds = ids.filter((_id, index) => answers[index] === 'unlisted');
    if (unlistedIds.length > 0) {
      void cache.forgetPlaces(unlistedIds);
      dispatch(placesUnlisted(unlistedIds));
    }
    return answers;
  };

export const readCachedPlace =
  (id: string): AppThunk<Promise<Place | undefined>> =>
  async (_dispatch, _getState, { cache }) =>
    (await cache.readPlaces([id]))[0];

/** Newest first and in batches, so that a full cache never holds up the screen. */
export const readAllCachedPlaces =
  (onBatch: (places: Place[]) => void, signal: AbortSignal): AppThunk =>
  async (_dispatch, _getState, { cache }) => {
    const ids = await cache.placeIds();
    for (let start = 0; start < ids.length && !signal.aborted; start += CACHE_READ_BATCH) {
      onBatch(await cache.readPlaces(ids.slice(start, start + CACHE_READ_BATCH)));
    }
  };
