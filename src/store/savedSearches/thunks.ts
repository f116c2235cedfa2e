/** Saving, renaming and deleting searches. */
import { v4 as uuid } from 'uuid';
import { MAX_SAVED_SEARCHES, searchNameProblem } from '../../rules/savedItems';
import type { SavedSearch, Search } from '../../types/search';
import { storedChange, withProblemShown } from '../changes';
import { noticeShown } from '../notices';
import type { AppThunk, Change } from '../types';
import { savedSearchRemoved, savedSearchStored, selectSavedSearches } from './slice';

/** Adds, renames or restores: the same limits hold for each. */
export const storeSavedSearch = (savedSearch: SavedSearch): Change =>
  storedChange(async (dispatch, getState, { records }) => {
    const others = selectSavedSearches(getState()).filter(other => other.id !== savedSearch.id);
    if (others.length >= MAX_SAVED_SEARCHES) {
      return `You have ${MAX_SAVED_SEARCHES} saved searches, which is the limit. Delete one to save another.`;
    }
    const problem = searchNameProblem(savedSearch.name, others);
    if (problem) return problem;
    const trimmed = { ...savedSearch, name: savedSearch.name.trim() };
    await records.savedSearches.write(trimmed.id, trimmed);
    dispatch(savedSearchStored(trimmed));
  });

export const saveSearch =
  (search: Search, name: string): Change =>
  async dispatch => {
    const problem = await dispatch(
      storeSavedSearch({ ...search, id: uuid(), name, createdAt: new Date().toISOString() }),
    );
    if (!problem) dispatch(noticeShown({ message: 'Search saved' }));
    return problem;
  };

export const deleteSavedSearch = (id: string): AppThunk =>
  withProblemShown(
    storedChange(async (dispatch, getState, { records }) => {
      const savedSearch = getState().savedSearches.entities[id];
      if (!savedSearch) return;
      await records.savedSearches.remove([id]);
      dispatch(savedSearchRemoved(id));
      dispatch(noticeShown({ message: `Deleted “${savedSearch.name}”`, undo: { savedSearch } }));
    }),
  );
