/** A search as the phone keeps it: where from, and for what. */
import { type Place, pointSchema, searchFiltersSchema } from '@nearlands/contract';
import { z } from 'zod';

const originSchema = pointSchema.extend({ kind: z.enum(['device', 'entered']), label: z.string() });

export const searchSchema = searchFiltersSchema.extend({ origin: originSchema });

export const filterStateSchema = searchFiltersSchema.extend({
  origin: originSchema.nullable(),
  view: z.enum(['list', 'map']),
});

export const savedSearchSchema = searchSchema.extend({
  id: z.string(),
  name: z.string(),
  createdAt: z.iso.datetime(),
});

export type Origin = z.infer<typeof originSchema>;
export type Search = z.infer<typeof searchSchema>;
export type FilterState = z.infer<typeof filterStateSchema>;
export type SavedSearch = z.infer<typeof savedSearchSchema>;

export interface SearchResults {
  search: Search;
  /** The pages loaded so far, nearest first. */
  places: Place[];
  total: number;
}

export interface ShownResults extends SearchResults {
  nextOffset: number | null;
  /** When the places were found, if that was at an earlier position than the present one. */
  earlierPositionAt?: number;
}

export type FindSheet = 'radius' | 'landTypes' | 'saveSearch';
