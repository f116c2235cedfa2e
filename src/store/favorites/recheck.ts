/** While Favorites is open, asks the server about each place: visible rows first, then the rest. */
import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { MINUTE_MS } from '../../config';
import { fetchPlaces } from '../places';
import type { StartListening } from '../types';
import { selectFavoriteIds } from './slice';

const BATCH_SIZE = 20;
/** Rows out of sight are not asked about again on every return to the list. */
const OUT_OF_SIGHT_INTERVAL_MS = 30 * MINUTE_MS;

export const recheckStarted = createAction('favorites/recheckStarted');
export const recheckStopped = createAction('favorites/recheckStopped');
export const favoriteRowsShown = createAction<string[]>('favorites/rowsShown');

export function listenForRechecks(startListening: StartListening): void {
  const answeredAt = new Map<string, number>();
  let visibleIds: string[] = [];

  startListening({
    actionCreator: favoriteRowsShown,
    effect: ({ payload }) => {
      visibleIds = payload;
    },
  });

  startListening({
    matcher: isAnyOf(recheckStarted, recheckStopped),
    effect: async (action, api) => {
      api.cancelActiveListeners();
      if (recheckStopped.match(action)) return;
      const asked = new Set<string>();
      const isDue = (id: string): boolean =>
        Math.abs(Date.now() - (answeredAt.get(id) ?? 0)) > OUT_OF_SIGHT_INTERVAL_MS;

      for (;;) {
        const candidates = new Set([
          ...visibleIds,
          ...selectFavoriteIds(api.getState()).filter(isDue),
        ]);
        const ids = [...candidates].filter(id => !asked.has(id)).slice(0, BATCH_SIZE);
        if (ids.length === 0) {
          await api.take(favoriteRowsShown.match);
          continue;
        }
        const answers = await api.pause(api.dispatch(fetchPlaces(ids, api.signal)));
        if (answers.every(answer => answer === 'unreachable')) return;
        ids.forEach((id, index) => {
          asked.add(id);
          if (answers[index] !== 'unreachable') answeredAt.set(id, Date.now());
        });
      }
    },
  });
}
