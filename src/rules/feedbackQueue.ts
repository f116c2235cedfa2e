/** The feedback queue's limits, and how an item moves between its states. */
import { MINUTE_MS } from '../config';
import type { DeliveryFault, FeedbackDraft, FeedbackItem, Wait } from '../types/feedback';

export const MAX_UNSENT = 100;
export const MAX_SENT_KEPT = 200;
export const MAX_PAUSE_MS = 10 * MINUTE_MS;
/** In UTF-16 units. Android cannot read back a very large record. */
export const MAX_DRAFT_SIZE = 50_000;

/** The wait after the first and the second failed attempt. The third fails the item. */
const RETRY_WAITS_MS = [5_000, 60_000];
const JITTER = 0.2;

export function queuedFrom(
  { id, category, message, place }: FeedbackDraft,
  sequence: number,
): FeedbackItem {
  return {
    id,
    category,
    message: message.trim(),
    placeId: place?.id,
    placeName: place?.name,
    status: 'queued',
    sequence,
    attempts: 0,
    mayHaveArrived: false,
    createdAt: new Date().toISOString(),
  };
}

export function afterDelivery(item: FeedbackItem): FeedbackItem {
  return {
    ...item,
    status: 'sent',
    sentAt: new Date().toISOString(),
    lastFault: undefined,
    wait: undefined,
  };
}

export function afterFailure(item: FeedbackItem, lastFault: DeliveryFault): FeedbackItem {
  const failed = { ...item, attempts: item.attempts + 1, lastFault };
  const waitMs = RETRY_WAITS_MS[item.attempts];
  if (waitMs === undefined) return { ...failed, status: 'failed', wait: undefined };
  const jitter = 1 + JITTER * (2 * Math.random() - 1);
  return { ...failed, wait: { since: Date.now(), ms: Math.round(waitMs * jitter) } };
}

export function afterRetry(item: FeedbackItem): FeedbackItem {
  return item.status === 'failed'
    ? { ...item, status: 'queued', attempts: 0, lastFault: undefined }
    : item;
}

/** A clock set back to before the wait began ends it, so that no wait outlasts its span. */
export function remainingMs(wait: Wait | null | undefined, now: number): number {
  return wait && now >= wait.since ? Math.max(0, wait.since + wait.ms - now) : 0;
}
