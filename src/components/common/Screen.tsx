/** A screen's ground, clear of the status bar and the keyboard, with its heading. */
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  title?: string;
  onBack?: () => void;
  /** Shown at the end of the heading. */
  trailing?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, onBack, trailing, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      {title !== undefined && (
        <View style={[styles.header, onBack && styles.headerWithBack]}>
          {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
          <AppText level={1} variant={onBack ? 'heading' : 'title'} style={styles.title}>
            {title}
          </AppText>
          {trailing}
        </View>
      )}
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  headerWithBack: { paddingLeft: space.xs, paddingVertical: space.xs },
  title: { flexGrow: 1, flexShrink: 1 },
});
