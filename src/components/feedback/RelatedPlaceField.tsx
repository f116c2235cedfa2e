/** The place that a piece of feedback is about, or a way to choose one. */
import { type ReactElement, useState } from 'react';
import { colors } from '../../theme';
import type { PlaceMention } from '../../types/place';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { PlaceMentionRow } from './PlaceMentionRow';
import { RelatedPlaceSheet } from './RelatedPlaceSheet';

interface Props {
  place: PlaceMention | null;
  onChange: (place: PlaceMention | null) => void;
}

export function RelatedPlaceField({ place, onChange }: Props): ReactElement {
  const [isChoosing, setChoosing] = useState(false);

  function choose(chosen: PlaceMention): void {
    onChange(chosen);
    setChoosing(false);
  }

  return (
    <>
      <Card>
        {place ? (
          <PlaceMentionRow
            place={place}
            trailing={
              <IconButton
                icon="close"
                label="Remove related place"
                color={colors.softInk}
                onPress={() => onChange(null)}
              />
            }
          />
        ) : (
          <ListRow
            icon="map-marker-plus-outline"
            title="Choose a place"
            onPress={() => setChoosing(true)}
          />
        )}
      </Card>
      {isChoosing && <RelatedPlaceSheet onChoose={choose} onClose={() => setChoosing(false)} />}
    </>
  );
}
