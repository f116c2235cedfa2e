/** Saves the search that is on Find: a link over the list, or a floating icon over the map. */
import { type ReactElement, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { saveSearch } from '../../store/savedSearches/thunks';
import { selectSearch } from '../../store/search/filters';
import { IconButton } from '../common/IconButton';
import { LinkButton } from '../common/LinkButton';
import { SearchNameSheet } from './SearchNameSheet';

export function SaveSearchButton({ floating }: { floating?: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const [isNaming, setNaming] = useState(false);
  const search = useAppSelector(state => (isNaming ? selectSearch(state) : null));
  const button = {
    icon: 'bookmark-plus-outline',
    label: 'Save search',
    onPress: () => setNaming(true),
  } as const;
  return (
    <>
      {floating ? <IconButton floating {...button} /> : <LinkButton {...button} />}
      {search && (
        <SearchNameSheet
          title="Save this search"
          search={search}
          onSave={name => dispatch(saveSearch(search, name))}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}
