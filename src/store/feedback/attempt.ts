/** One attempt to deliver one item, and what its outcome does to the queue. */
import { afterDelivery, afterFailure, MAX_PAUSE_MS } from '../../rules/feedbackQueue';
import { BackendError } from '../../services/backendError';
import { ONLY_RECORD } from '../../services/userRecords';
import type { DeliveryFault, FeedbackItem } from '../../types/feedback';
import { storedChange, writeOrWarn } from '../changes';
import { checkConnection } from '../launch';
import { connectionChanged, selectConnected } from '../lifecycle';
import { noticeShown } from '../notices';
import type { ListenerApi } from '../types';
import { dropOldSent, updateItem } from './items';
import { attemptEnded, attemptStarted, queuePaused } from './slice';

/** `abandoned`: the connection dropped or the item was deleted before an answer came. */
type Outcome = 'delivered' | 'abandoned' | BackendError;

export async function attemptDelivery(api: ListenerApi, item: FeedbackItem): Promise<void> {
  const { dispatch } = api;
  dispatch(attemptStarted(item.id));
  const outcome = await post(api, item);
  if (outcome === 'delivered') await recordDelivery(api, item);
  // A failure while offline spends no attempt, even if the system had not told us yet.
  else if (outcome !== 'abandoned' && (await dispatch(checkConnection())))
    await recordFailure(api, item, outcome);
  dispatch(attemptEnded());
}

async function post(api: ListenerApi, item: FeedbackItem): Promise<Outcome> {
  const request = new AbortController();
  const abort = (): void => request.abort();
  api
    .condition(
      (action, state, before) =>
        attemptEnded.match(action) ||
        !(item.id in state.feedback.entities) ||
        (selectConnected(before) && !selectConnected(state)),
    )
    .then(abort, abort);

  // Stored first, since the app may be killed while the request is out.
  await api.dispatch(
    updateItem(item.id, stored =>
      stored.mayHaveArrived ? stored : { ...stored, mayHaveArrived: true },
    ),
  );
  try {
    await api.extra.backend.sendFeedback(item, request.signal);
    return 'delivered';
  } catch (error) {
    if (request.signal.aborted) return 'abandoned';
    return error instanceof BackendError ? error : new BackendError('unreachable');
  }
}

async function recordDelivery({ dispatch }: ListenerApi, { id }: FeedbackItem): Promise<void> {
  dispatch(connectionChanged(true));
  await dispatch(updateItem(id, afterDelivery));
  dispatch(noticeShown({ message: 'Feedback sent. Thank you!', topic: 'feedback' }));
  await dispatch(storedChange(dropOldSent()));
}

async function recordFailure(
  { dispatch, getState, extra }: ListenerApi,
  before: FeedbackItem,
  error: BackendError,
): Promise<void> {
  if (error.retryAfterMs) {
    const pause = { since: Date.now(), ms: Math.min(error.retryAfterMs, MAX_PAUSE_MS) };
    await dispatch(writeOrWarn(extra.records.feedbackPause.write(ONLY_RECORD, pause)));
    dispatch(queuePaused(pause));
  }
  // Our server's 4xx means that this attempt stored nothing.
  const storedNothing = error.fault === 'refused' && (error.status ?? 0) < 500;
  const mayHaveArrived = before.mayHaveArrived || !storedNothing;
  await dispatch(
    updateItem(before.id, item => afterFailure({ ...item, mayHaveArrived }, faultOf(error))),
  );
  if (getState().feedback.entities[before.id]?.status === 'failed') {
    dispatch(
      noticeShown({
        message: "Feedback wasn't sent. Retry it from your feedback history.",
        topic: 'feedback',
        isProblem: true,
      }),
    );
  }
}

function faultOf({ fault, status }: BackendError): DeliveryFault {
  if (status === undefined) return 'noAnswer';
  if (status === 429 || status === 503) return 'busy';
  // 511 is how a network asks for a sign-in.
  if (status >= 500 && status !== 511) return 'serverError';
  return fault === 'refused' ? 'rejected' : 'intercepted';
}
