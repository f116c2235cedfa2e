/** "Clear history": offline copies and sent feedback, and nothing else. */
import { storedChange, withProblemShown } from './changes';
import { dropOldSent } from './feedback/items';
import { noticeShown } from './notices';
import { offlineCopiesCleared } from './search/slice';
import type { AppThunk } from './types';

export const clearHistory = (): AppThunk =>
  withProblemShown(
    storedChange(async (dispatch, _getState, { cache }) => {
      await cache.clear();
      dispatch(offlineCopiesCleared());
      await dispatch(dropOldSent(0));
      dispatch(noticeShown({ message: 'History cleared' }));
    }),
  );
