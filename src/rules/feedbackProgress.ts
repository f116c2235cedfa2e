/** Says in plain words what happens next to a piece of feedback, or what went wrong. */
import type { DeliveryFault, FeedbackItem, Wait } from '../types/feedback';
import { remainingMs } from './feedbackQueue';
import { formatAge, formatMoment, formatSpan } from './time';
import { capitalized, counted, dotted } from './words';

export interface QueueSituation {
  now: number;
  connected: boolean;
  sendingId: string | null;
  pause: Wait | null;
}

const FAULT_WORDS: Record<DeliveryFault, string> = {
  noAnswer: 'No answer from the server',
  intercepted: 'Blocked by a network or its sign-in page',
  busy: 'The server was too busy',
  serverError: 'The server had a problem',
  rejected: 'The server turned it down',
};

export function describeProgress(item: FeedbackItem, situation: QueueSituation): string {
  if (item.sentAt) return `Sent ${formatMoment(Date.parse(item.sentAt), situation.now)}`;
  const written = capitalized(formatAge(Date.parse(item.createdAt), situation.now));
  return dotted(written, describeUnsent(item, situation));
}

function describeUnsent(
  item: FeedbackItem,
  { now, connected, sendingId, pause }: QueueSituation,
): string {
  const fault = FAULT_WORDS[item.lastFault ?? 'busy'];
  if (item.status === 'failed') return `${fault} after ${counted(item.attempts, 'try', 'tries')}`;
  if (item.id === sendingId) return 'Sending now';
  if (!connected) return 'Waiting for a connection';
  const waitMs = Math.max(remainingMs(item.wait, now), remainingMs(pause, now));
  return waitMs > 0 ? `${fault}. Next try in ${formatSpan(waitMs)}` : 'Waiting its turn';
}
