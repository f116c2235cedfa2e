/** Runs searches. A new request cancels the one before it, so an old answer never lands. */
import type { SearchPage } from '@nearlands/contract';
import { isAnyOf } from '@reduxjs/toolkit';
import { deviceOrigin, viewCached } from '../../rules/search';
import type { Search, ShownResults } from '../../types/search';
import { connectionChanged, foregrounded, reconnected, userDataRead } from '../lifecycle';
import {
  fixChanged,
  fixFound,
  selectFix,
  selectIsFixExpired,
  selectMayLocate,
  takeFix,
} from '../location';
import { selectOnboarded } from '../settings';
import type { ListenerApi, StartListening } from '../types';
import { selectSearch, storeFilters } from './filters';
import {
  nextPageArrived,
  nextPageFailed,
  nextPageRequested,
  previewFound,
  searchEnded,
  searchRequested,
  selectResults,
} from './slice';
import { loadNextPage, refreshSearch, searchNearMe } from './thunks';

export function listenForSearches(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(searchRequested, nextPageRequested),
    effect: (action, api) => {
      api.cancelActiveListeners();
      return searchRequested.match(action) ? runSearch(api) : appendPage(api);
    },
  });

  startListening({
    actionCreator: userDataRead,
    effect: (_action, { dispatch, getState }) => {
      if (selectOnboarded(getState())) dispatch(refreshSearch());
    },
  });

  startListening({
    predicate: (_action, state, before) =>
      selectOnboarded(state) && selectMayLocate(state) !== selectMayLocate(before),
    effect: async (_action, { dispatch, getState }) => {
      if (selectMayLocate(getState())) await dispatch(searchNearMe());
      else if (getState().filters.origin?.kind !== 'entered') dispatch(refreshSearch());
    },
  });

  startListening({
    matcher: isAnyOf(reconnected, foregrounded),
    effect: (_action, { dispatch, getState }) => {
      const { status, nextPage } = getState().search;
      // A phone can resume the app days later and far from the last fix.
      if (selectIsFixExpired(getState(), Date.now())) dispatch(refreshSearch());
      else if (status === 'failed') dispatch(searchRequested());
      else if (nextPage === 'failed') dispatch(loadNextPage());
    },
  });
}

async function runSearch(api: ListenerApi): Promise<void> {
  const { dispatch, getState, pause, extra } = api;
  if (selectFix(getState()) === 'wanted') {
    await showPreview(api);
    await moveOriginToDevice(api);
  }

  const search = selectSearch(getState());
  if (!search || lacksFix(api, search)) {
    dispatch(searchEnded({ status: 'noOrigin', results: await readCached(api) }));
    return;
  }

  const answer = requestPage(api, search, 0);
  const [page] = await Promise.all([answer, showPreview(api)]);
  if (page) {
    dispatch(searchEnded({ status: 'answered', results: { search, ...page } }));
    dispatch(connectionChanged(true));
    await extra.cache.saveSearch({ search, ...page }, page.places);
    return;
  }

  const results = await readCached(api);
  const usableKind = selectMayLocate(getState()) ? undefined : 'entered';
  const lastSearch = results ? null : await pause(extra.cache.lastSearch(usableKind));
  dispatch(searchEnded({ status: 'failed', results, lastSearch }));
}

async function moveOriginToDevice(api: ListenerApi): Promise<void> {
  const position = await takeFix(api);
  if (selectFix(api.getState()) !== 'wanted') return;
  if (position) await api.pause(api.dispatch(storeFilters({ origin: deviceOrigin(position) })));
  api.dispatch(position ? fixFound(Date.now()) : fixChanged('failed'));
}

/** Puts the cached copy up while the search loads, unless there are better rows to keep. */
async function showPreview(api: ListenerApi): Promise<void> {
  const shown = selectResults(api.getState());
  if (shown && !shown.earlierPositionAt) return;
  const cached = await readCached(api);
  if (cached) api.dispatch(previewFound(cached));
}

async function readCached(api: ListenerApi): Promise<ShownResults | null> {
  const search = selectSearch(api.getState());
  if (!search || (search.origin.kind === 'device' && !selectMayLocate(api.getState()))) return null;
  const cached = await api.pause(api.extra.cache.findSearch(search));
  return cached && viewCached(cached, lacksFix(api, search) ? null : search.origin);
}

function lacksFix({ getState }: ListenerApi, { origin }: Search): boolean {
  return origin.kind === 'device' && selectFix(getState()) !== 'found';
}

async function appendPage(api: ListenerApi): Promise<void> {
  const asked = selectResults(api.getState());
  if (!asked || asked.nextOffset === null) return;
  const page = await requestPage(api, asked.search, asked.nextOffset);
  const shown = selectResults(api.getState());
  if (!page || !shown) {
    api.dispatch(nextPageFailed());
    return;
  }
  // A place added on the server since the last page pushes one that we hold into this one.
  const heldIds = new Set(shown.places.map(place => place.id));
  const places = [...shown.places, ...page.places.filter(place => !heldIds.has(place.id))];
  api.dispatch(nextPageArrived({ ...page, places }));
  api.dispatch(connectionChanged(true));
  await api.extra.cache.saveSearch(
    { search: shown.search, places, total: page.total },
    page.places,
  );
}

function requestPage(
  { extra, pause, signal }: ListenerApi,
  { origin, ...filters }: Search,
  offset: number,
): Promise<SearchPage | null> {
  const query = { lat: origin.lat, lng: origin.lng, ...filters, offset };
  return pause(extra.backend.searchPlaces(query, signal).catch(() => null));
}
