/** The places that the phone can name without a connection: results, favorites and offline copies. */
import { useEffect, useMemo, useState } from 'react';
import { selectFavorites } from '../store/favorites/slice';
import { readAllCachedPlaces } from '../store/places';
import { selectResults } from '../store/search/slice';
import { mentionOf } from '../rules/place';
import type { PlaceMention } from '../types/place';
import { useAppDispatch, useAppSelector } from './useStore';

export function useKnownPlaces(): PlaceMention[] {
  const dispatch = useAppDispatch();
  const results = useAppSelector(selectResults);
  const favorites = useAppSelector(selectFavorites);
  const [cached, setCached] = useState<PlaceMention[]>([]);

  useEffect(() => {
    const reading = new AbortController();
    void dispatch(
      readAllCachedPlaces(
        places => setCached(before => [...before, ...places.map(mentionOf)]),
        reading.signal,
      ),
    );
    return () => reading.abort();
  }, [dispatch]);

  return useMemo(() => {
    const all = [
      ...(results?.places.map(mentionOf) ?? []),
      ...favorites.map(({ placeId, name, landType }) => ({ id: placeId, name, landType })),
      ...cached,
    ];
    const byId = new Map<string, PlaceMention>();
    for (const place of all) byId.set(place.id, { ...place, ...byId.get(place.id) });
    return [...byId.values()];
  }, [results, favorites, cached]);
}
