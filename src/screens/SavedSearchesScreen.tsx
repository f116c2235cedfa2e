/** The named searches. */
import { type ReactElement, useState } from 'react';
import { UnreadableBanner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { CardList } from '../components/common/CardList';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { SavedSearchCard } from '../components/saved/SavedSearchCard';
import { SearchNameSheet } from '../components/saved/SearchNameSheet';
import { useDestinations } from '../hooks/useDestinations';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { selectSavedSearches } from '../store/savedSearches/slice';
import { deleteSavedSearch, storeSavedSearch } from '../store/savedSearches/thunks';
import type { SavedSearch } from '../types/search';

export function SavedSearchesScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { openFind } = useDestinations();
  const searches = useAppSelector(selectSavedSearches);
  const unreadableCount = useAppSelector(state => state.savedSearches.unreadableCount);
  const [renamed, setRenamed] = useState<SavedSearch>();

  return (
    <Screen title="Saved searches">
      <CardList
        data={searches}
        renderItem={({ item }) => <SavedSearchCard search={item} onRename={setRenamed} />}
        ListHeaderComponent={<UnreadableBanner count={unreadableCount} />}
        ListEmptyComponent={
          <EmptyState
            icon="bookmark-outline"
            title="Save a search from Find"
            body="Keep a location and its filters under a name, and bring them back with one tap."
          >
            <Button label="Find places" onPress={openFind} />
          </EmptyState>
        }
      />
      {renamed && (
        <SearchNameSheet
          title="Rename search"
          search={renamed}
          onSave={name => dispatch(storeSavedSearch({ ...renamed, name }))}
          removal={{
            label: 'Delete search',
            onPress: () => void dispatch(deleteSavedSearch(renamed.id)),
          }}
          onClose={() => setRenamed(undefined)}
        />
      )}
    </Screen>
  );
}
