/** What is wrong, beside the field or button that it is about. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { LiveRegion } from './LiveRegion';

export function ProblemText({ message }: { message: string }): ReactElement {
  return (
    <LiveRegion role="alert" announcement={message} style={styles.problem}>
      <Icon name="alert-circle-outline" size={17} color={colors.failed} />
      <AppText variant="small" color={colors.failed} style={styles.message}>
        {message}
      </AppText>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  problem: { flexDirection: 'row', gap: space.xs },
  message: { flex: 1 },
});
