/** Makes records from a state's or city's file, as its mapping describes it. */
import { distanceMi, type Point } from '@nearlands/contract';
import { vocabularyWith, type Amenity } from '../cleaning/activities';
import { recordId } from '../cleaning/identity';
import { cleanName } from '../cleaning/names';
import { MAIN_PHONE_LABEL } from '../cleaning/phones';
import { rowCleaner, type RawRow } from '../cleaning/record';
import { stateCode } from '../cleaning/stateOutlines';
import type { Row } from '../files/table';
import { append } from '../lists';
import { RANK } from '../records';
import type { Report } from '../report';
import { amenitiesOf, landTypeOf, reasonToLeaveOut } from './mappedCells';
import { hasPoint, readMappedRows } from './mappedRows';
import type { Mapping } from './mapping';
import type { Reader } from './reader';

/** Rows that share a name are one park within this many miles, and namesakes beyond it. */
const SAME_PARK_MI = { local: 1, other: 30 };
const NO_VALUE = /^(?:n\/?a|none|null|<null>|unknown|tbd|-+)$/i;
const TEXT_COLUMNS = ['state', 'overview', 'hours', 'phone', 'website'] as const;

/** A park, gathered from its rows. For each field the first row that has a value gives it. */
interface Park extends Partial<Record<(typeof TEXT_COLUMNS)[number], string>> {
  where: string;
  name: string;
  landType: Mapping['landType'];
  point: Point;
  amenities: Amenity[];
}

export function mappedReader(mapping: Mapping): Reader {
  const { source } = mapping;
  const rank = mapping.managingAgency ? RANK.managingAgency : RANK.other;
  const vocabulary = vocabularyWith(mapping.activities);

  return {
    extensions: ['.csv', '.tsv', '.geojson', '.json'],
    listsWholeSource: true,
    async *read(files, context) {
      const clean = await rowCleaner(source, vocabulary, context);
      const parks = await gatherParks(files, mapping, context.report);
      for (const [sharedId, namesakes] of parks) {
        parks.delete(sharedId);
        for (const park of namesakes) {
          const { where, point } = park;
          const id =
            namesakes.length > 1
              ? recordId(sharedId, `${point.lat.toFixed(2)} ${point.lng.toFixed(2)}`)
              : sharedId;
          const content = clean(rowOf(id, park, mapping));
          if (content) yield { source, id, rank, sameAs: null, where, content };
        }
      }
    },
  };
}

async function gatherParks(
  files: string[],
  mapping: Mapping,
  report: Report,
): Promise<Map<string, Park[]>> {
  const { columns } = mapping;
  const parks = new Map<string, Park[]>();
  const nameOf = nameReader(mapping);
  for (const file of files) {
    for await (const row of readMappedRows(file, mapping)) {
      const { where, point } = row;
      const name = nameOf(row);
      const key = keyOf(row, name, mapping);
      const reason =
        reasonToLeaveOut(row, mapping) ?? (key ? '' : `no ${columns.key?.join(' or ') ?? 'name'}`);
      if (reason) {
        report.skipped.push({ where, name, reason });
        continue;
      }

      const id = recordId(mapping.source, key);
      let park = parks.get(id)?.find(other => isSamePark(other, name, point, mapping));
      if (!park) {
        park = { where, name, landType: landTypeOf(row, mapping), point, amenities: [] };
        append(parks, id, park);
      }
      park.name ||= name;
      if (!hasPoint(park.point)) park.point = point;
      for (const field of TEXT_COLUMNS) {
        park[field] ||= row.cell(columns[field]).replace(NO_VALUE, '');
      }
      for (const amenity of amenitiesOf(row, mapping)) park.amenities.push(amenity);
    }
  }
  return parks;
}

function nameReader({ columns, replaceInNames }: Mapping): (row: Row) => string {
  const replacements = Object.entries(replaceInNames).map(([words, by]) => {
    const literal = words.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
    return { words: new RegExp(`(?<![\\p{L}\\d])${literal}(?![\\p{L}\\d])`, 'giu'), by };
  });
  return row =>
    replacements.reduce(
      (name, { words, by }) =>
        name
          .replace(words, () => by)
          .replace('  ', ' ')
          .trim(),
      cleanName(row.cell(columns.name)),
    );
}

/** A file without a key column is keyed by name and state. Spreadsheets may turn 12 into 12.0. */
function keyOf({ cell }: Row, name: string, { columns }: Mapping): string {
  const parts = columns.key?.map(column => cell(column).replace(/^(\d+)\.0+$/, '$1'));
  if (parts) return parts.join(' ').trim();
  return name && `${name} ${stateCode(cell(columns.state)) ?? cell(columns.state)}`;
}

/** The source's own key is believed, unless both the name and the point say otherwise. */
function isSamePark(park: Park, name: string, point: Point, { columns }: Mapping): boolean {
  if (columns.key && !columns.key.includes(columns.name) && park.name === name) return true;
  if (!hasPoint(park.point) || !hasPoint(point)) return true;
  const reach = park.landType === 'local_park' ? SAME_PARK_MI.local : SAME_PARK_MI.other;
  return distanceMi(park.point, point) <= reach;
}

function rowOf(id: string, park: Park, mapping: Mapping): RawRow {
  const { point, state, phone = '', hours = '', website = '', ...rest } = park;
  return {
    ...rest,
    ...point,
    id,
    states: (state || (mapping.state ?? '')).split(/[,;/]/),
    phones: [{ label: MAIN_PHONE_LABEL, number: phone }],
    seasonality: /^\d/.test(hours) ? `Hours: ${hours}` : hours,
    links: [{ title: 'Official website', url: website, kind: 'website' }],
  };
}
