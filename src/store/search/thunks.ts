/** What the user can ask of Find. Each ends in a request that the search listener takes up. */
import type { ActivityCode, LandType } from '@nearlands/contract';
import { searchOf, toggled } from '../../rules/search';
import type { Origin, Search } from '../../types/search';
import { askPermission, fixChanged, selectFix, selectMayLocate } from '../location';
import { noticeShown } from '../notices';
import type { AppThunk } from '../types';
import { type FilterChange, storeFilters } from './filters';
import { nextPageRequested, searchRequested } from './slice';

export const changeFilters =
  (change: FilterChange): AppThunk =>
  async dispatch => {
    await dispatch(storeFilters(change));
    dispatch(searchRequested());
  };

export const toggleActivity = (code: ActivityCode): AppThunk =>
  changeFilters(({ activities }) => ({ activities: toggled(activities, code) }));

export const toggleLandType = (landType: LandType): AppThunk =>
  changeFilters(({ landTypes }) => ({ landTypes: toggled(landTypes, landType) }));

/** Searches again from the stored origin. "Near me", or no origin yet, takes a new fix. */
export const refreshSearch = (): AppThunk<void> => (dispatch, getState) => {
  const wantsFix = selectMayLocate(getState()) && getState().filters.origin?.kind !== 'entered';
  dispatch(fixChanged(wantsFix ? 'wanted' : 'none'));
  dispatch(searchRequested());
};

const moveSearch =
  (change: Partial<Search>): AppThunk =>
  async (dispatch, getState) => {
    // A fix that is still on its way must not replace the new origin.
    if (selectFix(getState()) === 'wanted') dispatch(fixChanged('none'));
    await dispatch(storeFilters(change));
    dispatch(refreshSearch());
  };

export const searchFrom = (origin: Origin): AppThunk => moveSearch({ origin });

export const applySearch = (search: Search): AppThunk => moveSearch(searchOf(search));

/** Without the permission it asks, and the listener searches once that is granted. */
export const searchNearMe = (): AppThunk => async (dispatch, getState) => {
  if (selectMayLocate(getState())) {
    dispatch(fixChanged('wanted'));
    dispatch(searchRequested());
    return;
  }
  await dispatch(askPermission());
  if (!selectMayLocate(getState())) {
    dispatch(
      noticeShown({ message: 'Turn on location in settings, or enter a place.', isProblem: true }),
    );
  }
};

export const loadNextPage = (): AppThunk<void> => (dispatch, getState) => {
  const { status, results, nextPage } = getState().search;
  const hasMore = typeof results?.nextOffset === 'number';
  if (status === 'answered' && hasMore && nextPage !== 'loading') dispatch(nextPageRequested());
};
