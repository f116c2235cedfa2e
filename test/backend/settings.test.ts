/** Settings, and the line that each way of getting the database wrong produces. */
import pg from 'pg';
import { expect, test } from 'vitest';
import { connect } from '../../backend/src/db/connection';
import { explainConnectionFailure } from '../../backend/src/db/failures';
import { assertMigrated } from '../../backend/src/db/migrate';
import { readSettings } from '../../backend/src/settings';
import { databaseUrl } from '../../dev/database';
import { startDatabaseProxy } from './support/databaseProxy';

const DATABASE_URL = 'postgres://ranger:hunter2@localhost:5432/lands';

test('the defaults are loopback, no trusted proxy and the usual limits', () => {
  expect(readSettings({ DATABASE_URL, PORT: '' })).toEqual({
    databaseUrl: DATABASE_URL,
    host: '127.0.0.1',
    port: 8000,
    trustedProxies: [],
    readsPerMinute: 3000,
    feedbackPerMinute: 300,
    logLevel: 'info',
  });
});

test('TRUST_PROXY takes addresses and ranges', () => {
  const { trustedProxies } = readSettings({
    DATABASE_URL,
    TRUST_PROXY: '10.0.0.0/8, ::1,loopback',
  });
  expect(trustedProxies).toEqual(['10.0.0.0/8', '::1', 'loopback']);
});

test.each([
  ['DATABASE_URL', 'mysql://ranger:hunter2@localhost/lands'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['READS_PER_MINUTE', 'many'],
  ['FEEDBACK_PER_MINUTE', '-5'],
  ['LOG_LEVEL', 'loud'],
])('a bad %s is named, and its value is not repeated', (name, value) => {
  const read = () => readSettings({ DATABASE_URL, [name]: value });
  expect(read).toThrow(new RegExp(`^Set ${name} to (?!.*${value})`));
});

async function explainConnecting(url) {
  const db = connect(url);
  const error = await assertMigrated(db).catch(failure => failure);
  await db.destroy();
  return explainConnectionFailure(error, url);
}

test('a missing database or server is explained', async () => {
  const url = databaseUrl('nearlands_never_created');
  expect(await explainConnecting(url)).toContain('createdb nearlands_never_created');

  const proxy = await startDatabaseProxy(url);
  await proxy.close();
  expect(await explainConnecting(proxy.url)).toMatch(
    /^PostgreSQL does not answer at 127.0.0.1:\d+\. Start it/,
  );
});

// Which of these a real server sends depends on its pg_hba.conf.
test.each([
  ['28P01', 'right password for the role "ranger"'],
  ['28000', 'createuser --createdb ranger'],
  ['53300', 'is not taking work'],
])('SQLSTATE %s is explained without the password', (code, advice) => {
  const error = Object.assign(new pg.DatabaseError('refused', 0, 'error'), { code });
  expect(explainConnectionFailure(error, DATABASE_URL)).toContain(advice);
  expect(explainConnectionFailure(error, DATABASE_URL)).not.toContain('hunter2');
});

test('other errors are not taken for an outage', () => {
  const missingFile = Object.assign(new Error('no such file'), { code: 'ENOENT', syscall: 'open' });
  const badHost = Object.assign(new Error('not available'), {
    code: 'EADDRNOTAVAIL',
    syscall: 'listen',
  });
  expect(explainConnectionFailure(missingFile, DATABASE_URL)).toBeUndefined();
  expect(explainConnectionFailure(badHost, DATABASE_URL)).toBeUndefined();
});
