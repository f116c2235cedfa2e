/** Names a new saved search, or renames one. */
import type { ComponentProps, ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import { MAX_SEARCH_NAME_LENGTH, searchNameProblem } from '../../rules/savedItems';
import { describeActivities, describeArea } from '../../rules/search';
import { dotted } from '../../rules/words';
import { selectSavedSearches } from '../../store/savedSearches/slice';
import { selectUnit } from '../../store/settings';
import type { SavedSearch, Search } from '../../types/search';
import { TextEntrySheet } from '../common/TextEntrySheet';

interface Props extends Pick<
  ComponentProps<typeof TextEntrySheet>,
  'title' | 'onSave' | 'removal' | 'onClose'
> {
  search: Search & Partial<SavedSearch>;
}

export function SearchNameSheet({ search, ...sheet }: Props): ReactElement {
  const unit = useAppSelector(selectUnit);
  const others = useAppSelector(selectSavedSearches).filter(other => other.id !== search.id);
  return (
    <TextEntrySheet
      label="Name"
      placeholder="Name, such as Weekend hikes"
      initialText={search.name ?? ''}
      limit={MAX_SEARCH_NAME_LENGTH}
      hint={dotted(describeActivities(search), describeArea(search, unit))}
      check={name => searchNameProblem(name, others)}
      {...sheet}
    />
  );
}
