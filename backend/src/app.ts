/** Puts the server together from its modules, and starts it. */
import { connect, type Database } from './db/connection';
import { assertMigrated } from './db/migrate';
import type { Api } from './http/api';
import { createApi } from './http/createApi';
import { indexPlaces, indexTowns } from './indexes';
import { createLog } from './log';
import { addFeedbackRoutes } from './modules/feedback/routes';
import { addGeocodeRoutes } from './modules/geocode/routes';
import { addHealthRoutes } from './modules/health/routes';
import { followPlaces } from './modules/places/followPlaces';
import { addPlaceRoutes } from './modules/places/routes';
import { searchPlaces } from './modules/places/searchPlaces';
import type { Settings } from './settings';

/** Short enough that a phone, which waits 10 s, hears the 503. */
const DATABASE_ANSWER_MS = 5000;

export interface RunningServer {
  url: string;
  /** Finishes the requests under way, then closes the database. */
  close: () => Promise<void>;
}

export async function buildApp(settings: Settings): Promise<Api> {
  const db = connect(settings.databaseUrl, DATABASE_ANSWER_MS);
  try {
    await assertMigrated(db);
    return await assemble(db, settings);
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export async function startServer(settings: Settings): Promise<RunningServer> {
  const app = await buildApp(settings);
  try {
    const url = await app.listen({ host: settings.host, port: settings.port });
    return { url, close: () => app.close() };
  } catch (error) {
    await app.close();
    throw error;
  }
}

async function assemble(db: Database, settings: Settings): Promise<Api> {
  const log = createLog(settings.logLevel);
  const api = await createApi(settings, log);
  const towns = indexTowns();
  const indexes = await followPlaces(db, log, () => indexPlaces(db));
  api.addHook('onClose', async () => {
    await indexes.stop();
    await db.destroy();
  });

  addPlaceRoutes(api, db, query => searchPlaces(db, indexes.current().search, query));
  addGeocodeRoutes(api, db, () => [towns, indexes.current().names]);
  addFeedbackRoutes(api, db, settings.feedbackPerMinute);
  addHealthRoutes(api, db);
  return api;
}
