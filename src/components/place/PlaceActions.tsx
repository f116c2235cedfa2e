/** Share and the favorite star. */
import type { Place } from '@nearlands/contract';
import type { ReactElement } from 'react';
import { useHandOffs } from '../../hooks/useHandOffs';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { placeShareText } from '../../rules/handOffs';
import { removeFavorite, starPlace } from '../../store/favorites/thunks';
import { colors } from '../../theme';
import { IconButton } from '../common/IconButton';

export function PlaceActions({ placeId, place }: { placeId: string; place?: Place }): ReactElement {
  const dispatch = useAppDispatch();
  const { share } = useHandOffs();
  const isFavorite = useAppSelector(state => state.favorites.entities[placeId] !== undefined);
  return (
    <>
      {place && (
        <IconButton
          floating
          icon="share-variant-outline"
          label="Share"
          onPress={() => share(placeShareText(place))}
        />
      )}
      {isFavorite ? (
        <IconButton
          floating
          icon="star"
          color={colors.action}
          label="Remove from favorites"
          onPress={() => void dispatch(removeFavorite(placeId))}
        />
      ) : (
        place && (
          <IconButton
            floating
            icon="star-outline"
            label="Add to favorites"
            onPress={() => void dispatch(starPlace(place))}
          />
        )
      )}
    </>
  );
}
