/** A published place, as the server sends it. */
import { z } from 'zod';
import { activityCodeSchema, landTypeSchema } from './codes';
import { pointSchema } from './distance';

export const MAX_PLACE_ID_LENGTH = 100;

export const placeIdSchema = z
  .string()
  .max(MAX_PLACE_ID_LENGTH)
  .regex(/^[A-Za-z0-9][\w.~-]*$/, 'must be letters, digits and - _ . ~');

export const placeSchema = z.object({
  id: placeIdSchema,
  name: z.string().min(1),
  landType: landTypeSchema,
  state: z.string().length(2),
  ...pointSchema.shape,
  overview: z.string(),
  activities: z.array(z.object({ code: activityCodeSchema, description: z.string() })),
  phones: z.array(z.object({ label: z.string(), number: z.string() })),
  seasonality: z.string(),
  weatherNote: z.string(),
  lodging: z.array(
    z.object({
      name: z.string(),
      kind: z.enum(['lodging', 'concession']),
      detail: z.string(),
      url: z.string().optional(),
    }),
  ),
  partners: z.array(z.object({ name: z.string(), url: z.string().optional() })),
  links: z.array(
    z.object({ title: z.string(), url: z.string(), kind: z.enum(['event', 'website']) }),
  ),
  articles: z.array(z.object({ title: z.string(), url: z.string() })),
  nearby: z.array(
    z.object({ name: z.string(), placeId: placeIdSchema.optional(), ...pointSchema.shape }),
  ),
  updatedAt: z.iso.datetime(),
});

export type Place = z.infer<typeof placeSchema>;
