/** The feedback draft, the queue and the history. Items are kept oldest first. */
import {
  createEntityAdapter,
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { FeedbackDraft, FeedbackItem, Wait } from '../../types/feedback';
import { reconnected, userDataRead } from '../lifecycle';

const adapter = createEntityAdapter<FeedbackItem>({
  sortComparer: (a, b) => a.sequence - b.sequence,
});

interface QueueState {
  draft: FeedbackDraft | null;
  draftIsStored: boolean;
  unreadableIds: string[];
  sendingId: string | null;
  /** The server's Retry-After, which holds back every item. */
  pause: Wait | null;
  /** Items that the user asked to send. Each gets a real request, even when we seem offline. */
  demandedIds: string[];
}

const initialState = adapter.getInitialState<QueueState>({
  draft: null,
  draftIsStored: true,
  unreadableIds: [],
  sendingId: null,
  pause: null,
  demandedIds: [],
});

function endWaits(state: typeof initialState, ids: string[]): void {
  state.pause = null;
  for (const id of ids) delete state.entities[id]?.wait;
}

export const feedbackSlice = createSlice({
  name: 'feedback',
  initialState,
  reducers: {
    draftChanged(state, { payload }: PayloadAction<{ draft: FeedbackDraft; isStored: boolean }>) {
      state.draft = payload.draft;
      state.draftIsStored = payload.isStored;
    },
    draftQueued(state, { payload }: PayloadAction<FeedbackItem>) {
      adapter.addOne(state, payload);
      state.draft = null;
    },
    itemChanged: (state, { payload }: PayloadAction<FeedbackItem>) =>
      adapter.setOne(state, payload),
    feedbackRemoved(state, { payload }: PayloadAction<string[]>) {
      adapter.removeMany(state, payload);
      state.unreadableIds = state.unreadableIds.filter(id => !payload.includes(id));
    },
    attemptStarted(state, { payload }: PayloadAction<string>) {
      state.sendingId = payload;
      state.demandedIds = state.demandedIds.filter(id => id !== payload);
    },
    attemptEnded(state) {
      state.sendingId = null;
    },
    queuePaused(state, { payload }: PayloadAction<Wait>) {
      state.pause = payload;
      state.demandedIds = [];
    },
    waitRanOut(state, { payload }: PayloadAction<string>) {
      endWaits(state, [payload]);
    },
    sendDemanded(state, { payload }: PayloadAction<string[]>) {
      endWaits(state, payload);
      state.demandedIds = [...new Set([...state.demandedIds, ...payload])];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(userDataRead, (state, { payload: { feedback, feedbackPause } }) => {
        adapter.setAll(
          state,
          feedback.values.filter(record => record.status !== 'draft'),
        );
        state.draft = feedback.values.find(record => record.status === 'draft') ?? null;
        state.unreadableIds = feedback.unreadableIds;
        state.pause = feedbackPause ?? null;
      })
      .addCase(reconnected, state => endWaits(state, state.ids)),
});

export const {
  draftChanged,
  draftQueued,
  itemChanged,
  feedbackRemoved,
  attemptStarted,
  attemptEnded,
  queuePaused,
  waitRanOut,
  sendDemanded,
} = feedbackSlice.actions;

export const { selectAll: selectFeedback } = adapter.getSelectors(feedbackSlice.selectSlice);

export const selectQueued = createSelector([selectFeedback], items =>
  items.filter(item => item.status === 'queued'),
);
export const selectFailed = createSelector([selectFeedback], items =>
  items.filter(item => item.status === 'failed'),
);
export const selectSent = createSelector([selectFeedback], items =>
  items.filter(item => item.status === 'sent'),
);
export const selectUnsentCount = createSelector(
  [selectQueued, selectFailed],
  (queued, failed) => queued.length + failed.length,
);
