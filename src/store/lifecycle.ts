/** The app's own life: reading user data at launch, returning to the foreground, and the connection. */
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ReadRecords } from '../services/recordStore';
import type { FeedbackRecord, Wait } from '../types/feedback';
import type { Favorite } from '../types/place';
import type { FilterState, SavedSearch } from '../types/search';
import type { Settings } from '../types/settings';

interface UserData {
  favorites: ReadRecords<Favorite>;
  savedSearches: ReadRecords<SavedSearch>;
  feedback: ReadRecords<FeedbackRecord>;
  feedbackPause?: Wait;
  filters?: FilterState;
  settings?: Settings;
}

interface LifecycleState {
  launch: 'reading' | 'ready' | 'failed';
  connected: boolean;
}

const initialState: LifecycleState = { launch: 'reading', connected: true };

export const lifecycleSlice = createSlice({
  name: 'lifecycle',
  initialState,
  reducers: {
    launchStarted(state) {
      state.launch = 'reading';
    },
    userDataRead(state, _action: PayloadAction<UserData>) {
      state.launch = 'ready';
    },
    launchFailed(state) {
      state.launch = 'failed';
    },
    connectionChanged(state, action: PayloadAction<boolean>) {
      state.connected = action.payload;
    },
  },
  selectors: { selectConnected: state => state.connected },
});

export const { launchStarted, userDataRead, launchFailed, connectionChanged } =
  lifecycleSlice.actions;
export const { selectConnected } = lifecycleSlice.selectors;

export const foregrounded = createAction('lifecycle/foregrounded');
export const reconnected = createAction('lifecycle/reconnected');
