/** The favorites as cards. It reports the visible rows, which are rechecked first. */
import { memo, type ReactElement, useCallback } from 'react';
import type { ViewToken } from 'react-native';
import { useDestinations } from '../../hooks/useDestinations';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { favoriteRowsShown } from '../../store/favorites/recheck';
import type { Favorite } from '../../types/place';
import { UnreadableBanner } from '../common/Banner';
import { Button } from '../common/Button';
import { CardList } from '../common/CardList';
import { EmptyState } from '../common/EmptyState';
import { FavoriteCard } from './FavoriteCard';

interface Props {
  favorites: Favorite[];
  onEditNote: (favorite: Favorite) => void;
}

export const FavoritesList = memo(function FavoritesList({
  favorites,
  onEditNote,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { openFind } = useDestinations();
  const unreadableCount = useAppSelector(state => state.favorites.unreadableCount);
  const reportVisibleRows = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Favorite>[] }) =>
      void dispatch(favoriteRowsShown(viewableItems.map(row => row.key))),
    [dispatch],
  );

  return (
    <CardList
      data={favorites}
      keyExtractor={favorite => favorite.placeId}
      renderItem={({ item }) => <FavoriteCard favorite={item} onEditNote={onEditNote} />}
      onViewableItemsChanged={reportVisibleRows}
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
  );
});
