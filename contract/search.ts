/** The place search: its filters, limits and answer. */
import { z } from 'zod';
import { activityCodeSchema, landTypeSchema } from './codes';
import type { Point } from './distance';
import { placeSchema } from './place';

export const PAGE_SIZE = 30;
export const MAX_RESULTS = 1000;
export const DEFAULT_RADIUS_MI = 50;
export const MAX_RADIUS_MI = 250;

export const searchFiltersSchema = z.object({
  activities: z.array(activityCodeSchema),
  mode: z.enum(['any', 'all']),
  radiusMi: z.number().gt(0).max(MAX_RADIUS_MI),
  landTypes: z.array(landTypeSchema),
});

export const searchPageSchema = z.object({
  places: z.array(placeSchema).max(PAGE_SIZE),
  total: z.int().min(0).max(MAX_RESULTS),
  nextOffset: z.int().min(1).nullable(),
});

export type SearchFilters = z.infer<typeof searchFiltersSchema>;
export type MatchMode = SearchFilters['mode'];
export type SearchQuery = Point & SearchFilters & { offset: number };
export type SearchPage = z.infer<typeof searchPageSchema>;
