/** A search that found nothing: widen it, loosen it, or tell us what we lack. */
import type { ReactElement } from 'react';
import { useDestinations } from '../../hooks/useDestinations';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { formatDistanceWithUnit, widerRadiusMi } from '../../rules/distance';
import { changeFilters } from '../../store/search/thunks';
import { selectUnit } from '../../store/settings';
import type { Search } from '../../types/search';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function NoMatches({ search }: { search: Search }): ReactElement {
  const dispatch = useAppDispatch();
  const { reportPlace } = useDestinations();
  const unit = useAppSelector(selectUnit);
  const change = (filters: Partial<Search>): void => void dispatch(changeFilters(filters));

  const widerMi = widerRadiusMi(search.radiusMi);
  const canLoosen = !widerMi && search.activities.length + search.landTypes.length > 0;
  const canSwitchToAny = !widerMi && search.mode === 'all' && search.activities.length > 1;

  function advice(): string {
    if (widerMi) return 'There may be more a little farther out.';
    if (canSwitchToAny)
      return 'No place offers all of these activities. Switch to Any, or loosen your filters.';
    return canLoosen
      ? 'This is as far as we look. Try loosening your filters.'
      : 'This is as far as we look. Try another location.';
  }

  return (
    <EmptyState
      isUnderContent
      icon="binoculars"
      title={`No places within ${formatDistanceWithUnit(search.radiusMi, unit)}`}
      body={advice()}
    >
      {widerMi !== undefined && (
        <Button
          label={`Widen to ${formatDistanceWithUnit(widerMi, unit)}`}
          onPress={() => change({ radiusMi: widerMi })}
        />
      )}
      {canSwitchToAny && <Button label="Switch to Any" onPress={() => change({ mode: 'any' })} />}
      {canLoosen && (
        <Button
          kind="outlined"
          label="Clear filters"
          onPress={() => change({ activities: [], landTypes: [] })}
        />
      )}
      <Button
        kind="quiet"
        label="Tell us about a missing place"
        onPress={() => reportPlace(null)}
      />
    </EmptyState>
  );
}
