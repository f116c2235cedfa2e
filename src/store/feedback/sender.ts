/** The one sender: a single loop that sends whatever is due, oldest first, and otherwise sleeps. */
import { remainingMs } from '../../rules/feedbackQueue';
import { ONLY_RECORD } from '../../services/userRecords';
import type { FeedbackItem } from '../../types/feedback';
import { writeOrWarn } from '../changes';
import { foregrounded, selectConnected, userDataRead } from '../lifecycle';
import type { RootState, StartListening } from '../types';
import { attemptDelivery } from './attempt';
import { selectQueued, waitRanOut } from './slice';

export function listenForFeedback(startListening: StartListening): void {
  startListening({
    actionCreator: userDataRead,
    effect: async (_action, api) => {
      api.cancelActiveListeners();
      for (;;) {
        const seen = api.getState();
        const next = nextToSend(seen, Date.now());
        if (next?.dueInMs === 0) {
          await api.pause(attemptDelivery(api, next.item));
          continue;
        }
        const wasWoken = await api.condition(
          (action, state) => foregrounded.match(action) || queueChanged(seen, state),
          next?.dueInMs,
        );
        // The timer ends the wait even if the clock was moved meanwhile.
        if (next && !wasWoken) api.dispatch(waitRanOut(next.item.id));
      }
    },
  });

  // Otherwise the next launch would restore a Retry-After pause that has already ended.
  startListening({
    predicate: (_action, state, previousState) =>
      state.feedback.pause === null && previousState.feedback.pause !== null,
    effect: (_action, { dispatch, extra: { records, inTurn } }) =>
      inTurn(() => dispatch(writeOrWarn(records.feedbackPause.remove([ONLY_RECORD])))),
  });
}

function nextToSend(
  state: RootState,
  now: number,
): { item: FeedbackItem; dueInMs: number } | undefined {
  const { demandedIds, pause } = state.feedback;
  const queued = selectQueued(state);
  const demanded = queued.find(item => demandedIds.includes(item.id));
  if (demanded) return { item: demanded, dueInMs: 0 };
  if (!selectConnected(state)) return undefined;
  return queued
    .map(item => ({
      item,
      dueInMs: Math.max(remainingMs(item.wait, now), remainingMs(pause, now)),
    }))
    .sort((a, b) => a.dueInMs - b.dueInMs || a.item.sequence - b.item.sequence)[0];
}

function queueChanged(before: RootState, after: RootState): boolean {
  return (
    before.feedback.entities !== after.feedback.entities ||
    before.feedback.demandedIds !== after.feedback.demandedIds ||
    before.feedback.pause !== after.feedback.pause ||
    selectConnected(before) !== selectConnected(after)
  );
}
