/** Reads a search from a query string. */
import { DEFAULT_RADIUS_MI, pointSchema, searchFiltersSchema } from '@nearlands/contract';
import { z } from 'zod';

const DECIMAL = /^\s*[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?\s*$/i;

/** An empty parameter counts as left out. */
function parameter<Value>(
  schema: z.ZodType<Value>,
  convert: (text: string) => unknown = text => text,
): z.ZodType<Value> {
  // A repeated parameter arrives as an array, and reads as a comma-separated list.
  return z.preprocess(
    (given: string | string[] | undefined) => (given ? convert(String(given)) : undefined),
    schema,
  );
}

/** Number() alone would read a blank as 0 and accept hexadecimal. */
const toNumber = (text: string): unknown => (DECIMAL.test(text) ? Number(text) : text);
const toList = (text: string): string[] => text.split(/[\s,]+/).filter(Boolean);

const { activities, landTypes, mode, radiusMi } = searchFiltersSchema.shape;

export const searchQuerySchema = z.object({
  lat: parameter(pointSchema.shape.lat, toNumber),
  lng: parameter(pointSchema.shape.lng, toNumber),
  radiusMi: parameter(radiusMi.default(DEFAULT_RADIUS_MI), toNumber),
  activities: parameter(activities.default([]), toList).describe('Comma-separated.'),
  mode: parameter(mode.default('any')).describe('Whether a place needs any or all activities.'),
  landTypes: parameter(landTypes.default([]), toList).describe('Comma-separated.'),
  offset: parameter(z.int().min(0).default(0), toNumber),
});
