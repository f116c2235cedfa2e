/** Place Detail. A favorite opens on what the phone stored, even with no copy of the place. */
import { distanceMi } from '@nearlands/contract';
import type { ReactElement } from 'react';
import { SavedDataBanner } from '../components/common/Banner';
import { Card } from '../components/common/Card';
import { ListRow } from '../components/common/ListRow';
import { MissingPlace } from '../components/place/MissingPlace';
import { PlaceActions } from '../components/place/PlaceActions';
import { PlaceFrame } from '../components/place/PlaceFrame';
import { PlaceSections } from '../components/place/PlaceSections';
import { QuickActions } from '../components/place/QuickActions';
import { usePlace } from '../hooks/usePlace';
import { useAppSelector } from '../hooks/useStore';
import { formatDistanceWithUnit } from '../rules/distance';
import { stateName } from '../rules/place';
import { dotted } from '../rules/words';
import { selectConnected } from '../store/lifecycle';
import { selectDistanceOrigin } from '../store/search/selectors';
import { selectUnit } from '../store/settings';
import { colors } from '../theme';
import type { ScreenProps } from '../types/navigation';

export function PlaceScreen({ route, navigation }: ScreenProps<'Place'>): ReactElement {
  const { placeId } = route.params;
  const { place, status, retry } = usePlace(placeId);
  // Selected narrowly, so that a star does not re-render the whole screen.
  const fallbackFavorite = useAppSelector(state =>
    place ? undefined : state.favorites.entities[placeId],
  );
  const note = useAppSelector(state => state.favorites.entities[placeId]?.note ?? '');
  const connected = useAppSelector(selectConnected);
  const origin = useAppSelector(selectDistanceOrigin);
  const unit = useAppSelector(selectUnit);
  const known = place ?? fallbackFavorite;
  const lastKnownStatus =
    status === 'unreachable' && fallbackFavorite?.unlisted ? 'unlisted' : status;
  const distance =
    known &&
    origin &&
    `${formatDistanceWithUnit(distanceMi(origin, known), unit)} from ${origin.label}`;

  return (
    <PlaceFrame
      name={known?.name ?? route.params.name}
      landType={known?.landType}
      whereabouts={dotted(place && stateName(place.state), distance)}
      onBack={() => navigation.goBack()}
      banner={
        place && (status === 'unreachable' || !connected) && <SavedDataBanner onRetry={retry} />
      }
      actions={<PlaceActions placeId={placeId} place={place} />}
    >
      {known && <QuickActions destination={known} phones={place?.phones} />}
      {note !== '' && (
        <Card>
          <ListRow
            icon="note-text-outline"
            iconColor={colors.action}
            title="Your note"
            detail={note}
          />
        </Card>
      )}
      {place ? (
        <PlaceSections place={place} />
      ) : (
        <MissingPlace status={lastKnownStatus} retry={retry} />
      )}
    </PlaceFrame>
  );
}
