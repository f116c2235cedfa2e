/** The places command, as an editor runs it. */
import { expect, test } from 'vitest';
import { writePlaces } from '../../backend/src/modules/places/writes';
import { makePlace } from '../support/places';
import { runNode } from '../support/serverProcess';
import { npsPage, npsPark, shortPlace } from './support/fixtures';
import { createWorkbench } from './support/workbench';

const bench = createWorkbench();

const places = (...args: string[]) =>
  runNode(['--import', 'tsx', 'backend/src/commands/places.ts', ...args], {
    DATABASE_URL: bench.url,
  });

test('import, find, export, correct, count, remove and revert', async () => {
  const page = bench.save(
    'parks.json',
    npsPage([
      npsPark({ activities: [{ name: 'Hiking' }, { name: 'Stargazing' }] }),
      npsPark({ parkCode: 'lost', fullName: 'Lost Site', latitude: '' }),
    ]),
  );
  const imported = await places('import', '--format', 'nps', page);
  expect(imported).toMatchObject({
    code: 0,
    stderr: expect.stringContaining('Publishing: 1 of 1'),
  });
  expect(imported.stdout).toContain(`${page}, record 2: Lost Site (nps-lost): no usable point`);
  expect(imported.stdout).toContain('Stargazing (1)');
  expect(imported.stdout).toMatch(/1 added, 0 changed, 0 unchanged, 1 skipped\.\n$/);

  const exported = await places('export', 'nps-yell');
  const fix = bench.save('fix.jsonl', exported.stdout.replace('Geysers and bison.', 'Corrected.'));
  expect((await places('import', fix, '--dry-run')).stdout).toMatch(
    /1 changed.*\n.*nothing was saved/,
  );
  expect((await places('import', fix)).stdout).toBe(
    '0 added, 1 changed, 0 unchanged, 0 skipped.\n',
  );
  expect((await places('find', 'park', 'YELLOW')).stdout).toBe(
    'nps-yell  Yellowstone National Park  national_park  WY  44.600,-110.550  from nps; corrected: overview\n',
  );

  const { stdout: stats } = await places('stats');
  for (const count of [/national_park +1/, /state_park +0/, /WY +1/, /hiking +1/, /1 published/]) {
    expect(stats).toMatch(count);
  }

  expect((await places('remove', 'nps-yell')).stdout).toContain('nps-yell: removed');
  expect((await places('revert', 'nps-yell')).stdout).toContain(
    'published again, with its corrections',
  );
  expect((await bench.place('nps-yell')).overview).toBe('Corrected.');
});

test.each([500, 1001])('an export of %i places has each id once, in order', async placeCount => {
  const ids = Array.from({ length: placeCount }, (_, index) => `place-${index}`);
  await writePlaces(
    bench.db,
    ids.map(id => makePlace({ id })),
  );
  expect(await bench.ids()).toEqual(ids.toSorted());
});

test.each([
  [['export', 'nps-nope'], 'No place has the id nps-nope'],
  [['import', 'x.csv', '--format', 'nps', '--mapping', 'm.json'], 'cannot be used with'],
])('%j fails with one line', async (args, message) => {
  const { code, stdout, stderr } = await places(...args);
  expect({ code, stdout }).toEqual({ code: 1, stdout: '' });
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(message)]);
});

test("a file's text and name cannot drive the terminal", async () => {
  const file = bench.save(
    'a\u001b[2J.json',
    shortPlace('a', { name: '\u001b]0;title\u0007Red\u009b Park', lat: null }),
  );
  const { stdout, stderr } = await places('import', file);
  expect(stdout).toContain('a\\u001b[2J.json');
  expect(stdout + stderr).not.toMatch(/[^\P{Cc}\n]/u);
});
