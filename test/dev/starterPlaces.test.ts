/** What the starter places cover once published, and their facts against the agencies' files. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ACTIVITY_CODES, distanceMi, LAND_TYPES, placeSchema } from '@nearlands/contract';
import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { importStarterPlaces } from '../../backend/src/modules/imports';
import { createTestDatabase } from '../support/database';

const STARTER_DIR = join(import.meta.dirname, '../../dev/starter');
const AGENCY_DIR = process.env.AGENCY_DATA_DIR;

const filesIn = dir => readdirSync(dir).map(name => join(dir, name));
const readJson = path => JSON.parse(readFileSync(path, 'utf8'));
const idsOf = places => places.map(place => place.id);
const stringsIn = value =>
  typeof value === 'string' ? [value] : Object.values(value ?? {}).flatMap(stringsIn);

const records = filesIn(STARTER_DIR).flatMap(readJson);
const urls = records
  .flatMap(({ lodging, partners, links, articles }) => [lodging, partners, links, articles].flat())
  .flatMap(entry => entry?.url ?? []);

describe('the published starter places', () => {
  let database;
  let report;
  let places;

  beforeAll(async () => {
    database = await createTestDatabase();
    report = await importStarterPlaces(database.db, [STARTER_DIR]);
    const rows = await database.db.selectFrom('places').select('body').execute();
    places = rows.map(row => row.body);
  });

  afterAll(() => database?.drop());

  it('are every record, at least 250, each valid and under its own id', () => {
    expect(report.skipped).toEqual([]);
    expect(idsOf(places).sort()).toEqual(idsOf(records).sort());
    expect(places.length).toBeGreaterThanOrEqual(250);
    expect(idsOf(places.filter(place => !placeSchema.safeParse(place).success))).toEqual([]);
  });

  it('keep everything that the files say', () => {
    for (const { activities, nearby = [], ...fields } of records) {
      expect(places.find(place => place.id === fields.id)).toMatchObject({
        ...fields,
        activities: activities.map(entry => (entry.code ? entry : { code: entry })),
        nearby: expect.arrayContaining(nearby),
      });
    }
  });

  it('each have an overview and activities', () => {
    expect(idsOf(places.filter(place => !place.overview || !place.activities.length))).toEqual([]);
  });

  it('cover every land type and activity', () => {
    const codes = places.flatMap(place => place.activities.map(activity => activity.code));
    expect(new Set(codes)).toEqual(new Set(ACTIVITY_CODES));
    expect(new Set(places.map(place => place.landType))).toEqual(new Set(LAND_TYPES));
  });

  it('hold the 63 national parks, with seasons, weather, a phone and a website', () => {
    const parks = places.filter(place => /National (and State )?Park/.test(place.name));
    // Sequoia and Kings Canyon are run, and listed, as one unit.
    expect(parks).toHaveLength(62);
    for (const section of ['seasonality', 'weatherNote', 'phones', 'links']) {
      expect(idsOf(parks.filter(park => !park[section].length)), section).toEqual([]);
    }
  });

  it('hold two state parks in each state', () => {
    const states = places.filter(place => place.landType === 'state_park').map(park => park.state);
    const repeated = states.filter((state, index) => states.indexOf(state) !== index);
    expect(new Set(repeated).size).toBe(50);
  });

  it.each([
    { area: 'Yellowstone', lat: 44.43, lng: -110.59, least: 12 },
    { area: 'Moab', lat: 38.573, lng: -109.55, least: 15 },
    { area: 'Denver', lat: 39.739, lng: -104.99, least: 31 },
  ])('hold $least or more within 50 miles of $area', ({ lat, lng, least }) => {
    const near = places.filter(place => distanceMi({ lat, lng }, place) <= 50);
    expect(near.length).toBeGreaterThanOrEqual(least);
  });

  it.each(['acad', 'arch', 'cany', 'grca', 'grsm', 'grte', 'romo', 'yell', 'yose', 'zion'])(
    'fill every detail section of nps-%s',
    code => {
      const place = places.find(({ id }) => id === `nps-${code}`);
      expect(Object.keys(place).filter(field => place[field].length === 0)).toEqual([]);
      expect(place.activities.filter(activity => !activity.description)).toEqual([]);
      expect(place.nearby.some(attraction => !attraction.placeId)).toBe(true);
    },
  );

  it('link only to https pages', () => {
    expect(urls.filter(url => new URL(url).protocol !== 'https:')).toEqual([]);
  });
});

describe.skipIf(!AGENCY_DIR)("the starter places against the agencies' files", () => {
  const COPIED_RUN_WORDS = 8;
  // An agency's point is the middle of its land, while ours is the visitor center or entrance.
  const CENTER_TO_ENTRANCE_MI = 15;

  const readCsv = path => parse(readFileSync(join(AGENCY_DIR, path)), { columns: true, bom: true });
  const point = (key, lat, lng) => ({ key, lat: Number(lat), lng: Number(lng) });
  const nameKey = ({ name, state }) => `${name}, ${state}`.toLowerCase();
  let agencyTexts;

  function wordRuns(text) {
    const words = text.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];
    return words
      .slice(COPIED_RUN_WORDS - 1)
      .map((_, start) => words.slice(start, start + COPIED_RUN_WORDS).join(' '));
  }

  beforeAll(() => {
    agencyTexts = stringsIn([
      filesIn(join(AGENCY_DIR, 'nps')).map(readJson),
      readCsv('ridb/RecAreas_API_v1.csv'),
      readCsv('reference/nps-things-to-do.csv'),
      readCsv('reference/nps-visitor-centers.csv'),
    ]);
  });

  it('give only phone numbers that an agency gives', () => {
    const digitsOf = text => text.replace(/\D/g, '');
    const known = new Set(agencyTexts.map(digitsOf));
    const phones = records.flatMap(record => record.phones ?? []);
    expect(phones.filter(phone => !known.has(digitsOf(phone.number)))).toEqual([]);
  });

  it('give only URLs that an agency gives', () => {
    const known = new Set(agencyTexts.flatMap(text => text.match(/https:[^\s"<>]+/g) ?? []));
    expect(urls.filter(url => !known.has(url))).toEqual([]);
  });

  it("share no run of words with the agencies' text", () => {
    const namesAndUrls = new Set([...records.map(record => record.name), ...urls]);
    const prose = stringsIn(records).filter(text => !namesAndUrls.has(text));
    const ours = new Set(prose.flatMap(wordRuns));
    expect(agencyTexts.flatMap(text => wordRuns(text).filter(run => ours.has(run)))).toEqual([]);
  });

  it.each([
    {
      source: 'NPS visitor centers',
      read: () =>
        readCsv('reference/nps-visitor-centers.csv').map(row =>
          point(`nps-${row.parkCode}`, row.lat, row.lon),
        ),
      withinMi: 0.1,
      least: 55,
    },
    {
      source: 'RIDB areas',
      read: () =>
        readCsv('ridb/RecAreas_API_v1.csv').map(row =>
          point(`ridb-${row.RecAreaID}`, row.RecAreaLatitude, row.RecAreaLongitude),
        ),
      withinMi: CENTER_TO_ENTRANCE_MI,
      least: 45,
    },
    {
      source: 'state parks',
      read: () =>
        readCsv('state/state-parks.csv').map(row => point(nameKey(row), row.lat, row.lon)),
      withinMi: CENTER_TO_ENTRANCE_MI,
      least: 85,
    },
    {
      source: 'Denver parks',
      read: () =>
        readJson(join(AGENCY_DIR, 'local/denver-parks.geojson')).features.map(
          ({ properties: park }) =>
            point(nameKey({ name: park.FORMAL_NAME, state: 'CO' }), park.LATITUDE, park.LONGITUDE),
        ),
      withinMi: 1,
      least: 25,
    },
  ])('lie within $withinMi mi of the points of $source', ({ read, withinMi, least }) => {
    const points = read().filter(({ lat }) => lat !== 0);
    const gaps = records.flatMap(record => {
      const own = points.filter(({ key }) => key === record.id || key === nameKey(record));
      const miles = Math.min(...own.map(agencyPoint => distanceMi(record, agencyPoint)));
      return own.length > 0 ? { id: record.id, miles } : [];
    });
    expect(gaps.length).toBeGreaterThanOrEqual(least);
    expect(gaps.filter(({ miles }) => !(miles <= withinMi))).toEqual([]);
  });
});
