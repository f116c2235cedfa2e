/** The distance unit, and whether onboarding is done. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { ONLY_RECORD } from '../services/userRecords';
import type { Settings } from '../types/settings';
import { writeOrWarn } from './changes';
import { userDataRead } from './lifecycle';
import type { AppThunk } from './types';

const initialState: Settings = { unit: 'mi', onboarded: false };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: { settingsChanged: (_state, { payload }: PayloadAction<Settings>) => payload },
  extraReducers: builder =>
    builder.addCase(userDataRead, (state, { payload }) => payload.settings ?? state),
  selectors: { selectUnit: state => state.unit, selectOnboarded: state => state.onboarded },
});

export const { selectUnit, selectOnboarded } = settingsSlice.selectors;

export const changeSettings =
  (change: Partial<Settings>): AppThunk =>
  (dispatch, getState, { records, inTurn }) =>
    inTurn(async () => {
      const settings = { ...getState().settings, ...change };
      await dispatch(writeOrWarn(records.settings.write(ONLY_RECORD, settings)));
      dispatch(settingsSlice.actions.settingsChanged(settings));
    });
