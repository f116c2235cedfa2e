/** One piece of feedback in the history. A tap shows the whole message. */
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_INFO } from '../../data/feedbackCategories';
import { dotted } from '../../rules/words';
import { colors, space, surfaces } from '../../theme';
import type { FeedbackItem } from '../../types/feedback';
import { AppText } from '../common/AppText';
import { Badge, type BadgeProps } from '../common/Badge';
import { Button, ButtonRow } from '../common/Button';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';

const FOLDED_LINES = 3;

const STATUS_BADGES: Record<FeedbackItem['status'], BadgeProps> = {
  queued: { label: 'Queued', icon: 'clock-outline', color: colors.waiting },
  sent: { label: 'Sent', icon: 'check', color: colors.leaf },
  failed: { label: 'Failed', icon: 'alert-circle-outline', color: colors.failed },
};

interface Props {
  item: FeedbackItem;
  progress: string;
  isSending: boolean;
  onSend: (ids: string[]) => void;
  onDelete: (id: string) => void;
}

export const FeedbackCard = memo(function FeedbackCard({
  item,
  progress,
  isSending,
  onSend,
  onDelete,
}: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const { icon, label } = CATEGORY_INFO[item.category];
  const send = (): void => onSend([item.id]);
  return (
    <View testID="feedback-item" style={styles.card}>
      <Tappable
        aria-expanded={isOpen}
        accessibilityHint="Shows the whole message"
        onPress={() => setOpen(!isOpen)}
        style={styles.summary}
      >
        <View style={styles.heading}>
          <Icon name={icon} size={18} color={colors.softInk} />
          <AppText variant="strong" style={styles.category}>
            {label}
          </AppText>
          <Badge {...STATUS_BADGES[item.status]} />
        </View>
        <AppText numberOfLines={isOpen ? undefined : FOLDED_LINES}>{item.message}</AppText>
        <AppText variant="small" color={colors.softInk}>
          {dotted(item.placeName, progress)}
        </AppText>
      </Tappable>
      {(isOpen || item.status !== 'sent') && (
        <ButtonRow>
          <Button grow={1} kind="outlined" label="Delete" onPress={() => onDelete(item.id)} />
          {item.status === 'failed' && (
            <Button grow={1} icon="refresh" label="Retry" onPress={send} />
          )}
          {item.status === 'queued' && (
            <Button grow={1} kind="outlined" label="Send now" disabled={isSending} onPress={send} />
          )}
        </ButtonRow>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { ...surfaces.card, gap: space.sm, padding: space.md },
  summary: { gap: 6 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  category: { flexGrow: 1 },
});
