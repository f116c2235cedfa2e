/** The real store and backend client on a simulated device and network, in fake time. */
import { setImmediate as promisesSettle } from 'node:timers/promises';
import type { Place } from '@nearlands/contract';
import axios from 'axios';
import { vi } from 'vitest';
import { createBackendClient } from '../../../src/services/backendClient';
import { createAppStore } from '../../../src/store';
import { keepDraft, openDraft, queueDraft } from '../../../src/store/feedback/draft';
import { selectFeedback } from '../../../src/store/feedback/slice';
import { createDevice, storedText } from '../../support/simulatedDevice';
import { createNetwork } from './network';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const DAY = 24 * 60 * MINUTE;

/** Lets time pass, one timer at a time. */
export async function pass(ms: number) {
  let isOver = false;
  setTimeout(() => (isOver = true), ms);
  await promisesSettle();
  while (!isOver) {
    vi.advanceTimersToNextTimer();
    await promisesSettle();
  }
}

export const moveClock = (ms: number) => vi.setSystemTime(Date.now() + ms);

/** Past onboarding, and not yet launched. */
export function createPhone(places: Place[] = []) {
  vi.useRealTimers();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'], now: Date.UTC(2027, 0, 7) });
  const device = createDevice();
  const network = createNetwork(places);
  device.user.set('settings/current', storedText({ unit: 'mi', onboarded: true }));
  let app: ReturnType<typeof createAppStore>;

  const phone = {
    device,
    network,
    kill: () => {},
    state: () => app.store.getState(),
    dispatch: action => app.store.dispatch(action),

    /** Kills the app first if it is running. */
    async launch(thenMs = SECOND) {
      phone.kill();
      let isAlive = true;
      axios.defaults.adapter = network.adapter(
        () => isAlive && (device.connected || phone.radioLies),
      );
      app = createAppStore({ ...device.services(() => isAlive), backend: createBackendClient('') });
      const stop = app.start();
      phone.kill = () => {
        isAlive = false;
        stop();
      };
      await pass(thenMs);
      return phone;
    },

    /** The system says offline, though requests get through. */
    radioLies: false,

    /** Dispatches, lets time pass, and gives the thunk's result. */
    async run(action, thenMs = SECOND) {
      const result = phone.dispatch(action);
      await pass(thenMs);
      return result;
    },

    /** Types a message and taps Send. */
    send(message: string, thenMs = SECOND) {
      const draft = { ...phone.dispatch(openDraft()), message };
      phone.dispatch(keepDraft(draft));
      return phone.run(queueDraft(draft), thenMs);
    },

    feedback: () => selectFeedback(phone.state()),
    posts: () => network.requests.filter(request => request.url === '/feedback'),
    delivered: () => [...network.inbox.values()].map(row => row.message),
    notices: () => phone.state().notices.map(notice => notice.message),
    resultIds: () => phone.state().search.results?.places.map(place => place.id),
  };
  return phone;
}
