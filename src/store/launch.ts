/** What the app does when it opens, the first time too, and when it comes back to the foreground. */
import { ONLY_RECORD } from '../services/userRecords';
import {
  connectionChanged,
  foregrounded,
  launchFailed,
  launchStarted,
  selectConnected,
  userDataRead,
} from './lifecycle';
import { askPermission, checkPermission } from './location';
import { refreshSearch } from './search/thunks';
import { changeSettings } from './settings';
import type { AppThunk } from './types';

export const checkConnection =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { connectivity }) => {
    // Only a definite "no" means offline.
    dispatch(connectionChanged(await connectivity.isConnected().catch(() => true)));
    return selectConnected(getState());
  };

export const launch =
  (): AppThunk =>
  async (dispatch, _getState, { records }) => {
    dispatch(launchStarted());
    try {
      const [favorites, savedSearches, feedback, pause, filters, settings] = await Promise.all([
        records.favorites.read(),
        records.savedSearches.read(),
        records.feedback.read(),
        records.feedbackPause.read([ONLY_RECORD]),
        records.filters.read([ONLY_RECORD]),
        records.settings.read([ONLY_RECORD]),
        dispatch(checkConnection()),
        dispatch(checkPermission()),
      ]);
      dispatch(
        userDataRead({
          favorites,
          savedSearches,
          feedback,
          feedbackPause: pause.values[0],
          filters: filters.values[0],
          settings: settings.values[0],
        }),
      );
    } catch {
      dispatch(launchFailed());
    }
  };

export const finishOnboarding =
  ({ useLocation }: { useLocation: boolean }): AppThunk =>
  async dispatch => {
    if (useLocation) {
      await dispatch(askPermission());
      dispatch(refreshSearch());
    }
    await dispatch(changeSettings({ onboarded: true }));
  };

export const resume = (): AppThunk => async dispatch => {
  await Promise.all([dispatch(checkConnection()), dispatch(checkPermission())]);
  dispatch(foregrounded());
};
