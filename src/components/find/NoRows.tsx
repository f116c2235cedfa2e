/** What Find shows in place of results: loading, nowhere to search from, offline, or no match. */
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectConnected } from '../../store/lifecycle';
import { selectFix } from '../../store/location';
import { searchRequested } from '../../store/search/slice';
import { applySearch, searchNearMe } from '../../store/search/thunks';
import { colors } from '../../theme';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Skeleton } from '../common/Skeleton';
import { NoMatches } from './NoMatches';

export function NoRows({ onEnterLocation }: { onEnterLocation: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const { status, results, lastSearch } = useAppSelector(state => state.search);
  const connected = useAppSelector(selectConnected);
  const fix = useAppSelector(selectFix);

  if (status === 'loading') return <Skeleton label="Finding places" />;
  if (results) return <NoMatches search={results.search} />;

  if (status === 'failed') {
    const body = connected
      ? "Or our server isn't answering. Check your signal, then try again."
      : "There's no offline copy of this search. It runs as soon as you reconnect.";
    return (
      <EmptyState
        isUnderContent
        icon="cloud-off-outline"
        iconColor={colors.waiting}
        title="You're offline"
        body={body}
      >
        <Button icon="refresh" label="Retry" onPress={() => dispatch(searchRequested())} />
        {lastSearch && (
          <Button
            kind="outlined"
            label="Show last results"
            onPress={() => void dispatch(applySearch(lastSearch))}
          />
        )}
      </EmptyState>
    );
  }

  if (fix === 'failed') {
    return (
      <EmptyState
        isUnderContent
        icon="crosshairs-question"
        iconColor={colors.waiting}
        title="Couldn't find your position"
        body="Enter a town, ZIP code or park, or try again under open sky."
      >
        <Button label="Enter a location" onPress={onEnterLocation} />
        <Button kind="outlined" label="Try again" onPress={() => void dispatch(searchNearMe())} />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      isUnderContent
      icon="map-search-outline"
      title="Choose where to look"
      body="Enter a town, ZIP code or park to see the public lands around it."
    >
      <Button label="Enter a location" onPress={onEnterLocation} />
    </EmptyState>
  );
}
