/** Short messages that float over whichever screen is open. */
import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import type { Favorite } from '../types/place';
import type { SavedSearch } from '../types/search';

const MAX_SHOWN = 3;

export interface Notice {
  id: string;
  message: string;
  /** A notice replaces an earlier one on its topic, which by default is its message. */
  topic: string;
  isProblem?: boolean;
  /** What Undo puts back. */
  undo?: { favorite: Favorite } | { savedSearch: SavedSearch };
}

export const noticesSlice = createSlice({
  name: 'notices',
  initialState: [] as Notice[],
  reducers: {
    noticeShown: {
      prepare: (notice: Pick<Notice, 'message'> & Partial<Notice>) => ({
        payload: { topic: notice.message, ...notice, id: nanoid() },
      }),
      reducer: (notices, { payload }: PayloadAction<Notice>) =>
        [...notices.filter(notice => notice.undo ?? notice.topic !== payload.topic), payload].slice(
          -MAX_SHOWN,
        ),
    },
    noticeDismissed: (notices, { payload }: PayloadAction<string>) =>
      notices.filter(notice => notice.id !== payload),
  },
});

export const { noticeShown, noticeDismissed } = noticesSlice.actions;
