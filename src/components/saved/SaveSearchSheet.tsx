/** Asks for a name, and saves the current search under it. */
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { saveSearch } from '../../store/savedSearches/thunks';
import { selectSearch } from '../../store/search/filters';
import { SearchNameSheet } from './SearchNameSheet';

export function SaveSearchSheet({ onClose }: { onClose: () => void }): ReactElement | null {
  const dispatch = useAppDispatch();
  const search = useAppSelector(selectSearch);
  if (!search) return null;
  return (
    <SearchNameSheet
      title="Save this search"
      search={search}
      onSave={name => dispatch(saveSearch(search, name))}
      onClose={onClose}
    />
  );
}
