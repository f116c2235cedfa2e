/** A list card that slides aside to offer Delete. */
import type { ReactElement, ReactNode } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors, radius, space, surfaces } from '../../theme';
import { Icon } from './Icon';
import { PressableContext, type PressableProps, Tappable } from './Tappable';

interface Props {
  deleteLabel: string;
  onDelete: () => void;
  /** Icon buttons at the card's end. */
  buttons: ReactNode;
  children: ReactNode;
}

export function SwipeCard({ deleteLabel, onDelete, buttons, children }: Props): ReactElement {
  const [isSwiped, setSwiped] = useState(false);

  const renderDelete = (): ReactElement => (
    <View style={styles.behind}>
      {isSwiped && (
        <Tappable aria-label={deleteLabel} onPress={onDelete} style={styles.delete}>
          <Icon name="trash-can-outline" size={26} color={colors.onAction} />
        </Tappable>
      )}
    </View>
  );

  return (
    <PressableContext value={GesturePressable}>
      <Swipeable
        overshootRight={false}
        renderRightActions={renderDelete}
        onSwipeableOpenStartDrag={() => setSwiped(true)}
        onSwipeableClose={() => setSwiped(false)}
        containerStyle={[styles.frame, isSwiped && styles.swiped]}
      >
        <View style={styles.card}>
          <View style={surfaces.fill}>{children}</View>
          {buttons}
        </View>
      </Swipeable>
    </PressableContext>
  );
}

/**
 * gesture-handler's Pressable does not convert `aria-label` for the native view. With a `hitSlop`
 * of 0 it also ignores a press at (0, 0), the position that a TalkBack click reports.
 */
function GesturePressable(props: PressableProps): ReactElement {
  return <Pressable {...props} accessibilityLabel={props['aria-label']} hitSlop={1} />;
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card },
  swiped: { backgroundColor: colors.failed },
  card: { ...surfaces.card, flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  behind: { width: 84 },
  delete: { height: '100%', alignItems: 'center', justifyContent: 'center' },
});
