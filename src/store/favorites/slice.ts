/** The starred places, newest first. */
import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Favorite } from '../../types/place';
import { userDataRead } from '../lifecycle';

const adapter = createEntityAdapter({
  selectId: (favorite: Favorite) => favorite.placeId,
  sortComparer: (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
});

export const favoritesSlice = createSlice({
  name: 'favorites',
  initialState: adapter.getInitialState({ unreadableCount: 0 }),
  reducers: {
    favoriteStored: (state, { payload }: PayloadAction<Favorite>) => adapter.setOne(state, payload),
    favoriteRemoved: (state, { payload }: PayloadAction<string>) =>
      adapter.removeOne(state, payload),
  },
  extraReducers: builder =>
    builder.addCase(userDataRead, (_state, { payload: { favorites } }) =>
      adapter.getInitialState(
        { unreadableCount: favorites.unreadableIds.length },
        favorites.values,
      ),
    ),
});

export const { favoriteStored, favoriteRemoved } = favoritesSlice.actions;

export const { selectAll: selectFavorites, selectIds: selectFavoriteIds } = adapter.getSelectors(
  favoritesSlice.selectSlice,
);
