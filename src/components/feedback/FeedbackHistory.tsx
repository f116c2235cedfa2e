/** Everything that the user has sent or is sending, newest first. */
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useNow } from '../../hooks/useNow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { describeProgress } from '../../rules/feedbackProgress';
import { sendNow } from '../../store/feedback/items';
import { selectFailed, selectFeedback } from '../../store/feedback/slice';
import { selectConnected } from '../../store/lifecycle';
import { colors } from '../../theme';
import type { FeedbackItem } from '../../types/feedback';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CardList } from '../common/CardList';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { DeleteFeedbackSheet } from './DeleteFeedbackSheet';
import { FeedbackCard } from './FeedbackCard';

type Row = FeedbackItem | { id: string; status: 'unreadable' };

export function FeedbackHistory({ onWrite }: { onWrite: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectFeedback);
  const failed = useAppSelector(selectFailed);
  const connected = useAppSelector(selectConnected);
  const { unreadableIds, sendingId, pause } = useAppSelector(state => state.feedback);
  const [deletingId, setDeletingId] = useState<string>();
  const now = useNow(1000);

  const rows = useMemo(
    (): Row[] => [
      ...unreadableIds.map(id => ({ id, status: 'unreadable' as const })),
      ...[...items].reverse(),
    ],
    [items, unreadableIds],
  );
  const send = useCallback((ids: string[]) => void dispatch(sendNow(ids)), [dispatch]);

  const banners = rows.length > 0 && (
    <>
      {!connected && (
        <Banner
          icon="cloud-off-outline"
          message="Offline. Queued feedback sends when you reconnect."
        />
      )}
      {failed.length > 1 && (
        <Banner
          icon="alert-circle-outline"
          message={`${failed.length} messages weren't sent.`}
          action={{ label: 'Retry all', onPress: () => send(failed.map(item => item.id)) }}
        />
      )}
    </>
  );

  function renderRow({ item: row }: { item: Row }): ReactElement {
    if (row.status === 'unreadable')
      return <UnreadableRow onDelete={() => setDeletingId(row.id)} />;
    const progress = describeProgress(row, { now, connected, sendingId, pause });
    return (
      <FeedbackCard
        item={row}
        progress={progress}
        isSending={row.id === sendingId}
        onSend={send}
        onDelete={setDeletingId}
      />
    );
  }

  return (
    <>
      <CardList
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={banners || null}
        ListEmptyComponent={
          <EmptyState
            icon="message-text-outline"
            title="No feedback yet"
            body="What you send shows up here with its status, even without a signal."
          >
            <Button label="Write feedback" onPress={onWrite} />
          </EmptyState>
        }
      />
      {deletingId !== undefined && (
        <DeleteFeedbackSheet id={deletingId} onClose={() => setDeletingId(undefined)} />
      )}
    </>
  );
}

function UnreadableRow({ onDelete }: { onDelete: () => void }): ReactElement {
  return (
    <Card>
      <ListRow
        icon="file-alert-outline"
        iconColor={colors.failed}
        title="Unreadable message"
        detail="It was damaged on this phone and may not have been sent. Please write it again."
        trailing={
          <IconButton
            icon="trash-can-outline"
            label="Delete unreadable message"
            color={colors.softInk}
            onPress={onDelete}
          />
        }
      />
    </Card>
  );
}
