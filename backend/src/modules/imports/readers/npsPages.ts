/** Reads saved response pages of the National Park Service API, and tells their kinds apart. */
import { z } from 'zod';
import { checked, readJson } from '../files/json';
import { passOver } from '../files/listFiles';
import type { Report } from '../report';
import { readDegrees } from './coordinates';

const text = z
  .union([z.string(), z.number(), z.boolean()])
  .nullish()
  .transform(value => String(value ?? '').trim());
const degrees = text.transform(readDegrees);
const listOf = <Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.infer<z.ZodObject<Shape>>[]> => z.array(z.object(shape)).default([]);

const activities = listOf({ name: text });
const relatedParks = listOf({ parkCode: text });

const pageSchema = z.object({ total: text, data: z.array(z.looseObject({})) });
const parkSchema = z.object({
  parkCode: z.string().trim().min(1),
  fullName: text,
  description: text,
  states: text,
  latitude: degrees,
  longitude: degrees,
  url: text,
  weatherInfo: text,
  activities,
  operatingHours: listOf({ name: text, description: text }),
  contacts: z
    .object({
      phoneNumbers: listOf({ phoneNumber: text, extension: text, description: text, type: text }),
    })
    .nullish(),
});
const campgroundSchema = z.object({
  parkCode: text,
  name: text,
  description: text,
  url: text,
  reservationUrl: text,
});
const thingToDoSchema = z.object({
  relatedParks,
  title: text,
  shortDescription: text,
  url: text,
  activities,
});
const sightSchema = z.object({
  relatedParks,
  title: text,
  latitude: degrees,
  longitude: degrees,
  isOpenToPublic: text,
  isMapPinHidden: text,
});

type Located<Schema> = z.infer<Schema> & { where: string };
export type Park = Located<typeof parkSchema>;
export type Campground = Located<typeof campgroundSchema>;
export type ThingToDo = Located<typeof thingToDoSchema>;
export type Sight = Located<typeof sightSchema>;

export interface Listing<Item> {
  items: Item[];
  /** How many items the pages say that there are, on all pages together. */
  total: number;
}

export interface NpsPages {
  parks: Listing<Park>;
  campgrounds: Listing<Campground>;
  thingsToDo: Listing<ThingToDo>;
  sights: Listing<Sight>;
}

export async function readNpsPages(files: string[], report: Report): Promise<NpsPages> {
  const pages: NpsPages = {
    parks: { items: [], total: 0 },
    campgrounds: { items: [], total: 0 },
    thingsToDo: { items: [], total: 0 },
    sights: { items: [], total: 0 },
  };
  let pageCount = 0;
  for (const file of files) {
    const page = pageSchema.safeParse(await readJson(file)).data;
    if (page) pageCount += 1;
    const data = page?.data ?? [];
    // A page does not name its kind, but each kind has fields that no other has.
    const has = (...fields: string[]): boolean => fields.every(field => field in (data[0] ?? {}));
    const take = <Item>(schema: z.ZodType<Item>, into: Listing<Item & { where: string }>): void => {
      into.total = Math.max(into.total, Number(page?.total) || 0);
      for (const [index, item] of data.entries()) {
        const where = `${file}, record ${index + 1}`;
        into.items.push({ ...checked(schema, item, where), where });
      }
    };

    if (has('parkCode', 'fullName')) take(parkSchema, pages.parks);
    else if (has('parkCode') && (has('campsites') || has('reservationUrl')))
      take(campgroundSchema, pages.campgrounds);
    else if (has('relatedParks', 'shortDescription', 'activities'))
      take(thingToDoSchema, pages.thingsToDo);
    else if (has('relatedParks', 'isOpenToPublic')) take(sightSchema, pages.sights);
    else passOver(file, 'it holds no parks, campgrounds, things to do or places', report);
  }
  if (pageCount === 0) {
    throw new Error(
      `${files[0]} is not a page of the National Park Service API: it has no "data" list.`,
    );
  }
  return pages;
}
