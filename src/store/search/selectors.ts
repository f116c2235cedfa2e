/** Facts about the search that draw on several slices. */
import { createSelector } from '@reduxjs/toolkit';
import type { Origin } from '../../types/search';
import { selectConnected } from '../lifecycle';
import { selectFix } from '../location';
import type { RootState } from '../types';
import { selectResults, selectSearchStatus } from './slice';

export function selectShowsSavedResults(state: RootState): boolean {
  return (
    selectResults(state) !== null &&
    (selectSearchStatus(state) === 'failed' || !selectConnected(state))
  );
}

/** Where distances are measured from, labeled to follow "11 mi from". */
export const selectDistanceOrigin = createSelector(
  [(state: RootState) => state.filters.origin, selectResults, selectFix],
  (chosen, results, fix): Origin | null => {
    if (results?.earlierPositionAt)
      return { ...results.search.origin, label: 'an earlier position' };
    const origin = results?.search.origin ?? chosen;
    if (origin?.kind !== 'device') return origin;
    return results || fix === 'found' ? { ...origin, label: 'you' } : null;
  },
);
