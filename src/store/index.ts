/** Builds the store on the services that App was handed. */
import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import { createOfflineCache } from '../services/offlineCache';
import { createUserRecords } from '../services/userRecords';
import type { Services } from '../types/services';
import { listenForRechecks } from './favorites/recheck';
import { selectFavoriteIds } from './favorites/slice';
import { listenForFeedback } from './feedback/sender';
import { launch } from './launch';
import { connectionChanged, reconnected, selectConnected } from './lifecycle';
import { rootReducer } from './rootReducer';
import { listenForSearches } from './search/listener';
import type { AppDispatch, RootState, StoreServices } from './types';

interface AppStore {
  store: Store<RootState> & { dispatch: AppDispatch };
  /** Reads user data and starts the background work. The returned function stops it. */
  start: () => () => void;
}

export function createAppStore(services: Services): AppStore {
  const cache = createOfflineCache(services.cacheStorage, () =>
    selectFavoriteIds(store.getState()),
  );
  const records = createUserRecords(services.userStorage, cache.giveWay);
  const extra: StoreServices = { ...services, cache, records, inTurn: pLimit(1) };
  const { middleware, startListening, clearListeners } = createListenerMiddleware<
    RootState,
    AppDispatch,
    StoreServices
  >({ extra });

  const store: AppStore['store'] = configureStore({
    reducer: rootReducer,
    // The development checks would walk up to 1,000 whole places on every action.
    middleware: getDefault =>
      getDefault({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(middleware),
  });

  function start(): () => void {
    startListening({
      predicate: (_action, state, before) => selectConnected(state) && !selectConnected(before),
      effect: (_action, { dispatch }) => void dispatch(reconnected()),
    });
    listenForFeedback(startListening);
    listenForSearches(startListening);
    listenForRechecks(startListening);
    const unsubscribe = services.connectivity.subscribe(connected =>
      store.dispatch(connectionChanged(connected)),
    );
    void store.dispatch(launch());
    return () => {
      unsubscribe();
      clearListeners();
    };
  }

  return { store, start };
}
