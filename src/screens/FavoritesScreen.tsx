/** The starred places, rechecked with the server while the list is open. */
import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useDeferredValue, useState } from 'react';
import { Screen } from '../components/common/Screen';
import { FavoritesList } from '../components/favorites/FavoritesList';
import { NoteSheet } from '../components/favorites/NoteSheet';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { recheckStarted, recheckStopped } from '../store/favorites/recheck';
import { selectFavorites } from '../store/favorites/slice';
import { selectConnected } from '../store/lifecycle';
import type { Favorite } from '../types/place';

export function FavoritesScreen(): ReactElement {
  const dispatch = useAppDispatch();
  // Deferred, so that a star in another tab is painted before this list mounts its row.
  const favorites = useDeferredValue(useAppSelector(selectFavorites));
  const connected = useAppSelector(selectConnected);
  const [editedFavorite, setEditedFavorite] = useState<Favorite>();

  useFocusEffect(
    useCallback(() => {
      if (connected) dispatch(recheckStarted());
      return () => void dispatch(recheckStopped());
    }, [dispatch, connected]),
  );

  return (
    <Screen title="Favorites">
      <FavoritesList favorites={favorites} onEditNote={setEditedFavorite} />
      {editedFavorite && (
        <NoteSheet favorite={editedFavorite} onClose={() => setEditedFavorite(undefined)} />
      )}
    </Screen>
  );
}
