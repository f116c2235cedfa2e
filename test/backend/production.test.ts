/** The built server as a process: how it starts, what it logs, and how it ends. */
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../support/database';
import { runNode, spawnServer } from '../support/serverProcess';
import { deploy } from './support/deployment';
import { expectNothingLost, sendThroughFault } from './support/feedbackLoad';
import { holdFeedback } from './support/holdFeedback';
import { call, EVENTUALLY, makeFeedback, post } from './support/servers';

let deployment;
let database;
beforeAll(async () => {
  [deployment, database] = [await deploy(), await createTestDatabase()];
});
afterAll(async () => {
  deployment.remove();
  await database.drop();
});

const run = (name, env, ...args) =>
  runNode([deployment.entry(name), ...args], { PORT: '0', ...env });
const failure = line => ({ code: 1, stdout: expect.any(String), stderr: `${line}\n` });

async function start() {
  const log = [];
  const env = { DATABASE_URL: database.url };
  const server = await spawnServer([deployment.entry('server')], env, line => log.push(line));
  onTestFinished(() => server.stop('SIGKILL'));
  return { ...server, log };
}

test('its dependencies hold nothing of the app or the tools', () => {
  expect(deployment.packages).toContain('node_modules/fastify');
  expect(deployment.packages.filter(path => /react|vite|tsx|typescript/.test(path))).toEqual([]);
});

test('without DATABASE_URL it stops with one line', async () => {
  expect(await run('server', {})).toEqual(
    failure('Set DATABASE_URL to postgres://ROLE:PASSWORD@HOST:PORT/DATABASE'),
  );
});

test('a new database is refused until it is migrated', async () => {
  const empty = await createTestDatabase({ migrated: false });
  onTestFinished(empty.drop);
  const env = { DATABASE_URL: empty.url };
  const notMigrated = failure('The database is not migrated. Run `npm run backend:migrate` first.');
  expect(await run('server', env)).toEqual(notMigrated);
  expect(await run('feedback', env, 'list')).toEqual(notMigrated);

  expect((await run('migrate', env)).stdout).toMatch(/^Ran 001_places, /);
  expect((await run('migrate', env)).stdout).toBe('The database is up to date.\n');
  expect((await run('feedback', env, 'list')).stdout).toBe('No feedback to show.\n');
  expect(await run('places', env, 'stats')).toMatchObject({ code: 0, stderr: '' });
});

test('on a busy port it stops with one line', async () => {
  const { port } = new URL((await start()).url);
  expect(await run('server', { DATABASE_URL: database.url, PORT: port })).toEqual(
    failure(`Port ${port} is in use. Stop what uses it, or set PORT to another.`),
  );
});

test('killing it under load loses no acknowledged feedback', async () => {
  const server = await start();
  const load = await sendThroughFault(server, () => server.stop('SIGKILL'));
  expect(load.statuses).toEqual(new Set([200, 'no answer']));
  await expectNothingLost(await start(), database.db, load);
});

test('on SIGTERM it finishes the request under way and exits cleanly', async () => {
  const server = await start();
  let stopping;
  const answer = await holdFeedback(server, database.db, async () => {
    stopping = server.stop('SIGTERM');
    await expect.poll(() => server.log.join(), EVENTUALLY).toContain('Stopping');
  });
  expect(answer.status).toBe(200);
  expect(await stopping).toEqual({ code: 0, stderr: '' });
});

test('its log holds no position, typed text, place, address or feedback, even after errors', async () => {
  const server = await start();
  const paths = [
    '/places?lat=44.4312&lng=-110.5987',
    '/places?lat=44.4312',
    '/geocode/suggest?q=hush-hush',
    '/places/hush-hush',
    '/places/hush-hush%zz',
    '/hush-hush?lat=44.4312',
  ];
  for (const path of paths) await call(server, path, { headers: { 'user-agent': 'hush-hush' } });
  await post(server, '{"hush-hush');

  // This makes PostgreSQL quote the message in an error.
  await sql`alter table feedback add constraint fails check (message::int > 0) not valid`.execute(
    database.db,
  );
  const { status, body } = await post(
    server,
    makeFeedback({ message: 'hush-hush\n    at hush-hush (words)' }),
  );
  await sql`alter table feedback drop constraint fails`.execute(database.db);
  expect([status, body]).toEqual([500, { message: 'The server met an error of its own.' }]);

  const { stderr } = await server.stop();
  const log = server.log.filter(line => !line.includes('Listening')).join('\n') + stderr;
  expect(log).toContain('"route":"/geocode/suggest","status":200');
  expect(log).toContain('"code":"22P02"');
  expect(log).not.toMatch(/hush-hush|44\.43|110\.59|127\.0\.0\.1/);
});
