/** The kinds of record that hold what the user made. */
import {
  type FeedbackRecord,
  feedbackRecordSchema,
  type Wait,
  waitSchema,
} from '../types/feedback';
import { type Favorite, favoriteSchema } from '../types/place';
import {
  type FilterState,
  filterStateSchema,
  type SavedSearch,
  savedSearchSchema,
} from '../types/search';
import type { KeyValueStore } from '../types/services';
import { type Settings, settingsSchema } from '../types/settings';
import { createRecordStore, type RecordStore } from './recordStore';

/** The id of a kind that has a single record. */
export const ONLY_RECORD = 'current';

export interface UserRecords {
  favorites: RecordStore<Favorite>;
  savedSearches: RecordStore<SavedSearch>;
  feedback: RecordStore<FeedbackRecord>;
  feedbackPause: RecordStore<Wait>;
  filters: RecordStore<FilterState>;
  settings: RecordStore<Settings>;
}

/** After a failed write, `freeSpace` is asked for room until it has none left to give. */
export function createUserRecords(
  userStorage: KeyValueStore,
  freeSpace: () => Promise<boolean>,
): UserRecords {
  function insistent<Value>(store: RecordStore<Value>): RecordStore<Value> {
    async function write(id: string, value: Value): Promise<void> {
      try {
        await store.write(id, value);
      } catch (error) {
        if (!(await freeSpace())) throw error;
        await write(id, value);
      }
    }
    return { ...store, write };
  }

  return {
    favorites: insistent(createRecordStore(userStorage, 'favorite', favoriteSchema)),
    savedSearches: insistent(createRecordStore(userStorage, 'savedSearch', savedSearchSchema)),
    feedback: insistent(createRecordStore(userStorage, 'feedback', feedbackRecordSchema)),
    feedbackPause: insistent(createRecordStore(userStorage, 'feedbackPause', waitSchema)),
    filters: insistent(createRecordStore(userStorage, 'filters', filterStateSchema)),
    settings: insistent(createRecordStore(userStorage, 'settings', settingsSchema)),
  };
}
