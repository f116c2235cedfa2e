/** The location permission, and taking a position fix. */
import type { Point } from '@nearlands/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MINUTE_MS, POSITION_TIMEOUT_MS } from '../config';
import type { LocationPermission } from '../types/services';
import type { AppThunk, ListenerApi } from './types';

const FIX_EXPIRY_MS = 15 * MINUTE_MS;

interface LocationState {
  permission: LocationPermission;
  /** The latest fix since launch. A stored "Near me" origin is stale until one is found. */
  fix: 'none' | 'wanted' | 'found' | 'failed';
  fixTimestamp: number;
}

const initialState: LocationState = { permission: 'askable', fix: 'none', fixTimestamp: 0 };

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    permissionRead(state, { payload }: PayloadAction<LocationPermission>) {
      state.permission = payload;
      if (payload !== 'granted') state.fix = 'none';
    },
    fixChanged(state, { payload }: PayloadAction<Exclude<LocationState['fix'], 'found'>>) {
      state.fix = payload;
    },
    fixFound(state, { payload: timestamp }: PayloadAction<number>) {
      state.fix = 'found';
      state.fixTimestamp = timestamp;
    },
  },
  selectors: {
    selectPermission: state => state.permission,
    selectMayLocate: state => state.permission === 'granted',
    selectFix: state => state.fix,
    selectIsFixExpired: (state, now: number) =>
      state.fix === 'found' && Math.abs(now - state.fixTimestamp) > FIX_EXPIRY_MS,
  },
});

export const { permissionRead, fixChanged, fixFound } = locationSlice.actions;
export const { selectPermission, selectMayLocate, selectFix, selectIsFixExpired } =
  locationSlice.selectors;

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
