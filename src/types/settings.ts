/** The user's settings. */
import { z } from 'zod';

export const settingsSchema = z.object({ unit: z.enum(['mi', 'km']), onboarded: z.boolean() });

export type Settings = z.infer<typeof settingsSchema>;
export type DistanceUnit = Settings['unit'];
