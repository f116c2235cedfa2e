/** The real server inside the test's own process, and short ways to call any server. */
import { randomUUID } from 'node:crypto';
import { startServer } from '../../../backend/src/app';
import { writePlaces } from '../../../backend/src/modules/places/writes';
import { readSettings } from '../../../backend/src/settings';
import { createTestDatabase } from '../../support/database';

/** For `expect.poll`: long enough for a busy machine. */
export const EVENTUALLY = { timeout: 60_000 };

export function startOn(databaseUrl, env = {}) {
  return startServer(
    readSettings({ DATABASE_URL: databaseUrl, PORT: '0', LOG_LEVEL: 'silent', ...env }),
  );
}

export async function startWithPlaces(places, env = {}) {
  const database = await createTestDatabase();
  await writePlaces(database.db, places);
  const server = await startOn(database.url, env);
  return {
    url: server.url,
    db: database.db,
    databaseUrl: database.url,
    close: () => server.close().finally(database.drop),
  };
}

export async function call(server, path, init = {}) {
  const response = await fetch(server.url + path, init);
  return { status: response.status, headers: response.headers, body: await response.json() };
}

export function post(server, feedback, headers = {}) {
  return call(server, '/feedback', {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: typeof feedback === 'string' ? feedback : JSON.stringify(feedback),
  });
}

export function makeFeedback(overrides = {}) {
  return { id: randomUUID(), category: 'idea', message: 'Please add tide tables.', ...overrides };
}
