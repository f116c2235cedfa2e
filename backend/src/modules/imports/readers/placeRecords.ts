/** Reads Place JSON, whole as `export` prints it or in the short form that people write. */
import { activityCodeSchema, placeSchema } from '@nearlands/contract';
import { z } from 'zod';
import { checkIdentity } from '../cleaning/identity';
import { stateCode } from '../cleaning/stateOutlines';
import { printable } from '../cleaning/text';
import { checked, readJsonRecords } from '../files/json';
import { uniqueBy } from '../lists';
import { contentOf, RANK, type ReadRecord } from '../records';
import type { Report } from '../report';
import { readDegrees } from './coordinates';

const { shape } = placeSchema;
const strictList = <Shape extends z.ZodRawShape>(
  list: z.ZodArray<z.ZodObject<Shape>>,
): z.ZodArray<z.ZodObject<Shape, z.core.$strict>> => z.array(list.element.strict());

const degreesSchema = z.union(
  [z.number(), z.null(), z.string().transform(readDegrees)],
  'must be a number',
);
const activitySchema = z.preprocess(
  value => (typeof value === 'string' ? { code: value } : value),
  z.strictObject({ code: activityCodeSchema, description: z.string().default('') }),
);

/** Strict, so that a misspelled field is an error and not a correction that quietly goes missing. */
const typedPlaceSchema = z
  .strictObject({
    ...shape,
    state: z.string().transform(stateCode).pipe(z.string('must be a US state or territory')),
    name: shape.name.transform(name => name.replace(/\s+/g, ' ')),
    lat: degreesSchema,
    lng: degreesSchema,
    activities: z.array(activitySchema).transform(all => uniqueBy(all, each => each.code)),
    phones: strictList(shape.phones),
    lodging: strictList(shape.lodging),
    partners: strictList(shape.partners),
    links: strictList(shape.links),
    articles: strictList(shape.articles),
    nearby: strictList(shape.nearby),
    updatedAt: z.string(),
  })
  .partial()
  .required({ id: true });

export interface TypedPlace {
  where: string;
  place: z.infer<typeof typedPlaceSchema>;
}

/** People's text stays as they typed it, so it is not read as HTML or given another case. */
export async function* readTypedPlaces(files: string[]): AsyncGenerator<TypedPlace> {
  const firstSeen = new Map<string, string>();
  for (const file of files) {
    for await (const { value, where } of readJsonRecords(file)) {
      assertNoAgencyFile(value, file);
      const place = checked(typedPlaceSchema, withPrintableText(value), where);
      const first = firstSeen.get(place.id);
      if (first) throw new Error(`${where} repeats the id ${place.id} of ${first}. Keep one.`);
      firstSeen.set(place.id, where);
      yield { where, place };
    }
  }
}

/** The record of a place that this source adds. Its nearest places are worked out afresh. */
export function newRecord(
  source: 'editor' | 'starter',
  { where, place }: TypedPlace,
  report: Report,
): ReadRecord | undefined {
  const { id, name, landType, state, lat, lng } = place;
  if (!name || !landType) {
    throw new Error(
      `${where}: no place has the id ${id}, and a new place needs ${name ? 'a landType' : 'a name'}.`,
    );
  }
  const stated = {
    id,
    where,
    name,
    landType,
    states: [state ?? ''],
    lat: lat ?? NaN,
    lng: lng ?? NaN,
  };
  const identity = checkIdentity(stated, report);
  if (!identity) return undefined;
  const content = contentOf(identity, place);
  return { source, id, rank: RANK[source], sameAs: null, content, where };
}

function assertNoAgencyFile(value: unknown, file: string): void {
  if (typeof value !== 'object' || value === null || 'id' in value) return;
  if ('data' in value) throw new Error(`${file} holds no Place records. Try --format nps.`);
  if ('features' in value) throw new Error(`${file} is GeoJSON, which needs --mapping.`);
}

/** A place nests three deep. Anything deeper is left for the schema to refuse. */
function withPrintableText(value: unknown, depth = 0): unknown {
  if (typeof value === 'string') return printable(value);
  if (typeof value === 'object' && value !== null && depth < 3) {
    const fields = value as Record<string, unknown>;
    for (const key of Object.keys(fields)) fields[key] = withPrintableText(fields[key], depth + 1);
  }
  return value;
}
