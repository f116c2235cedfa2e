/** A saved search in its list, with a summary. A tap applies it on Find. */
import { memo, type ReactElement } from 'react';
import { ACTIVITY_INFO } from '../../data/activities';
import { useDestinations } from '../../hooks/useDestinations';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { describeActivities, describeArea } from '../../rules/search';
import { deleteSavedSearch } from '../../store/savedSearches/thunks';
import { applySearch } from '../../store/search/thunks';
import { selectUnit } from '../../store/settings';
import { colors } from '../../theme';
import type { SavedSearch } from '../../types/search';
import { AppText } from '../common/AppText';
import { EmblemRow } from '../common/EmblemRow';
import { IconButton } from '../common/IconButton';
import { SwipeCard } from '../common/SwipeCard';

interface Props {
  search: SavedSearch;
  onRename: (search: SavedSearch) => void;
}

export const SavedSearchCard = memo(function SavedSearchCard({
  search,
  onRename,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { openFind } = useDestinations();
  const unit = useAppSelector(selectUnit);
  const [firstActivity] = search.activities;
  const icon = firstActivity ? ACTIVITY_INFO[firstActivity].icon : 'map-search-outline';

  return (
    <SwipeCard
      deleteLabel={`Delete ${search.name}`}
      onDelete={() => void dispatch(deleteSavedSearch(search.id))}
      buttons={
        <IconButton
          icon="pencil-outline"
          label={`Rename or delete ${search.name}`}
          color={colors.softInk}
          onPress={() => onRename(search)}
        />
      }
    >
      <EmblemRow
        testID="saved-search"
        emblem={{ icon, color: colors.leaf }}
        name={search.name}
        onPress={() => void dispatch(applySearch(search)).then(openFind)}
      >
        <AppText variant="small">{describeActivities(search)}</AppText>
        <AppText variant="small" color={colors.softInk}>
          {describeArea(search, unit)}
        </AppText>
      </EmblemRow>
    </SwipeCard>
  );
});
