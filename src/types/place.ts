/** The parts of a place that the phone keeps for itself. */
import { placeSchema } from '@nearlands/contract';
import { z } from 'zod';

export const favoriteSchema = placeSchema
  .pick({ name: true, landType: true, lat: true, lng: true })
  .extend({
    placeId: z.string(),
    note: z.string(),
    /** Our server has said that the place is no longer listed. */
    unlisted: z.boolean(),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
  });

/** Enough to name a place without loading it. */
export const placeMentionSchema = placeSchema
  .pick({ id: true, name: true, landType: true, state: true })
  .partial({ state: true });

export type Favorite = z.infer<typeof favoriteSchema>;
export type PlaceMention = z.infer<typeof placeMentionSchema>;
