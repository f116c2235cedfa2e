/** A place's ten sections and its foot. Each section is hidden when it has nothing to show. */
import type { Place } from '@nearlands/contract';
import { memo, type ReactElement, useDeferredValue } from 'react';
import { LAND_TYPE_INFO } from '../../data/landTypes';
import { useDestinations } from '../../hooks/useDestinations';
import { formatMonth } from '../../rules/time';
import { colors } from '../../theme';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { RowsSection } from '../common/RowsSection';
import { Section } from '../common/Section';
import { PinMap } from '../map/PinMap';
import { ActivitiesSection } from './ActivitiesSection';
import { FoldingText } from './FoldingText';
import { LinkSections } from './LinkSections';
import { NearbySection } from './NearbySection';
import { PhonesSection } from './PhonesSection';

export const PlaceSections = memo(function PlaceSections({
  place,
}: {
  place: Place;
}): ReactElement {
  // The screen opens on the overview; the rest is drawn right after, without holding it up.
  const settledPlace = useDeferredValue<Place | null>(place, null);
  return (
    <>
      {place.overview !== '' && (
        <Section title="Overview">
          <FoldingText text={place.overview} />
        </Section>
      )}
      {settledPlace && <LaterSections place={settledPlace} />}
    </>
  );
});

const LaterSections = memo(function LaterSections({ place }: { place: Place }): ReactElement {
  const { reportPlace } = useDestinations();
  return (
    <>
      <ActivitiesSection activities={place.activities} />
      <Section title="Map">
        <PinMap destination={place} color={LAND_TYPE_INFO[place.landType].color} />
      </Section>
      <PhonesSection phones={place.phones} />
      <RowsSection title="Seasonality and weather">
        {place.seasonality !== '' && (
          <ListRow icon="calendar-month-outline" title="When to go">
            <FoldingText isDetail text={place.seasonality} />
          </ListRow>
        )}
        {place.weatherNote !== '' && (
          <ListRow icon="weather-partly-cloudy" title="Weather">
            <FoldingText isDetail text={place.weatherNote} />
          </ListRow>
        )}
      </RowsSection>
      <LinkSections place={place} />
      <NearbySection place={place} />
      <Card>
        <ListRow
          icon="map-marker-alert-outline"
          iconColor={colors.action}
          title="Report a problem"
          detail={`Listing updated ${formatMonth(Date.parse(place.updatedAt))}`}
          onPress={() => reportPlace(place)}
        />
      </Card>
    </>
  );
});
