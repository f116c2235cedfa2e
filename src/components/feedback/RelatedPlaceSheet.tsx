/** A searchable sheet of the places that this phone knows, which works offline. */
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useKnownPlaces } from '../../hooks/useKnownPlaces';
import { folded } from '../../rules/words';
import { colors } from '../../theme';
import type { PlaceMention } from '../../types/place';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';
import { PlaceMentionRow } from './PlaceMentionRow';

const MAX_ROWS = 20;

interface Props {
  onChoose: (place: PlaceMention) => void;
  onClose: () => void;
}

export function RelatedPlaceSheet({ onChoose, onClose }: Props): ReactElement {
  const [text, setText] = useState('');
  const known = useKnownPlaces();
  const wanted = useDeferredValue(folded(text).trim());
  const matches = useMemo(() => {
    const words = wanted.split(/\s+/);
    return wanted
      ? known.filter(({ name }) => words.every(word => folded(name).includes(word)))
      : known;
  }, [known, wanted]);

  return (
    <Sheet
      title="Related place"
      onClose={onClose}
      buttons={<Button grow={1} kind="outlined" label="Cancel" onPress={onClose} />}
    >
      <SearchField
        label="Search places"
        placeholder="Search by name"
        value={text}
        onChangeText={setText}
      />
      {matches.length === 0 ? (
        <AppText color={colors.softInk}>
          {known.length > 0 ? 'No match among' : 'Nothing yet in'} your results, favorites and
          recent places. You can name the place in your message instead.
        </AppText>
      ) : (
        <Card>
          {matches.slice(0, MAX_ROWS).map(place => (
            <PlaceMentionRow key={place.id} place={place} onPress={() => onChoose(place)} />
          ))}
        </Card>
      )}
      {matches.length > MAX_ROWS && (
        <AppText
          variant="small"
          color={colors.softInk}
        >{`Type a name to search ${matches.length - MAX_ROWS} more.`}</AppText>
      )}
    </Sheet>
  );
}
