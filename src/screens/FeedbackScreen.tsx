/** Writing feedback, and its history. */
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../components/common/Screen';
import { type Segment, SegmentedControl } from '../components/common/SegmentedControl';
import { FeedbackForm } from '../components/feedback/FeedbackForm';
import { FeedbackHistory } from '../components/feedback/FeedbackHistory';
import { useAppSelector } from '../hooks/useStore';
import { space } from '../theme';
import type { ScreenProps } from '../types/navigation';

type Pane = 'write' | 'history';

export function FeedbackScreen({ route, navigation }: ScreenProps<'Feedback'>): ReactElement {
  const [pane, setPane] = useState<Pane>(route.params?.showHistory ? 'history' : 'write');
  const count = useAppSelector(
    ({ feedback }) => feedback.ids.length + feedback.unreadableIds.length,
  );
  const isFocused = useIsFocused();
  const panes: Segment<Pane>[] = [
    { value: 'write', label: 'Write' },
    { value: 'history', label: count > 0 ? `History (${count})` : 'History' },
  ];

  return (
    <Screen title="Feedback" onBack={() => navigation.goBack()}>
      <View style={styles.panes}>
        <SegmentedControl
          size="wide"
          label="Feedback"
          segments={panes}
          value={pane}
          onChange={setPane}
        />
      </View>
      {pane === 'write' ? (
        // Another tab may show this screen too, so the form rereads the draft when it regains focus.
        <FeedbackForm key={String(isFocused)} onQueued={() => setPane('history')} />
      ) : (
        <FeedbackHistory onWrite={() => setPane('write')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
