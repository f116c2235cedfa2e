/** With its database out of reach the server answers 503, loses nothing, and recovers by itself. */
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { writePlaces } from '../../backend/src/modules/places/writes';
import { createTestDatabase } from '../support/database';
import { makePlace } from '../support/places';
import { startDatabaseProxy } from './support/databaseProxy';
import { expectNothingLost, sendThroughFault } from './support/feedbackLoad';
import { call, EVENTUALLY, makeFeedback, post, startOn } from './support/servers';

const SEARCH = '/places?lat=38.5&lng=-109.5';

let database;
let proxy;
let server;
beforeAll(async () => {
  database = await createTestDatabase();
  await writePlaces(database.db, [makePlace()]);
  proxy = await startDatabaseProxy(database.url);
  const url = new URL(proxy.url);
  url.searchParams.set('application_name', 'under test');
  server = await startOn(url.href, { FEEDBACK_PER_MINUTE: '10000' });
});
afterAll(async () => {
  await server.close();
  await proxy.close();
  await database.drop();
});

function callEveryRoute() {
  const paths = ['/health', SEARCH, '/places/test-place', '/geocode/suggest?q=moab'];
  return Promise.all([...paths.map(path => call(server, path)), post(server, makeFeedback())]);
}

async function expectRecovery() {
  proxy.restore();
  await expect.poll(callEveryRoute, EVENTUALLY).toMatchObject(Array(5).fill({ status: 200 }));
}

test.each(['cut', 'silence'])(
  'every route answers 503 after a %s, and then catches up',
  async fault => {
    proxy[fault]();
    for (const { status, headers, body } of await callEveryRoute()) {
      expect([status, headers.get('retry-after')]).toEqual([503, '5']);
      expect(body).toEqual({ message: 'The database is out of reach. Try again shortly.' });
    }

    const addedMeanwhile = makePlace({ id: `during-${fault}` });
    await writePlaces(database.db, [addedMeanwhile]);
    await expectRecovery();
    await expect
      .poll(async () => (await call(server, SEARCH)).body.places, EVENTUALLY)
      .toContainEqual(addedMeanwhile);
  },
);

test('cutting the connections under load loses no acknowledged feedback', async () => {
  const load = await sendThroughFault(server, proxy.cut);
  expect(load.statuses).toEqual(new Set([200, 503]));
  await expectRecovery();
  await expectNothingLost(server, database.db, load);
});

test('nor does PostgreSQL ending them', async () => {
  const load = await sendThroughFault(server, async () => {
    const ended = await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'under test'
    `.execute(database.db);
    expect(ended.rows).not.toHaveLength(0);
  });
  expect([200, 503]).toEqual(expect.arrayContaining([...load.statuses]));
  await expectRecovery();
  await expectNothingLost(server, database.db, load);
});
