/** The location permission, and taking a position fix. */
import type { Point } from '@nearlands/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { POSITION_TIMEOUT_MS } from '../config';
import type { LocationPermission } from '../types/services';
import type { AppThunk, ListenerApi } from './types';

interface LocationState {
  permission: LocationPermission;
  /** The latest fix since launch. A stored "Near me" origin is stale until one is found. */
  fix: 'none' | 'wanted' | 'found' | 'failed';
}

const initialState: LocationState = { permission: 'askable', fix: 'none' };

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    permissionRead(state, { payload }: PayloadAction<LocationPermission>) {
      state.permission = payload;
      if (payload !== 'granted') state.fix = 'none';
    },
    fixChanged(state, { payload }: PayloadAction<LocationState['fix']>) {
      state.fix = payload;
    },
  },
  selectors: {
    selectPermission: state => state.permission,
    selectMayLocate: state => state.permission === 'granted',
    selectFix: state => state.fix,
  },
});

export const { permissionRead, fixChanged } = locationSlice.actions;
export const { selectPermission, selectMayLocate, selectFix } = locationSlice.selectors;

const readPermission =
  (answer: Promise<LocationPermission>): AppThunk =>
  async dispatch => {
    dispatch(permissionRead(await answer.catch(() => 'unavailable' as const)));
  };

export const checkPermission =
  (): AppThunk =>
  (dispatch, _getState, { location }) =>
    dispatch(readPermission(location.checkPermission()));

export const askPermission =
  (): AppThunk =>
  (dispatch, _getState, { location }) =>
    dispatch(readPermission(location.requestPermission()));

/** Null after an error or 10 s. The timer is ours because Android may ignore the library's. */
export function takeFix({ extra, pause, delay }: ListenerApi): Promise<Point | null> {
  const timeUp = delay(POSITION_TIMEOUT_MS).then(() => null);
  return pause(Promise.race([extra.location.getPosition(), timeUp]).catch(() => null));
}
