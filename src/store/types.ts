/** The shapes that thunks and listeners share. */
import type {
  ListenerEffectAPI,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { LimitFunction } from 'p-limit';
import type { OfflineCache } from '../services/offlineCache';
import type { UserRecords } from '../services/userRecords';
import type { Services } from '../types/services';
import type { rootReducer } from './rootReducer';

export interface StoreServices extends Services {
  records: UserRecords;
  cache: OfflineCache;
  /** Runs changes to user data one at a time, so that each sees the one before it. */
  inTurn: LimitFunction;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreServices, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  StoreServices,
  UnknownAction
>;
export type StartListening = TypedStartListening<RootState, AppDispatch, StoreServices>;
export type ListenerApi = ListenerEffectAPI<RootState, AppDispatch, StoreServices>;

/** Why a change was not made, in words for the user. Undefined when it was made. */
export type Problem = string | undefined;
export type Change = AppThunk<Promise<Problem>>;
