/** A piece of feedback on its way to the publisher, and the server's receipt. */
import { z } from 'zod';
import { placeIdSchema } from './place';
import { textLength } from './text';

export const FEEDBACK_CATEGORIES = ['bug', 'data', 'idea'] as const;
export const MIN_MESSAGE_LENGTH = 10;
export const MAX_MESSAGE_LENGTH = 2000;

export const feedbackCategorySchema = z.enum(FEEDBACK_CATEGORIES);

export const feedbackMessageSchema = z
  .string()
  .trim()
  .refine(
    text => textLength(text) >= MIN_MESSAGE_LENGTH,
    `Write at least ${MIN_MESSAGE_LENGTH} characters.`,
  )
  .refine(
    text => textLength(text) <= MAX_MESSAGE_LENGTH,
    `Keep it to ${MAX_MESSAGE_LENGTH} characters.`,
  )
  .describe(`${MIN_MESSAGE_LENGTH} to ${MAX_MESSAGE_LENGTH} Unicode code points once trimmed.`);

export const feedbackSubmissionSchema = z.object({
  id: z.guid(),
  category: feedbackCategorySchema,
  message: feedbackMessageSchema,
  placeId: placeIdSchema.optional(),
});

export const feedbackReceiptSchema = feedbackSubmissionSchema.pick({ id: true });

export type FeedbackCategory = z.infer<typeof feedbackCategorySchema>;
export type FeedbackSubmission = z.infer<typeof feedbackSubmissionSchema>;
