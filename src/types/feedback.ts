/** Feedback as the phone keeps it, from draft to sent. */
import { feedbackCategorySchema } from '@nearlands/contract';
import { z } from 'zod';
import { placeMentionSchema } from './place';

/** A span of `ms` that began at `since`. Unlike a deadline, it shows when the clock was set back. */
export const waitSchema = z.object({ since: z.number(), ms: z.number() });

const contentSchema = z.object({
  id: z.guid(),
  category: feedbackCategorySchema,
  message: z.string(),
});

const draftSchema = contentSchema.extend({
  status: z.literal('draft'),
  place: placeMentionSchema.nullable(),
});

const itemSchema = contentSchema.extend({
  status: z.enum(['queued', 'sent', 'failed']),
  placeId: z.string().optional(),
  placeName: z.string().optional(),
  /** The order of writing, whatever the clock said. */
  sequence: z.int(),
  /** Failed attempts since Send or Retry. */
  attempts: z.int(),
  lastFault: z.enum(['noAnswer', 'intercepted', 'busy', 'serverError', 'rejected']).optional(),
  wait: waitSchema.optional(),
  /** An attempt began, and no refusal showed that it stored nothing. */
  mayHaveArrived: z.boolean(),
  createdAt: z.iso.datetime(),
  sentAt: z.iso.datetime().optional(),
});

/** A draft and the item that it becomes share one record, so Send is a single write. */
export const feedbackRecordSchema = z.discriminatedUnion('status', [draftSchema, itemSchema]);

export type Wait = z.infer<typeof waitSchema>;
export type FeedbackDraft = z.infer<typeof draftSchema>;
export type FeedbackItem = z.infer<typeof itemSchema>;
export type FeedbackRecord = z.infer<typeof feedbackRecordSchema>;
export type DeliveryFault = NonNullable<FeedbackItem['lastFault']>;
