/** The agencies' real files, from AGENCY_DATA_DIR. Without that setting these tests are skipped. */
import { join } from 'node:path';
import { distanceMi, LAND_TYPES, placeSchema, STATE_NAMES, type Place } from '@nearlands/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import type { Database } from '../../backend/src/db/connection';
import { importPlaces, importStarterPlaces, type Report } from '../../backend/src/modules/imports';
import { createTestDatabase, type TestDatabase } from '../support/database';
import { codesOf } from './support/workbench';

const folder = process.env.AGENCY_DATA_DIR ?? '';

const mapped = (mapping: string, file: string) => (db: Database) =>
  importPlaces(db, [join(folder, file)], { mapping: `backend/mappings/${mapping}.json` });
const IMPORTS = [
  (db: Database) => importStarterPlaces(db, ['dev/starter']),
  (db: Database) => importPlaces(db, [join(folder, 'nps')], { format: 'nps' }),
  (db: Database) => importPlaces(db, [join(folder, 'ridb')], { format: 'ridb' }),
  mapped('state-parks', 'state/state-parks.csv'),
  mapped('seattle', 'local/seattle-park-features.csv'),
  mapped('wake-county', 'local/wake-county-parks.csv'),
  mapped('denver', 'local/denver-parks.geojson'),
];

const placesIn = async (db: Database) =>
  (await db.selectFrom('places').select('body').execute()).map(row => row.body);

describe.skipIf(!folder)(
  'the real files, on top of the starter places',
  { timeout: 300_000 },
  () => {
    let database: TestDatabase;
    let places: Place[];
    const reports: Report[] = [];
    const place = (id: string) => places.find(each => each.id === id);
    const named = (name: RegExp) => places.filter(each => name.test(each.name));

    beforeAll(async () => {
      database = await createTestDatabase();
      for (const run of IMPORTS) reports.push(await run(database.db));
      places = await placesIn(database.db);
    }, 300_000);
    afterAll(() => database.drop());

    test('cover the country', () => {
      expect(places.length).toBeGreaterThanOrEqual(6000);
      expect(new Set(places.map(each => each.landType))).toEqual(new Set(LAND_TYPES));
      expect(new Set(places.map(each => each.state))).toEqual(new Set(Object.keys(STATE_NAMES)));
      expect(new Set(places.flatMap(codesOf)).size).toBeGreaterThanOrEqual(28);
      expect(reports[1].added + reports[1].changed).toBe(470);
    });

    test('give valid places, free of markup, that point only at published ones', () => {
      const ids = new Set(places.map(each => each.id));
      const faulty = places.filter(
        each =>
          !placeSchema.safeParse(each).success ||
          /<\/?[a-z]+[ >]|href=|&[a-z]+;|\\r|[\ue000\ue001]/i.test(JSON.stringify(each)) ||
          !/\p{Ll}/u.test(each.name) ||
          each.phones.some(phone => /fax/i.test(phone.label) || !/\d{3}/.test(phone.number)) ||
          each.nearby.some(({ placeId }) => placeId && !ids.has(placeId)),
      );
      expect(faulty.map(each => each.id)).toEqual([]);
    });

    test('report the rows with wrong points', () => {
      const skipped = reports.flatMap(report => report.skipped.map(each => each.id));
      const ridb = [369, 1699, 236, 3079, 222, 355, 14509].map(key => `ridb-${key}`);
      expect(skipped).toEqual(expect.arrayContaining(['nps-blsc', ...ridb]));
      expect(named(/^Harriman State Park/).map(each => each.state)).not.toContain('IL');
      expect(['nps-wapa', 'nps-amme', 'ridb-1411', 'nps-yell'].map(id => place(id).state)).toEqual([
        'GU',
        'MP',
        'GU',
        'WY',
      ]);
    });

    test('are cleaned', () => {
      expect(place('ridb-1073').name).toBe('Shasta-Trinity National Forest');
      expect(place('ridb-1259').phones).toHaveLength(2);
      expect(named(/^(Unknown|Unnamed)/)).toEqual([]);
    });

    test('hold each real place once', () => {
      const once = [
        /^Yellowstone National Park/,
        /^White Sands National/,
        /^Haleakal/,
        /^Hawai.i Volcanoes/,
        /^Fort Sumter/,
        /^Gateway Arch|^Jefferson National Exp/,
        /^Dead Horse Point/,
        /^Cherry Creek.*State Park/,
      ];
      expect(once.filter(name => named(name).length !== 1)).toEqual([]);
      expect(named(/^Sardis Lake$/)).toHaveLength(2);
      const besideNamesake = places.filter(each =>
        each.nearby.some(
          other => other.placeId && other.name === each.name && distanceMi(each, other) < 1,
        ),
      );
      expect(besideNamesake.map(each => each.id)).toEqual([]);
    });

    test('change nothing the second time', async () => {
      for (const run of IMPORTS) {
        expect(await run(database.db)).toMatchObject({
          added: 0,
          changed: 0,
          neighborsUpdated: 0,
          missing: [],
        });
      }
    });

    test('give the same places in the opposite order', async ({ onTestFinished }) => {
      const other = await createTestDatabase();
      onTestFinished(() => other.drop());
      for (const run of IMPORTS.toReversed()) {
        expect((await run(other.db)).notes.join()).not.toContain('has joined');
      }
      const contentOf = ({ id: _id, updatedAt: _at, nearby: _nearby, ...rest }: Place) =>
        JSON.stringify(rest);
      const expected = new Set(places.map(contentOf));
      const reversed = await placesIn(other.db);
      expect(reversed.filter(each => !expected.has(contentOf(each))).map(each => each.id)).toEqual(
        [],
      );
      expect(reversed).toHaveLength(places.length);
    });
  },
);
