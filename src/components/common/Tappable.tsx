/** Anything that can be tapped: thumb-sized, and dimmed while pressed. */
import {
  type ComponentType,
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
} from 'react';
import {
  type AccessibilityProps,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '../../theme';

interface PressProps extends AccessibilityProps {
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  testID?: string;
  children: ReactNode;
}

export interface PressableProps extends PressProps {
  style: (state: { pressed: boolean }) => StyleProp<ViewStyle>;
}

/** A swipe row swaps in gesture-handler's Pressable, since React Native's fires after a swipe. */
export const PressableContext = createContext<ComponentType<PressableProps>>(Pressable);

export type TappableProps = PressProps & { style?: StyleProp<ViewStyle> };

export function Tappable({ style, ...rest }: TappableProps): ReactElement {
  const Press = useContext(PressableContext);
  return (
    <Press
      role="button"
      style={({ pressed }) => [styles.target, style, (pressed || rest.disabled) && styles.dimmed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  dimmed: { opacity: 0.65 },
});
