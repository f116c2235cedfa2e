/** The starred places, rechecked with the server while the list is open. */
import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import type { ViewToken } from 'react-native';
import { UnreadableBanner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { CardList } from '../components/common/CardList';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { FavoriteCard } from '../components/favorites/FavoriteCard';
import { NoteSheet } from '../components/favorites/NoteSheet';
import { useDestinations } from '../hooks/useDestinations';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { favoriteRowsShown, recheckStarted, recheckStopped } from '../store/favorites/recheck';
import { selectFavorites } from '../store/favorites/slice';
import { selectConnected } from '../store/lifecycle';
import type { Favorite } from '../types/place';

export function FavoritesScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { openFind } = useDestinations();
  const favorites = useAppSelector(selectFavorites);
  const unreadableCount = useAppSelector(state => state.favorites.unreadableCount);
  const connected = useAppSelector(selectConnected);
  const [noted, setNoted] = useState<Favorite>();

  useFocusEffect(
    useCallback(() => {
      if (connected) dispatch(recheckStarted());
      return () => void dispatch(recheckStopped());
    }, [dispatch, connected]),
  );

  const reportVisible = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Favorite>[] }) =>
      void dispatch(favoriteRowsShown(viewableItems.map(row => row.key))),
    [dispatch],
  );

  return (
    <Screen title="Favorites">
      <CardList
        data={favorites}
        keyExtractor={favorite => favorite.placeId}
        renderItem={({ item }) => <FavoriteCard favorite={item} onEditNote={setNoted} />}
        onViewableItemsChanged={reportVisible}
        ListHeaderComponent={<UnreadableBanner count={unreadableCount} />}
        ListEmptyComponent={
          <EmptyState
            icon="star-outline"
            title="Star a place to keep it here"
            body="Favorites and your notes on them open even without a signal."
          >
            <Button label="Find places" onPress={openFind} />
          </EmptyState>
        }
      />
      {noted && <NoteSheet favorite={noted} onClose={() => setNoted(undefined)} />}
    </Screen>
  );
}
