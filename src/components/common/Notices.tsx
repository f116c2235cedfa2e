/** Floats the store's notices above the tab bar for a few seconds each. */
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useEntrance } from '../../hooks/useEntrance';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { withProblemShown } from '../../store/changes';
import { addFavorite } from '../../store/favorites/thunks';
import { type Notice, noticeDismissed } from '../../store/notices';
import { storeSavedSearch } from '../../store/savedSearches/thunks';
import { colors, space, surfaces, TAB_BAR_HEIGHT } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { LinkButton } from './LinkButton';
import { LiveRegion } from './LiveRegion';

const GLANCE_MS = 3000;
const TIME_TO_ACT_MS = 8000;

export function Notices(): ReactElement {
  const notices = useAppSelector(state => state.notices);
  const bottom = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + space.md;
  return (
    <LiveRegion role="status" style={[styles.stack, { bottom }]}>
      {notices.map(notice => (
        // A repeated message keeps its key, so it is not animated or announced again.
        <NoticeBar key={notice.undo ? notice.id : notice.message} notice={notice} />
      ))}
    </LiveRegion>
  );
}

function NoticeBar({ notice: { id, message, isProblem, undo } }: { notice: Notice }): ReactElement {
  const dispatch = useAppDispatch();
  const entrance = useEntrance();
  const rising = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - entrance.get()) * space.lg }],
  }));
  const shownMs = undo || isProblem ? TIME_TO_ACT_MS : GLANCE_MS;
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(() => dispatch(noticeDismissed(id)), shownMs);
    return () => clearTimeout(timer);
  }, [dispatch, id, shownMs]);

  function putBack(removed: NonNullable<Notice['undo']>): void {
    dispatch(noticeDismissed(id));
    void dispatch(
      'favorite' in removed
        ? addFavorite(removed.favorite)
        : withProblemShown(storeSavedSearch(removed.savedSearch)),
    );
  }

  return (
    <Animated.View style={[styles.bar, !undo && styles.seeThrough, rising]}>
      {isProblem ? (
        <Icon name="alert-circle-outline" color={colors.failed} />
      ) : (
        <Icon name="check" />
      )}
      <AppText variant="smallStrong" numberOfLines={undo ? 2 : undefined} style={styles.message}>
        {message}
      </AppText>
      {undo && <LinkButton label="Undo" icon="undo" onPress={() => putBack(undo)} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  bar: {
    ...surfaces.card,
    backgroundColor: colors.raised,
    borderColor: colors.strongLine,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  seeThrough: { pointerEvents: 'none' },
  message: { flex: 1, marginVertical: space.sm },
});
