/** Offline copies: each place once by id, and each search as ids and a total. */
import { distanceMi, type Place, placeSchema } from '@nearlands/contract';
import pLimit from 'p-limit';
import { z } from 'zod';
import { SAME_POSITION_MI } from '../rules/search';
import { type Origin, type Search, type SearchResults, searchSchema } from '../types/search';
import type { KeyValueStore } from '../types/services';
import { type CacheLedger, openCacheLedger } from './cacheLedger';
import { createRecordStore, type RecordStore } from './recordStore';

const cachedSearchSchema = z.object({
  search: searchSchema,
  ids: z.array(z.string()),
  total: z.number(),
});

/** The app works without its cache, so a storage fault reads as a miss. Only `clear` rejects. */
export interface OfflineCache {
  savePlaces: (places: Place[]) => Promise<void>;
  /** `fetched` are the places of `results` that just arrived. */
  saveSearch: (results: SearchResults, fetched: Place[]) => Promise<void>;
  forgetPlaces: (ids: string[]) => Promise<void>;
  readPlaces: (ids: string[]) => Promise<Place[]>;
  /** Newest first. */
  placeIds: () => Promise<string[]>;
  /** For "Near me": the newest from within a mile, or else the newest from anywhere. */
  findSearch: (search: Search) => Promise<(SearchResults & { savedAt: number }) | null>;
  lastSearch: (originKind?: Origin['kind']) => Promise<Search | null>;
  /** Gives up some room. False when there is none left to give. */
  giveWay: () => Promise<boolean>;
  clear: () => Promise<void>;
}

export function createOfflineCache(
  storage: KeyValueStore,
  favoriteIds: () => string[],
): OfflineCache {
  const places = createRecordStore(storage, 'place', placeSchema);
  const searches = createRecordStore(storage, 'search', cachedSearchSchema);
  const inTurn = pLimit(1);
  let opened: CacheLedger | undefined;

  function withLedger<Result>(
    onFault: Result,
    work: (ledger: CacheLedger) => Result | Promise<Result>,
  ): Promise<Result> {
    return inTurn(async () => {
      opened ??= await openCacheLedger(storage, () => favoriteIds().map(places.keyOf));
      return work(opened);
    }).catch(() => onFault);
  }

  const placeRecords = (list: Place[]): [string, string][] =>
    list.map(place => [places.keyOf(place.id), places.textOf(place)]);

  async function readFreshPlaces(ledger: CacheLedger, ids: string[]): Promise<Place[]> {
    const times = ledger.freshTimes();
    return (await places.read(ids.filter(id => times.has(places.keyOf(id))))).values;
  }

  return {
    savePlaces: list => withLedger(undefined, ledger => ledger.add(placeRecords(list))),

    saveSearch: ({ search, places: listed, total }, fetched) =>
      withLedger(undefined, ledger => {
        const text = searches.textOf({ search, ids: listed.map(place => place.id), total });
        return ledger.add([[searches.keyOf(searchId(search)), text], ...placeRecords(fetched)]);
      }),

    forgetPlaces: ids => withLedger(undefined, ledger => ledger.drop(ids.map(places.keyOf))),

    readPlaces: ids => withLedger([], ledger => readFreshPlaces(ledger, ids)),

    placeIds: () => withLedger([], ledger => newestIds(ledger, places)),

    findSearch: wanted =>
      withLedger(null, async ledger => {
        const id = bestSearchId(newestIds(ledger, searches, filtersId(wanted)), wanted);
        const [found] = id ? (await searches.read([id])).values : [];
        if (!id || !found) return null;
        const listed = await readFreshPlaces(ledger, found.ids);
        if (listed.length === 0 && found.total > 0) return null;
        const savedAt = ledger.freshTimes().get(searches.keyOf(id)) ?? 0;
        return { search: found.search, places: listed, total: found.total, savedAt };
      }),

    lastSearch: originKind =>
      withLedger(null, async ledger => {
        for (const id of newestIds(ledger, searches, originKind)) {
          const [found] = (await searches.read([id])).values;
          if (found?.total) return found.search;
        }
        return null;
      }),

    giveWay: () => withLedger(false, ledger => ledger.dropHalf()),

    clear: () =>
      inTurn(() => {
        opened = undefined;
        return storage.clear();
      }),
  };
}

function newestIds<Value>(ledger: CacheLedger, store: RecordStore<Value>, idPrefix = ''): string[] {
  const kindLength = store.keyOf('').length;
  const keyPrefix = store.keyOf(idPrefix);
  return [...ledger.freshTimes().keys()]
    .filter(key => key.startsWith(keyPrefix))
    .map(key => key.slice(kindLength))
    .reverse();
}

/** The same for searches that differ only in their point, or in ways that change no result. */
function filtersId({ origin, activities, mode, radiusMi, landTypes }: Search): string {
  const effectiveMode = activities.length > 1 ? mode : 'any';
  return `${origin.kind}|${radiusMi}|${effectiveMode}|${[...activities].sort().join()}|${[...landTypes].sort().join()}@`;
}

function searchId(search: Search): string {
  return `${filtersId(search)}${search.origin.lat}@${search.origin.lng}`;
}

function bestSearchId(newestFirst: string[], wanted: Search): string | undefined {
  if (wanted.origin.kind === 'entered') return newestFirst.find(id => id === searchId(wanted));
  const fromHere = newestFirst.find(id => {
    const [, lat, lng] = id.split('@');
    return distanceMi({ lat: Number(lat), lng: Number(lng) }, wanted.origin) <= SAME_POSITION_MI;
  });
  return fromHere ?? newestFirst[0];
}
