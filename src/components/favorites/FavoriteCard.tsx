/** A favorite in its list: name, land type and note. */
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { LAND_TYPE_INFO } from '../../data/landTypes';
import { useDestinations } from '../../hooks/useDestinations';
import { useAppDispatch } from '../../hooks/useStore';
import { removeFavorite } from '../../store/favorites/thunks';
import { colors, surfaces } from '../../theme';
import type { Favorite } from '../../types/place';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { EmblemRow } from '../common/EmblemRow';
import { IconButton } from '../common/IconButton';
import { SwipeCard } from '../common/SwipeCard';
import { LandTypeBadge } from '../place/LandTypeBadge';

interface Props {
  favorite: Favorite;
  onEditNote: (favorite: Favorite) => void;
}

export const FavoriteCard = memo(function FavoriteCard({
  favorite,
  onEditNote,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { openPlace } = useDestinations();
  const { placeId, name, landType, note, unlisted } = favorite;
  return (
    <SwipeCard
      deleteLabel={`Delete ${name}`}
      onDelete={() => void dispatch(removeFavorite(placeId))}
      buttons={
        <IconButton
          icon="pencil-outline"
          label={`Edit note for ${name}`}
          color={colors.softInk}
          onPress={() => onEditNote(favorite)}
        />
      }
    >
      <EmblemRow
        testID="favorite"
        emblem={LAND_TYPE_INFO[landType]}
        name={name}
        onPress={() => openPlace({ placeId, name })}
      >
        <View style={surfaces.facts}>
          <LandTypeBadge landType={landType} />
          {unlisted && (
            <Badge icon="alert-circle-outline" label="No longer listed" color={colors.failed} />
          )}
        </View>
        {note !== '' && (
          <AppText variant="small" color={colors.softInk} numberOfLines={3}>
            {note}
          </AppText>
        )}
      </EmblemRow>
    </SwipeCard>
  );
});
