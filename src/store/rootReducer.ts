/** All the slices. */
import { combineSlices } from '@reduxjs/toolkit';
import { favoritesSlice } from './favorites/slice';
import { feedbackSlice } from './feedback/slice';
import { lifecycleSlice } from './lifecycle';
import { locationSlice } from './location';
import { noticesSlice } from './notices';
import { savedSearchesSlice } from './savedSearches/slice';
import { filtersSlice } from './search/filters';
import { searchSlice } from './search/slice';
import { settingsSlice } from './settings';

export const rootReducer = combineSlices(
  favoritesSlice,
  feedbackSlice,
  filtersSlice,
  lifecycleSlice,
  locationSlice,
  noticesSlice,
  savedSearchesSlice,
  searchSlice,
  settingsSlice,
);
