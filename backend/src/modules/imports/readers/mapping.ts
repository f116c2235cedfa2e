/** The mapping file, in which an editor describes a state's or city's table. */
import { activityCodeSchema, landTypeSchema } from '@nearlands/contract';
import { z } from 'zod';
import { stateCode } from '../cleaning/stateOutlines';
import { checked, readJson } from '../files/json';
import { BUILT_IN_SOURCES } from '../records';

const word = z.string().trim().min(1);
const listOf = <Item>(item: z.ZodType<Item>): z.ZodType<Item[]> =>
  z.preprocess(value => (typeof value === 'string' ? [value] : value), z.array(item).min(1));

const condition = {
  column: word,
  is: listOf(z.string()).optional(),
  contains: listOf(word).optional(),
};
const saysWhatToMatch = (rule: Condition): boolean => Boolean(rule.is ?? rule.contains);
const NO_MATCH = 'needs "is" or "contains"';

const mappingSchema = z.strictObject({
  source: z
    .string()
    .regex(/^[a-z][a-z\d-]{0,39}$/, 'must be up to 40 lower-case letters, digits and hyphens')
    .refine(source => !BUILT_IN_SOURCES.includes(source), 'is taken by a built-in source'),
  about: z.string().optional(),
  managingAgency: z.boolean().default(true),
  landType: landTypeSchema,
  landTypeWhen: z
    .array(
      z.strictObject({ ...condition, landType: landTypeSchema }).refine(saysWhatToMatch, NO_MATCH),
    )
    .default([]),
  state: z.string().refine(stateCode, 'must be a US state or territory').optional(),
  columns: z
    .strictObject({
      key: listOf(word).optional(),
      name: word,
      state: word.optional(),
      lat: word.optional(),
      lng: word.optional(),
      wkt: word.optional(),
      overview: word.optional(),
      hours: word.optional(),
      phone: word.optional(),
      website: word.optional(),
    })
    .refine(({ lat, lng }) => !lat === !lng, 'needs both "lat" and "lng", or neither'),
  amenities: z
    .strictObject({
      yesNoColumns: listOf(word).default([]),
      column: word.optional(),
      separators: listOf(z.string().min(1)).default([]),
    })
    .prefault({}),
  activities: z.partialRecord(activityCodeSchema, listOf(word)).default({}),
  surnameFirst: z.boolean().default(false),
  replaceInNames: z.record(word, z.string()).default({}),
  leaveOut: z
    .array(
      z.strictObject({ ...condition, reason: word.optional() }).refine(saysWhatToMatch, NO_MATCH),
    )
    .default([]),
});

export type Condition = z.infer<z.ZodObject<typeof condition>>;
export type Mapping = z.infer<typeof mappingSchema>;

export async function readMapping(file: string): Promise<Mapping> {
  return checked(mappingSchema, await readJson(file), file);
}

/** Every column that the mapping names. A file must have them all. */
export function columnsOf({ columns, amenities, leaveOut, landTypeWhen }: Mapping): string[] {
  const named = [
    ...Object.values(columns).flat(),
    ...amenities.yesNoColumns,
    amenities.column ?? [],
    ...[...leaveOut, ...landTypeWhen].map(rule => rule.column),
  ];
  return [...new Set(named.flat())];
}
