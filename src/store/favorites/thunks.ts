/** Starring, noting and removing favorites. */
import type { Place } from '@nearlands/contract';
import { shallowEqual } from 'react-redux';
import { MAX_FAVORITES, noteProblem } from '../../rules/savedItems';
import type { Favorite } from '../../types/place';
import { storedChange, withProblemShown } from '../changes';
import { noticeDismissed, noticeShown } from '../notices';
import type { AppThunk, Change } from '../types';
import { favoriteRemoved, favoriteStored, selectFavoriteIds } from './slice';

const listingOf = ({
  name,
  landType,
  lat,
  lng,
}: Place): Pick<Favorite, 'name' | 'landType' | 'lat' | 'lng' | 'unlisted'> => ({
  name,
  landType,
  lat,
  lng,
  unlisted: false,
});

const write =
  (favorite: Favorite): AppThunk =>
  async (dispatch, _getState, { records }) => {
    await records.favorites.write(favorite.placeId, favorite);
    dispatch(favoriteStored(favorite));
  };

/** Also undoes a removal, and then keeps any note written since. */
export const addFavorite = (favorite: Favorite): AppThunk =>
  withProblemShown(
    storedChange(async (dispatch, getState) => {
      const present = getState().favorites.entities[favorite.placeId];
      if (!present && selectFavoriteIds(getState()).length >= MAX_FAVORITES) {
        return `You have ${MAX_FAVORITES} favorites, which is the limit. Remove one to add another.`;
      }
      if (!present?.note) await dispatch(write(favorite));
    }),
  );

/** While Undo is offered for `place`, this acts as Undo, so the removed note is restored. */
export const starPlace =
  (place: Place): AppThunk =>
  (dispatch, getState) => {
    for (const { id: noticeId, undo } of getState().notices) {
      if (undo && 'favorite' in undo && undo.favorite.placeId === place.id) {
        dispatch(noticeDismissed(noticeId));
        return dispatch(addFavorite(undo.favorite));
      }
    }
    const now = new Date().toISOString();
    return dispatch(
      addFavorite({
        placeId: place.id,
        ...listingOf(place),
        note: '',
        createdAt: now,
        updatedAt: now,
      }),
    );
  };

export const removeFavorite = (placeId: string): AppThunk =>
  withProblemShown(
    storedChange(async (dispatch, getState, { records }) => {
      const favorite = getState().favorites.entities[placeId];
      if (!favorite) return;
      await records.favorites.remove([placeId]);
      dispatch(favoriteRemoved(placeId));
      dispatch(noticeShown({ message: `Removed ${favorite.name}`, undo: { favorite } }));
    }),
  );

export const saveNote = (placeId: string, note: string): Change =>
  storedChange(async (dispatch, getState) => {
    const favorite = getState().favorites.entities[placeId];
    const problem = noteProblem(note);
    if (problem || !favorite) return problem;
    await dispatch(write({ ...favorite, note: note.trim(), updatedAt: new Date().toISOString() }));
  });

/** Takes over what the server now says of the place; null means that it is no longer listed. */
export const syncFavorite = (placeId: string, place: Place | null): AppThunk =>
  withProblemShown(
    storedChange(async (dispatch, getState) => {
      const favorite = getState().favorites.entities[placeId];
      if (!favorite) return;
      const synced = { ...favorite, ...(place ? listingOf(place) : { unlisted: true }) };
      if (!shallowEqual(synced, favorite)) await dispatch(write(synced));
    }),
  );
