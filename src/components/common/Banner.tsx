/** An amber strip that explains the state of a screen, with what to do about it. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { counted } from '../../rules/words';
import { colors, radius, space } from '../../theme';
import type { IconName } from '../../types/icon';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { LiveRegion } from './LiveRegion';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, message, action }: Props): ReactElement {
  return (
    <LiveRegion announcement={message} style={styles.banner}>
      <Icon name={icon} size={18} color={colors.waiting} />
      <AppText variant="smallStrong" color={colors.waiting} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Tappable onPress={action.onPress} style={styles.action}>
          <AppText variant="smallStrong" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Tappable>
      )}
    </LiveRegion>
  );
}

export function SavedDataBanner({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <Banner
      icon="cloud-off-outline"
      message="Offline – showing saved data"
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

/** Says that some stored records are damaged, so that they do not just vanish from a list. */
export function UnreadableBanner({ count }: { count: number }): ReactElement | null {
  const message = `${counted(count, 'entry', 'entries')} couldn't be read from this phone.`;
  return count > 0 ? <Banner icon="file-alert-outline" message={message} /> : null;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 44,
    marginBottom: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.waitingGround,
  },
  message: { flex: 1, paddingVertical: space.sm },
  action: { maxWidth: '45%', alignItems: 'flex-end', justifyContent: 'center' },
  actionLabel: { textAlign: 'right', textDecorationLine: 'underline' },
});
