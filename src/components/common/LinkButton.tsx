/** A small action in the action color, with no frame. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';
import type { IconName } from '../../types/icon';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children' | 'style'> {
  label: string;
  icon?: IconName;
}

export function LinkButton({ label, icon, ...rest }: Props): ReactElement {
  return (
    <Tappable style={styles.link} {...rest}>
      {icon && <Icon name={icon} size={18} color={colors.action} />}
      <AppText variant="smallStrong" color={colors.action}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
