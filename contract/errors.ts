/** The bodies of the server's refusals. */
import { z } from 'zod';

export const errorSchema = z.object({ message: z.string() });

/** Echoes the id, which tells our own 404 from a proxy's. */
export const placeNotFoundSchema = errorSchema.extend({ placeId: z.string() });
