/** Small made-up files in the agencies' formats. */
import { stringify } from 'csv-stringify/sync';

export const TOWN_MAPPING = {
  source: 'town',
  landType: 'local_park',
  state: 'UT',
  columns: { key: 'Id', name: 'Name', lat: 'Lat', lng: 'Lng' },
};

export const STATE_MAPPING = {
  source: 'states',
  landType: 'state_park',
  managingAgency: false,
  columns: { name: 'Name', state: 'State', lat: 'Lat', lng: 'Lng' },
};

export const ORG = { blm: 126, fws: 127, nps: 128, reclamation: 129, usace: 130, forest: 131 };

export const csv = (rows: object[]) =>
  stringify(rows, { header: true, columns: [...new Set(rows.flatMap(Object.keys))] });

export const npsPage = (data: unknown[], total = data.length) => ({ total: String(total), data });

export const npsPark = (overrides = {}) => ({
  parkCode: 'yell',
  fullName: 'Yellowstone National Park',
  description: 'Geysers and bison.',
  states: 'ID,MT,WY',
  latitude: '44.6',
  longitude: '-110.55',
  url: 'https://parks.example/yell',
  ...overrides,
});

export const npsPhone = (phoneNumber: string) => ({
  contacts: { phoneNumbers: [{ phoneNumber, type: 'Voice' }] },
});

export const area = (
  id: number,
  org: number,
  name: string,
  lat: number | '',
  lng: number | '',
  rest = {},
) => ({
  RecAreaID: id,
  ParentOrgID: org,
  RecAreaName: name,
  RecAreaLatitude: lat,
  RecAreaLongitude: lng,
  ...rest,
});

export const shortPlace = (id: string, overrides = {}) => ({
  id,
  name: `Grove ${id}`,
  landType: 'local_park',
  state: 'UT',
  lat: 38.57,
  lng: -109.55,
  ...overrides,
});
