/** Nearby attractions. One of our places opens on top; an outside one shows its pin. */
import { distanceMi, type Place } from '@nearlands/contract';
import { type ReactElement, useState } from 'react';
import { LAND_TYPE_INFO } from '../../data/landTypes';
import { useDestinations } from '../../hooks/useDestinations';
import { useListedPlace } from '../../hooks/usePlace';
import { useAppSelector } from '../../hooks/useStore';
import { byDistanceFrom, formatDistanceWithUnit } from '../../rules/distance';
import { selectUnit } from '../../store/settings';
import { colors } from '../../theme';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { RowsSection } from '../common/RowsSection';
import { Sheet } from '../common/Sheet';
import { PinMap } from '../map/PinMap';

interface Props {
  place: Place;
}

export function NearbySection({ place }: Props): ReactElement {
  const nearestFirst = byDistanceFrom(place, place.nearby);
  return (
    <RowsSection title="Nearby attractions">
      {nearestFirst.map((attraction, index) => (
        <AttractionRow key={index} attraction={attraction} place={place} />
      ))}
    </RowsSection>
  );
}

function AttractionRow({
  attraction,
  place,
}: Props & { attraction: Place['nearby'][number] }): ReactElement {
  const { name, placeId } = attraction;
  const { openPlace } = useDestinations();
  const unit = useAppSelector(selectUnit);
  const [showsPin, setShowsPin] = useState(false);
  const landType = useListedPlace(placeId)?.landType;
  const look = landType && LAND_TYPE_INFO[landType];
  const close = (): void => setShowsPin(false);
  return (
    <>
      <ListRow
        icon={look?.icon ?? (placeId ? 'pine-tree' : 'map-marker-outline')}
        iconColor={look?.color}
        title={name}
        detail={`${formatDistanceWithUnit(distanceMi(place, attraction), unit)} from here`}
        onPress={() => (placeId ? openPlace({ placeId, name }) : setShowsPin(true))}
      />
      {showsPin && (
        <Sheet
          title={name}
          onClose={close}
          buttons={<Button grow={1} kind="outlined" label="Done" onPress={close} />}
        >
          <PinMap destination={attraction} color={colors.action} />
        </Sheet>
      )}
    </>
  );
}
