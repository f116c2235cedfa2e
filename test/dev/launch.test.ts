/** `npm run dev` as a newcomer meets it: what it starts, how it stops, and each one-line failure. */
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { databaseExists, databaseUrl, dropDatabase, serverUrl } from '../../dev/database';
import { POSITIONS } from '../../dev/device/state';
import { openPhone } from '../browser/support/phone';
import { createTestDatabase } from '../support/database';

const newName = () => `nearlands_test_${randomBytes(8).toString('hex')}`;

function launch({ url = serverUrl(), database = newName(), options = [] } = {}) {
  const args = ['--port', '0', '--api-port', '0', '--database', database, ...options];
  const child = spawn('npm', ['run', '--silent', 'dev', '--', ...args], {
    env: { ...process.env, NODE_ENV: undefined, DATABASE_URL: url },
    detached: true,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', text => (output += text));
  let running = true;
  const ended = once(child, 'close').finally(() => (running = false));

  /** A terminal sends Ctrl-C to the whole process group. */
  async function pressCtrlC() {
    if (running) process.kill(-child.pid, 'SIGINT');
    await ended;
  }
  onTestFinished(async () => {
    await pressCtrlC();
    await dropDatabase(database);
  });

  return {
    pressCtrlC,
    output: () => output,
    async addresses() {
      await expect
        .poll(() => !running || output.includes('Ctrl-C'), { timeout: 90_000 })
        .toBe(true);
      expect(output).toContain('Nearlands is running');
      const [app, api] = output.match(/http:\/\/127\.0\.0\.1:\d+/g);
      return { app, api };
    },
    async failure() {
      const [code] = await ended;
      expect({ code, output }).toEqual({ code: 1, output: expect.stringMatching(/^.+\n$/) });
      return output;
    },
  };
}

async function listen(onConnection = undefined) {
  const server = net.createServer(onConnection).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return { server, port: server.address().port };
}

/** Turns every sign-in away as PostgreSQL would, since the real one may be set to trust everyone. */
async function refusingPostgres(sqlState, message) {
  const fields = `SFATAL\0C${sqlState}\0M${message}\0\0`;
  const errorResponse = Buffer.from(`E0000${fields}`);
  errorResponse.writeInt32BE(4 + fields.length, 1);
  const { port } = await listen(socket => {
    socket.once('data', () => socket.end(errorResponse)).on('error', () => {});
  });
  return `postgres://ranger:juniper@127.0.0.1:${port}/postgres`;
}

test('it makes and fills a database, serves the app and the API, and Ctrl-C stops both', async () => {
  const database = newName();
  const url = new URL(databaseUrl(database));
  url.password ||= process.env.PGPASSWORD ?? 'juniper';
  const dev = launch({ url: url.href, database });
  const { app, api } = await dev.addresses();

  expect(dev.output()).toContain(database);
  expect(dev.output()).not.toContain(`:${url.password}@`);

  const { page, consoleProblems, close } = await openPhone(
    { appUrl: app },
    // The first visit waits for Vite to bundle the libraries.
    { position: POSITIONS.moab, prepare: async tab => tab.setDefaultTimeout(100_000) },
  );
  onTestFinished(close);
  await page.getByRole('button', { name: 'Allow' }).click();
  await page.getByText('Swanny City Park').waitFor();
  expect(consoleProblems).toEqual([]);
  expect(dev.output()).not.toMatch(/error|failed/i);

  await dev.pressCtrlC();
  await expect(fetch(app)).rejects.toThrow();
  await expect(fetch(`${api}/health`)).rejects.toThrow();
  expect(await databaseExists(database)).toBe(true);
});

test('a fill that never finished is done again, and one that did is not', async () => {
  const { url, db, drop } = await createTestDatabase();
  onTestFinished(drop);
  const database = new URL(url).pathname.slice(1);
  async function statusAfterLaunch() {
    const dev = launch({ database });
    const { status } = await fetch(`${(await dev.addresses()).api}/places/nps-yell`);
    await dev.pressCtrlC();
    return status;
  }

  expect(await statusAfterLaunch()).toBe(200);
  await db.deleteFrom('places').where('id', '=', 'nps-yell').execute();
  expect(await statusAfterLaunch()).toBe(404);
});

test('no PostgreSQL', async () => {
  const { server, port } = await listen();
  server.close();
  const line = await launch({ url: `postgres://ranger@127.0.0.1:${port}/postgres` }).failure();
  expect(line).toContain(`PostgreSQL does not answer at 127.0.0.1:${port}. Start it`);
});

test('an address that is not one', async () => {
  expect(await launch({ url: 'my database' }).failure()).toContain('Set DATABASE_URL to postgres:');
});

test('a missing role', async () => {
  const url = await refusingPostgres('28000', 'role "ranger" does not exist');
  expect(await launch({ url }).failure()).toContain('createuser --createdb ranger');
});

test('a wrong password', async () => {
  const url = await refusingPostgres('28P01', 'password authentication failed');
  const line = await launch({ url }).failure();
  expect(line).toMatch(/password for the role "ranger".*DATABASE_URL/);
  expect(line).not.toContain('juniper');
});

test('no right to create a database', async ({ skip }) => {
  const url = new URL(databaseUrl('postgres'));
  const admin = new pg.Client(url.href);
  await admin.connect();
  onTestFinished(() => admin.end());
  const role = (url.username = url.password = newName());
  await admin
    .query(`create role ${role} login password '${role}'`)
    .catch(() => skip('It needs a role that can create roles.'));
  onTestFinished(() => admin.query(`drop role ${role}`));

  expect(await launch({ url: url.href }).failure()).toContain(`ALTER ROLE "${role}" CREATEDB`);
});

test.each(['--port', '--api-port'])('a busy %s', async option => {
  const { port } = await listen();
  const line = await launch({ options: [option, String(port)] }).failure();
  expect(line).toMatch(new RegExp(`^Port ${port} is busy.*npm run dev -- ${option} PORT`));
});
