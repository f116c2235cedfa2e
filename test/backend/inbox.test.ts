/** The `feedback` command, run as the publisher runs it. */
import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { writePlaces } from '../../backend/src/modules/places/writes';
import { createTestDatabase } from '../support/database';
import { makePlace } from '../support/places';
import { runNode, spawnNode } from '../support/serverProcess';
import { startDatabaseProxy } from './support/databaseProxy';
import { makeFeedback } from './support/servers';

const COMMAND = ['--import', 'tsx', 'backend/src/commands/feedback.ts'];

const [gate, crash, gone, finished] = [
  {
    category: 'data',
    message: 'The gate is shut.\nSince May.',
    place_id: 'nps-zion',
    received_at: '2026-05-01T23:59:59Z',
  },
  { category: 'bug', received_at: '2026-05-02T00:00:00Z' },
  { category: 'data', place_id: 'nps-gone', received_at: '2026-05-03T08:00:00Z' },
  { received_at: '2026-05-04T08:00:00Z', done_at: '2026-05-05T08:00:00Z' },
].map(makeFeedback);

let database;
beforeAll(async () => {
  database = await createTestDatabase();
  await writePlaces(database.db, [makePlace({ id: 'nps-zion', name: 'Zion National Park' })]);
});
beforeEach(() => fillInbox([finished, gone, crash, gate]));
afterAll(() => database.drop());

async function fillInbox(rows) {
  await database.db.deleteFrom('feedback').execute();
  if (rows.length > 0) await database.db.insertInto('feedback').values(rows).execute();
}

const feedback = (...args) => runNode([...COMMAND, ...args], { DATABASE_URL: database.url });
const listed = async (...args) => (await feedback('list', ...args)).stdout.match(/^[\da-f-]{36}/gm);
const exported = async format => (await feedback('export', '--format', format)).stdout;
const manyItems = () =>
  Array.from({ length: 2100 }, () => makeFeedback({ message: 'Long. '.repeat(300) }));

test('list shows the open items, oldest first, with their places', async () => {
  expect((await feedback('list')).stdout.split('\n')).toEqual([
    `${gate.id}  2026-05-01 23:59 UTC  data  Zion National Park (nps-zion)`,
    '    The gate is shut.',
    '    Since May.',
    '',
    `${crash.id}  2026-05-02 00:00 UTC  bug`,
    `    ${crash.message}`,
    '',
    `${gone.id}  2026-05-03 08:00 UTC  data  Not listed (nps-gone)`,
    `    ${gone.message}`,
    '',
    '3 items.',
    '',
  ]);
});

test.each([
  ['--category data', [gate, gone]],
  ['--place nps-gone', [gone]],
  ['--place ZION', [gate]],
  ['--since 2026-05-02 --until 2026-05-02', [crash]],
  ['--all --since 2026-05-03', [gone, finished]],
])('list %s', async (options, items) => {
  expect(await listed(...options.split(' '))).toEqual(items.map(item => item.id));
});

test('done marks all of its ids, or none when one is unknown', async () => {
  const { id } = makeFeedback();
  expect(await feedback('done', gone.id, id)).toMatchObject({
    code: 1,
    stderr: `No feedback has the id ${id}. Nothing was marked done.\n`,
  });
  expect((await feedback('done', gate.id, crash.id.toUpperCase())).stdout).toBe(
    '2 items marked done.\n',
  );
  expect(await listed()).toEqual([gone.id]);
});

test.each([
  ['list --since 2026-02-30', 'YYYY-MM-DD'],
  ['done 1234', 'whole id'],
  ['export --format xml', 'csv, json'],
  ['lst', 'Did you mean list'],
])('%s fails with one line', async (args, advice) => {
  const { code, stderr } = await feedback(...args.split(' '));
  expect([code, stderr.split('\n')]).toEqual([1, [expect.stringContaining(advice), '']]);
});

test('both exports hold every item, done or not', async () => {
  const items = JSON.parse(await exported('json'));
  expect(items.map(item => item.doneAt)).toEqual([null, null, null, '2026-05-05T08:00:00.000Z']);
  expect(items[0]).toEqual({
    id: gate.id,
    receivedAt: '2026-05-01T23:59:59.000Z',
    doneAt: null,
    category: 'data',
    placeId: 'nps-zion',
    placeName: 'Zion National Park',
    message: gate.message,
  });
  expect(
    parse(await exported('csv'), { bom: true, columns: true, cast: cell => cell || null }),
  ).toEqual(items);
});

test('an empty inbox exports as an empty array', async () => {
  await fillInbox([]);
  expect(JSON.parse(await exported('json'))).toEqual([]);
});

test('a message stays text in a terminal and a spreadsheet', async () => {
  const formulas = ['=1+1', '+1+1', '-1+1', '@SUM(1)', '\t=1+1', '＝1+1'];
  const messages = [...formulas, 'a",=1+1;=2\n=3 🌲', 'red\x1b[31m\x9b2J\x07\rover\u202e'];
  await fillInbox(
    messages.map((message, n) => makeFeedback({ message, received_at: new Date(n) })),
  );
  const [list, csv, json] = [
    (await feedback('list')).stdout,
    await exported('csv'),
    await exported('json'),
  ];

  expect((list + csv + json).replace(/[\n\t]/g, '')).not.toMatch(/[\p{Cc}\u202e]/u);
  expect(JSON.parse(json).map(item => item.message)).toEqual(messages);
  expect(parse(csv, { bom: true, columns: true }).map(row => row.message)).toEqual([
    ...formulas.map(formula => `'${formula}`),
    'a",=1+1;=2\n=3 🌲',
    'red\\u001b[31m\\u009b2J\\u0007\\u000dover\\u202e',
  ]);
});

test('a long export skips and repeats nothing, though its items arrived in one microsecond', async () => {
  const items = manyItems();
  await fillInbox(items);
  const ids = JSON.parse(await exported('json')).map(item => item.id);
  expect(ids).toEqual(items.map(item => item.id).sort());
});

test('an export ends quietly when its reader leaves, and loudly when its database does', async () => {
  await fillInbox(manyItems());
  const proxy = await startDatabaseProxy(database.url);
  function interrupt(action) {
    const { child, exit } = spawnNode([...COMMAND, 'export'], {
      DATABASE_URL: proxy.url,
    });
    child.stdout.on('data', () => action(child));
    return exit;
  }

  expect(await interrupt(child => child.stdout.destroy())).toEqual({ code: 0, stderr: '' });
  expect(await interrupt(proxy.cut)).toEqual({
    code: 1,
    stderr: expect.stringMatching(/^PostgreSQL does not answer.*\n$/),
  });
  await proxy.close();
});
