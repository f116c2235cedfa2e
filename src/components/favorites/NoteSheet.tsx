/** Edits a favorite's note. It also deletes the favorite, for those who do not swipe. */
import type { ReactElement } from 'react';
import { useAppDispatch } from '../../hooks/useStore';
import { MAX_NOTE_LENGTH, noteProblem } from '../../rules/savedItems';
import { removeFavorite, saveNote } from '../../store/favorites/thunks';
import type { Favorite } from '../../types/place';
import { TextEntrySheet } from '../common/TextEntrySheet';

export function NoteSheet({
  favorite,
  onClose,
}: {
  favorite: Favorite;
  onClose: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <TextEntrySheet
      title={`Note for ${favorite.name}`}
      label="Note"
      placeholder="When to go, where to park, what to bring"
      initialText={favorite.note}
      limit={MAX_NOTE_LENGTH}
      height={100}
      check={noteProblem}
      onSave={note => dispatch(saveNote(favorite.placeId, note))}
      removal={{
        label: 'Delete favorite',
        onPress: () => void dispatch(removeFavorite(favorite.placeId)),
      }}
      onClose={onClose}
    />
  );
}
