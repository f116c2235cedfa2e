/** Short messages that float over whichever screen is open. */
import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import type { Favorite } from '../types/place';
import type { SavedSearch } from '../types/search';

const MAX_SHOWN = 3;

export interface Notice {
  id: string;
  message: string;
  isProblem?: boolean;
  /** What Undo puts back. */
  undo?: { favorite: Favorite } | { savedSearch: SavedSearch };
}

export const noticesSlice = createSlice({
  name: 'notices',
  initialState: [] as Notice[],
  reducers: {
    noticeShown: {
      prepare: (notice: Omit<Notice, 'id'>) => ({ payload: { ...notice, id: nanoid() } }),
      reducer: (notices, { payload }: PayloadAction<Notice>) =>
        [
          ...notices.filter(notice => notice.undo ?? notice.message !== payload.message),
          payload,
        ].slice(-MAX_SHOWN),
    },
    noticeDismissed: (notices, { payload }: PayloadAction<string>) =>
      notices.filter(notice => notice.id !== payload),
  },
});

export const { noticeShown, noticeDismissed } = noticesSlice.actions;
