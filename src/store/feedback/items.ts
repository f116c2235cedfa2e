/** Changes to items that are already in the queue or the history. */
import { afterRetry, MAX_SENT_KEPT } from '../../rules/feedbackQueue';
import type { FeedbackItem } from '../../types/feedback';
import { storedChange, withProblemShown, writeOrWarn } from '../changes';
import type { AppThunk } from '../types';
import { feedbackRemoved, itemChanged, selectSent, sendDemanded } from './slice';

/**
 * Does nothing to an item that was deleted meanwhile. Sending goes on when the write fails:
 * the older record is still whole, and the server takes a repeated id only once.
 */
export const updateItem =
  (id: string, update: (item: FeedbackItem) => FeedbackItem): AppThunk =>
  (dispatch, getState, { records, inTurn }) =>
    inTurn(async () => {
      const item = getState().feedback.entities[id];
      const updated = item && update(item);
      if (!updated || updated === item) return;
      await dispatch(writeOrWarn(records.feedback.write(id, updated)));
      dispatch(itemChanged(updated));
    });

/** "Send now", "Retry" and "Retry all". */
export const sendNow =
  (ids: string[]): AppThunk =>
  async dispatch => {
    dispatch(sendDemanded(ids));
    for (const id of ids) await dispatch(updateItem(id, afterRetry));
  };

const remove =
  (ids: string[]): AppThunk =>
  async (dispatch, _getState, { records }) => {
    await records.feedback.remove(ids);
    dispatch(feedbackRemoved(ids));
  };

export const deleteFeedback = (id: string): AppThunk =>
  withProblemShown(storedChange(remove([id])));

export const dropOldSent =
  (keep = MAX_SENT_KEPT): AppThunk =>
  async (dispatch, getState) => {
    const sent = selectSent(getState());
    if (sent.length > keep)
      await dispatch(remove(sent.slice(0, sent.length - keep).map(item => item.id)));
  };
