/** Stands where a place's sections would be while it loads, or when it cannot be had. */
import type { ReactElement } from 'react';
import type { PlaceLookup } from '../../hooks/usePlace';
import { colors } from '../../theme';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Skeleton } from '../common/Skeleton';

export function MissingPlace({ status, retry }: Omit<PlaceLookup, 'place'>): ReactElement {
  if (status === 'unlisted') {
    return (
      <EmptyState
        isUnderContent
        icon="map-marker-off-outline"
        iconColor={colors.failed}
        title="No longer listed"
        body="This place was taken off Nearlands. It may have closed, so check before you go."
      />
    );
  }
  if (status === 'unreachable') {
    return (
      <EmptyState
        isUnderContent
        icon="cloud-off-outline"
        iconColor={colors.waiting}
        title="You're offline"
        body="This place's details aren't saved on your phone. They'll load when you reconnect."
      >
        <Button kind="outlined" icon="refresh" label="Retry" onPress={retry} />
      </EmptyState>
    );
  }
  return <Skeleton label="Loading this place" rows={3} />;
}
