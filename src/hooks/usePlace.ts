/** One place: at once from the list or the cache, then fresh from the server. */
import type { Place } from '@nearlands/contract';
import { useEffect, useState } from 'react';
import { selectConnected } from '../store/lifecycle';
import { fetchPlaces, type PlaceAnswer, readCachedPlace } from '../store/places';
import { selectResults } from '../store/search/slice';
import { useAppDispatch, useAppSelector } from './useStore';

export interface PlaceLookup {
  place: Place | undefined;
  status: 'loading' | 'listed' | Exclude<PlaceAnswer, Place>;
  retry: () => void;
}

export function useListedPlace(id: string | undefined): Place | undefined {
  return useAppSelector(state => selectResults(state)?.places.find(place => place.id === id));
}

export function usePlace(id: string): PlaceLookup {
  const dispatch = useAppDispatch();
  const connected = useAppSelector(selectConnected);
  const [place, setPlace] = useState(useListedPlace(id));
  const [status, setStatus] = useState<PlaceLookup['status']>('loading');
  const [retries, setRetries] = useState(0);
  const [needsCache] = useState(!place);

  useEffect(() => {
    const request = new AbortController();
    async function load(): Promise<void> {
      const answers = dispatch(fetchPlaces([id], request.signal));
      const cached = needsCache ? await dispatch(readCachedPlace(id)) : undefined;
      if (cached) setPlace(shown => shown ?? cached);
      const [answer = 'unreachable'] = await answers;
      if (request.signal.aborted) return;
      if (answer !== 'unreachable') setPlace(answer === 'unlisted' ? undefined : answer);
      setStatus(typeof answer === 'string' ? answer : 'listed');
    }
    // Effects that follow a tap run before the first paint, so the request starts in a later task.
    const timer = setTimeout(() => void load(), 0);
    return () => {
      clearTimeout(timer);
      request.abort();
    };
  }, [dispatch, id, needsCache, connected, retries]);

  function retry(): void {
    setStatus('loading');
    setRetries(retries + 1);
  }

  return { place, status, retry };
}
