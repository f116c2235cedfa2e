/** A bottom sheet, open while it is mounted. Back, a tap outside or a pull down asks to close it. */
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useEntrance } from '../../hooks/useEntrance';
import { colors, MOTION_MS, radius, space, surfaces } from '../../theme';
import { AppText } from './AppText';
import { ButtonRow } from './Button';

const RISE = 120;
const PULL_TO_CLOSE = 80;

interface Props {
  title: string;
  onClose: () => void;
  onShown?: () => void;
  /** Stay in view under the scrolling content, and above the keyboard. */
  buttons?: ReactNode;
  children: ReactNode;
}

export function Sheet({ title, onClose, onShown, buttons, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const entrance = useEntrance();
  const pulled = useSharedValue(0);
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - entrance.get()) * RISE + pulled.get() }],
  }));
  const pull = usePanGesture({
    onUpdate: ({ translationY }) => {
      'worklet';
      pulled.set(Math.max(0, translationY));
    },
    onDeactivate: () => {
      'worklet';
      if (pulled.get() > PULL_TO_CLOSE) scheduleOnRN(onClose);
      pulled.set(withTiming(0, { duration: MOTION_MS }));
    },
  });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onShow={onShown}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={surfaces.fill}>
          <Pressable
            role="button"
            aria-label="Close"
            onPress={onClose}
            style={[styles.outside, { minHeight: insets.top + space.xl }]}
          />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, { paddingBottom: insets.bottom + space.lg }, position]}
          >
            <GestureDetector gesture={pull}>
              <View style={styles.header}>
                <View style={styles.handle} />
                <AppText level={2} variant="heading" numberOfLines={2}>
                  {title}
                </AppText>
              </View>
            </GestureDetector>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {buttons && <ButtonRow style={styles.buttons}>{buttons}</ButtonRow>}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flexGrow: 1, outlineStyle: 'solid', outlineWidth: 0 },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.raised,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.softInk,
  },
  content: { gap: space.md, paddingHorizontal: space.lg },
  buttons: { paddingHorizontal: space.lg, paddingTop: space.md },
});
