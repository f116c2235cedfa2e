/** The results on Find, and how far the search has come. */
import type { SearchPage } from '@nearlands/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Search, ShownResults } from '../../types/search';

interface SearchState {
  /** `noOrigin`: nowhere to search from. `failed`: any results are from the cache. */
  status: 'noOrigin' | 'loading' | 'answered' | 'failed';
  /** While a search loads, these are the previous ones or its cached copy. */
  results: ShownResults | null;
  nextPage: 'idle' | 'loading' | 'failed';
  /** What "Show last results" goes back to. */
  lastSearch: Search | null;
}

const initialState: SearchState = {
  status: 'noOrigin',
  results: null,
  nextPage: 'idle',
  lastSearch: null,
};

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    searchRequested(state) {
      state.status = 'loading';
      state.nextPage = 'idle';
    },
    previewFound(state, { payload }: PayloadAction<ShownResults>) {
      state.results = payload;
    },
    searchEnded: (
      _state,
      { payload }: PayloadAction<Pick<SearchState, 'status'> & Partial<SearchState>>,
    ) => ({ ...initialState, ...payload }),
    nextPageRequested(state) {
      state.nextPage = 'loading';
    },
    nextPageArrived(state, { payload }: PayloadAction<SearchPage>) {
      state.nextPage = 'idle';
      if (state.results) Object.assign(state.results, payload);
    },
    nextPageFailed(state) {
      state.nextPage = 'failed';
    },
    placesUnlisted({ results }, { payload }: PayloadAction<string[]>) {
      const places = results?.places.filter(place => !payload.includes(place.id)) ?? [];
      if (!results || places.length === results.places.length) return;
      // The server's list has closed up too, so the next page starts earlier.
      const removed = results.places.length - places.length;
      results.places = places;
      results.total -= removed;
      if (results.nextOffset !== null) results.nextOffset -= removed;
    },
    offlineCopiesCleared(state) {
      state.lastSearch = null;
      if (state.status !== 'answered') state.results = null;
    },
  },
  selectors: { selectResults: state => state.results, selectSearchStatus: state => state.status },
});

export const {
  searchRequested,
  previewFound,
  searchEnded,
  nextPageRequested,
  nextPageArrived,
  nextPageFailed,
  placesUnlisted,
  offlineCopiesCleared,
} = searchSlice.actions;
export const { selectResults, selectSearchStatus } = searchSlice.selectors;
