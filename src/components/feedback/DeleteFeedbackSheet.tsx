/** Asks before feedback is deleted, and says whether the publisher may already have it. */
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { deleteFeedback } from '../../store/feedback/items';
import type { FeedbackItem } from '../../types/feedback';
import { ConfirmSheet } from '../common/ConfirmSheet';

export function DeleteFeedbackSheet({
  id,
  onClose,
}: {
  id: string;
  onClose: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  // Read live, since the item may be sent while the question is open.
  const item = useAppSelector(state => state.feedback.entities[id]);
  return (
    <ConfirmSheet
      title="Delete this feedback?"
      body={consequence(item)}
      confirmLabel="Delete"
      onConfirm={() => void dispatch(deleteFeedback(id))}
      onClose={onClose}
    />
  );
}

function consequence(item: FeedbackItem | undefined): string {
  if (!item) return "It can't be read, so we can't tell whether it reached us.";
  if (item.status === 'sent')
    return 'It has already reached us. This only removes it from your history.';
  return item.mayHaveArrived
    ? "It may already have reached us, though no confirmation came back. We won't try again."
    : "It hasn't been sent, and now it won't be.";
}
