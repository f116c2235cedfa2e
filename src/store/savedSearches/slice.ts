/** The named searches, newest first. */
import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SavedSearch } from '../../types/search';
import { userDataRead } from '../lifecycle';

const adapter = createEntityAdapter<SavedSearch>({
  sortComparer: (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
});

export const savedSearchesSlice = createSlice({
  name: 'savedSearches',
  initialState: adapter.getInitialState({ unreadableCount: 0 }),
  reducers: {
    savedSearchStored: (state, { payload }: PayloadAction<SavedSearch>) =>
      adapter.setOne(state, payload),
    savedSearchRemoved: (state, { payload }: PayloadAction<string>) =>
      adapter.removeOne(state, payload),
  },
  extraReducers: builder =>
    builder.addCase(userDataRead, (_state, { payload: { savedSearches } }) =>
      adapter.getInitialState(
        { unreadableCount: savedSearches.unreadableIds.length },
        savedSearches.values,
      ),
    ),
});

export const { savedSearchStored, savedSearchRemoved } = savedSearchesSlice.actions;

export const { selectAll: selectSavedSearches } = adapter.getSelectors(
  savedSearchesSlice.selectSlice,
);
