/** What is wrong, beside the field or button that it is about. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, space } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function ProblemText({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert" aria-live="assertive" style={styles.problem}>
      <Icon name="alert-circle-outline" size={17} color={colors.failed} />
      <AppText variant="small" color={colors.failed} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { flexDirection: 'row', gap: space.xs },
  message: { flex: 1 },
});
