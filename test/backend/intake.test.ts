/** POST /feedback stores each message exactly once, as it was typed. */
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { holdFeedback } from './support/holdFeedback';
import { call, makeFeedback, post, startWithPlaces } from './support/servers';

let server;
beforeAll(async () => {
  server = await startWithPlaces([]);
});
afterAll(() => server.close());

const rowsOf = ({ id }) =>
  server.db.selectFrom('feedback').selectAll().where('id', '=', id).execute();

test('the row holds what was sent and when, and nothing about the sender', async () => {
  const feedback = makeFeedback({ placeId: 'nps-never-listed' });
  expect(await post(server, { ...feedback, deviceId: 'abc' })).toMatchObject({
    status: 200,
    body: { id: feedback.id },
  });
  const { placeId, ...rest } = feedback;
  expect(await rowsOf(feedback)).toEqual([
    { ...rest, place_id: placeId, received_at: expect.any(Date), done_at: null },
  ]);
});

test('it answers only after the commit', async () => {
  const { status } = await holdFeedback(server, server.db, async answer => {
    expect(await Promise.race([answer, 'none yet'])).toBe('none yet');
  });
  expect(status).toBe(200);
});

test('the same id in parallel gives 200 to all and one row', async () => {
  const feedback = makeFeedback();
  const answers = await Promise.all(Array.from({ length: 20 }, () => post(server, feedback)));
  expect(answers.map(answer => answer.body)).toEqual(Array(20).fill({ id: feedback.id }));
  expect(await rowsOf(feedback)).toHaveLength(1);
});

test('the same id weeks later does not reopen a finished item', async () => {
  const feedback = makeFeedback();
  const row = {
    ...feedback,
    place_id: null,
    received_at: new Date(1e12),
    done_at: new Date(1.1e12),
  };
  await server.db.insertInto('feedback').values(row).execute();
  const id = feedback.id.toUpperCase();
  expect((await post(server, { ...feedback, id })).body).toEqual({ id });
  expect(await rowsOf(feedback)).toEqual([row]);
});

test.each([
  { category: 'bug' },
  { message: 'Something else entirely.' },
  { placeId: 'nps-zion' },
  { placeId: undefined },
])('the same id with %j gives 422 and keeps the first', async change => {
  const feedback = makeFeedback({ placeId: 'nps-yell' });
  await post(server, feedback);
  const first = await rowsOf(feedback);
  expect((await post(server, { ...feedback, ...change })).status).toBe(422);
  expect(await rowsOf(feedback)).toEqual(first);
});

test.each([
  ['emoji and scripts', '👨‍👩‍👧 公園 حديقة парк e\u0301'],
  ['line breaks', 'one\r\ntwo\n\n\tthree'],
  ['quotes and markup', `It's "closed"; <b>\\n</b> $1 -- &amp;`],
  ['2000 emoji', '🌲'.repeat(2000)],
])('%s come back as typed', async (_what, message) => {
  const feedback = makeFeedback({ message: ` ${message}\n` });
  await post(server, feedback);
  expect(await rowsOf(feedback)).toMatchObject([{ message }]);
});

test('NUL and a lone surrogate are stored as the replacement character', async () => {
  const feedback = makeFeedback({ message: 'before\0between\ud83cafter' });
  await post(server, feedback);
  expect(await rowsOf(feedback)).toMatchObject([{ message: 'before\ufffdbetween\ufffdafter' }]);
});

test('any text at all is accepted, and accepted again', async () => {
  const unit = fc
    .oneof(fc.nat(0xffff), fc.constantFrom(0, 0xd800, 0xdc00))
    .map(code => String.fromCharCode(code));
  await fc.assert(
    fc.asyncProperty(fc.string({ unit }), async text => {
      const feedback = makeFeedback({ message: `Ten letters${text}` });
      expect([
        (await post(server, feedback)).status,
        (await post(server, feedback)).status,
      ]).toEqual([200, 200]);
    }),
    { seed: 3, numRuns: 50 },
  );
});

test.each([
  ['id', 'not-a-uuid'],
  ['category', 'praise'],
  ['message', ` ${'🌲'.repeat(9)} `],
  ['message', 'a'.repeat(2001)],
  ['message', undefined],
  ['placeId', 'a\0b'],
])('a bad %s is refused by name (%#)', async (field, value) => {
  const { status, body } = await post(server, makeFeedback({ [field]: value }));
  expect([status, body.message.split(':')[0]]).toEqual([400, field]);
});

test('a body that is broken, too large or not JSON is refused', async () => {
  expect(await post(server, '{"id":')).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('JSON') },
  });
  expect((await post(server, 'null')).body.message).toMatch(/^body: /);
  expect(await post(server, makeFeedback({ message: 'a'.repeat(33_000) }))).toMatchObject({
    status: 413,
    body: { message: 'The body is over 32 KB.' },
  });
  expect((await post(server, makeFeedback(), { 'content-type': 'text/plain' })).status).toBe(415);
});

test('no route reads feedback', async () => {
  expect((await call(server, '/feedback')).status).toBe(404);
});
