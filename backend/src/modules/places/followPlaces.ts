/** Keeps something built from the published places in step with the database. */
import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from '../../db/connection';
import type { Log } from '../../log';
import { readRevision } from './queries';

const POLL_MS = 500;

export interface Follower<Built> {
  current: () => Built;
  stop: () => Promise<void>;
}

/** Resolves after the first build. During a later one, `current` gives the one before it. */
export async function followPlaces<Built>(
  db: Database,
  log: Log,
  build: () => Promise<Built>,
): Promise<Follower<Built>> {
  const stopping = new AbortController();
  let built: Built;
  let builtRevision: string | undefined;

  // The revision is read first, so a change that lands during a build causes another.
  async function catchUp(): Promise<void> {
    const revision = await readRevision(db);
    if (revision === builtRevision) return;
    built = await build();
    builtRevision = revision;
    log.info({ revision }, 'Indexed the places');
  }

  async function poll(): Promise<void> {
    let failing = false;
    while (await sleep(POLL_MS, true, { signal: stopping.signal }).catch(() => false)) {
      try {
        await catchUp();
        if (failing) log.warn('The places can be read again');
        failing = false;
      } catch (error) {
        if (!failing) log.error({ error }, 'The places cannot be read');
        failing = true;
      }
    }
  }

  await catchUp();
  const polling = poll();
  return {
    current: () => built,
    stop() {
      stopping.abort();
      return polling;
    },
  };
}
