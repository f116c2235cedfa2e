/** Location suggestions and their limits. */
import { z } from 'zod';
import { pointSchema } from './distance';

export const MIN_SUGGEST_LENGTH = 2;
export const MAX_SUGGEST_LENGTH = 200;
export const MAX_SUGGESTIONS = 8;

export const suggestionSchema = z.object({ label: z.string().min(1), ...pointSchema.shape });
export const suggestionsSchema = z.array(suggestionSchema).max(MAX_SUGGESTIONS);

export type Suggestion = z.infer<typeof suggestionSchema>;
