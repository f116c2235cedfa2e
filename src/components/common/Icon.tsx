/** A Material Design icon. It is decoration: the control around it carries the label. */
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { colors } from '../../theme';
import type { IconName } from '../../types/icon';

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = 22, color = colors.leaf }: Props): ReactElement {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />;
}
