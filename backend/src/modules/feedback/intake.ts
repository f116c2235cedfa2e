/** Stores each piece of feedback once, however often it arrives. */
import type { FeedbackSubmission } from '@nearlands/contract';
import type { Database } from '../../db/connection';

/** Resolves after the commit. False means that the id already belongs to other content. */
export async function storeFeedback(db: Database, feedback: FeedbackSubmission): Promise<boolean> {
  const row = {
    id: feedback.id,
    category: feedback.category,
    // PostgreSQL's text holds neither NUL nor half of a surrogate pair.
    message: feedback.message.toWellFormed().replaceAll('\0', '\ufffd'),
    place_id: feedback.placeId ?? null,
  };
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('feedback')
    .values(row)
    .onConflict(conflict => conflict.column('id').doNothing())
    .executeTakeFirstOrThrow();
  if (numInsertedOrUpdatedRows) return true;

  // A statement of its own sees the row even when a parallel request has only just committed it.
  const same = await db
    .selectFrom('feedback')
    .select('id')
    .where(where => where.and(row))
    .executeTakeFirst();
  return same !== undefined;
}
