/** Makes records from a state's or city's file, as its mapping describes it. */
import { distanceMi, type Point } from '@nearlands/contract';
import { vocabularyWith, type Amenity } from '../cleaning/activities';
import { recordId } from '../cleaning/identity';
import { MAIN_PHONE_LABEL } from '../cleaning/phones';
import { rowCleaner, type RawRow } from '../cleaning/record';
import { plainWords } from '../cleaning/text';
import { append } from '../lists';
import { RANK } from '../records';
import type { Report } from '../report';
import { amenitiesOf, keyOf, landTypeOf, createNameReader, reasonToLeaveOut } from './mappedCells';
import { hasPoint, readMappedRows } from './mappedRows';
import type { Mapping } from './mapping';
import type { Reader } from './reader';

/** Rows that share a name are one park within this many miles, and namesakes beyond it. */
const SAME_PARK_MI = { local: 1, other: 30 };
const MAX_NAMESAKES = 1000;
const NO_VALUE = /^(?:n\/?a|none|null|<null>|unknown|tbd|-+)$/i;
const TEXT_COLUMNS = ['state', 'overview', 'hours', 'phone', 'website'] as const;

/** A park, gathered from its rows. For each field the first row that has a value gives it. */
interface Park extends Partial<Record<(typeof TEXT_COLUMNS)[number], string>> {
  where: string;
  name: string;
  landType: Mapping['landType'];
  point: Point;
  unreadablePoint?: string;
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
  const readName = createNameReader(mapping);
  // Every park is held until the last row, so parks share one copy of each plain amenity.
  const copies = new Map<string, Amenity>();
  const shared = (amenity: Amenity): Amenity => {
    if (amenity.description) return amenity;
    if (!copies.has(amenity.word)) copies.set(amenity.word, amenity);
    return copies.get(amenity.word) ?? amenity;
  };

  for (const file of files) {
    for await (const row of readMappedRows(file, mapping)) {
      const { where, point } = row;
      const name = readName(row);
      const key = keyOf(row, name, mapping);
      const id = recordId(mapping.source, key);
      const namesakes = parks.get(id) ?? [];
      const reason = reasonToLeaveOut(row, mapping) ?? keyProblem(key, name, namesakes, mapping);
      if (reason) {
        report.skipped.push({ where, name, reason });
        continue;
      }

      let park = namesakes.find(other => isSamePark(other, point, mapping));
      if (!park) {
        park = { where, name, landType: landTypeOf(row, mapping), point, amenities: [] };
        append(parks, id, park);
      }
      park.name ||= name;
      if (!hasPoint(park.point)) {
        park.point = point;
        park.unreadablePoint = [columns.lat, columns.lng, columns.wkt]
          .map(row.cell)
          .join(' ')
          .trim()
          .slice(0, 60);
      }
      for (const field of TEXT_COLUMNS) {
        park[field] ||= row.cell(columns[field]).replace(NO_VALUE, '');
      }
      park.amenities = [...new Set(park.amenities.concat(amenitiesOf(row, mapping).map(shared)))];
    }
  }
  return parks;
}

function keyProblem(key: string, name: string, namesakes: Park[], { columns }: Mapping): string {
  const keyName = columns.key?.join(' and ') ?? 'name';
  const [first] = namesakes;
  if (!key) return `no ${keyName}`;
  if (namesakes.length >= MAX_NAMESAKES) {
    throw new Error(
      `${first?.where}: over ${MAX_NAMESAKES} parks are named "${name}". Check the mapping's name column.`,
    );
  }
  const differs =
    name && first?.name && plainWords(name).join('') !== plainWords(first.name).join('');
  return differs ? `it has the same ${keyName} as ${first.name} (${first.where})` : '';
}

/** A key of the source's own names one park, however far apart its rows lie. */
function isSamePark(park: Park, point: Point, { columns }: Mapping): boolean {
  if (columns.key && !columns.key.includes(columns.name)) return true;
  if (!hasPoint(park.point) || !hasPoint(point)) return true;
  const reach = park.landType === 'local_park' ? SAME_PARK_MI.local : SAME_PARK_MI.other;
  return distanceMi(park.point, point) <= reach;
}

function rowOf(id: string, park: Park, mapping: Mapping): RawRow {
  const { where, name, landType, point, unreadablePoint, state, overview, amenities } = park;
  const { phone = '', hours = '', website = '' } = park;
  return {
    id,
    where,
    name,
    landType,
    overview,
    amenities,
    lat: point.lat,
    lng: point.lng,
    unreadablePoint,
    states: (state || (mapping.state ?? '')).split(/[,;/]/),
    phones: [{ label: MAIN_PHONE_LABEL, number: phone }],
    seasonality: /^\d/.test(hours) ? `Hours: ${hours}` : hours,
    links: [{ title: 'Official website', url: website, kind: 'website' }],
  };
}
