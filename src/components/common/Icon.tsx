/** A Material Design icon. Without a label it is decoration, hidden from screen readers. */
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo, type ReactElement } from 'react';
import { colors } from '../../theme';
import type { IconName } from '../../types/icon';

interface Props {
  name: IconName;
  label?: string;
  size?: number;
  color?: string;
}

export const Icon = memo(function Icon({
  name,
  label,
  size = 22,
  color = colors.leaf,
}: Props): ReactElement {
  const access = label ? ({ role: 'img', 'aria-label': label } as const) : { 'aria-hidden': true };
  return <MaterialDesignIcons {...access} name={name} size={size} color={color} />;
});
