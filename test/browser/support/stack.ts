/** A database, the real server and the built app, all of a test's own. */
import type { Place } from '@nearlands/contract';
import { preview } from 'vite';
import { startServer } from '../../../backend/src/app';
import type { Database } from '../../../backend/src/db/connection';
import { writePlaces } from '../../../backend/src/modules/places/writes';
import { readSettings } from '../../../backend/src/settings';
import { apiProxy } from '../../../dev/apiProxy';
import { fillWithStarterPlaces } from '../../../dev/prepareDatabase';
import { createTestDatabase } from '../../support/database';

interface StackOptions {
  appDir: string;
  /** Published instead of the starter places. */
  places?: Place[];
  /** Environment variables for the server. */
  serverSettings?: Record<string, string>;
}

export interface Stack {
  appUrl: string;
  apiUrl: string;
  databaseUrl: string;
  db: Database;
  close: () => Promise<void>;
}

export async function startStack({ appDir, places, serverSettings }: StackOptions): Promise<Stack> {
  const { url, db, drop } = await createTestDatabase();
  try {
    await (places ? writePlaces(db, places) : fillWithStarterPlaces(db));
    const api = await startServer(
      readSettings({ DATABASE_URL: url, PORT: '0', LOG_LEVEL: 'silent', ...serverSettings }),
    );
    const app = await preview({
      configFile: false,
      logLevel: 'silent',
      build: { outDir: appDir },
      preview: { host: '127.0.0.1', port: 0, proxy: apiProxy(api.url) },
    });
    return {
      appUrl: app.resolvedUrls!.local[0],
      apiUrl: api.url,
      databaseUrl: url,
      db,
      async close() {
        await app.close();
        await api.close();
        await drop();
      },
    };
  } catch (error) {
    await drop();
    throw error;
  }
}
