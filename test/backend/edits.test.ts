/** PostgreSQL is the only truth: every running server follows it. */
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { deletePlaces, writePlaces } from '../../backend/src/modules/places/writes';
import { activitiesOf, makePlace } from '../support/places';
import { call, EVENTUALLY, makeFeedback, post, startOn, startWithPlaces } from './support/servers';

let first;
let second;
beforeAll(async () => {
  first = await startWithPlaces([]);
  second = await startOn(first.databaseUrl);
});
afterAll(async () => {
  await second.close();
  await first.close();
});

const cave = (id, name) => makePlace({ id, name, activities: activitiesOf('caving') });

async function seenBy(server) {
  const page = (await call(server, '/places?lat=38.5&lng=-109.5&activities=caving')).body;
  const suggestions = (await call(server, '/geocode/suggest?q=quillback')).body;
  return {
    ids: page.places.map(place => place.id),
    total: page.total,
    labels: suggestions.map(each => each.label),
  };
}

async function expectBothToShow(view) {
  await expect
    .poll(() => Promise.all([first, second].map(seenBy)), EVENTUALLY)
    .toEqual([view, view]);
}

test('two servers follow an addition, a change and an emptied table', async () => {
  await writePlaces(first.db, [cave('a', 'Quillback Cave'), cave('b', 'Lower Cave')]);
  await expectBothToShow({ ids: ['a', 'b'], total: 2, labels: ['Quillback Cave, UT'] });

  await writePlaces(first.db, [makePlace({ id: 'a', name: 'Quillback Flat' })]);
  await expectBothToShow({ ids: ['b'], total: 1, labels: ['Quillback Flat, UT'] });

  await sql`truncate places`.execute(first.db);
  await expectBothToShow({ ids: [], total: 0, labels: [] });
});

test('a removed place is gone even before the index knows', async () => {
  await writePlaces(first.db, [cave('c', 'Quillback Cave'), cave('d', 'Lower Cave')]);
  await expectBothToShow({ ids: ['c', 'd'], total: 2, labels: ['Quillback Cave, UT'] });

  await first.db.transaction().execute(async trx => {
    await sql`alter table places disable trigger places_changed`.execute(trx);
    await deletePlaces(trx, ['c']);
    await sql`alter table places enable trigger places_changed`.execute(trx);
  });
  expect(await seenBy(first)).toEqual({ ids: ['d'], total: 1, labels: [] });
  expect(await call(first, '/places/c')).toMatchObject({ status: 404, body: { placeId: 'c' } });
});

test('feedback sent to both servers at once is stored once', async () => {
  const items = Array.from({ length: 20 }, () => makeFeedback());
  const answers = await Promise.all(items.flatMap(item => [post(first, item), post(second, item)]));
  expect(answers.map(answer => answer.status)).toEqual(Array(40).fill(200));
  expect(await first.db.selectFrom('feedback').select('id').execute()).toHaveLength(20);
});
