/** An empty database and a scratch folder for each import test. */
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import type { Place } from '@nearlands/contract';
import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import {
  exportPlaces,
  importPlaces,
  importStarterPlaces,
  type ImportOptions,
} from '../../../backend/src/modules/imports';
import { createTestDatabase, type TestDatabase } from '../../support/database';
import { npsPage, TOWN_MAPPING } from './fixtures';

export function createWorkbench() {
  let database: TestDatabase;
  let folder: string;
  let ridbExports = 0;

  const bench = {
    get db() {
      return database.db;
    },
    get url() {
      return database.url;
    },
    /** Text and bytes are saved as they are, and anything else as JSON. */
    save(name: string, content: unknown) {
      const path = join(folder, name);
      const isRaw = typeof content === 'string' || content instanceof Buffer;
      mkdirSync(dirname(path), { recursive: true });
      writeFileSync(path, isRaw ? content : JSON.stringify(content));
      return path;
    },
    clear: () =>
      sql`delete from places; delete from source_records; delete from place_edits; delete from place_versions`.execute(
        database.db,
      ),
    editor: (content: unknown, options?: ImportOptions) =>
      importPlaces(database.db, [bench.save('places.json', content)], options),
    starter: (places: unknown[]) =>
      importStarterPlaces(database.db, [bench.save('starter.json', places)]),
    /** Each argument is a page, or the items of one. */
    nps: (...pages: object[]) =>
      importPlaces(
        database.db,
        pages.map((page, index) =>
          bench.save(`page-${index + 1}.json`, Array.isArray(page) ? npsPage(page) : page),
        ),
        { format: 'nps' },
      ),
    ridb(tables: Record<string, string>) {
      const name = `ridb-${++ridbExports}`;
      for (const [table, text] of Object.entries(tables))
        bench.save(`${name}/${table}_API_v1.csv`, text);
      return importPlaces(database.db, [join(folder, name)], { format: 'ridb' });
    },
    mapped: (content: unknown, mapping: object = {}, name = 'parks.csv') =>
      importPlaces(database.db, [bench.save(name, content)], {
        mapping: bench.save('mapping.json', { ...TOWN_MAPPING, ...mapping }),
      }),
    async places(...ids: string[]) {
      const places: Place[] = [];
      for await (const line of exportPlaces(database.db, ids)) places.push(JSON.parse(line));
      return places;
    },
    place: async (id: string) => (await bench.places(id))[0],
    ids: async () => (await bench.places()).map(place => place.id),
  };

  beforeAll(async () => {
    database = await createTestDatabase();
  });
  afterAll(() => database.drop());
  beforeEach(async () => {
    folder = mkdtempSync(join(tmpdir(), 'nearlands-import-'));
    await bench.clear();
  });
  afterEach(() => rmSync(folder, { recursive: true }));
  return bench;
}

export const codesOf = (place: Place) => place.activities.map(activity => activity.code);
