/** How user data changes: one change at a time, on disk first, and a failure told to the user. */
import { noticeShown } from './notices';
import type { AppThunk, Change, Problem } from './types';

const STORAGE_PROBLEM = "Couldn't save on this phone. Free up some space and try again.";

/** `apply` writes its records and then dispatches. It may return a reason for refusing instead. */
export const storedChange =
  (apply: AppThunk<Promise<Problem | void>>): Change =>
  (dispatch, _getState, { inTurn }) =>
    inTurn(() => dispatch(apply)).then(
      problem => problem ?? undefined,
      () => STORAGE_PROBLEM,
    );

/** For a change made outside a form, which would show the problem itself. */
export const withProblemShown =
  (change: Change): AppThunk =>
  async dispatch => {
    const problem = await dispatch(change);
    if (problem) dispatch(noticeShown({ message: problem, isProblem: true }));
  };

/** For what must go on with a full disk, such as searching: a failed write is shown, not fatal. */
export const writeOrWarn =
  (write: Promise<unknown>): AppThunk =>
  async dispatch => {
    await write.catch(() => dispatch(noticeShown({ message: STORAGE_PROBLEM, isProblem: true })));
  };
