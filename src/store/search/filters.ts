/** The filters on Find, kept across launches. */
import { DEFAULT_RADIUS_MI } from '@nearlands/contract';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { ONLY_RECORD } from '../../services/userRecords';
import type { FilterState, Search } from '../../types/search';
import { writeOrWarn } from '../changes';
import { userDataRead } from '../lifecycle';
import type { AppThunk } from '../types';

const initialState: FilterState = {
  origin: null,
  activities: [],
  mode: 'any',
  radiusMi: DEFAULT_RADIUS_MI,
  landTypes: [],
  view: 'list',
};

export const filtersSlice = createSlice({
  name: 'filters',
  initialState,
  reducers: { filtersStored: (_state, { payload }: PayloadAction<FilterState>) => payload },
  extraReducers: builder =>
    builder.addCase(userDataRead, (state, { payload }) => payload.filters ?? state),
});

export const selectFilters = filtersSlice.selectSlice;

export const selectSearch = createSelector(
  [selectFilters],
  ({ origin, view, ...filters }): Search | null => origin && { origin, ...filters },
);

/** As a function, the change is worked out in its turn, so quick taps build on each other. */
export type FilterChange = Partial<FilterState> | ((current: FilterState) => Partial<FilterState>);

export const storeFilters =
  (change: FilterChange): AppThunk =>
  (dispatch, getState, { records, inTurn }) =>
    inTurn(async () => {
      const current = getState().filters;
      const filters = { ...current, ...(typeof change === 'function' ? change(current) : change) };
      await dispatch(writeOrWarn(records.filters.write(ONLY_RECORD, filters)));
      dispatch(filtersSlice.actions.filtersStored(filters));
    });
