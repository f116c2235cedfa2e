/** Writing feedback: keeping the draft, and turning it into a queued item. */
import { feedbackMessageSchema } from '@nearlands/contract';
import { v4 as uuid } from 'uuid';
import { MAX_DRAFT_SIZE, MAX_UNSENT, queuedFrom } from '../../rules/feedbackQueue';
import { mentionOf } from '../../rules/place';
import type { FeedbackDraft } from '../../types/feedback';
import type { PlaceMention } from '../../types/place';
import { storedChange } from '../changes';
import { selectConnected } from '../lifecycle';
import { noticeShown } from '../notices';
import type { AppThunk, Change, Problem } from '../types';
import { draftChanged, draftQueued, selectFeedback, selectUnsentCount } from './slice';

export function messageProblem(message: string): Problem {
  return feedbackMessageSchema.safeParse(message).error?.issues[0]?.message;
}

/** The draft in progress, or a blank one. Its id becomes the item's. */
export const openDraft = (): AppThunk<FeedbackDraft> => (_dispatch, getState) =>
  getState().feedback.draft ?? {
    id: uuid(),
    status: 'draft',
    category: 'bug',
    message: '',
    place: null,
  };

/** A draft that cannot be stored is still kept in memory, and the form says so. */
export const keepDraft =
  (draft: FeedbackDraft): AppThunk =>
  (dispatch, getState, { records, inTurn }) =>
    inTurn(async () => {
      if (draft.id in getState().feedback.entities) return;
      const isStored =
        draft.message.length <= MAX_DRAFT_SIZE &&
        (await records.feedback.write(draft.id, draft).then(
          () => true,
          () => false,
        ));
      dispatch(draftChanged({ draft, isStored }));
    });

/** Points the draft at a wrong or missing place, and leaves its text alone. */
export const startCorrection =
  (place: PlaceMention | null): AppThunk =>
  async (dispatch, _getState, { inTurn }) => {
    const draft = await inTurn(() => dispatch(openDraft()));
    await dispatch(keepDraft({ ...draft, category: 'data', place: place && mentionOf(place) }));
  };

export const queueDraft = (draft: FeedbackDraft): Change =>
  storedChange(async (dispatch, getState, { records }) => {
    const state = getState();
    // The second tap of a double tap.
    if (draft.id in state.feedback.entities) return;
    const problem = messageProblem(draft.message);
    if (problem) return problem;
    if (selectUnsentCount(state) >= MAX_UNSENT) {
      return `${MAX_UNSENT} messages are still unsent. Retry or delete some in History, then send this one.`;
    }
    const item = queuedFrom(draft, (selectFeedback(state).at(-1)?.sequence ?? 0) + 1);
    await records.feedback.write(item.id, item);
    dispatch(draftQueued(item));
    if (!selectConnected(getState())) {
      dispatch(
        noticeShown({
          message: 'Feedback queued. It sends when you reconnect.',
          topic: 'feedback',
        }),
      );
    }
  });
