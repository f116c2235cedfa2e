/** The phone's connection: the browser's own, unless airplane mode is on. */
import type { Backend, Connectivity } from '../../src/types/services';
import { readDevice, watchDevice } from './state';

type Call<Input, Answer> = (input: Input, signal?: AbortSignal) => Promise<Answer>;

export function isOnline(): boolean {
  return navigator.onLine && !readDevice().offline;
}

export const connectivity: Connectivity = {
  isConnected: () => Promise.resolve(isOnline()),
  subscribe(listener) {
    let reported = isOnline();
    return watchDevice(() => {
      if (isOnline() === reported) return;
      reported = !reported;
      listener(reported);
    });
  },
};

/** Loopback never goes down, so this cuts the real client's calls, those in flight too. */
export function cutOffWhenOffline(backend: Backend): Backend {
  return {
    searchPlaces: whileOnline(backend.searchPlaces),
    getPlace: whileOnline(backend.getPlace),
    suggestLocations: whileOnline(backend.suggestLocations),
    sendFeedback: whileOnline(backend.sendFeedback),
  };
}

function whileOnline<Input, Answer>(call: Call<Input, Answer>): Call<Input, Answer> {
  return (input, signal) => {
    const link = new AbortController();
    if (!isOnline()) link.abort();
    const unsubscribe = connectivity.subscribe(() => link.abort());
    const either = signal ? AbortSignal.any([signal, link.signal]) : link.signal;
    return call(input, either).finally(unsubscribe);
  };
}
